import Papa from 'papaparse';
import { getBristolType } from '../../constants/bristol';
import { getUrineFlag } from '../../constants/urineFlags';
import { getUrineShade } from '../../constants/urineScale';
import { getFeelingLabel, VISIT_KINDS } from '../../constants/visit';
import {
  countRecords,
  forEachRecordPage,
} from '../../repositories/sync/mergeRepository';
import { getLocalDate, toLocalTime } from '../../utils/dates';
import { UserError } from '../../utils/errors';
import { shareTemporaryFile } from '../files/temporaryFiles';
import { createProgressReporter } from './createProgressReporter';

// Wider than Papa's default, which misses leading whitespace and the full-width
// signs. Papa tests only strings, so a negative number is written unchanged.
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20])/;
const LINE_ENDING = '\r\n';

const formatBoolean = value => (value ? 'Yes' : 'No');

const COLUMNS = {
  Date: visit => visit.localDate,
  Time: visit => toLocalTime(visit.startedAt, visit.utcOffsetMinutes),
  'UTC offset (minutes)': visit => visit.utcOffsetMinutes,
  // A duration of 0 means that the visit was not timed.
  'Duration (seconds)': visit => visit.durationSec || null,
  Kind: visit => VISIT_KINDS.find(({ value }) => value === visit.kind).label,
  'Bristol type': visit => visit.bristol,
  'Stool shape': ({ bristol }) => bristol && getBristolType(bristol).name,
  'Urine shade': visit => visit.urineColour,
  'Urine colour': ({ urineColour }) =>
    urineColour && getUrineShade(urineColour).name,
  'Urine appearance': visit =>
    visit.urineFlags.map(flag => getUrineFlag(flag).name).join(', '),
  Feeling: ({ feeling }) => feeling && getFeelingLabel(feeling),
  'Blood seen': visit => formatBoolean(visit.bloodSeen),
  'Scrolling app': visit => visit.scrollingApp,
  Note: visit => visit.note,
  'Added later': visit => formatBoolean(visit.isBackfilled),
};

const toRow = visit => Object.values(COLUMNS).map(getCell => getCell(visit));

const serializeRows = rows =>
  Papa.unparse(rows, {
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
    // Some spreadsheets also split unquoted text at semicolons and tabs.
    quotes: cell => typeof cell === 'string' && /[;\t]/.test(cell),
  }) + LINE_ENDING;

export const writeCsv = ({ database }, appendText, onProgress) =>
  database.runTransaction(async transaction => {
    const visitCount = await countRecords(transaction, 'visits');
    if (visitCount === 0) {
      throw new UserError(
        'no_visits',
        'There are no visits to export yet. Log one first.',
      );
    }
    const reportProgress = createProgressReporter(visitCount, onProgress);
    // Excel reads the file as UTF-8 only when it starts with a byte order mark.
    await appendText(
      Papa.BYTE_ORDER_MARK + serializeRows([Object.keys(COLUMNS)]),
    );
    await forEachRecordPage(transaction, 'visits', async visits => {
      await appendText(serializeRows(visits.map(toRow)));
      await reportProgress(visits.length);
    });
  });

export const shareCsv = (platform, onProgress) =>
  shareTemporaryFile(platform, {
    fileName: `twoply-visits-${getLocalDate(platform.locale)}.csv`,
    mimeType: 'text/csv',
    content: appendText => writeCsv(platform, appendText, onProgress),
  });
