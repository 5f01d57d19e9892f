import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useSelector } from 'react-redux';
import { useEquippedItems } from '../../../hooks/shop/useEquippedItems';
import { getCardLabel, getCardText } from '../../../services/reports/cardText';
import { isYearPeriod } from '../../../services/reports/reportPeriod';
import {
  selectFirstWeekday,
  selectUses24HourClock,
} from '../../../store/clockSlice';
import { CompanionFigure } from '../../art/companions/CompanionFigure';
import { palette } from '../../art/palette';
import { Sparkle } from '../../art/shapes';
import { CARD_COLORS, CARD_SIZE } from './cardStyle';
import { CardText } from './CardText';
import { MonthGrid } from './MonthGrid';
import { YearGrid } from './YearGrid';

const MARGIN = 20;
const CONTENT_WIDTH = CARD_SIZE.width - 2 * MARGIN;
const TILE_GAP = 8;

// A bold DM Sans character is at most about this fraction of the font size wide.
const CHARACTER_WIDTH_RATIO = 0.58;
const HEADLINE_WIDTH = 176;

const fitFontSize = (text, maxSize, maxWidth) =>
  Math.min(maxSize, maxWidth / (CHARACTER_WIDTH_RATIO * text.length));

const FigureTiles = ({ figures }) => {
  const width = (CONTENT_WIDTH + TILE_GAP) / figures.length - TILE_GAP;
  const valueSize = Math.min(
    ...figures.map(({ value }) => fitFontSize(value, 21, width)),
  );
  return figures.map(({ value, label }, index) => (
    <G
      key={label}
      transform={`translate(${MARGIN + index * (width + TILE_GAP)} 180)`}
    >
      <Rect
        width={width}
        height={52}
        rx={14}
        fill={CARD_COLORS.tile}
        fillOpacity={0.6}
      />
      <CardText x={width / 2} y={26} size={valueSize} textAnchor="middle">
        {value}
      </CardText>
      <CardText
        x={width / 2}
        y={42}
        size={10.5}
        weight="medium"
        fill={CARD_COLORS.softText}
        textAnchor="middle"
      >
        {label}
      </CardText>
    </G>
  ));
};

/** The shareable card of `summary`, a result of `loadReportSummary` with a visit. It scales to `width`. */
export const ReportCard = memo(({ summary, width }) => {
  const { companionId } = useEquippedItems();
  const firstWeekday = useSelector(selectFirstWeekday);
  const text = getCardText(summary, useSelector(selectUses24HourClock));
  const gradientId = useId();
  const Grid = isYearPeriod(summary.period) ? YearGrid : MonthGrid;

  return (
    <View accessible role="img" aria-label={getCardLabel(text)}>
      <Svg
        width={width}
        height={(width * CARD_SIZE.height) / CARD_SIZE.width}
        viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={CARD_COLORS.backgroundTop} />
            <Stop offset={1} stopColor={CARD_COLORS.backgroundBottom} />
          </LinearGradient>
        </Defs>
        <Rect {...CARD_SIZE} fill={`url(#${gradientId})`} />
        <Circle
          cx={278}
          cy={112}
          r={104}
          fill={CARD_COLORS.halo}
          fillOpacity={0.18}
        />
        <Circle
          cx={278}
          cy={112}
          r={66}
          fill={CARD_COLORS.halo}
          fillOpacity={0.45}
        />
        <Sparkle x={332} y={30} scale={0.9} color={palette.yellow} />
        <Sparkle x={196} y={152} scale={0.55} color={palette.mint} />
        <G transform="translate(198 22) scale(0.8)">
          <CompanionFigure companionId={companionId} mood="idle" isHappy />
        </G>

        <CardText
          x={MARGIN}
          y={34}
          size={13}
          weight="medium"
          fill={CARD_COLORS.softText}
        >
          {text.kicker}
        </CardText>
        <CardText
          x={MARGIN}
          y={62}
          size={fitFontSize(text.title, 25, HEADLINE_WIDTH)}
        >
          {text.title}
        </CardText>
        <CardText
          x={MARGIN - 2}
          y={136}
          size={fitFontSize(text.total, 66, HEADLINE_WIDTH)}
          fill={CARD_COLORS.figure}
        >
          {text.total}
        </CardText>
        <CardText x={MARGIN} y={160} size={17}>
          {text.totalUnit}
        </CardText>
        <FigureTiles figures={text.figures} />

        <Rect
          x={MARGIN}
          y={240}
          width={CONTENT_WIDTH}
          height={174}
          rx={16}
          fill={CARD_COLORS.paper}
        />
        <Grid summary={summary} firstWeekday={firstWeekday} />

        <CardText
          x={MARGIN}
          y={436}
          size={11}
          weight="medium"
          fill={CARD_COLORS.softText}
        >
          {text.highlight}
        </CardText>
        <CardText
          x={CARD_SIZE.width - MARGIN}
          y={437}
          size={15}
          textAnchor="end"
        >
          Twoply
        </CardText>
      </Svg>
    </View>
  );
});
