import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and where large text leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH;
}
