import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The blue that system maps use for the current position. */
const USER_DOT_COLOR = '#2F80ED';

export const ToiletPin = memo(({ isApproximate, isSelected }) => (
  <View style={[styles.touchArea, isApproximate && styles.labelledTouchArea]}>
    <View
      style={[
        styles.pin,
        isApproximate && styles.approximatePin,
        isSelected && styles.selectedPin,
      ]}
    >
      <Icon
        name="human-male-female"
        size={isSelected ? 26 : 20}
        color="textOnLight"
      />
    </View>
    {isApproximate && (
      <AppText
        variant="micro"
        color="warning"
        allowFontScaling={false}
        style={styles.label}
      >
        Approximate
      </AppText>
    )}
  </View>
));

export const ClusterPin = memo(({ toiletCount }) => (
  <View style={styles.touchArea}>
    <View style={[styles.pin, styles.cluster]}>
      <AppText variant="captionBold" allowFontScaling={false}>
        {toiletCount}
      </AppText>
    </View>
  </View>
));

/** The halo stays visible around a toilet pin at the same position. */
export const UserPin = () => (
  <View style={styles.userHalo}>
    <View style={styles.userDot} />
  </View>
);

const styles = StyleSheet.create({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Android clips a marker to its bounds, so they include the label.
  labelledTouchArea: { width: 80, height: 72 },
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.link,
  },
  approximatePin: { backgroundColor: colors.warning },
  selectedPin: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 3,
    borderColor: colors.textPrimary,
  },
  label: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  cluster: {
    width: 38,
    height: 38,
    borderColor: colors.link,
    backgroundColor: colors.primary,
  },
  userHalo: {
    padding: 18,
    borderRadius: 28,
    backgroundColor: `${USER_DOT_COLOR}55`,
  },
  userDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    backgroundColor: USER_DOT_COLOR,
  },
});
