import { Animated } from 'react-native';
import { addMonths } from '../../utils/months';
import { useHorizontalPan } from '../useHorizontalPan';
import { useReducedMotion } from '../useReducedMotion';

const MIN_SWIPE_DISTANCE = 56;
/** A fast flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SEC = 0.1;
const ENTRY_OFFSET = 120;
const BLOCKED_DRAG_RATIO = 0.2;

/** Returns the pan gesture of the calendar of `month`. It moves `translateX`, and a swipe calls `onShowMonth`. */
export const useMonthSwipe = ({ month, maxMonth, translateX, onShowMonth }) => {
  const isMotionReduced = useReducedMotion();
  const isBlocked = distance => distance < 0 && month >= maxMonth;

  return useHorizontalPan({
    testID: `month-swipe-${month}`,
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
        onShowMonth(addMonths(month, step));
      }
      Animated.spring(translateX, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    },
  });
};
