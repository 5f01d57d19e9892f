import { useEffect, useRef } from 'react';
import { useReducedMotion } from '../useReducedMotion';

/** The height of a day heading and its first row. */
const FIRST_ROW_HEIGHT = 150;

/**
 * Scrolls to the calendar when `month` changes. On a screen that the calendar
 * fills, selecting a day scrolls just far enough to show its first visit.
 */
export const useListScroll = (month, selectedDate) => {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const heightsRef = useRef({ list: 0, calendar: 0 });

  useEffect(() => {
    const { list, calendar } = heightsRef.current;
    const overflow = list > 0 ? calendar + FIRST_ROW_HEIGHT - list : 0;
    listRef.current?.getScrollResponder()?.scrollTo({
      y: selectedDate ? Math.max(0, overflow) : 0,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, month, selectedDate]);

  const createLayoutHandler = key => event => {
    heightsRef.current[key] = event.nativeEvent.layout.height;
  };

  return {
    listRef,
    onListLayout: createLayoutHandler('list'),
    onCalendarLayout: createLayoutHandler('calendar'),
  };
};
