import {
  dismissAdvisory,
  loadAdvisory,
} from '../../services/insights/advisoryService';
import {
  loadDailyCounts,
  loadPatterns,
  loadStreaks,
} from '../../services/insights/insightsQueries';
import {
  createQueryHook,
  defineRecordsQuery,
  localApi,
  RECORDS_TAG,
} from '../localApi';

const getAdvisoryTags = (result, error, { name }) => [
  { type: RECORDS_TAG, id: `${name}Advisory` },
];

const { endpoints } = localApi.injectEndpoints({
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

export const useGetDailyCountsQuery = createQueryHook(endpoints.getDailyCounts);
export const useGetStreaksQuery = createQueryHook(endpoints.getStreaks);
export const useGetPatternsQuery = createQueryHook(endpoints.getPatterns);
export const useGetAdvisoryQuery = createQueryHook(endpoints.getAdvisory);
export const useDismissAdvisoryMutation = endpoints.dismissAdvisory.useMutation;
