import { createAppIconFakes } from './appIcon';
import { createBillingFakes } from './billing';
import { createFakeAppState } from './createFakeAppState';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLinking } from './createFakeLinking';
import { createFakeLocale } from './createFakeLocale';
import { createExtensionsFakes } from './extensions';
import { FakeDateTimeField } from './FakeDateTimeField';
import { createFilesFakes } from './files';
import { createHealthFakes } from './health';
import { createRemindersFakes } from './reminders';
import { createReportsFakes } from './reports';
import { createSecurityFakes } from './security';
import { createSocialFakes } from './social';
import { createSyncFakes } from './sync';
import { createToiletsFakes } from './toilets';

/** `SQL` is the initialised sql.js module. `overrides` replace whole adapters. */
export const createFakePlatform = (SQL, overrides = {}) => ({
  config: {
    apiUrl: 'http://127.0.0.1:8000',
    supportEmail: null,
    privacyUrl: null,
    termsUrl: null,
    appVersion: '1.0.0',
  },
  appState: createFakeAppState(),
  database: createFakeDatabase(SQL),
  haptics: createFakeHaptics(),
  keyValueStore: createFakeKeyValueStore(),
  linking: createFakeLinking(),
  locale: createFakeLocale(),
  DateTimeField: FakeDateTimeField,
  ...createBillingFakes(),
  ...createRemindersFakes(),
  ...createSecurityFakes(),
  ...createToiletsFakes(),
  ...createFilesFakes(),
  ...createReportsFakes(),
  ...createSocialFakes(),
  ...createExtensionsFakes(),
  ...createHealthFakes(),
  ...createSyncFakes(),
  ...createAppIconFakes(),
  ...overrides,
});
