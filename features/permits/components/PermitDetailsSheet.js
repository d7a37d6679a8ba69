import DetailsSheet from '../../../components/sheets/DetailsSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeExpiry, PERMIT_STATUSES } from '../services/describePermits';

export default function PermitDetailsSheet({ permit, currentDate, onClose }) {
  const { formatDate } = useFormatters();
  const { tone } = describeExpiry(permit, { currentDate, formatDate });
  const isExpired = tone === 'red';
  const details = [
    { label: 'Status', value: PERMIT_STATUSES[permit.status].label },
    { label: 'Reference', value: permit.reference },
    {
      label: isExpired ? 'Expired' : 'Expires',
      value: permit.expiry && formatDate(permit.expiry, 'long'),
      color: isExpired ? 'danger' : 'title',
    },
  ];
  return (
    <DetailsSheet
      title={permit.type}
      icon="shield-checkmark-outline"
      tone={tone}
      details={details}
      onClose={onClose}
    />
  );
}
