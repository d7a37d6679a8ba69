import { useMemo } from 'react';
import MapSheet from './MapSheet';

/** Rests at `collapsedHeight`, or fills the screen. With no `collapsedHeight` it always fills it. */
export default function JobListSheet({
  collapsedHeight,
  isExpanded,
  onExpand,
  onCollapse,
  ...props
}) {
  const snapPoints = useMemo(
    () => (collapsedHeight ? [collapsedHeight, '100%'] : ['100%']),
    [collapsedHeight],
  );
  return (
    <MapSheet
      index={collapsedHeight && isExpanded ? 1 : 0}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={(index) => (index === 1 ? onExpand() : onCollapse())}
      {...props}
    />
  );
}
