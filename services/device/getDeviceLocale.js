import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale() {
  const [{ languageTag, regionCode, currencyCode, measurementSystem }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    units: measurementSystem === 'us' ? 'imperial' : 'metric',
    uses24HourClock: uses24hourClock ?? true,
    // 0 is Sunday, as in Date; expo-localization counts from 1.
    firstWeekday: (firstWeekday ?? 2) - 1,
  };
}
