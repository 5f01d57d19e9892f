import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Platform, useWindowDimensions } from 'react-native';
import { useReducedMotion } from '../useReducedMotion';

/** Tracks a full-width paging ScrollView. Android's back button turns back. */
export const usePager = pageCount => {
  const scrollRef = useRef(null);
  // The page being scrolled to; pages passed on the way do not become current.
  const targetIndexRef = useRef(null);
  const { width: pageWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [pageIndex, setPageIndex] = useState(0);

  const showPage = useCallback(
    index => {
      targetIndexRef.current = index;
      setPageIndex(index);
      scrollRef.current.scrollTo({
        x: index * pageWidth,
        animated: !isMotionReduced,
      });
    },
    [isMotionReduced, pageWidth],
  );

  const clearTarget = () => {
    targetIndexRef.current = null;
  };

  const handleScroll = ({ nativeEvent }) => {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (index === (targetIndexRef.current ?? index)) {
      clearTarget();
      setPageIndex(Math.min(Math.max(index, 0), pageCount - 1));
    }
  };

  useEffect(() => {
    if (Platform.OS !== 'android' || pageIndex === 0) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        showPage(pageIndex - 1);
        return true;
      },
    );
    return () => subscription.remove();
  }, [pageIndex, showPage]);

  return {
    pageIndex,
    pageWidth,
    showPage,
    scrollProps: {
      ref: scrollRef,
      onScroll: handleScroll,
      onScrollBeginDrag: clearTarget,
    },
  };
};
