import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { selectBalance } from '../../../store/walletSlice';
import { BackupSuggestion } from '../../../components/backup/BackupSuggestion';
import { DataSection } from '../../../components/settings/DataSection';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { killApp, press, renderComponent } from '../../helpers/renderApp';
import { listAllVisits, seedVisits } from '../../helpers/visits';

const FIXTURE = readFileSync('test/fixtures/backup-v1.jsonl', 'utf8');
const LAST_BACKUP = 'Last backup: 17 Jun 2026';
silenceWarnings();

const SUGGESTION = 'Keep your history safe';

const restartWith = (element, platform) => {
  killApp();
  return renderComponent(element, platform);
};

describe('Save a backup', () => {
  const saveBackup = async outcome => {
    const { platform } = await renderComponent(<DataSection />);
    platform.share.setOutcome(outcome);
    await press('Save a backup');
    return platform;
  };

  test('a shared backup sets a date that survives a restart', async () => {
    await restartWith(<DataSection />, await saveBackup('shared'));
    expect(screen.getByText(LAST_BACKUP)).toBeOnTheScreen();
  });

  test('a dismissed sheet sets no date and shows no error', async () => {
    await saveBackup('dismissed');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['Yes, it’s saved', LAST_BACKUP],
    ['Not yet', 'No backup yet'],
  ])('after an unknown outcome, "%s" gives "%s"', async (answer, expected) => {
    await saveBackup('unknown');
    await press(answer);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a failure is explained', async () => {
    await saveBackup('failed');
    expect(screen.getByText(/backup couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('Restore a backup', () => {
  const pickFile = async content => {
    const result = await renderComponent(<DataSection />);
    result.platform.documentPicker.selectFile(content);
    await press('Restore a backup');
    return result;
  };

  test('the preview shows the counts, and Cancel writes nothing', async () => {
    const { platform } = await pickFile(FIXTURE);
    expect(screen.getByLabelText('30 rolls')).toBeOnTheScreen();
    expect(screen.getByText('3 visits will be added.')).toBeOnTheScreen();
    await press('Cancel');
    expect(await listAllVisits(platform)).toEqual([]);
  });

  test('Restore updates the balance and the settings', async () => {
    const { store } = await pickFile(FIXTURE);
    await press('Restore');
    expect(selectBalance(store.getState())).toBe(30);
    expect(store.getState()).toMatchObject({
      settings: { longSitMin: 20 },
      toast: { message: 'Backup restored: 3 visits added' },
    });
  });

  test('a failed restore can be retried', async () => {
    const { platform } = await pickFile(FIXTURE);
    platform.database.failWhen(sql => sql === 'COMMIT');
    await press('Restore');
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    platform.database.stopFailing();
    await press('Restore');
    expect(await listAllVisits(platform)).toHaveLength(3);
  });

  test('a refused file shows the cause', async () => {
    await pickFile(FIXTURE.slice(0, 900));
    expect(screen.getByText(/This backup is incomplete/)).toBeOnTheScreen();
  });

  test('a cancelled picker shows neither a preview nor an error', async () => {
    await pickFile(null);
    expect(screen.queryByLabelText('Restore')).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('a CSV export with no visits says what to do', async () => {
  await renderComponent(<DataSection />);
  await press('Export visits as CSV');
  expect(screen.getByText(/no visits to export/)).toBeOnTheScreen();
});

describe('the suggestion', () => {
  const renderSuggestion = async (visitCount, settings) => {
    const platform = await createTestPlatform({ settings });
    await seedVisits(platform, Array(visitCount).fill({}));
    await renderComponent(<BackupSuggestion />, platform);
    return platform;
  };

  test.each([
    [29, false, 0],
    [30, false, 1],
    [30, true, 0],
  ])('%i visits with syncOn %s show %i', async (count, syncOn, expected) => {
    await renderSuggestion(count, { syncOn });
    expect(screen.queryAllByText(SUGGESTION)).toHaveLength(expected);
  });

  test.each([`Dismiss: ${SUGGESTION}`, 'Save a backup'])(
    'never returns after "%s"',
    async label => {
      const platform = await renderSuggestion(30);
      await press(label);
      await restartWith(<BackupSuggestion />, platform);
      expect(screen.queryByText(SUGGESTION)).toBeNull();
    },
  );
});
