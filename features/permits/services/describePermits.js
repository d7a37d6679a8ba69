import { countDaysToExpiry, isPermitExpired, isPermitExpiring } from '../../../domain/permits';
import { formatCount } from '../../../utils/text';

export const PERMIT_STATUSES = {
  needed: { label: 'Needed', tone: 'grey' },
  applied: { label: 'Applied', tone: 'blue' },
  granted: { label: 'Granted', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
};

/** `{ text, tone }`. `text` is null without an expiry that matters; `tone` is blue unless it warns. */
export function describeExpiry(permit, { currentDate, formatDate }) {
  const dayCount = countDaysToExpiry(permit, currentDate);
  if (dayCount === null) return { text: null, tone: 'blue' };
  if (dayCount < 0) return { text: `Expired ${formatDate(permit.expiry)}`, tone: 'red' };
  if (!isPermitExpiring(permit, currentDate))
    return { text: `Expires ${formatDate(permit.expiry)}`, tone: 'blue' };
  const text = dayCount === 0 ? 'Expires today' : `Expires in ${formatCount(dayCount, 'day')}`;
  return { text, tone: 'yellow' };
}

/** The `{ label, tone }` of a project's warning badge, or null. An expired permit comes first. */
export function describePermitWarning(permits, currentDate, { showsDaysLeft = false } = {}) {
  const expiredCount = permits.filter((permit) => isPermitExpired(permit, currentDate)).length;
  if (expiredCount > 0)
    return { label: `${formatCount(expiredCount, 'permit')} expired`, tone: 'red' };

  const expiring = permits.filter((permit) => isPermitExpiring(permit, currentDate));
  if (expiring.length === 0) return null;
  if (!showsDaysLeft)
    return { label: `${formatCount(expiring.length, 'permit')} expiring`, tone: 'yellow' };

  const dayCount = Math.min(...expiring.map((permit) => countDaysToExpiry(permit, currentDate)));
  const label =
    dayCount === 0 ? 'Permit expires today' : `Permit: ${formatCount(dayCount, 'day')} left`;
  return { label, tone: 'yellow' };
}
