import { StyleSheet, View } from 'react-native';
import { getUrineShade } from '../../constants/urineScale';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A flat swatch beside `title` and up to two lines, for a white card. `colour` may be null. */
export const ShadeReadout = ({ colour, title, meaning, detail }) => {
  const shade = getUrineShade(colour);
  return (
    <View accessible style={styles.row}>
      <View
        style={[
          styles.swatch,
          shade ? { backgroundColor: shade.hex } : styles.emptySwatch,
        ]}
      >
        {!shade && (
          <Icon
            name="gesture-swipe-horizontal"
            size={26}
            color="textOnLightMuted"
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color="textOnLight">
          {title}
        </AppText>
        <AppText variant="caption" color="textOnLight">
          {meaning}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textOnLightMuted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
  },
  swatch: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.lightBorder,
  },
  emptySwatch: { borderStyle: 'dashed' },
  text: { flex: 1 },
});
