import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { colors } from '../../theme';

/** A decorative Material Design icon; `color` is a key of `colors`. */
export const Icon = memo(({ name, size = 22, color = 'textPrimary' }) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={colors[color]}
    aria-hidden
  />
));
