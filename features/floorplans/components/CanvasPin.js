import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Touchable from '../../../components/Touchable';
import { TOUCH_TARGET } from '../../../constants/layout';
import { useServices } from '../../../hooks/useServices';
import PinMarker from './PinMarker';

const MARKER_SIZE = 32;
// The press turns into a long press just before the drag starts, so a drag never opens the pin.
const LONG_PRESS_DELAY_MS = 250;
const DRAG_DELAY_MS = 300;
const DRAGGED_SCALE = 1.6;

/**
 * A pin on a ZoomableView's content, whose `size` and `transform` it receives. It keeps its size
 * at any zoom. With `onMove(pin, position)`, holding it starts a drag.
 */
export default function CanvasPin({ pin, size, transform, isSelected, onPress, onMove }) {
  const { haptics } = useServices().device;
  const { x, y } = pin;
  // `{ startX, startY, position }` from the start of a drag until its result is saved.
  const drag = useSharedValue(null);

  async function saveDrag(position) {
    await onMove(pin, position);
    drag.set(null);
  }

  // Window coordinates, because the platforms scale a zoomed view's own coordinates differently.
  const pan = Gesture.Pan()
    .enabled(Boolean(onMove))
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(({ absoluteX, absoluteY }) => {
      drag.set({ startX: absoluteX, startY: absoluteY, position: { x, y } });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const current = drag.get();
      if (!current) return;
      const { scale } = transform.get();
      const position = {
        x: x + (absoluteX - current.startX) / (size.width * scale),
        y: y + (absoluteY - current.startY) / (size.height * scale),
      };
      drag.set({ ...current, position });
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted && drag.get()) scheduleOnRN(saveDrag, drag.get().position);
      else drag.set(null);
    });

  const positionStyle = useAnimatedStyle(() => {
    const position = drag.get()?.position ?? { x, y };
    return {
      transform: [
        { translateX: position.x * size.width },
        { translateY: position.y * size.height },
        { scale: (drag.get() ? DRAGGED_SCALE : 1) / transform.get().scale },
      ],
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.anchor, positionStyle]}>
        <Touchable
          aria-label={`Pin ${pin.number}`}
          style={styles.target}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={onMove && (() => haptics.confirm())}
          onPress={onPress}
        >
          <PinMarker number={pin.number} size={MARKER_SIZE} isSelected={isSelected} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: -TOUCH_TARGET / 2, top: -TOUCH_TARGET / 2 },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
