import { miniSerializeError } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { isUserError, logError } from '../utils/errors';

// Every query that reads visits provides one of these tags. See `refreshRecords`.
export const RECORDS_TAG = 'Records';
/** For Bathroom's figures, which the closing Log Visit sheet reveals. */
export const TODAY_TAG = 'Today';

/** A base query for endpoints whose `query` returns `platform => Promise`. */
const runServiceQuery = async (loadData, { extra, endpoint }) => {
  try {
    return { data: await loadData(extra) };
  } catch (error) {
    if (!isUserError(error)) {
      logError(endpoint, error);
    }
    return { error: miniSerializeError(error) };
  }
};

/** Caches reads of on-device data. Features add theirs with `injectEndpoints`. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: runServiceQuery,
  tagTypes: [RECORDS_TAG, TODAY_TAG],
  endpoints: () => ({}),
});

/** Defines an endpoint for a service function `(platform, argument) => Promise`. */
export const defineRecordsQuery = (builder, loadData, tag = RECORDS_TAG) =>
  builder.query({
    query: argument => platform => loadData(platform, argument),
    providesTags: [tag],
  });

const selectFromResult = ({ data, currentData, error, isError }) => ({
  data,
  currentData,
  error,
  isError,
});

/**
 * Returns the hook of a query `endpoint`. Its result has no status fields, so a
 * refetch causes a render only when it changes the data or fails.
 */
export const createQueryHook = endpoint => (argument, options) =>
  endpoint.useQuery(argument, { ...options, selectFromResult });
