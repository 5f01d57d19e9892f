import { screen } from '@testing-library/react-native';
import { readSettings } from '../../../repositories/settingsRepository';
import { deleteVisit } from '../../../services/visit/visitService';
import { createFakeHealth } from '../../fakes/health/createFakeHealth';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import {
  killApp,
  press,
  renderApp,
  setAppState,
} from '../../helpers/renderApp';
import { listAllVisits } from '../../helpers/visits';
import { toggleSwitch } from '../settings/helpers';

const HEALTH_SWITCH = 'Write to Apple Health';
const PROMPT = /to Health\?$/;

const renderAppWithHealth = async () =>
  renderApp(await createTestPlatform({ health: createFakeHealth() }));

const saveType = async bristol => {
  const type = new RegExp(`^Type ${bristol},`);
  for (const label of ['Start', 'Finish', 'Stool', type, /^Save/]) {
    await press(label);
  }
};

const addSymptomThroughPrompt = async () => {
  const platform = await renderAppWithHealth();
  await saveType(6);
  await press('Add');
  return platform;
};

test('Acceptance check 4: type 6 prompts for diarrhea, and Cancel writes nothing', async () => {
  const platform = await renderAppWithHealth();
  await saveType(6);
  expect(screen.getByText('Add diarrhea to Health?')).toBeOnTheScreen();

  await press('Cancel');

  expect(screen.queryByText(PROMPT)).toBeNull();
  expect(platform.health.listSamples()).toEqual([]);
  expect(platform.health.hasRequestedAuthorization()).toBe(false);
  expect(await listAllVisits(platform)).toMatchObject([
    { bristol: 6, healthWritten: 'none' },
  ]);
});

test('Add asks for access, writes the symptom and turns the switch on', async () => {
  const platform = await renderAppWithHealth();
  await saveType(2);
  await press('Add');

  expect(platform.health.listSamples()).toMatchObject([
    { symptom: 'constipation' },
  ]);
  expect(await listAllVisits(platform)).toMatchObject([
    { healthWritten: 'constipation' },
  ]);
  expect(readSettings(platform.keyValueStore).healthOn).toBe(true);
});

test('a denial at the prompt writes nothing and says so', async () => {
  const platform = await renderAppWithHealth();
  platform.health.setAllowedSymptoms([]);
  await saveType(7);
  await press('Add');

  expect(screen.getByText(/^Not added/)).toBeOnTheScreen();
  expect(platform.health.listSamples()).toEqual([]);
});

test('a denial leaves the switch off with a message', async () => {
  const platform = await renderAppWithHealth();
  platform.health.setAllowedSymptoms([]);
  await press('Settings');
  await toggleSwitch(HEALTH_SWITCH, true);

  expect(readSettings(platform.keyValueStore).healthOn).toBe(false);
  expect(screen.getByText('Health access is off')).toBeOnTheScreen();
});

test('revoking access outside the app turns the switch off', async () => {
  const platform = await addSymptomThroughPrompt();
  await press('Settings');
  await setAppState(platform, 'background');
  platform.health.setAllowedSymptoms([]);
  await setAppState(platform, 'active');

  expect(readSettings(platform.keyValueStore).healthOn).toBe(false);
});

test('“Don’t ask again” stops the prompt until Settings turns it back on', async () => {
  const platform = await renderAppWithHealth();
  await saveType(6);
  await press('Don’t ask again');
  await saveType(6);
  expect(screen.queryByText(PROMPT)).toBeNull();

  await press('Settings');
  await toggleSwitch('Ask after a visit', true);
  killApp();
  await renderApp(platform);
  await saveType(6);
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

test('a phone without Health has no prompt and no settings for it', async () => {
  await renderApp(await createTestPlatform({ health: null }));
  await saveType(6);
  expect(screen.queryByText(PROMPT)).toBeNull();

  await press('Settings');
  expect(screen.queryByText('Apple Health')).toBeNull();
});

test('deleting all data removes the samples', async () => {
  const platform = await addSymptomThroughPrompt();
  await press('Settings');
  await press('Delete all data and reset');
  await press('Delete everything');

  expect(platform.health.listSamples()).toEqual([]);
});

describe('failures', () => {
  silenceWarnings();

  test('a failed write keeps the prompt open for a retry', async () => {
    const platform = await renderAppWithHealth();
    jest
      .spyOn(platform.health, 'saveSample')
      .mockRejectedValueOnce(new Error('Simulated failure.'));
    await saveType(6);
    await press('Add');
    expect(screen.getByText(/^It couldn’t be added/)).toBeOnTheScreen();

    await press('Add');
    expect(platform.health.listSamples()).toHaveLength(1);
  });

  test('a removal survives a kill and a locked phone', async () => {
    const platform = await addSymptomThroughPrompt();
    killApp();
    await deleteVisit(platform, (await listAllVisits(platform))[0].id);
    platform.health.setLocked(true);
    await renderApp(platform);
    expect(platform.health.listSamples()).toHaveLength(1);

    platform.health.setLocked(false);
    await setAppState(platform, 'background');
    await setAppState(platform, 'active');
    expect(platform.health.listSamples()).toEqual([]);
  });
});
