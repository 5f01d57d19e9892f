import { BRISTOL_TYPES } from '../../../constants/bristol';
import { getUrineFlag } from '../../../constants/urineFlags';
import { URINE_SHADES } from '../../../constants/urineScale';
import {
  formatCount,
  formatDuration,
  formatInteger,
  formatLocalDate,
} from '../../../utils/format';
import { sumCounts } from '../../insights/counts';
import { formatDailyAverage } from '../../insights/insightsText';
import { getPeriodRange } from '../reportPeriod';
import { wrapCellText } from './noteLayout';
import { CONTENT_WIDTH, LINE_HEIGHT, PAGE, PDF_COLORS } from './pdfStyle';

// Each function draws one section from `y` down, and returns the `y` below it.

const LEFT = PAGE.margin;
const RIGHT = LEFT + CONTENT_WIDTH;
const FIGURE_GAP = 6;
const FIGURE_HEIGHT = 42;
const LEGEND_ROW_HEIGHT = 14;

const formatOptionalDuration = durationSec =>
  durationSec === null ? '–' : formatDuration(durationSec);

export const drawHeading = (writer, title, y) => {
  writer.drawText(title, {
    x: LEFT,
    y: y + 24,
    size: 12,
    color: PDF_COLORS.brand,
    isBold: true,
  });
  return y + 32;
};

const drawTitle = (writer, { period, today }, title) => {
  const { fromDate, toDate } = getPeriodRange(period);
  const [from, to, createdOn] = [fromDate, toDate, today].map(localDate =>
    formatLocalDate(localDate, 'd MMMM yyyy'),
  );
  writer.drawRectangle({
    x: 0,
    y: 0,
    width: PAGE.width,
    height: 8,
    color: PDF_COLORS.brand,
  });
  writer.drawText(title, { x: LEFT, y: 56, size: 20, isBold: true });
  writer.drawText(`${from} to ${to} · Created ${createdOn}`, {
    x: LEFT,
    y: 73,
    size: 10,
    color: PDF_COLORS.muted,
  });
  return 78;
};

const drawFigures = (writer, summary, y) => {
  const {
    visitCount,
    bristolCounts,
    colourCounts,
    durations,
    bloodVisitCount,
  } = summary;
  const figures = [
    { label: 'Visits', value: formatInteger(visitCount) },
    { label: 'Stools', value: formatInteger(sumCounts(bristolCounts)) },
    { label: 'Urine readings', value: formatInteger(sumCounts(colourCounts)) },
    {
      label: 'Average time',
      value: formatOptionalDuration(durations.averageSec),
    },
    {
      label: 'Longest time',
      value: formatOptionalDuration(durations.longestSec),
    },
    {
      label: 'Blood seen',
      value: formatCount(bloodVisitCount, 'visit'),
      isAlert: bloodVisitCount > 0,
    },
  ];
  const step = (CONTENT_WIDTH + FIGURE_GAP) / figures.length;
  figures.forEach(({ label, value, isAlert }, index) => {
    const x = LEFT + index * step;
    const alertStyle = isAlert && { color: PDF_COLORS.onDark };
    writer.drawRectangle({
      x,
      y,
      width: step - FIGURE_GAP,
      height: FIGURE_HEIGHT,
      color: isAlert ? PDF_COLORS.alert : PDF_COLORS.panel,
    });
    writer.drawText(value, {
      x: x + 7,
      y: y + 19,
      size: 12,
      isBold: true,
      ...alertStyle,
    });
    writer.drawText(label, {
      x: x + 7,
      y: y + 33,
      color: PDF_COLORS.muted,
      ...alertStyle,
    });
  });
  return y + FIGURE_HEIGHT;
};

const drawRemarks = (writer, summary, y) => {
  const { loggedDayCount, trackedDayCount, flagCounts } = summary;
  const flags = flagCounts.map(
    ({ flag, readingCount }) =>
      `${getUrineFlag(flag)?.name ?? flag} (${formatInteger(readingCount)})`,
  );
  const remarks = [
    `Visits were logged on ${loggedDayCount} of ${formatCount(
      trackedDayCount,
      'day',
    )}, averaging ${formatDailyAverage(
      summary,
    )} a day. Days before logging began, and days still to come, are not counted.`,
    `Other urine appearances: ${flags.join(', ') || 'none logged'}.`,
    'Untimed visits are left out of the times above.',
    'Self-reported, with no volumes measured. Colours were matched by eye. Times are local to each visit.',
  ];
  const lines = wrapCellText(writer, remarks.join('\n'), CONTENT_WIDTH);
  lines.forEach((line, index) =>
    writer.drawText(line, { x: LEFT, y: y + 17 + index * LINE_HEIGHT }),
  );
  return y + 8 + lines.length * LINE_HEIGHT;
};

const drawBristolLegend = (writer, bristolCounts, y) => {
  const maxCount = Math.max(1, ...bristolCounts);
  BRISTOL_TYPES.forEach(({ value, name, description }, index) => {
    const top = y + index * LEGEND_ROW_HEIGHT;
    const baseline = top + 9;
    writer.drawText(`Type ${value}`, { x: LEFT, y: baseline, isBold: true });
    writer.drawText(name, { x: LEFT + 38, y: baseline });
    writer.drawText(description, {
      x: LEFT + 122,
      y: baseline,
      color: PDF_COLORS.muted,
    });
    if (bristolCounts[index] > 0) {
      writer.drawRectangle({
        x: RIGHT - 140,
        y: top + 2,
        width: Math.max(1, (108 * bristolCounts[index]) / maxCount),
        height: 8,
        color: PDF_COLORS.brand,
      });
    }
    writer.drawText(formatInteger(bristolCounts[index]), {
      x: RIGHT,
      y: baseline,
      isBold: true,
      anchor: 1,
    });
  });
  return y + BRISTOL_TYPES.length * LEGEND_ROW_HEIGHT;
};

/** An outlined sample of a urine `shade` with its number. `frame` is `{x, y, width, height}`. */
export const drawSwatch = (writer, shade, frame) => {
  const { x, y, width, height } = frame;
  writer.drawRectangle({ ...frame, color: PDF_COLORS.rule });
  writer.drawRectangle({
    x: x + 0.5,
    y: y + 0.5,
    width: width - 1,
    height: height - 1,
    color: shade.hex,
  });
  writer.drawText(String(shade.value), {
    x: x + width / 2,
    y: y + height / 2 + 3,
    color: shade.textColor,
    isBold: true,
    anchor: 0.5,
  });
};

const drawColourLegend = (writer, colourCounts, y) => {
  const step = (CONTENT_WIDTH + FIGURE_GAP) / URINE_SHADES.length;
  const width = step - FIGURE_GAP;
  URINE_SHADES.forEach((shade, index) => {
    const x = LEFT + index * step;
    const centered = { x: x + width / 2, anchor: 0.5 };
    drawSwatch(writer, shade, { x, y, width, height: 20 });
    writer.drawText(shade.name, { ...centered, y: y + 32 });
    writer.drawText(formatInteger(colourCounts[index]), {
      ...centered,
      y: y + 44,
      isBold: true,
    });
  });
  return y + 46;
};

/** Draws the title, the summary and both legends. `summary` is a result of `loadDoctorSummary`. */
export const drawSummary = (writer, summary, title) => {
  let y = drawTitle(writer, summary, title);
  y = drawFigures(writer, summary, drawHeading(writer, 'Summary', y));
  y = drawRemarks(writer, summary, y);
  y = drawBristolLegend(
    writer,
    summary.bristolCounts,
    drawHeading(writer, 'Stools by Bristol type', y),
  );
  return drawColourLegend(
    writer,
    summary.colourCounts,
    drawHeading(writer, 'Urine readings by colour', y),
  );
};
