import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { colors, fonts, spacing, typography } from '../../theme';

const HEIGHT = 168;
const CARD_PADDING = spacing.lg;
const MIN_BAR_HEIGHT = 3;
const MAX_LABELLED_BAR_COUNT = 7;
// Also the lowest top of the axis, which keeps every tick a whole number.
const TICK_COUNT = 3;
const LABEL_SIZE = typography.micro.fontSize;

const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  text: colors.textPrimary,
  mutedText: colors.textMuted,
  typography: { fontFamily: fonts.medium, axisLabelSize: LABEL_SIZE },
};

const CountBar = ({ bar, hasValueLabel }) => {
  const height = Math.max(MIN_BAR_HEIGHT, bar.height);
  const top = bar.baselineY - height;
  const { isHighlighted } = bar.raw;
  const barColor = isHighlighted ? colors.link : colors.accent;
  return (
    <G>
      <Rect
        x={bar.x}
        y={top}
        width={bar.width}
        height={height}
        rx={Math.min(spacing.sm, bar.width / 2, height / 2)}
        fill={bar.value > 0 ? barColor : colors.border}
      />
      {hasValueLabel && (
        <SvgText
          x={bar.x + bar.width / 2}
          y={top - 6}
          textAnchor="middle"
          fontFamily={isHighlighted ? fonts.bold : fonts.medium}
          fontSize={typography.caption.fontSize}
          fill={isHighlighted ? colors.textPrimary : colors.textSecondary}
        >
          {String(bar.value)}
        </SvgText>
      )}
    </G>
  );
};

/**
 * A bar chart of `bars`, each `{key, count, label, isHighlighted}`; `label` can
 * be empty. Up to seven bars carry their own counts, and more get an axis.
 */
export const CountChart = ({ bars }) => {
  const [width, measureWidth] = useLayoutWidth(
    useContentWidth() - 2 * CARD_PADDING,
  );
  const hasAxis = bars.length > MAX_LABELLED_BAR_COUNT;
  const maxCount = Math.max(TICK_COUNT, ...bars.map(bar => bar.count));
  // Negative margins cancel the library's own padding.
  const overhang = hasAxis ? spacing.sm : spacing.lg;

  return (
    <View testID="count-chart" onLayout={measureWidth} style={styles.chart}>
      <View style={{ marginHorizontal: -overhang }}>
        <BarChart
          data={bars}
          xKey="key"
          yKey="count"
          width={width + 2 * overhang}
          height={HEIGHT}
          theme={CHART_THEME}
          yDomain={[0, maxCount * 1.05]}
          yTickCount={TICK_COUNT}
          barWidthRatio={0.82}
          labelStrategy="show"
          showYAxisLabels={hasAxis}
          showHorizontalGridLines={hasAxis}
          formatXLabel={(_, index) => bars[index].label}
          formatYLabel={count => (hasAxis ? String(count) : '')}
          renderBar={({ bar }) => (
            <CountBar bar={bar} hasValueLabel={!hasAxis} />
          )}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: HEIGHT, marginBottom: -spacing.sm },
});
