import { hasReachedSuggestionCount } from '../../services/backup/backupStatus';
import { createQueryHook, defineRecordsQuery, localApi } from '../localApi';

const { endpoints } = localApi.injectEndpoints({
  endpoints: builder => ({
    hasReachedSuggestionCount: defineRecordsQuery(
      builder,
      hasReachedSuggestionCount,
    ),
  }),
});

export const useHasReachedSuggestionCountQuery = createQueryHook(
  endpoints.hasReachedSuggestionCount,
);
