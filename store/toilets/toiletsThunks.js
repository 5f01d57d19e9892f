import { nanoid } from '@reduxjs/toolkit';
import { API_ERROR_CODES } from '../../repositories/api/apiErrors';
import {
  fetchToilets,
  toiletCacheRecord,
} from '../../repositories/toiletRepository';
import { toSearchArea } from '../../services/toilets/searchAreas';
import { logError } from '../../utils/errors';
import {
  locatingFinished,
  locatingStarted,
  searchFailed,
  searchStarted,
  searchSucceeded,
  selectToilets,
  toiletsOpened,
} from './toiletsSlice';

const getSearchId = state => selectToilets(state).search.id;

/** The cache can be fetched again, so a storage failure never blocks a search. */
const accessCache = operation => {
  try {
    return operation();
  } catch (error) {
    logError('The toilet cache', error);
    return null;
  }
};

/** Ignores its response after a newer search or a reset. */
export const searchToilets =
  requestedArea =>
  async (dispatch, getState, { http, keyValueStore }) => {
    const id = nanoid();
    const area = toSearchArea(requestedArea);
    const isCurrent = () => getSearchId(getState()) === id;
    dispatch(searchStarted({ id, area }));
    try {
      const toilets = await fetchToilets(http, area);
      if (isCurrent()) {
        const result = { area, toilets, fetchedAt: Date.now() };
        dispatch(searchSucceeded(result));
        accessCache(() => toiletCacheRecord.write(keyValueStore, result));
      }
    } catch (error) {
      const isUnreachable = error.code === API_ERROR_CODES.unreachable;
      if (isCurrent()) {
        dispatch(searchFailed(isUnreachable ? 'offline' : 'failed'));
      }
    }
  };

/** A search that starts while the position is pending takes precedence. */
export const searchAroundUser =
  ({ canPrompt = true, signal }) =>
  async (dispatch, getState, { location }) => {
    const previousSearchId = getSearchId(getState());
    dispatch(locatingStarted());
    const { status, position } = await location.getPosition({ canPrompt });
    if (signal.aborted) {
      return;
    }
    dispatch(locatingFinished({ status, position }));
    if (position && getSearchId(getState()) === previousSearchId) {
      await dispatch(searchToilets(position));
    }
  };

/** Forgets the previous position and search, and shows the cached result. */
export const openToilets =
  () =>
  (dispatch, _, { keyValueStore }) => {
    dispatch(
      toiletsOpened(accessCache(() => toiletCacheRecord.read(keyValueStore))),
    );
  };
