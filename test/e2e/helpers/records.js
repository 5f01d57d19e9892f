import { insertRollTransactions } from '../../../repositories/shop/rollRepository';
import { seedVisits } from '../../helpers/visits';
import { restartApp } from './app';

const BRITISH_SUMMER_OFFSET_MINUTES = 60;

/** The page's database, for repository functions that run in the test process. */
const connectDatabase = page => ({
  query: (...queryArgs) =>
    page.evaluate(
      args => window.twoply.platform.database.query(...args),
      queryArgs,
    ),
});

/** Stores a visit for each entry of `buildVisit` options, and restarts the app. */
export const storeVisits = async (page, visitOptions) => {
  await seedVisits(
    { database: connectDatabase(page) },
    visitOptions.map(options => ({
      utcOffsetMinutes: BRITISH_SUMMER_OFFSET_MINUTES,
      ...options,
    })),
  );
  await restartApp(page);
};

/** Adds `amount` rolls, which show after the next restart. */
export const storeRolls = (page, amount) =>
  insertRollTransactions(connectDatabase(page), [
    {
      id: 'visit:test',
      amount,
      reason: 'visit',
      refId: 'test',
      at: 0,
      localDate: '1970-01-01',
    },
  ]);
