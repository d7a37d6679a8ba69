import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../../../hooks/useFontScale';
import { useLayoutHeight } from './useLayoutHeight';

const LIST_HEIGHTS = { threeRows: 238, twoRows: 177 };
const MIN_SCREEN_HEIGHT_FOR_THREE_ROWS = 560;
const MAX_LIST_SCALE = 1.4;
const SHEET_HANDLE_HEIGHT = 20;
// A pin stands above its coordinate, so the highest one needs this much room.
const PIN_CLEARANCE = 36;
const MIN_MAP_HEIGHT = 40;
// Estimates for the first frame, before layout.
const INITIAL_HEIGHTS = { tabBar: 90, header: 112, card: 250 };

/** The heights of what covers the map, and the handlers that measure them. */
export function useMapLayout({ hasCard, isListEmpty }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const [screenHeight, onScreenLayout] = useLayoutHeight(height - INITIAL_HEIGHTS.tabBar);
  const [headerHeight, onHeaderLayout] = useLayoutHeight(INITIAL_HEIGHTS.header);
  const [cardHeight, onCardLayout] = useLayoutHeight(INITIAL_HEIGHTS.card);

  const isShort = screenHeight < MIN_SCREEN_HEIGHT_FOR_THREE_ROWS;
  const shortListHeight = isListEmpty ? LIST_HEIGHTS.threeRows : LIST_HEIGHTS.twoRows;
  const tallListHeight = Math.round(LIST_HEIGHTS.threeRows * Math.min(fontScale, MAX_LIST_SCALE));
  const listHeight = isShort ? shortListHeight : tallListHeight;
  const sheetHeight = hasCard ? cardHeight + SHEET_HANDLE_HEIGHT : listHeight;
  const sheetTopInset = insets.top + headerHeight;
  const mapTopInset = sheetTopInset + PIN_CLEARANCE;
  const heightBelowHeader = screenHeight - mapTopInset;
  return {
    listHeight,
    sheetTopInset,
    mapTopInset,
    mapBottomInset: Math.min(sheetHeight, heightBelowHeader - MIN_MAP_HEIGHT),
    aspectRatio: width / Math.max(MIN_MAP_HEIGHT, heightBelowHeader - listHeight),
    onScreenLayout,
    onHeaderLayout,
    onCardLayout,
  };
}
