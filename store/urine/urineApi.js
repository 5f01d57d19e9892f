import {
  loadDayReadings,
  loadPreviousReading,
  loadUrineStatistics,
} from '../../services/urine/urineService';
import {
  createQueryHook,
  defineRecordsQuery,
  localApi,
  TODAY_TAG,
} from '../localApi';

const { endpoints } = localApi.injectEndpoints({
  endpoints: builder => ({
    getPreviousReading: defineRecordsQuery(builder, loadPreviousReading),
    getDayReadings: defineRecordsQuery(builder, loadDayReadings, TODAY_TAG),
    getUrineStatistics: defineRecordsQuery(builder, loadUrineStatistics),
  }),
});

export const useGetPreviousReadingQuery = createQueryHook(
  endpoints.getPreviousReading,
);
export const useGetDayReadingsQuery = createQueryHook(endpoints.getDayReadings);
export const useGetUrineStatisticsQuery = createQueryHook(
  endpoints.getUrineStatistics,
);
