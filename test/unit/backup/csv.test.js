import Papa from 'papaparse';
import { shareCsv } from '../../../services/backup/writeCsv';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { seedVisits } from '../../helpers/visits';

const exportVisits = async visitOptions => {
  const platform = await createTestPlatform();
  await seedVisits(platform, visitOptions);
  await shareCsv(platform);
  const [file] = platform.share.getSharedFiles();
  const { data } = Papa.parse(file.text, {
    header: true,
    skipEmptyLines: true,
  });
  return { ...file, rows: data };
};

test('the file starts with a UTF-8 byte order mark', async () => {
  const { bytes } = await exportVisits([{}]);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a row has local time, readable names and a plain negative offset', async () => {
  const { text } = await exportVisits([
    {
      at: '2026-06-15T02:30:00Z',
      utcOffsetMinutes: -300,
      kind: 'both',
      bristol: 1,
      urineColour: 2,
      urineFlags: ['cloudy', 'foamy'],
      feeling: 'ok',
      bloodSeen: true,
      scrollingApp: 'News',
      note: 'お茶',
    },
  ]);
  expect(text.split('\r\n')[1]).toBe(
    '2026-06-14,21:30,-300,180,Both,1,Hard lumps,2,Straw,"Cloudy, Foamy",OK,Yes,News,お茶,No',
  );
});

test('a note with a comma, quotes and a line break stays one cell', async () => {
  const { text, rows } = await exportVisits([{ note: 'Tea, "hot"\n' }]);
  expect(text).toContain(',"Tea, ""hot""\n",');
  expect(rows).toMatchObject([{ Note: 'Tea, "hot"\n' }]);
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@A1',
  '  =1+1',
  '\n=1',
  '\t1',
  '=1\n+1',
  '＝1',
])('the formula %j stays text in each user text column', async formula => {
  const { rows } = await exportVisits([
    { note: formula, scrollingApp: formula },
  ]);
  expect(rows).toMatchObject([
    { Note: `'${formula}`, 'Scrolling app': `'${formula}` },
  ]);
});

test('visits that span several pages are exported once, oldest first', async () => {
  const dates = ['2026-06-03', '2026-06-01', '2026-06-02'].flatMap(date =>
    Array(400).fill(date),
  );
  const { rows } = await exportVisits(dates.map(at => ({ at })));
  expect(rows.map(row => row.Date)).toEqual(dates.sort());
});
