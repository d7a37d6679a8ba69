import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../../hooks/useFontScale';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and where large text leaves as little room. */
export function useIsNarrow() {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
