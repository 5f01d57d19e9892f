import { Fragment } from 'react';
import { G, Rect } from 'react-native-svg';
import { listCalendarWeeks } from '../../../services/history/calendar';
import { formatLocalDate } from '../../../utils/format';
import { toDayOfMonth, toMonth } from '../../../utils/months';
import { CARD_COLORS, createDayStyler, GRID_FRAME } from './cardStyle';
import { CardText } from './CardText';

const HEADER_HEIGHT = 15;
const GAP = 4;

export const MonthGrid = ({ summary, firstWeekday }) => {
  const weeks = listCalendarWeeks(summary.period, firstWeekday);
  const getDayStyle = createDayStyler(summary);
  const width = (GRID_FRAME.width + GAP) / weeks[0].length - GAP;
  const height = (GRID_FRAME.height - HEADER_HEIGHT + GAP) / weeks.length - GAP;
  const getX = column => GRID_FRAME.x + column * (width + GAP);

  const renderDay = (localDate, column, row) => {
    const { fill, textColor, opacity } = getDayStyle(localDate);
    const y = GRID_FRAME.y + HEADER_HEIGHT + row * (height + GAP);
    return (
      <Fragment key={localDate}>
        <Rect
          x={getX(column)}
          y={y}
          width={width}
          height={height}
          rx={7}
          fill={fill}
          fillOpacity={opacity}
        />
        <CardText
          x={getX(column) + width / 2}
          y={y + height / 2 + 3.6}
          size={10}
          fill={textColor}
          textAnchor="middle"
        >
          {String(toDayOfMonth(localDate))}
        </CardText>
      </Fragment>
    );
  };

  return (
    <G>
      {weeks[0].map((localDate, column) => (
        <CardText
          key={localDate}
          x={getX(column) + width / 2}
          y={GRID_FRAME.y + 8}
          size={9}
          fill={CARD_COLORS.ink}
          textAnchor="middle"
        >
          {formatLocalDate(localDate, 'EEE')}
        </CardText>
      ))}
      {weeks.flatMap((week, row) =>
        week.map(
          (localDate, column) =>
            toMonth(localDate) === summary.period &&
            renderDay(localDate, column, row),
        ),
      )}
    </G>
  );
};
