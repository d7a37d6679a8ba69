import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useSyncStatus, useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { syncNow } from '../services/syncCommands';
import { describeSyncStatus } from '../services/syncMessages';

export default function SyncSummary() {
  const { mediaStore } = useServices();
  const { formatDateTime } = useFormatters();
  const status = useSyncStatus((state) => state);
  const runSync = useCommand(syncNow);
  const { icon, tone, title, message } = describeSyncStatus({ ...status, ...useUnsyncedCounts() });
  return (
    <View style={styles.summary}>
      <Card isPadded style={styles.card}>
        <Row gap="md">
          <IconTile icon={icon} tone={tone} size={48} />
          <View aria-live="polite" style={styles.titles}>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" isTabular>
              {status.lastSyncedAt
                ? `Last synced: ${formatDateTime(status.lastSyncedAt)}`
                : 'Not synced on this phone yet'}
            </Text>
          </View>
        </Row>
        <Text color="secondary">{message}</Text>
        <Button
          label="Sync now"
          icon="sync-outline"
          variant="secondary"
          onPress={() => runSync()}
        />
      </Card>
      {!mediaStore && (
        <Notice
          icon="phone-portrait-outline"
          message="Photos and files stay on this phone. They aren’t backed up, and your team can’t see them."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.sm },
  card: { gap: SPACING.md },
  titles: { flex: 1 },
});
