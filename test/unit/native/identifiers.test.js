// Names that JavaScript shares with the native projects.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_ICONS } from '../../../constants/appIcons';
import { MEMBERSHIP_PLANS } from '../../../constants/membership';

const resolvePath = filePath => path.resolve(__dirname, '../../..', filePath);
const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');
const listCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const alternateIcons = APP_ICONS.filter(icon => icon.nativeName);
const alternateNames = alternateIcons.map(icon => icon.nativeName);

test('the StoreKit configuration has each plan, in one subscription group', () => {
  const { subscriptionGroups } = JSON.parse(readText('ios/Twoply.storekit'));
  const periods = { week: 'P1W', year: 'P1Y' };
  expect(subscriptionGroups).toMatchObject([
    {
      subscriptions: MEMBERSHIP_PLANS.map(({ productId, period }) => ({
        productID: productId,
        recurringSubscriptionPeriod: periods[period],
      })),
    },
  ]);
});

test.each(alternateNames)('%s is an iOS icon set', name => {
  const directory = `ios/Twoply/Images.xcassets/${name}.appiconset`;
  expect(existsSync(resolvePath(directory))).toBe(true);
});

test('both Xcode configurations include the alternate icons', () => {
  const expectedNames = alternateNames.join(' ');
  expect(
    listCaptures(
      readText('ios/Twoply.xcodeproj/project.pbxproj'),
      /ALTERNATE_APPICON_NAMES = "([^"]*)"/g,
    ),
  ).toEqual([expectedNames, expectedNames]);
});

test('each icon has an Android alias, and only the primary one is enabled', () => {
  const aliases = [
    ...manifest.matchAll(
      /<activity-alias\s+android:name="\.(\w+)"\s+android:enabled="(\w+)"/g,
    ),
  ].map(([, name, enabled]) => [name, enabled]);
  expect(aliases).toEqual([
    ['AppIcon', 'true'],
    ...alternateNames.map(name => [name, 'false']),
  ]);
});

test.each(alternateIcons)(
  'the adaptive $id icon has the background of its preview',
  ({ id, background }) => {
    expect(readText('android/app/src/main/res/values/colors.xml')).toContain(
      `<color name="icon_${id}">${background}</color>`,
    );
  },
);
