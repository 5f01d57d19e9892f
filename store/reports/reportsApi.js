import { loadReportSummary } from '../../services/reports/reportQueries';
import { defineRecordsQuery, localApi } from '../localApi';

export const { useGetReportSummaryQuery } = localApi.injectEndpoints({
  endpoints: builder => ({
    getReportSummary: defineRecordsQuery(builder, loadReportSummary),
  }),
});
