import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

/** The direction that first exceeds this distance decides between a swipe and a scroll. */
const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
const ANIMATION = { duration: 200 };

interface SwipePagerProps {
  /** `step` is 1 for the next page, and -1 for the previous one. */
  onSwipe(step: 1 | -1): void;
  children: ReactNode;
}

/** Pages without limit in both directions. Only the current page is mounted, as `children`. */
export function SwipePager({ onSwipe, children }: SwipePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateX: offsetX.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId("swipePager")
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        const step = translationX < 0 ? 1 : -1;
        onSwipe(step);
        offsetX.set(step * width + translationX);
      }
      offsetX.set(withTiming(0, ANIMATION));
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
