import { useCallback, useRef } from 'react';
import { spacing } from '../theme';

/**
 * Keeps the focused field visible when the keyboard shortens its scroll view or
 * the field grows. iOS does not do this for a multiline input.
 */
export const useFocusedFieldScroll = scrollRef => {
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  const revealField = useCallback(() => {
    fieldRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (_x, fieldY, _width, fieldHeight) => {
        const { offsetY, height } = viewportRef.current;
        const minOffsetY = fieldY + fieldHeight + spacing.sm - height;
        if (offsetY < minOffsetY) {
          scrollRef.current?.scrollTo({ y: minOffsetY });
        }
      },
    );
  }, [scrollRef]);

  const setFocusedField = useCallback(
    view => {
      fieldRef.current = view;
      revealField();
    },
    [revealField],
  );

  return {
    setFocusedField,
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
};
