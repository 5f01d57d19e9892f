import { G, Path } from 'react-native-svg';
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
const RADIUS = 2.2;
const EDGE_WIDTH = (COLUMN_STEP - GAP - 2 * RADIUS).toFixed(2);
const EDGE_HEIGHT = (ROW_STEP - GAP - 2 * RADIUS).toFixed(2);
const ARC = `a${RADIUS} ${RADIUS} 0 0 1`;

/** A rounded rectangle, clockwise from the left end of its top edge. */
const CELL_OUTLINE = [
  `h${EDGE_WIDTH}${ARC} ${RADIUS} ${RADIUS}`,
  `v${EDGE_HEIGHT}${ARC} -${RADIUS} ${RADIUS}`,
  `h-${EDGE_WIDTH}${ARC} -${RADIUS} -${RADIUS}`,
  `v-${EDGE_HEIGHT}${ARC} ${RADIUS} -${RADIUS}Z`,
].join('');

const createCellPath = (column, row) => {
  const x = GRID_FRAME.x + LABEL_WIDTH + column * COLUMN_STEP + RADIUS;
  const y = GRID_FRAME.y + row * ROW_STEP;
  return `M${x.toFixed(2)} ${y.toFixed(2)}${CELL_OUTLINE}`;
};

/** Joins the cells of each style into one path, so a year is 6 nodes and not 365. */
const listCellGroups = (summary, months) => {
  const getDayStyle = createDayStyler(summary);
  const groupsByKey = {};
  months.forEach((month, row) =>
    listLocalDates(getMonthRange(month)).forEach((localDate, column) => {
      const { fill, opacity } = getDayStyle(localDate);
      const key = `${fill} ${opacity}`;
      groupsByKey[key] ??= { key, fill, opacity, path: '' };
      groupsByKey[key].path += createCellPath(column, row);
    }),
  );
  return Object.values(groupsByKey);
};

/** One row per month and one cell per day. */
export const YearGrid = ({ summary }) => {
  const months = listMonths(summary.period);
  return (
    <G>
      {months.map((month, row) => (
        <CardText
          key={month}
          x={GRID_FRAME.x}
          y={GRID_FRAME.y + row * ROW_STEP + 8.5}
          size={8.5}
          fill={CARD_COLORS.ink}
        >
          {formatMonth(month, 'MMM')}
        </CardText>
      ))}
      {listCellGroups(summary, months).map(({ key, fill, opacity, path }) => (
        <Path key={key} d={path} fill={fill} fillOpacity={opacity} />
      ))}
    </G>
  );
};
