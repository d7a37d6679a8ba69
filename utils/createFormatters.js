import { countDaysBetween, getCurrentDate, parseDateString, toDateString } from './dates';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
};
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Display formats for the device's `languageTag` and clock setting. */
export function createFormatters({ languageTag, uses24HourClock }) {
  // Constructing an Intl formatter costs far more than using one.
  const cache = new Map();
  function getFormatter(Formatter, key, options) {
    if (!cache.has(key)) cache.set(key, new Formatter(languageTag, options));
    return cache.get(key);
  }

  /** `style` is a key of DATE_STYLES. By default the year shows only outside the current one. */
  function formatDate(dateString, style) {
    const isCurrentYear = dateString.slice(0, 4) === getCurrentDate().slice(0, 4);
    const styleName = style ?? (isCurrentYear ? 'short' : 'medium');
    const formatter = getFormatter(Intl.DateTimeFormat, styleName, DATE_STYLES[styleName]);
    return formatter.format(parseDateString(dateString));
  }

  function formatRelativeDate(dateString, style) {
    const dayCount = countDaysBetween(getCurrentDate(), dateString);
    return RELATIVE_DAY_NAMES[dayCount] ?? formatDate(dateString, style);
  }

  function formatTime(time) {
    const options = uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hour12: true };
    return getFormatter(Intl.DateTimeFormat, 'time', options).format(time);
  }

  return {
    languageTag,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDateTime: (time) => `${formatRelativeDate(toDateString(time))}, ${formatTime(time)}`,
    formatNumber: (number, maximumFractionDigits = 6) =>
      getFormatter(Intl.NumberFormat, `number:${maximumFractionDigits}`, {
        maximumFractionDigits,
      }).format(number),
    /** `digitOptions` are Intl fraction-digit options, for prices finer than the minor unit. */
    formatMoney: (amount, currency, digitOptions) =>
      getFormatter(Intl.NumberFormat, `money:${currency}:${JSON.stringify(digitOptions)}`, {
        style: 'currency',
        currency,
        ...digitOptions,
      }).format(amount),
  };
}
