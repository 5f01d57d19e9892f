import { getUrineFlag } from '../../../constants/urineFlags';
import { getUrineShade } from '../../../constants/urineScale';
import { getFeelingLabel } from '../../../constants/visit';
import { toLocalTime } from '../../../utils/dates';
import { formatLocalDate, formatLocalTime } from '../../../utils/format';
import { formatVisitDuration } from '../../history/historyText';
import { drawSwatch } from './drawSummary';
import { createNoteLayout, wrapCellText } from './noteLayout';
import { CONTENT_WIDTH, LINE_HEIGHT, PAGE, PDF_COLORS } from './pdfStyle';

const RIGHT = PAGE.margin + CONTENT_WIDTH;
const COLUMN_X = {
  Date: 44,
  Time: 101,
  Duration: 146,
  Stool: 201,
  Urine: 236,
  Feeling: 314,
  Blood: 356,
  Note: 400,
};
const HEADER_HEIGHT = 18;
const ROW_PADDING = 2.5;
const BASELINE_OFFSET = 8.7;
const SWATCH_WIDTH = 14;
const FLAGS_X = COLUMN_X.Urine + SWATCH_WIDTH + 4;
const BLOOD_BADGE_WIDTH = 36;

const drawHeader = (writer, y) => {
  writer.drawRectangle({
    x: PAGE.margin,
    y,
    width: CONTENT_WIDTH,
    height: HEADER_HEIGHT,
    color: PDF_COLORS.brand,
  });
  Object.entries(COLUMN_X).forEach(([title, x]) =>
    writer.drawText(title, {
      x,
      y: y + 12,
      color: PDF_COLORS.onDark,
      isBold: true,
    }),
  );
  return y + HEADER_HEIGHT;
};

const drawLines = (writer, lines, x, top) =>
  lines.forEach((line, index) =>
    writer.drawText(line, {
      x,
      y: top + BASELINE_OFFSET + index * LINE_HEIGHT,
    }),
  );

// A word as well as a colour, so that it survives a monochrome printer.
const drawBloodMark = (writer, y, height) => {
  const top = y + ROW_PADDING;
  const color = PDF_COLORS.alert;
  writer.drawRectangle({ x: PAGE.margin - 4, y, width: 4, height, color });
  writer.drawRectangle({
    x: COLUMN_X.Blood,
    y: top,
    width: BLOOD_BADGE_WIDTH,
    height: LINE_HEIGHT,
    color,
  });
  writer.drawText('BLOOD', {
    x: COLUMN_X.Blood + BLOOD_BADGE_WIDTH / 2,
    y: top + BASELINE_OFFSET,
    color: PDF_COLORS.onDark,
    isBold: true,
    anchor: 0.5,
  });
};

const drawRow = (writer, { visit, cells, flagLines, note, height }, y) => {
  const top = y + ROW_PADDING;
  Object.entries(cells).forEach(([title, text]) => {
    if (text) {
      drawLines(writer, [text], COLUMN_X[title], top);
    }
  });
  if (visit.urineColour) {
    drawSwatch(writer, getUrineShade(visit.urineColour), {
      x: COLUMN_X.Urine,
      y: top,
      width: SWATCH_WIDTH,
      height: LINE_HEIGHT,
    });
  }
  drawLines(writer, flagLines, FLAGS_X, top);
  if (visit.bloodSeen) {
    drawBloodMark(writer, y, height);
  }
  if (note.image) {
    writer.drawImage(note.image, {
      x: COLUMN_X.Note,
      y: top,
      width: note.width,
      height: note.height,
    });
  } else {
    drawLines(writer, note.lines, COLUMN_X.Note, top);
  }
};

/**
 * Draws the table's header at `top`, and returns `appendVisit(visit)`. A row that
 * does not fit moves whole to a new page, under a repeated header.
 */
export const createVisitTable = (
  writer,
  { top, uses24HourClock, renderTextImage },
) => {
  const layOutNote = createNoteLayout(writer, {
    maxWidth: RIGHT - COLUMN_X.Note,
    renderTextImage,
  });
  let y = drawHeader(writer, top);
  let day = {};

  const layOutRow = async visit => {
    const note = await layOutNote(visit.note);
    const flagLines = visit.urineFlags.flatMap(flag =>
      wrapCellText(
        writer,
        getUrineFlag(flag)?.name ?? flag,
        COLUMN_X.Feeling - FLAGS_X,
      ),
    );
    const cells = {
      Date: day.text,
      Time: formatLocalTime(
        toLocalTime(visit.startedAt, visit.utcOffsetMinutes),
        uses24HourClock,
      ),
      Duration: formatVisitDuration(visit.durationSec),
      Stool: visit.bristol && `Type ${visit.bristol}`,
      Feeling: visit.feeling && getFeelingLabel(visit.feeling),
    };
    const height =
      Math.max(LINE_HEIGHT, flagLines.length * LINE_HEIGHT, note.height) +
      2 * ROW_PADDING;
    return { visit, cells, flagLines, note, height };
  };

  return async visit => {
    const isNewDay = visit.localDate !== day.localDate;
    if (isNewDay) {
      day = {
        localDate: visit.localDate,
        text: formatLocalDate(visit.localDate, 'EEE d MMM'),
      };
    }
    const row = await layOutRow(visit);
    if (y + row.height > PAGE.bottom) {
      writer.addPage();
      y = drawHeader(writer, PAGE.margin);
    } else {
      const color = isNewDay ? PDF_COLORS.rule : PDF_COLORS.panel;
      writer.drawRectangle({
        x: PAGE.margin,
        y,
        width: CONTENT_WIDTH,
        height: 0.6,
        color,
      });
    }
    drawRow(writer, row, y);
    y += row.height;
  };
};
