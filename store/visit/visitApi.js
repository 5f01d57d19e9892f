import {
  loadDaySummary,
  loadFormDefaults,
  loadVisit,
} from '../../services/visit/visitQueries';
import { defineRecordsQuery, localApi } from '../localApi';

export const visitApi = localApi.injectEndpoints({
  endpoints: builder => ({
    getVisit: defineRecordsQuery(builder, loadVisit),
    getDaySummary: defineRecordsQuery(builder, loadDaySummary),
    getFormDefaults: defineRecordsQuery(builder, loadFormDefaults),
  }),
});

export const {
  useGetVisitQuery,
  useGetDaySummaryQuery,
  useGetFormDefaultsQuery,
} = visitApi;
