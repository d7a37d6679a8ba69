import Badge from '../../../components/Badge';

const APPEARANCES = {
  draft: { label: 'Draft', tone: 'grey' },
  sent: { label: 'Sent', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
  expired: { label: 'Expired', tone: 'yellow' },
  replaced: { label: 'Replaced', tone: 'grey' },
};

/** `status` is a result of `getDisplayStatus`. */
export default function QuoteStatusBadge({ status }) {
  return <Badge {...APPEARANCES[status]} />;
}
