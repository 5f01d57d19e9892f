import { useRef, useState } from 'react';
import {
  clampUrineColour,
  MIN_URINE_COLOUR,
  URINE_SHADES,
} from '../../constants/urineScale';
import { usePlatform } from '../../context/PlatformContext';
import { useHorizontalPan } from '../useHorizontalPan';

/**
 * Handles taps and drags on equal shade columns. `draggedColour` is null between
 * drags; `onCommit` runs once, on release, and not when the drag is cancelled.
 */
export const useShadeSelection = ({ colour, onCommit }) => {
  const { haptics } = usePlatform();
  const [draggedColour, setDraggedColour] = useState(null);
  // Several gesture events can arrive between renders, so handlers read refs.
  const draggedColourRef = useRef(null);
  const isReleasingRef = useRef(false);
  const stripWidthRef = useRef(0);

  const updateDrag = ({ x }) => {
    const columnIndex = Math.floor(
      (x / stripWidthRef.current) * URINE_SHADES.length,
    );
    const nextColour = clampUrineColour(MIN_URINE_COLOUR + columnIndex);
    if (nextColour !== (draggedColourRef.current ?? colour)) {
      haptics.playSelection();
    }
    draggedColourRef.current = nextColour;
    setDraggedColour(nextColour);
  };

  const finishDrag = ({ canceled }) => {
    if (!canceled) {
      onCommit(draggedColourRef.current);
    }
    draggedColourRef.current = null;
    setDraggedColour(null);
    isReleasingRef.current = true;
    requestAnimationFrame(() => {
      isReleasingRef.current = false;
    });
  };

  const selectShade = value => {
    // The release of a drag can also arrive as a press on its first column.
    if (!isReleasingRef.current) {
      haptics.playSelection();
      onCommit(value);
    }
  };

  const gesture = useHorizontalPan({
    testID: 'urine-shade-drag',
    onActivate: updateDrag,
    onUpdate: updateDrag,
    onDeactivate: finishDrag,
  });

  const measureStrip = event => {
    stripWidthRef.current = event.nativeEvent.layout.width;
  };

  return { draggedColour, gesture, measureStrip, selectShade };
};
