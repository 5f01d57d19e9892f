import { readFileSync } from 'node:fs';
import { createFakeHealth } from '../../fakes/health/createFakeHealth';
import { createFakeCloudKit } from '../../fakes/sync/createFakeCloudKit';

const listMatches = (path, pattern) =>
  [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, name]) => name);

test.each([
  ['NativeHealthIOS', createFakeHealth().nativeModule],
  ['NativeCloudKitIOS', createFakeCloudKit()],
])('the fake has every method of %s', (specName, fake) => {
  const methodNames = listMatches(
    `platform/specs/${specName}.js`,
    /^ {2}(\w+)\(/gm,
  );

  expect(methodNames).not.toEqual([]);
  expect(Object.keys(fake)).toEqual(expect.arrayContaining(methodNames));
});

test('the only HealthKit authorization request has an empty read set', () => {
  expect(
    listMatches(
      'ios/Twoply/Modules/HealthWriter.swift',
      /requestAuthorization\(.*read: (.*)\)/g,
    ),
  ).toEqual(['[]']);
});
