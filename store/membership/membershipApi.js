import { loadPlans } from '../../services/membership/membershipService';
import { localApi } from '../localApi';

export const { usePlansQuery } = localApi.injectEndpoints({
  endpoints: builder => ({
    plans: builder.query({ query: () => loadPlans, keepUnusedDataFor: 0 }),
  }),
});
