import {
  loadHistoryMonth,
  loadMonthlyCounts,
} from '../../services/history/historyQueries';
import { createQueryHook, defineRecordsQuery, localApi } from '../localApi';

const { endpoints } = localApi.injectEndpoints({
  endpoints: builder => ({
    getHistoryMonth: defineRecordsQuery(builder, loadHistoryMonth),
    getMonthlyCounts: defineRecordsQuery(builder, loadMonthlyCounts),
  }),
});

export const useGetHistoryMonthQuery = createQueryHook(
  endpoints.getHistoryMonth,
);
export const useGetMonthlyCountsQuery = createQueryHook(
  endpoints.getMonthlyCounts,
);
