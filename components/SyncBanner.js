import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { PAGE_MARGIN, SPACING, TOUCH_TARGET } from '../constants/layout';
import { useSyncStatus, useUnsyncedCounts } from '../hooks/useSyncStatus';
import { describeFailedCount } from '../services/sync/unsyncedItems';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function getContent({ isOffline, isDownloading, isStorageFull, waitingCount, failedCount }) {
  const alert = { icon: 'alert-circle-outline', color: 'danger', detail: 'Review' };
  if (isStorageFull) return { ...alert, message: 'This phone is out of storage' };
  if (isOffline) {
    const detail = waitingCount > 0 ? `${waitingCount} waiting` : '';
    return {
      icon: 'cloud-offline-outline',
      color: 'warning',
      message: 'Offline – changes will sync',
      detail,
    };
  }
  if (isDownloading)
    return {
      icon: 'cloud-download-outline',
      color: 'secondary',
      message: 'Still downloading – some records are missing',
    };
  return failedCount > 0 ? { ...alert, message: describeFailedCount(failedCount) } : null;
}

/** Appears while offline, during a long first download or after a refusal, and opens Sync status. */
export default function SyncBanner({ style }) {
  const navigation = useNavigation();
  const status = useSyncStatus(({ isOffline, isDownloading, isStorageFull }) => ({
    isOffline,
    isDownloading,
    isStorageFull,
  }));
  const content = getContent({ ...status, ...useUnsyncedCounts() });
  if (!content) return null;
  const { icon, color, message, detail } = content;
  return (
    <Touchable
      aria-live="polite"
      style={[styles.banner, styles[color], style]}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Icon name={icon} size={17} color={color} />
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
      <Text variant="label" color={color}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: 1,
  },
  secondary: { backgroundColor: COLORS.selectedRow, borderColor: COLORS.border },
  warning: { backgroundColor: COLORS.warningSurface, borderColor: COLORS.warningBorder },
  danger: { backgroundColor: COLORS.dangerSurface, borderColor: COLORS.dangerBorder },
  message: { flex: 1 },
});
