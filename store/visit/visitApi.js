import {
  loadDaySummary,
  loadFormDefaults,
  loadVisit,
} from '../../services/visit/visitQueries';
import {
  createQueryHook,
  defineRecordsQuery,
  localApi,
  TODAY_TAG,
} from '../localApi';

const { endpoints } = localApi.injectEndpoints({
  endpoints: builder => ({
    getVisit: defineRecordsQuery(builder, loadVisit),
    getDaySummary: defineRecordsQuery(builder, loadDaySummary, TODAY_TAG),
    getFormDefaults: defineRecordsQuery(builder, loadFormDefaults),
  }),
});

export const prefetchVisit = visitId =>
  localApi.util.prefetch('getVisit', visitId, {});

export const useGetVisitQuery = createQueryHook(endpoints.getVisit);
export const useGetDaySummaryQuery = createQueryHook(endpoints.getDaySummary);
export const useGetFormDefaultsQuery = createQueryHook(
  endpoints.getFormDefaults,
);
