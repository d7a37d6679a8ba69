import { useState } from 'react';

/** Returns a view's height and its `onLayout` handler. A hidden screen's zero height is ignored. */
export function useLayoutHeight(initialHeight) {
  const [height, setHeight] = useState(initialHeight);
  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > 0) setHeight(Math.round(nativeEvent.layout.height));
  }
  return [height, handleLayout];
}
