import { shareTemporaryFile } from '../../../services/files/temporaryFiles';
import { createStore } from '../../../store/createStore';
import { launchApp } from '../../../store/lifecycleThunks';
import { deleteAllData } from '../../../store/resetThunks';
import { MS_PER_DAY } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';

const FILE = { fileName: 'a.txt', mimeType: 'text/plain', content: 'text' };

test.each([
  [MS_PER_DAY - 1, 1],
  [MS_PER_DAY, 0],
])('a launch %i ms after a share leaves %i files', async (ageMs, fileCount) => {
  const platform = await createTestPlatform();
  await shareTemporaryFile(platform, FILE);
  jest.setSystemTime(Date.now() + ageMs);
  await createStore(platform).dispatch(launchApp());
  expect(platform.files.listPaths()).toHaveLength(fileCount);
});

test('a reset deletes a new file', async () => {
  const platform = await createTestPlatform();
  await shareTemporaryFile(platform, FILE);
  await createStore(platform).dispatch(deleteAllData());
  expect(platform.files.listPaths()).toEqual([]);
});

test('a failed write leaves no partial file', async () => {
  const platform = await createTestPlatform();
  platform.files.failWhen(methodName => methodName === 'appendFile');
  await expect(shareTemporaryFile(platform, FILE)).rejects.toThrow('Simulated');
  expect(platform.files.listPaths()).toEqual([]);
});
