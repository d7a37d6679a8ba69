import { countDaysBetween, getCurrentDate, toDateString } from '../../../utils/dates';

export function describeInviteAge({ invitedAt }) {
  const dayCount = countDaysBetween(toDateString(invitedAt), getCurrentDate());
  if (dayCount <= 0) return 'Invited today';
  return dayCount === 1 ? 'Invited yesterday' : `Invited ${dayCount} days ago`;
}
