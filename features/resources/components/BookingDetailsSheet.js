import DetailsSheet from '../../../components/sheets/DetailsSheet';
import { RESOURCE_KINDS } from '../../../domain/bookings';
import { useFormatters } from '../../../hooks/useFormatters';
import ConflictNotice from './ConflictNotice';

export default function BookingDetailsSheet({ booking, onClose }) {
  const { formatDate } = useFormatters();
  const details = [
    { label: 'First day', value: formatDate(booking.from, 'long') },
    { label: 'Last day', value: formatDate(booking.to, 'long') },
  ];
  return (
    <DetailsSheet
      title={booking.name}
      icon={RESOURCE_KINDS[booking.kind].icon}
      tone="purple"
      details={details}
      onClose={onClose}
    >
      <ConflictNotice booking={booking} />
    </DetailsSheet>
  );
}
