import { fireEvent, screen } from '@testing-library/react-native';
import { nodeFontFiles } from '../../fakes/reports/nodeFontFiles';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { grantMembership } from '../../helpers/membership';
import { press, renderApp, waitUntilIdle } from '../../helpers/renderApp';
import { seedVisits } from '../../helpers/visits';

const HIDDEN = { includeHiddenElements: true };

const VISITS = [
  { at: '2025-12-31T07:00:00Z' },
  { at: '2026-03-02T07:00:00Z' },
  { at: '2026-06-15T07:00:00Z', note: 'Private 🙂', bloodSeen: true },
  { at: '2026-06-16T07:00:00Z', note: 'お腹が痛い' },
];

const openReports = async ({ isMember = true } = {}) => {
  const platform = await createTestPlatform({ fontFiles: nodeFontFiles });
  if (isMember) {
    grantMembership(platform);
  }
  await seedVisits(platform, VISITS);
  await renderApp(platform);
  await press('Insights');
  await press('Reports');
  return platform;
};

/** Lays out the element that waits to be captured, as the phone would. */
const layOutCapture = async () => {
  fireEvent(screen.getByTestId('capture-job', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: 120, height: 24 } },
  });
  await waitUntilIdle();
};

silenceWarnings();

test('Acceptance check 11: a non-member gets Membership, and after a purchase shares the monthly card', async () => {
  const platform = await openReports({ isMember: false });
  expect(screen.queryByLabelText('Share card')).toBeNull();

  await press(/^Subscribe for/);
  expect(
    screen.getByLabelText(/^Card for June 2026: 2 visits/),
  ).toBeOnTheScreen();
  await press('Share card');
  await layOutCapture();

  expect(platform.viewCapture.getCaptures()).toEqual([
    { format: 'png', pixelSize: { width: 1080, height: 1350 } },
  ]);
  expect(platform.share.getSharedFiles()).toMatchObject([
    {
      fileName: 'twoply-2026-06.png',
      mimeType: 'image/png',
      text: expect.stringMatching(/^.PNG/),
    },
  ]);
});

test('the shared card has no note and no mention of blood', async () => {
  await openReports();
  await press('Share card');
  const cardText = screen
    .getByTestId('capture-job', HIDDEN)
    .findAll(node => typeof node.props.content === 'string')
    .map(node => node.props.content)
    .join(' ');
  expect(cardText).toContain('June 2026');
  expect(cardText).not.toMatch(/Private|お腹|blood/i);
});

test('a failed capture says so, and a retry shares the card', async () => {
  const platform = await openReports();
  platform.viewCapture.setFailing(true);
  await press('Share card');
  await layOutCapture();
  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();

  platform.viewCapture.setFailing(false);
  await press('Share card');
  await layOutCapture();
  expect(platform.share.getSharedFiles()).toHaveLength(1);
});

test('the month picker opens another month', async () => {
  await openReports();
  await press('June 2026, choose a month');
  await press('March 2026, 1 visit');
  expect(
    screen.getByLabelText(/^Card for March 2026: 1 visit\./),
  ).toBeOnTheScreen();
});

test('the year picker opens another year', async () => {
  await openReports();
  await press('Year');
  expect(screen.getByLabelText(/^Card for 2026: 3 visits/)).toBeOnTheScreen();
  await press('2026, choose a year');
  await press('2025');
  expect(screen.getByLabelText(/^Card for 2025: 1 visit\./)).toBeOnTheScreen();
});

test('a month with no visits has nothing to share', async () => {
  await openReports();
  await press('Previous month');
  expect(screen.getByText('No visits in May 2026')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Share/)).toBeNull();
});

test('the PDF shows progress, captures the emoji and Japanese notes and is shared', async () => {
  const platform = await openReports();
  await press('Share PDF');
  expect(
    screen.getByRole('progressbar', { name: 'Making the PDF' }),
  ).toBeOnTheScreen();
  await layOutCapture();
  await layOutCapture();

  expect(platform.viewCapture.getCaptures()).toHaveLength(2);
  expect(platform.share.getSharedFiles()).toMatchObject([
    {
      fileName: 'twoply-visits-2026-06.pdf',
      mimeType: 'application/pdf',
      text: expect.stringMatching(/^%PDF/),
    },
  ]);
});

test.each(['Cancel the PDF', 'Previous month'])(
  '"%s" stops the PDF and leaves no file',
  async label => {
    const platform = await openReports();
    await press('Share PDF');
    await press(label);
    await layOutCapture();

    expect(screen.queryByLabelText('Making the PDF')).toBeNull();
    expect(screen.queryByTestId('capture-job', HIDDEN)).toBeNull();
    expect(platform.files.listPaths()).toEqual([]);
  },
);
