import { useMemo, useRef } from 'react';
import { spacing } from '../theme';

/**
 * Scrolls down to views inside `scrollRef`, which must get `scrollViewProps`.
 *
 * `reveal.revealView(view)` scrolls once, and never past the top of `view`.
 * `reveal.setFocusedField(view)` keeps the bottom of `view` visible while the
 * keyboard opens or the field grows, until it is called with null. iOS does not
 * do this for a multiline input.
 */
export const useScrollReveal = scrollRef => {
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  return useMemo(() => {
    const scrollToView = (view, { keepsTopVisible }) =>
      view?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        (_x, viewY, _width, viewHeight) => {
          const { offsetY, height } = viewportRef.current;
          const y = Math.min(
            viewY + viewHeight + spacing.sm - height,
            keepsTopVisible ? viewY : Infinity,
          );
          if (y > offsetY) {
            scrollRef.current?.scrollTo({ y });
          }
        },
      );
    const revealField = () =>
      scrollToView(fieldRef.current, { keepsTopVisible: false });

    return {
      reveal: {
        revealView: view => scrollToView(view, { keepsTopVisible: true }),
        setFocusedField: view => {
          fieldRef.current = view;
          revealField();
        },
      },
      scrollViewProps: {
        scrollEventThrottle: 100,
        onScroll: ({ nativeEvent }) => {
          viewportRef.current.offsetY = nativeEvent.contentOffset.y;
        },
        onLayout: ({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealField();
        },
        onContentSizeChange: revealField,
      },
    };
  }, [scrollRef]);
};
