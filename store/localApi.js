import { miniSerializeError } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { isUserError, logError } from '../utils/errors';

/** Provided by every query that reads visits; `refreshRecords` invalidates it. */
export const RECORDS_TAG = 'Records';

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
  tagTypes: [RECORDS_TAG],
  endpoints: () => ({}),
});

/** Defines an endpoint for a service function `(platform, argument) => Promise`. */
export const defineRecordsQuery = (builder, loadData) =>
  builder.query({
    query: argument => platform => loadData(platform, argument),
    providesTags: [RECORDS_TAG],
  });
