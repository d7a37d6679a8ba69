import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../constants/layout';
import {
  clampTransform,
  fitSize,
  IDENTITY_TRANSFORM,
  toContentFractions,
  zoomAtPoint,
} from '../utils/zoomGeometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DELAY_MS = 250;
const TAP_DISTANCE = 12;

function ZoomableContent({ layout, onScrollLockChange, onTap, children }) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasTwoTouches, setHasTwoTouches] = useState(false);

  // A native scroller starts after less movement than a pinch does, and would cancel the pinch.
  const locksScroll = isZoomed || hasTwoTouches;
  const reportScrollLock = useEffectEvent((isLocked) => onScrollLockChange?.(isLocked));
  useEffect(() => {
    if (!locksScroll) return undefined;
    reportScrollLock(true);
    return () => reportScrollLock(false);
  }, [locksScroll]);

  const pinch = Gesture.Pinch()
    .withTestId('zoomable-pinch')
    .onTouchesDown(({ numberOfTouches }) => scheduleOnRN(setHasTwoTouches, numberOfTouches > 1))
    .onTouchesUp(() => scheduleOnRN(setHasTwoTouches, false))
    .onTouchesCancelled(() => scheduleOnRN(setHasTwoTouches, false))
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const current = transform.get();
      const focalPoint = { x: focalX, y: focalY };
      transform.set(zoomAtPoint(current, current.scale * scaleChange, focalPoint, layout));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  // Disabled at scale 1, which leaves swipes to a surrounding pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(TAP_DISTANCE * 3)
    .onStart((point) => {
      const current = transform.get();
      const next = zoomAtPoint(current, current.scale > 1 ? 1 : DOUBLE_TAP_SCALE, point, layout);
      transform.set(withTiming(next, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(setIsZoomed, next.scale > 1);
    });

  const tap = Gesture.Tap()
    .withTestId('zoomable-tap')
    .enabled(Boolean(onTap))
    .maxDistance(TAP_DISTANCE)
    .onStart((point) => {
      // The viewport may have grown since the last pan, which changes what is drawn.
      const drawnTransform = clampTransform(transform.get(), layout);
      scheduleOnRN(onTap, toContentFractions(point, drawnTransform, layout));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = clampTransform(transform.get(), layout);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={styles.surface}>
        <Animated.View style={[layout.content, transformStyle]}>
          {typeof children === 'function'
            ? children({ size: layout.content, transform })
            : children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/**
 * Pinch, pan and double tap on `children`, which fill the largest box with the aspect ratio of
 * `contentSize` (`{ width, height }`; by default the whole view). Change `key` to reset the zoom.
 *
 * - `onScrollLockChange(isLocked)`: a surrounding pager must not scroll while zoomed or pinched.
 * - `onTap({ x, y })`: a single tap, as fractions of the content.
 * - `children` may be a function of `{ size, transform }`, a shared value of `{ scale, x, y }`.
 */
export default function ZoomableView({ contentSize, style, ...props }) {
  const [viewport, setViewport] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  const layout = viewport && {
    viewport,
    content: fitSize(contentSize ?? viewport, viewport),
    maxScale: MAX_SCALE,
  };
  return (
    <View testID="zoomable-view" style={[styles.viewport, style]} onLayout={handleLayout}>
      {layout && <ZoomableContent layout={layout} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  surface: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
