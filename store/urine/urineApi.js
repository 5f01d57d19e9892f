import {
  loadDayReadings,
  loadPreviousReading,
  loadUrineStatistics,
} from '../../services/urine/urineService';
import { defineRecordsQuery, localApi } from '../localApi';

export const {
  useGetPreviousReadingQuery,
  useGetDayReadingsQuery,
  useGetUrineStatisticsQuery,
} = localApi.injectEndpoints({
  endpoints: builder => ({
    getPreviousReading: defineRecordsQuery(builder, loadPreviousReading),
    getDayReadings: defineRecordsQuery(builder, loadDayReadings),
    getUrineStatistics: defineRecordsQuery(builder, loadUrineStatistics),
  }),
});
