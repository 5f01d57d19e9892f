import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../theme';

const MIN_REGULAR_HEIGHT = 720;

/** True when a short window or large text leaves no space for a pinned panel. */
export const useIsCompactLayout = () => {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT || fontScale > COMPACT_FONT_SCALE;
};
