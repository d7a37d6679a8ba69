import { useWindowDimensions } from 'react-native';

/** The phone's text size factor, from 1 to the 2 at which Text stops growing. */
export function useFontScale() {
  return Math.min(2, Math.max(1, useWindowDimensions().fontScale));
}
