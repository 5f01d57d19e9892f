import { toiletCacheRecord } from '../../../repositories/toiletRepository';
import { createStore } from '../../../store/createStore';
import { appReset } from '../../../store/events';
import { selectToilets } from '../../../store/toilets/toiletsSlice';
import {
  openToilets,
  searchAroundUser,
  searchToilets,
} from '../../../store/toilets/toiletsThunks';
import { TOKYO_STATION } from '../../fakes/toilets/createFakeLocation';
import { createTestPlatform } from '../../helpers/createTestPlatform';

const TOKYO = { id: 'tokyo', ...TOKYO_STATION };
const OSAKA = { id: 'osaka', lat: 34.702, lon: 135.496 };
const DELAY_MS = 5000;

let platform;
let store;
let controller;

const getResultIds = result => result?.toilets.map(toilet => toilet.id);
const getShownIds = () => getResultIds(selectToilets(store.getState()).result);
const getCachedIds = () =>
  getResultIds(toiletCacheRecord.read(platform.keyValueStore));
const searchAround = ({ lat, lon }) =>
  store.dispatch(searchToilets({ lat, lon }));

const delayTokyoResponse = fault =>
  platform.http.injectFaults(
    ({ query }) => query.lat > 35 && { responseDelayMs: DELAY_MS, ...fault },
  );

const delayPosition = () => {
  platform.location.getPosition = () =>
    new Promise(resolve =>
      setTimeout(resolve, DELAY_MS, platform.location.getState()),
    );
};

beforeEach(async () => {
  platform = await createTestPlatform();
  platform.http.server.setPlaces([TOKYO, OSAKA]);
  store = createStore(platform);
  controller = new AbortController();
});

test('a stale response replaces neither the result nor the cache', async () => {
  delayTokyoResponse();
  searchAround(TOKYO);
  await searchAround(OSAKA);

  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect([getShownIds(), getCachedIds()]).toEqual([['osaka'], ['osaka']]);
});

test('a stale failure does not mark a newer search as offline', async () => {
  delayTokyoResponse({ dropsResponse: true });
  searchAround(TOKYO);
  await searchAround(OSAKA);

  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(selectToilets(store.getState()).search.status).toBe('done');
});

test('a response that arrives after a reset is not stored', async () => {
  delayTokyoResponse();
  searchAround(TOKYO);
  store.dispatch(appReset());

  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect([getShownIds(), getCachedIds()]).toEqual([undefined, undefined]);
});

test('a late position does not replace a search of the map', async () => {
  delayPosition();
  store.dispatch(searchAroundUser({ signal: controller.signal }));
  await searchAround(OSAKA);

  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(getShownIds()).toEqual(['osaka']);
});

test('a position that arrives after the screen closes is not sent', async () => {
  delayPosition();
  store.dispatch(searchAroundUser({ signal: controller.signal }));
  controller.abort();

  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(platform.http.requests).toEqual([]);
});

test('a response that is not a toilet list keeps the cache', async () => {
  await searchAround(TOKYO);
  platform.http.injectFaults(() => ({
    response: { status: 200, body: '<html>' },
  }));

  await searchAround(OSAKA);

  expect([getShownIds(), getCachedIds()]).toEqual([['tokyo'], ['tokyo']]);
});

test('a storage failure does not block a search', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const throwError = () => {
    throw new Error('Storage is unavailable');
  };
  Object.assign(platform.keyValueStore, {
    getString: throwError,
    setString: throwError,
  });

  store.dispatch(openToilets());
  await store.dispatch(searchAroundUser({ signal: controller.signal }));

  expect(getShownIds()).toEqual(['tokyo']);
  warn.mockRestore();
});
