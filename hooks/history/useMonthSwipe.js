import { useState } from 'react';
import { Animated } from 'react-native';
import { useHorizontalPan } from '../useHorizontalPan';
import { useReducedMotion } from '../useReducedMotion';

const MIN_SWIPE_DISTANCE = 56;
/** A fast flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SEC = 0.1;
const ENTRY_OFFSET = 120;
const BLOCKED_DRAG_RATIO = 0.2;

/** Returns the calendar's pan gesture and offset. A swipe calls `onStep(-1)` or `onStep(1)`. */
export const useMonthSwipe = ({ hasNextMonth, onStep }) => {
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  const isBlocked = distance => distance < 0 && !hasNextMonth;

  const gesture = useHorizontalPan({
    testID: 'month-swipe',
    onUpdate: ({ translationX }) => {
      if (!isMotionReduced) {
        translateX.setValue(
          translationX * (isBlocked(translationX) ? BLOCKED_DRAG_RATIO : 1),
        );
      }
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SEC;
      if (
        !canceled &&
        Math.abs(distance) >= MIN_SWIPE_DISTANCE &&
        !isBlocked(distance)
      ) {
        const step = -Math.sign(distance);
        translateX.setValue(isMotionReduced ? 0 : step * ENTRY_OFFSET);
        onStep(step);
      }
      Animated.spring(translateX, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    },
  });

  return { gesture, translateX };
};
