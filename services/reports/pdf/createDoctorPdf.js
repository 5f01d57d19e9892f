import { listVisits } from '../../../repositories/visit/visitRepository';
import { UserError } from '../../../utils/errors';
import { yieldToEventLoop } from '../../../utils/yieldToEventLoop';
import { formatPeriod } from '../reportPeriod';
import { loadDoctorSummary } from '../reportQueries';
import { createPdfWriter } from './createPdfWriter';
import { createVisitTable } from './createVisitTable';
import { drawHeading, drawSummary } from './drawSummary';
import { PAGE, PDF_COLORS } from './pdfStyle';

const VISITS_PER_QUERY = 200;
const ROWS_PER_YIELD = 25;
const FOOTERS_PER_YIELD = 20;

/** Splits `days` into date ranges of about `VISITS_PER_QUERY` visits. */
const listQueryRanges = days =>
  days.reduce((ranges, { localDate, visitCount }) => {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && lastRange.visitCount < VISITS_PER_QUERY) {
      lastRange.toDate = localDate;
      lastRange.visitCount += visitCount;
    } else {
      ranges.push({ fromDate: localDate, toDate: localDate, visitCount });
    }
    return ranges;
  }, []);

const drawFooters = async (writer, title) => {
  const pageCount = writer.getPageCount();
  const style = { y: PAGE.bottom + 24, color: PDF_COLORS.muted };
  for (let index = 0; index < pageCount; index++) {
    writer.selectPage(index);
    writer.drawText(`${title} · Logged with Twoply · Not a diagnosis`, {
      ...style,
      x: PAGE.margin,
    });
    writer.drawText(`Page ${index + 1} of ${pageCount}`, {
      ...style,
      x: PAGE.width - PAGE.margin,
      anchor: 1,
    });
    if (index % FOOTERS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
};

/**
 * Resolves to the bytes of the PDF for `period`, or to null if `signal` aborts.
 * `onProgress` receives a fraction from 0 to 1.
 * `renderTextImage({text, maxWidth, fontSize, lineHeight})` resolves to
 * `{base64, width, height}`: a JPEG of `text` and its size in PDF points.
 */
export const createDoctorPdf = async (
  platform,
  { period, today, renderTextImage, onProgress, signal },
) => {
  const summary = await loadDoctorSummary(platform, { period, today });
  if (summary.visitCount === 0) {
    throw new UserError(
      'empty_period',
      `There are no visits in ${formatPeriod(period)}.`,
    );
  }
  const title = `Toilet visit record, ${formatPeriod(period)}`;
  const writer = await createPdfWriter(platform, title);
  writer.addPage();
  const appendVisit = createVisitTable(writer, {
    top: drawHeading(
      writer,
      'Every visit',
      drawSummary(writer, summary, title),
    ),
    uses24HourClock: platform.locale.uses24HourClock(),
    renderTextImage,
  });

  let rowCount = 0;
  for (const range of listQueryRanges(summary.days)) {
    for (const visit of await listVisits(platform.database, range)) {
      if (signal?.aborted) {
        return null;
      }
      await appendVisit(visit);
      if (++rowCount % ROWS_PER_YIELD === 0) {
        onProgress?.(Math.min(1, rowCount / summary.visitCount));
        await yieldToEventLoop();
      }
    }
  }
  onProgress?.(1);
  await drawFooters(writer, title);
  const bytes = await writer.saveDocument();
  return signal?.aborted ? null : bytes;
};
