import Badge from '../../../components/Badge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { RESOURCE_KINDS } from '../../../domain/bookings';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatDateRange } from '../../../utils/formatDateRange';
import { joinCaption } from '../../../utils/text';
import { useConflictWarning } from '../hooks/useConflictWarning';

export default function BookingRow({ booking, onOpen }) {
  const { formatDate } = useFormatters();
  const hasConflict = useConflictWarning(booking) !== null;
  const { label, icon } = RESOURCE_KINDS[booking.kind];
  return (
    <ListRow
      title={booking.name}
      subtitle={joinCaption(formatDateRange(booking.from, booking.to, formatDate), label)}
      leading={<IconTile icon={icon} tone="purple" />}
      trailing={
        <>
          {hasConflict && <Badge label="Clash" icon="warning-outline" tone="yellow" />}
          <SyncBadge collection="resources" id={booking.id} />
        </>
      }
      onPress={() => onOpen(booking)}
    />
  );
}
