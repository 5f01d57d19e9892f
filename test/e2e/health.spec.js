import { openApp, pressButton } from './helpers/app';
import { expect, test } from './helpers/fixtures';
import { saveVisit, selectStoolType, timeVisit } from './helpers/visits';

test('Acceptance check 4: type 6 prompts for diarrhea, and only Add writes it', async ({
  page,
}) => {
  const prompt = page.getByRole('dialog', { name: 'Add diarrhea to Health?' });
  const answerPrompt = async buttonName => {
    await timeVisit(page, 60);
    await selectStoolType(page, 6);
    await saveVisit(page);
    await expect(prompt).toBeVisible();
    await pressButton(page, buttonName);
    await expect(prompt).toBeHidden();
    return page.evaluate(() => window.twoply.platform.health.listSamples());
  };
  await page.clock.install();
  await openApp(page);

  expect(await answerPrompt('Cancel')).toEqual([]);
  expect(await answerPrompt('Add')).toMatchObject([{ symptom: 'diarrhea' }]);
});
