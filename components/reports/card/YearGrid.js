import { G, Rect } from 'react-native-svg';
import { listLocalDates } from '../../../utils/dates';
import {
  formatMonth,
  getMonthRange,
  listMonths,
  MONTHS_PER_YEAR,
} from '../../../utils/months';
import { CARD_COLORS, createDayStyler, GRID_FRAME } from './cardStyle';
import { CardText } from './CardText';

const LABEL_WIDTH = 24;
const MAX_MONTH_DAY_COUNT = 31;
const GAP = 1.8;
const COLUMN_STEP =
  (GRID_FRAME.width - LABEL_WIDTH + GAP) / MAX_MONTH_DAY_COUNT;
const ROW_STEP = (GRID_FRAME.height + GAP) / MONTHS_PER_YEAR;

/** One row per month and one cell per day. */
export const YearGrid = ({ summary }) => {
  const getDayStyle = createDayStyler(summary);
  return listMonths(summary.period).map((month, row) => {
    const y = GRID_FRAME.y + row * ROW_STEP;
    return (
      <G key={month}>
        <CardText
          x={GRID_FRAME.x}
          y={y + 8.5}
          size={8.5}
          fill={CARD_COLORS.ink}
        >
          {formatMonth(month, 'MMM')}
        </CardText>
        {listLocalDates(getMonthRange(month)).map((localDate, column) => {
          const { fill, opacity } = getDayStyle(localDate);
          return (
            <Rect
              key={localDate}
              x={GRID_FRAME.x + LABEL_WIDTH + column * COLUMN_STEP}
              y={y}
              width={COLUMN_STEP - GAP}
              height={ROW_STEP - GAP}
              rx={2.2}
              fill={fill}
              fillOpacity={opacity}
            />
          );
        })}
      </G>
    );
  });
};
