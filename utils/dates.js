// A "date string" is a calendar day as YYYY-MM-DD. It has no time zone.

const padNumber = (number) => String(number).padStart(2, '0');
const DAY_MS = 86400000;

/** The device-zone calendar day of `time`, a Date or epoch milliseconds. */
export function toDateString(time) {
  const date = new Date(time);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** The start of `dateString` in the device zone. */
export function parseDateString(dateString) {
  const [year, month, day] = dateString.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function getCurrentDate() {
  return toDateString(Date.now());
}

// Date.parse reads a date string as UTC, where every day has 24 hours.
export function addDaysToDate(dateString, dayCount) {
  return new Date(Date.parse(dateString) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDateString, toDateString) {
  return (Date.parse(toDateString) - Date.parse(fromDateString)) / DAY_MS;
}
