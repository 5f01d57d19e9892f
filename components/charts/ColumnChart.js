import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Path } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { colors, fonts } from '../../theme';

const HEIGHT = 160;
const CORNER_RADIUS = 7;
const MIN_BAR_HEIGHT = 2;
// Leaves room above the tallest bar for its value.
const HEADROOM_RATIO = 1.08;

const createTheme = isLight => ({
  background: 'transparent',
  plotBackground: 'transparent',
  text: isLight ? colors.textOnLight : colors.textPrimary,
  mutedText: isLight ? colors.textOnLightMuted : colors.textSecondary,
  typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
});

const getBarPath = ({ x, width, height, baselineY }) => {
  const barHeight = Math.max(height, MIN_BAR_HEIGHT);
  const radius = Math.min(CORNER_RADIUS, barHeight, width / 2);
  const top = baselineY - barHeight;
  return `M${x} ${baselineY}V${
    top + radius
  }q0 ${-radius} ${radius} ${-radius}H${
    x + width - radius
  }q${radius} 0 ${radius} ${radius}V${baselineY}Z`;
};

/** Vertical bars with their values on top. `columns` is an array of `{label, value, color}`. */
export const ColumnChart = ({ columns, isLight = false }) => {
  const [width, measureWidth] = useLayoutWidth();
  const maxValue = Math.max(1, ...columns.map(column => column.value));
  return (
    <View onLayout={measureWidth} style={styles.container}>
      {width > 0 && (
        <BarChart
          data={columns}
          xKey="label"
          yKey="value"
          width={width}
          height={HEIGHT}
          theme={createTheme(isLight)}
          yDomain={[0, maxValue * HEADROOM_RATIO]}
          barWidthRatio={0.92}
          showValuesOnTopOfBars
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          renderBar={({ bar }) => (
            <Path
              d={getBarPath(bar)}
              fill={bar.raw.color}
              stroke={isLight ? colors.lightBorder : 'none'}
            />
          )}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { height: HEIGHT } });
