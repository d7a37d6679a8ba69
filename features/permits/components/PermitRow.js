import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinCaption } from '../../../utils/text';
import { describeExpiry, PERMIT_STATUSES } from '../services/describePermits';

export default function PermitRow({ permit, currentDate, onOpen }) {
  const { formatDate } = useFormatters();
  const { text, tone } = describeExpiry(permit, { currentDate, formatDate });
  return (
    <ListRow
      title={permit.type}
      subtitle={joinCaption(permit.reference, text)}
      subtitleColor={tone === 'red' ? 'danger' : 'muted'}
      subtitleLineCount={0}
      leading={<IconTile icon="shield-checkmark-outline" tone={tone} />}
      trailing={
        <View style={styles.badges}>
          <Badge {...PERMIT_STATUSES[permit.status]} />
          <SyncBadge collection="permits" id={permit.id} />
        </View>
      }
      onPress={() => onOpen(permit)}
    />
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: SPACING.xs } });
