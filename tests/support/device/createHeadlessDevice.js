import { createTestFiles } from './createTestFiles';

export const TEST_LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  units: 'metric',
  uses24HourClock: true,
  firstWeekday: 1,
};

/** The adapters that a workspace needs, without React Native or Jest. */
export function createHeadlessDevice({ files = createTestFiles() } = {}) {
  const connectivity = {
    subscribeToConnection(listener) {
      listener(true);
      return () => undefined;
    },
    subscribeToForeground: () => () => undefined,
  };
  return { connectivity, files, locale: TEST_LOCALE };
}
