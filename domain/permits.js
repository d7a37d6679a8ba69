import { countDaysBetween } from '../utils/dates';

const WARNING_DAY_COUNT = 14;

/** Days until expiry, negative once expired. Null when the permit has no expiry that matters. */
export function countDaysToExpiry({ status, expiry }, currentDate) {
  return expiry && status !== 'rejected' ? countDaysBetween(currentDate, expiry) : null;
}

export function isPermitExpiring(permit, currentDate) {
  const dayCount = countDaysToExpiry(permit, currentDate);
  return dayCount !== null && dayCount >= 0 && dayCount <= WARNING_DAY_COUNT;
}

export function isPermitExpired(permit, currentDate) {
  const dayCount = countDaysToExpiry(permit, currentDate);
  return dayCount !== null && dayCount < 0;
}
