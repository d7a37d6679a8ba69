import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// FlashList's default would leave a row that is added at the top off-screen.
const VISIBLE_CONTENT_POSITION = { disabled: true };

// FlashList 2 throws on a layout event that arrives after its row has left a shrinking list.
function ListCell({ index, onLayout, ...props }) {
  const currentIndex = useRef(null);
  useLayoutEffect(() => {
    currentIndex.current = index;
    return () => {
      currentIndex.current = null;
    };
  }, [index]);
  return (
    <View onLayout={(event) => currentIndex.current === index && onLayout(event)} {...props} />
  );
}

/** FlashList with the app's defaults. */
export default function VirtualList(props) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
}
