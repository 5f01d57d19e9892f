// Requirements of iOS and React Native that neither a compiler nor codegen checks.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const resolvePath = filePath => path.resolve(__dirname, '../../..', filePath);
const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');

const readPlistString = key =>
  readText('ios/Twoply/Info.plist').match(
    new RegExp(`<key>${key}</key>\\s*<string>([^<]+)</string>`),
  )?.[1];

// App Store Connect requires a purpose string for each linked API, even an unused one.
test.each([
  ['NSFaceIDUsageDescription', 'react-native-keychain'],
  ['NSHealthShareUsageDescription', 'HealthKit'],
  ['NSHealthUpdateUsageDescription', 'HealthKit'],
  ['NSLocationAlwaysAndWhenInUseUsageDescription', 'the geolocation library'],
  ['NSLocationWhenInUseUsageDescription', 'the geolocation library'],
  ['NSPhotoLibraryAddUsageDescription', 'Save Image in the share sheet'],
  ['NSPhotoLibraryUsageDescription', 'react-native-share and react-native-fs'],
])('Info.plist has %s, required by %s', key => {
  expect(readPlistString(key)).toMatch(/^Twoply .+\.$/);
});

test('Swift rejects promises only with a flattened error', () => {
  const directory = 'ios/Twoply/Modules';
  const rejectCalls = readdirSync(resolvePath(directory))
    .filter(fileName => fileName.endsWith('.swift'))
    .flatMap(
      fileName =>
        readText(`${directory}/${fileName}`).match(/\breject\(.*/g) ?? [],
    );
  expect(rejectCalls).toEqual([expect.stringContaining('flattenError(error)')]);
});
