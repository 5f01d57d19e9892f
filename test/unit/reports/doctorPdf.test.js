import { decodePDFRawStream, PDFDocument, PDFName } from 'pdf-lib';
import { createDoctorPdf } from '../../../services/reports/pdf/createDoctorPdf';
import { wrapText } from '../../../services/reports/pdf/wrapText';
import { BLANK_IMAGES } from '../../fakes/reports/createFakeViewCapture';
import { nodeFontFiles } from '../../fakes/reports/nodeFontFiles';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { seedVisits } from '../../helpers/visits';

const decodeStream = stream =>
  Buffer.from(decodePDFRawStream(stream).decode()).toString();

/** Maps glyph codes to characters through the font's ToUnicode table, as a viewer's search does. */
const readCharacterMap = (page, fontName) => {
  const font = page.node.normalizedEntries().Font.lookup(PDFName.of(fontName));
  const entries = decodeStream(font.lookup(PDFName.of('ToUnicode'))).matchAll(
    /<(\w{4})> <(\w{4})>/g,
  );
  return new Map(
    Array.from(entries, ([, code, unit]) => [
      code.toLowerCase(),
      String.fromCharCode(parseInt(unit, 16)),
    ]),
  );
};

/** Returns `{texts, minY, imageCount}` for each page's body, without its footer. */
const readPages = async bytes =>
  (await PDFDocument.load(bytes)).getPages().map(page => {
    const content = decodeStream(page.node.Contents().lookup(0));
    const runs = [
      ...content.matchAll(/\/(\S+) \S+ Tf\n\S+ (\S+) Td\n<(\w+)> Tj/g),
    ];
    const characterMaps = {};
    return {
      texts: runs.map(([, fontName, , codes]) => {
        characterMaps[fontName] ??= readCharacterMap(page, fontName);
        return codes.replace(/.{4}/g, code =>
          characterMaps[fontName].get(code.toLowerCase()),
        );
      }),
      minY: Math.min(...runs.map(run => Number(run[2]))),
      imageCount: content.match(/ Do$/gm)?.length ?? 0,
    };
  });

const renderTextImage = jest.fn(async () => ({
  base64: BLANK_IMAGES.jpg,
  width: 80,
  height: 12,
}));

const createPdf = async (visits, options) => {
  const platform = await createTestPlatform({ fontFiles: nodeFontFiles });
  await seedVisits(
    platform,
    visits.map(visit => ({ at: '2026-06-10T07:00:00Z', ...visit })),
  );
  return createDoctorPdf(platform, {
    period: '2026-06',
    today: '2026-06-17',
    renderTextImage,
    ...options,
  });
};

const createPages = async (visits, options) =>
  readPages(await createPdf(visits, options));

const createNumberedVisits = visitCount =>
  Array.from({ length: visitCount }, (_, index) => ({
    at: new Date(Date.UTC(2026, 0, 1, 8 * index)).toISOString(),
    note: `Note ${index}`,
  }));

beforeEach(() => {
  jest.useRealTimers();
  renderTextImage.mockClear();
});

test('states the period, the summary and both legends', async () => {
  const [{ texts }] = await createPages([
    { durationSec: 60 },
    { durationSec: 0 },
    { durationSec: 180 },
  ]);
  expect(texts).toEqual(
    expect.arrayContaining([
      '1 June 2026 to 30 June 2026 · Created 17 June 2026',
      '2 min',
      'Smooth and soft',
      'Dark amber',
      expect.stringContaining('logged on 1 of 8 days, averaging 0.4 a day'),
    ]),
  );
});

test('lists every visit of the period once, in order, and no other', async () => {
  const visits = createNumberedVisits(500);
  const pages = await createPages(
    [{ at: '2025-12-31T23:59:00Z', note: 'Note before' }, ...visits],
    { period: '2026' },
  );
  expect(
    pages.flatMap(page => page.texts).filter(text => text.startsWith('Note ')),
  ).toEqual(visits.map(visit => visit.note));
});

test('repeats the table header on every page', async () => {
  const pages = await createPages(createNumberedVisits(120), {
    period: '2026',
  });
  expect(pages.map(page => page.texts.includes('Feeling'))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('marks blood and names urine flags', async () => {
  const [{ texts }] = await createPages([
    { bloodSeen: true },
    { urineColour: 5, urineFlags: ['pinkRed', 'cloudy'] },
  ]);
  expect(texts.filter(text => text === 'BLOOD')).toHaveLength(1);
  expect(texts).toEqual(
    expect.arrayContaining([
      '1 visit',
      'Pink or red',
      'Cloudy',
      'Other urine appearances: Cloudy (1), Pink or red (1).',
    ]),
  );
});

test.each([
  ['one unbroken word', 'W'.repeat(500)],
  ['250 lines', 'W\n'.repeat(250)],
])(
  'keeps a note of %s whole, on one page and above the footer',
  async (_, note) => {
    const pages = await createPages(Array(4).fill({ note }));
    const expectedCount = note.match(/W/g).length;
    const noteCounts = pages.map(
      page =>
        page.texts
          .filter(text => /^[W/ ]+$/.test(text))
          .join('')
          .split('W').length - 1,
    );
    expect(noteCounts.reduce((sum, count) => sum + count)).toBe(
      4 * expectedCount,
    );
    expect(noteCounts.filter(count => count % expectedCount !== 0)).toEqual([]);
    expect(Math.min(...pages.map(page => page.minY))).toBeGreaterThan(50);
  },
);

test.each(['お腹が痛い', 'Fine 🙂', 'ألم في البطن', 'כאב בטן', 'q\u0301'])(
  'places %s as an image',
  async note => {
    const [{ imageCount }] = await createPages([{ note }]);
    expect(imageCount).toBe(1);
    expect(renderTextImage).toHaveBeenCalledWith(
      expect.objectContaining({ text: note }),
    );
  },
);

test('keeps accented Latin text as text', async () => {
  const [{ texts }] = await createPages([{ note: 'Cafe\u0301\t(“żurek”)' }]);
  expect(texts).toContain('Café (“żurek”)');
});

test('renders a repeated note once', async () => {
  const [{ imageCount }] = await createPages(Array(3).fill({ note: '🙂' }));
  expect(imageCount).toBe(3);
  expect(renderTextImage).toHaveBeenCalledTimes(1);
});

test('lets a timer run between progress reports', async () => {
  const events = [];
  const onProgress = fraction => {
    events.push(fraction);
    setTimeout(() => events.push('timer'), 0);
  };
  await createPdf(createNumberedVisits(50), { period: '2026', onProgress });
  expect(events.slice(0, 3)).toEqual([0.5, 'timer', 1]);
});

test('stops at once when cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  expect(
    await createPdf(createNumberedVisits(200), {
      period: '2026',
      onProgress,
      signal: controller.signal,
    }),
  ).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('refuses a period with no visits', async () => {
  await expect(createPdf([])).rejects.toThrow(
    'There are no visits in June 2026.',
  );
});

test('wrapText breaks at spaces and line breaks, and splits a word only when it must', () => {
  expect(wrapText('a bb ccc\nddddddd e', line => line.length <= 5)).toEqual([
    'a bb',
    'ccc',
    'ddddd',
    'dd e',
  ]);
});
