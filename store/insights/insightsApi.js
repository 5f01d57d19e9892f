import {
  dismissAdvisory,
  loadAdvisory,
} from '../../services/insights/advisoryService';
import {
  loadDailyCounts,
  loadPatterns,
  loadStreaks,
} from '../../services/insights/insightsQueries';
import { defineRecordsQuery, localApi, RECORDS_TAG } from '../localApi';

const getAdvisoryTags = (result, error, { name }) => [
  { type: RECORDS_TAG, id: `${name}Advisory` },
];

export const {
  useGetDailyCountsQuery,
  useGetStreaksQuery,
  useGetPatternsQuery,
  useGetAdvisoryQuery,
  useDismissAdvisoryMutation,
} = localApi.injectEndpoints({
  endpoints: builder => ({
    getDailyCounts: defineRecordsQuery(builder, loadDailyCounts),
    getStreaks: defineRecordsQuery(builder, loadStreaks),
    getPatterns: defineRecordsQuery(builder, loadPatterns),
    getAdvisory: builder.query({
      query: advisory => platform => loadAdvisory(platform, advisory),
      providesTags: getAdvisoryTags,
    }),
    dismissAdvisory: builder.mutation({
      query: advisory => platform => dismissAdvisory(platform, advisory),
      invalidatesTags: getAdvisoryTags,
    }),
  }),
});
