import {
  dismissDarkUrineAdvisory,
  isDarkUrineAdvisoryDue,
  loadDayReadings,
  loadPreviousReading,
  loadUrineStatistics,
} from '../../services/urine/urineService';
import { defineRecordsQuery, localApi, RECORDS_TAG } from '../localApi';

const ADVISORY_TAG = { type: RECORDS_TAG, id: 'darkUrineAdvisory' };

export const {
  useGetPreviousReadingQuery,
  useGetDayReadingsQuery,
  useGetUrineStatisticsQuery,
  useIsDarkUrineAdvisoryDueQuery,
  useDismissDarkUrineAdvisoryMutation,
} = localApi.injectEndpoints({
  endpoints: builder => ({
    getPreviousReading: defineRecordsQuery(builder, loadPreviousReading),
    getDayReadings: defineRecordsQuery(builder, loadDayReadings),
    getUrineStatistics: defineRecordsQuery(builder, loadUrineStatistics),
    isDarkUrineAdvisoryDue: builder.query({
      query: today => platform => isDarkUrineAdvisoryDue(platform, today),
      providesTags: [ADVISORY_TAG],
    }),
    dismissDarkUrineAdvisory: builder.mutation({
      query: today => platform => dismissDarkUrineAdvisory(platform, today),
      invalidatesTags: [ADVISORY_TAG],
    }),
  }),
});
