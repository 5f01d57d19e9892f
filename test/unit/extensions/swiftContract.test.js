import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BRISTOL_TYPES } from '../../../constants/bristol';
import {
  COMPANIONS,
  DEFAULT_COMPANION_ID,
} from '../../../constants/companions';
import { COMMAND_TYPES } from '../../../constants/extensions';
import { parseCommand } from '../../../services/extensions/commands';
import { getLinkRoute } from '../../../services/extensions/linkRoutes';
import { createSnapshot } from '../../../services/extensions/snapshot';
import { DEFAULT_SETTINGS } from '../../../constants/settings';
import { colors } from '../../../theme';
import { createId } from '../../../utils/ids';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { seedVisits } from '../../helpers/visits';

const resolveIosPath = filePath =>
  path.resolve(__dirname, '../../../ios', filePath);

const readSource = filePath => readFileSync(resolveIosPath(filePath), 'utf8');

const listMatches = (source, pattern) =>
  [...source.matchAll(pattern)].map(match => match.slice(1));

const findBody = (source, typeName) =>
  source.match(new RegExp(`^(?:struct|enum) ${typeName}\\b.*?^}`, 'ms'))[0];

const listCases = (source, typeName) =>
  listMatches(findBody(source, typeName), /^ {2}case (\w+)/gm).flat();

const listProperties = (source, typeName) =>
  listMatches(findBody(source, typeName), /^ {2}(?:let|var) (\w+): (\w+)/gm);

const PRIMITIVE_MATCHERS = {
  String: expect.any(String),
  Int: expect.any(Number),
  Double: expect.any(Number),
};

/** Returns a matcher for the JSON that the Codable type `typeName` describes. */
const createMatcher = (source, typeName) =>
  PRIMITIVE_MATCHERS[typeName] ??
  Object.fromEntries(
    listProperties(source, typeName).map(([name, type]) => [
      name,
      createMatcher(source, type),
    ]),
  );

test('the snapshot has exactly the fields that Swift decodes', async () => {
  const platform = await createTestPlatform();
  await seedVisits(platform, [{}]);

  const snapshot = await createSnapshot(platform, {
    settings: { ...DEFAULT_SETTINGS, remindLongSit: true },
    session: { id: createId(), startedAt: Date.now(), state: 'running' },
    ownedItems: [],
    entitlement: { expiresAt: Date.now() },
  });

  expect(snapshot).toEqual(
    createMatcher(
      readSource('Shared/ExtensionSnapshot.swift'),
      'ExtensionSnapshot',
    ),
  );
});

test('Swift encodes the command types and fields that JavaScript parses', () => {
  const source = readSource('Shared/QueuedCommand.swift');
  const fields = {
    commandId: createId(),
    occurredAt: 1,
    utcOffsetMinutes: 0,
    sessionId: createId(),
    bristol: 4,
  };

  const parsedNames = listCases(source, 'CommandType').flatMap(type =>
    Object.keys(parseCommand(JSON.stringify({ ...fields, type }))),
  );

  expect(listCases(source, 'CommandType')).toEqual(
    Object.values(COMMAND_TYPES),
  );
  expect(new Set(parsedNames)).toEqual(
    new Set(listProperties(source, 'QueuedCommand').map(([name]) => name)),
  );
});

test('the Shortcut offers every Bristol type under its name', () => {
  const source = readSource('Twoply/Shortcuts/LogVisitIntent.swift');

  expect(
    listMatches(source, /\.type(\d): .*"Type \1", subtitle: "(.*)"/g),
  ).toEqual(BRISTOL_TYPES.map(({ value, name }) => [String(value), name]));
});

test('every Siri phrase includes the application name', () => {
  const phrases = listMatches(
    readSource('Twoply/Shortcuts/TwoplyShortcuts.swift'),
    /^ +"(.*)",$/gm,
  ).flat();

  expect(phrases).toEqual(
    Array(6).fill(expect.stringContaining('\\(.applicationName)')),
  );
});

test('the widgets use the app’s colours, default companion and a known link', () => {
  const source = readSource('TwoplyWidgets/Theme.swift');
  const swiftColors = Object.fromEntries(
    listMatches(source, /let (\w+) = Color\(hex: "(.*)"\)/g),
  );

  expect(swiftColors).toHaveProperty('primary');
  expect(colors).toMatchObject(swiftColors);
  expect(source).toContain(`defaultCompanionId = "${DEFAULT_COMPANION_ID}"`);
  expect(getLinkRoute(source.match(/URL\(string: "(.*)"\)/)[1])).not.toBeNull();
});

test.each(Object.keys(COMPANIONS))(
  '%s has an image for each variant',
  companionId => {
    const variants = listCases(
      readSource('TwoplyWidgets/CommonViews.swift'),
      'CompanionVariant',
    );

    const existingVariants = variants.filter(variant =>
      existsSync(
        resolveIosPath(
          `TwoplyWidgets/Images.xcassets/${companionId}-${variant}.imageset`,
        ),
      ),
    );

    expect(existingVariants).toEqual(['idle', 'sitting', 'compact']);
  },
);

test.each(['Twoply', 'TwoplyWidgets'])(
  '%s is entitled to the App Group',
  target => {
    const [, appGroupId] = readSource('Shared/SharedStorage.swift').match(
      /appGroupId = "(.*)"/,
    );

    expect(readSource(`${target}/${target}.entitlements`)).toContain(
      `<string>${appGroupId}</string>`,
    );
  },
);
