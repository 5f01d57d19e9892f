import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({
  icon,
  size = 24,
  color,
  style,
  ...touchableProps
}) => (
  <Touchable style={[styles.button, style]} {...touchableProps}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
