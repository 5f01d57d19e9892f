import { useWindowDimensions } from 'react-native';
import { spacing } from '../theme';

/** Returns the width between a screen's side margins, without waiting for a layout. */
export const useContentWidth = () =>
  useWindowDimensions().width - 2 * spacing.screen;
