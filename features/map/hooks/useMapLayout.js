import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutHeight } from './useLayoutHeight';

const LIST_HEIGHTS = { threeRows: 238, twoRows: 177 };
const MIN_SCREEN_HEIGHT_FOR_THREE_ROWS = 560;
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
  const [screenHeight, onScreenLayout] = useLayoutHeight(height - INITIAL_HEIGHTS.tabBar);
  const [headerHeight, onHeaderLayout] = useLayoutHeight(INITIAL_HEIGHTS.header);
  const [cardHeight, onCardLayout] = useLayoutHeight(INITIAL_HEIGHTS.card);

  const isShort = screenHeight < MIN_SCREEN_HEIGHT_FOR_THREE_ROWS;
  const listHeight = isShort && !isListEmpty ? LIST_HEIGHTS.twoRows : LIST_HEIGHTS.threeRows;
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
