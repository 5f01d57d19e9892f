import { hasReachedSuggestionCount } from '../../services/backup/backupStatus';
import { defineRecordsQuery, localApi } from '../localApi';

const backupApi = localApi.injectEndpoints({
  endpoints: builder => ({
    hasReachedSuggestionCount: defineRecordsQuery(
      builder,
      hasReachedSuggestionCount,
    ),
  }),
});

export const { useHasReachedSuggestionCountQuery } = backupApi;
