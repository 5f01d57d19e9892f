import { memo, useId } from 'react';
import { Platform } from 'react-native';
import Svg, { Defs, FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';

export const BLURRED_CHART_HEIGHT = 132;

const WIDTH = 320;
const PADDING = 14;
const BAR_RATIO = 0.68;

// react-native-svg's Android blur is measured in pixels, not points, and stops at 12.5.
const BLUR_DEVIATION = Platform.OS === 'android' ? 12.5 : 5;

const getBarFrame = ({ values, isHorizontal }, index) => {
  const plotWidth = WIDTH - 2 * PADDING;
  const plotHeight = BLURRED_CHART_HEIGHT - 2 * PADDING;
  const step = (isHorizontal ? plotHeight : plotWidth) / values.length;
  const offset = PADDING + step * (index + (1 - BAR_RATIO) / 2);
  const length =
    ((isHorizontal ? plotWidth : plotHeight) * values[index]) /
    Math.max(...values);
  return isHorizontal
    ? { x: PADDING, y: offset, width: length, height: step * BAR_RATIO }
    : {
        x: offset,
        y: PADDING + plotHeight - length,
        width: step * BAR_RATIO,
        height: length,
      };
};

/**
 * Draws `sample`, `{values, barColors, isHorizontal?}`, out of focus; `barColors`
 * repeats. It uses an SVG filter, because iOS ignores the `filter: blur` style.
 */
export const BlurredChart = memo(({ sample }) => {
  const filterId = useId();
  return (
    <Svg
      width="100%"
      height={BLURRED_CHART_HEIGHT}
      viewBox={`0 0 ${WIDTH} ${BLURRED_CHART_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <Filter id={filterId}>
          <FeGaussianBlur stdDeviation={BLUR_DEVIATION} />
        </Filter>
      </Defs>
      <G filter={`url(#${filterId})`}>
        {/* The filter covers the group's bounds, which this extends to the whole chart. */}
        <Rect width={WIDTH} height={BLURRED_CHART_HEIGHT} fill="transparent" />
        {sample.values.map((_, index) => (
          <Rect
            key={index}
            {...getBarFrame(sample, index)}
            rx={4}
            fill={sample.barColors[index % sample.barColors.length]}
          />
        ))}
      </G>
    </Svg>
  );
});
