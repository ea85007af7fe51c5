import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 64;

interface ZoomViewProps extends PropsWithChildren {
  /** Receives 1 for a swipe to the left and -1 for one to the right, while not zoomed. */
  onSwipe(indexOffset: number): void;
}

/** Zooms `children` on a pinch or a double tap, and pans them while zoomed. */
export function ZoomView({ onSwipe, children }: ZoomViewProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveContent = (x: number, y: number): void => {
    'worklet';
    const { width, height } = size.get();
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflow, width * overflow));
    offsetY.set(clamp(y, -height * overflow, height * overflow));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    const x = focalX - size.get().width / 2;
    const y = focalY - size.get().height / 2;
    scale.set(nextScale);
    // The point between the fingers stays in place.
    moveContent(x - (x - offsetX.get()) * ratio, y - (y - offsetY.get()) * ratio);
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) {
        moveContent(offsetX.get() + changeX, offsetY.get() + changeY);
      } else {
        offsetX.set(offsetX.get() + changeX);
      }
    })
    .onEnd(() => {
      if (scale.get() === 1) {
        if (Math.abs(offsetX.get()) > SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe, -Math.sign(offsetX.get()));
        }
        offsetX.set(withTiming(0));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((size.get().width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((size.get().height / 2 - y) * (nextScale - 1)));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
