import { StyleSheet, View } from 'react-native';
import { getUrineShade } from '../../../constants/urineScale';
import {
  describeTimesOfDay,
  formatReadingCount,
  summarizeTimesOfDay,
} from '../../../services/urine/statisticsText';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../../theme';
import { ChartCard } from '../../charts/ChartCard';
import { AppText } from '../../common/AppText';

const COMPACT_TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

export const TimeOfDayCard = ({ statistics }) => (
  <ChartCard
    isLight
    title="Colour by time of day"
    finding={describeTimesOfDay(statistics)}
    details={['Each tile is your middle (median) shade.']}
    summary={summarizeTimesOfDay(statistics)}
  >
    <View style={styles.row}>
      {statistics.timesOfDay.map(({ name, median, count }) => {
        const shade = getUrineShade(median);
        return (
          <View key={name} style={styles.column}>
            <View
              style={[
                styles.tile,
                shade ? { backgroundColor: shade.hex } : styles.emptyTile,
              ]}
            >
              <AppText
                variant="title"
                {...COMPACT_TEXT_PROPS}
                style={{ color: shade?.textColor ?? colors.textOnLightMuted }}
              >
                {median ?? '–'}
              </AppText>
            </View>
            <AppText
              variant="captionBold"
              color="textOnLight"
              {...COMPACT_TEXT_PROPS}
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText
              variant="micro"
              color="textOnLightMuted"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatReadingCount(count)}
            </AppText>
          </View>
        );
      })}
    </View>
  </ChartCard>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginTop: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  column: { flex: 1 },
  tile: {
    height: 56,
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.lightBorder,
  },
  emptyTile: { borderStyle: 'dashed' },
  name: { fontSize: 12 },
});
