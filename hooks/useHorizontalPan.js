import { usePanGesture } from 'react-native-gesture-handler';

/**
 * A pan that activates on horizontal movement and fails on vertical movement,
 * so that an enclosing vertical scroll view keeps its own gesture.
 */
export const useHorizontalPan = config =>
  usePanGesture({
    activeOffsetX: [-8, 8],
    failOffsetY: [-10, 10],
    maxPointers: 1,
    disableReanimated: true,
    ...config,
  });
