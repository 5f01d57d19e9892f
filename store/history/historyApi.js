import {
  loadHistoryMonth,
  loadMonthlyCounts,
} from '../../services/history/historyQueries';
import { defineRecordsQuery, localApi } from '../localApi';

const historyApi = localApi.injectEndpoints({
  endpoints: builder => ({
    getHistoryMonth: defineRecordsQuery(builder, loadHistoryMonth),
    getMonthlyCounts: defineRecordsQuery(builder, loadMonthlyCounts),
  }),
});

export const { useGetHistoryMonthQuery, useGetMonthlyCountsQuery } = historyApi;
