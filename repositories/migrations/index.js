import { UserError } from '../../utils/errors';
import { CREATE_VISIT_LOG } from './001_createVisitLog';
import { CREATE_SHOP } from './002_createShop';
import { CREATE_STREAKS } from './003_createStreaks';
import { CREATE_COMMAND_RECEIPTS } from './004_createCommandReceipts';
import { CREATE_HEALTH_SAMPLES } from './005_createHealthSamples';
import { CREATE_SYNC_QUEUE } from './006_createSyncQueue';
import { CREATE_SETTINGS_COPY } from './007_createSettingsCopy';
import { INDEX_ROLL_TIMES } from './008_indexRollTimes';

// The schema version is the number of applied entries. Never edit a released one.
export const MIGRATIONS = [
  CREATE_VISIT_LOG,
  CREATE_SHOP,
  CREATE_STREAKS,
  CREATE_COMMAND_RECEIPTS,
  CREATE_HEALTH_SAMPLES,
  CREATE_SYNC_QUEUE,
  CREATE_SETTINGS_COPY,
  INDEX_ROLL_TIMES,
];

/** Applies the pending migrations, all or none. */
export const migrateDatabase = async database => {
  const [{ user_version: version }] = await database.query(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new UserError(
      'newer_database',
      'Your records were saved by a newer version of Twoply. Update the app to open them.',
    );
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  await database.runTransaction(async transaction => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.query(statement);
    }
    await transaction.query(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};
