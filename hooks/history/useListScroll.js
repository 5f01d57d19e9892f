import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from '../useReducedMotion';

/** The height of a day heading and its first row. */
const FIRST_ROW_HEIGHT = 150;

/** Ignores the zero height that a hidden screen can report. */
const createLayoutHandler = setHeight => event => {
  const { height } = event.nativeEvent.layout;
  if (height > 0) {
    setHeight(height);
  }
};

/**
 * Scrolls back to the calendar when the list stops being active. On a screen that the
 * calendar fills, selecting a day scrolls just far enough to show its first visit.
 */
export const useListScroll = (isActive, selectedDate) => {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [calendarHeight, setCalendarHeight] = useState(0);
  const offset = selectedDate
    ? Math.max(0, calendarHeight + FIRST_ROW_HEIGHT - listHeight)
    : 0;

  useEffect(() => {
    listRef.current
      ?.getScrollResponder()
      ?.scrollTo({ y: offset, animated: isActive && !isMotionReduced });
  }, [isActive, isMotionReduced, offset, selectedDate]);

  return {
    listRef,
    onListLayout: createLayoutHandler(setListHeight),
    onCalendarLayout: createLayoutHandler(setCalendarHeight),
  };
};
