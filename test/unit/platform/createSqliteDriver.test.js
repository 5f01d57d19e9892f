import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { createSqliteDriver } from '../../../platform/createSqliteDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  LibraryDirectoryPath: '/Library',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

let connection;

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  connection = {
    execute: jest.fn().mockResolvedValue({ rows: [] }),
    close: jest.fn(),
  };
  open.mockReturnValue(connection);
  exists.mockResolvedValue(true);
});

test('executeSql binds params and returns the rows', async () => {
  connection.execute.mockResolvedValue({ rows: [{ id: 7 }], rowsAffected: 0 });
  const rows = await createSqliteDriver().executeSql('SELECT ? AS id', [7]);
  expect(connection.execute).toHaveBeenLastCalledWith('SELECT ? AS id', [7]);
  expect(rows).toEqual([{ id: 7 }]);
});

test.each([
  ['ios', '/Library/database'],
  ['android', '/files/database'],
])('on %s the file is in backup-excluded %s', async (os, location) => {
  jest.replaceProperty(Platform, 'OS', os);
  await createSqliteDriver().executeSql('SELECT 1');
  expect(mkdir).toHaveBeenCalledWith(location, {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(open).toHaveBeenCalledWith({ name: 'twoply.sqlite3', location });
});

test('no file is created when the backup exclusion fails', async () => {
  mkdir.mockRejectedValue(new Error('EACCES'));
  await expect(createSqliteDriver().executeSql('SELECT 1')).rejects.toThrow(
    'EACCES',
  );
  expect(open).not.toHaveBeenCalled();
});

test('one connection, in WAL mode, serves every statement', async () => {
  const driver = createSqliteDriver();
  await driver.executeSql('SELECT 1');
  await driver.executeSql('SELECT 2');
  expect(open).toHaveBeenCalledTimes(1);
  expect(connection.execute.mock.calls[0]).toEqual([
    'PRAGMA journal_mode = WAL',
  ]);
});

test('the connection needs no temporary directory', async () => {
  await createSqliteDriver().executeSql('SELECT 1');
  expect(connection.execute).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
});

test('a failed open closes the connection, keeps the file and is retried', async () => {
  const driver = createSqliteDriver();
  connection.execute.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(driver.executeSql('SELECT 1')).rejects.toThrow('disk I/O');
  expect(connection.close).toHaveBeenCalledTimes(1);
  expect(unlink).not.toHaveBeenCalled();
  await expect(driver.executeSql('SELECT 1')).resolves.toEqual([]);
});

test('deleteDatabase closes the connection, and the next statement reopens', async () => {
  const driver = createSqliteDriver();
  await driver.executeSql('SELECT 1');
  await driver.deleteDatabase();
  expect(connection.close).toHaveBeenCalledTimes(1);
  await driver.executeSql('SELECT 1');
  expect(open).toHaveBeenCalledTimes(2);
});

test('deleteDatabase removes a file without opening it', async () => {
  await createSqliteDriver().deleteDatabase();
  expect(unlink).toHaveBeenCalledWith('/Library/database');
  expect(open).not.toHaveBeenCalled();
});
