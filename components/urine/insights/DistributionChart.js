import { StyleSheet, View } from 'react-native';
import { getUrineShade } from '../../../constants/urineScale';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { ScaleStrip } from '../ScaleStrip';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

/** A bar in each true shade, over the scale as its axis. Some `count` in `distribution` must be positive. */
export const DistributionChart = ({ distribution, hydrationTipsOn }) => {
  const maxCount = Math.max(...distribution.map(({ count }) => count));
  return (
    <View>
      <View style={styles.bars}>
        {distribution.map(({ value, count }) => (
          <View key={value} style={styles.column}>
            <AppText
              variant="caption"
              color={count === maxCount ? 'textOnLight' : 'textOnLightMuted'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {count}
            </AppText>
            {count > 0 && (
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(
                      MIN_BAR_HEIGHT,
                      (MAX_BAR_HEIGHT * count) / maxCount,
                    ),
                    backgroundColor: getUrineShade(value).hex,
                  },
                ]}
              />
            )}
          </View>
        ))}
      </View>
      <ScaleStrip hydrationTipsOn={hydrationTipsOn} />
    </View>
  );
};

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginBottom: 2,
    borderBottomWidth: 1,
    borderColor: colors.lightBorder,
  },
  column: { flex: 1, gap: 2 },
  bar: {
    marginHorizontal: spacing.xs,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.lightBorder,
  },
});
