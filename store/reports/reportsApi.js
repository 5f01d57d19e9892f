import { loadReportSummary } from '../../services/reports/reportQueries';
import { createQueryHook, defineRecordsQuery, localApi } from '../localApi';

const { endpoints } = localApi.injectEndpoints({
  endpoints: builder => ({
    getReportSummary: defineRecordsQuery(builder, loadReportSummary),
  }),
});

export const useGetReportSummaryQuery = createQueryHook(
  endpoints.getReportSummary,
);
