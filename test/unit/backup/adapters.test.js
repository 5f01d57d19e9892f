import * as fileSystem from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createFilesAdapters } from '../../../platform/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  readdir: async () => ['100_a', '200_b'],
  stat: async () => ({ size: 7 }),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { documentPicker, files, share } = createFilesAdapters();

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ['ios', true, 'shared'],
  ['ios', false, 'dismissed'],
  ['android', true, 'shared'],
  ['android', false, 'unknown'],
])('on %s, success %s means %s', async (os, success, expectedOutcome) => {
  jest.replaceProperty(Platform, 'OS', os);
  Share.open.mockResolvedValue({ success });
  expect(await share.shareFile({ path: '/cache/a.csv' })).toBe(expectedOutcome);
});

test('bytes are appended as one character each', async () => {
  const bytes = Uint8Array.from({ length: 70000 }, (_, index) => index % 256);
  await files.appendFile('/cache/a.pdf', bytes);
  const text = fileSystem.appendFile.mock.calls.map(call => call[1]).join('');
  expect(Uint8Array.from(text, unit => unit.charCodeAt(0))).toEqual(bytes);
});

test('deleteTemporaryFiles keeps files after maxCreatedAt', async () => {
  await files.deleteTemporaryFiles(199);
  expect(fileSystem.unlink.mock.calls).toEqual([
    ['/cache/temporary-files/100_a'],
  ]);
});

test('deleteTemporaryFile accepts a file that is already gone', async () => {
  fileSystem.exists.mockResolvedValueOnce(false);
  await files.deleteTemporaryFile('/cache/temporary-files/100_a/a.csv');
  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('a cancelled picker resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickFile({ maxBytes: 10 })).toBeNull();
});

test('a file above maxBytes is not copied', async () => {
  pick.mockResolvedValue([{ uri: 'file:///inbox/a', size: 11 }]);
  await documentPicker.pickFile({ maxBytes: 10 });
  expect(fileSystem.copyFile).not.toHaveBeenCalled();
});

test('on Android, a file of unknown size is measured and never deleted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const uri = 'content://documents/a%3Ab';
  pick.mockResolvedValue([{ uri, size: null }]);
  const { path, sizeBytes } = await documentPicker.pickFile({ maxBytes: 10 });
  expect(sizeBytes).toBe(7);
  expect(fileSystem.copyFile).toHaveBeenCalledWith(uri, path);
  expect(fileSystem.unlink.mock.calls).toEqual([[path]]);
});
