import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '../../../utils/dates';
import { advanceTime, press, renderApp } from '../../helpers/renderApp';

const VISIT_ROW = /^Today at /;

/** Leaves one unsaved visit for each entry of `durationsMin`. */
const postponeVisits = async durationsMin => {
  await renderApp();
  for (const durationMin of durationsMin) {
    await press('Start');
    await advanceTime(durationMin * MS_PER_MINUTE);
    await press('Finish');
    await press('Close Log visit');
  }
};

test('several unsaved visits collapse into one row', async () => {
  await postponeVisits([1, 1, 1]);

  expect(screen.getByLabelText('3 visits to log')).toBeCollapsed();
  expect(screen.queryByLabelText(VISIT_ROW)).toBeNull();
});

test('the expanded row lists every visit, newest first', async () => {
  await postponeVisits([1, 2]);

  await press('2 visits to log');

  const rows = screen.getAllByLabelText(VISIT_ROW);
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/2 min/);
});

test('a listed visit opens in the Log Visit sheet', async () => {
  await postponeVisits([1, 2]);
  await press('2 visits to log');

  await press(/^Today at .*, 1 min/);

  expect(screen.getByText(/· 1 min/)).toBeOnTheScreen();
});
