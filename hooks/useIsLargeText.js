import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../theme';

export const useIsLargeText = () =>
  useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
