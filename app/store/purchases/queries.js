import { queryApi, toQueryResult } from '../queryApi';

export const { useGetOffersQuery } = queryApi.injectEndpoints({
  endpoints: (builder) => ({
    getOffers: builder.query({
      queryFn: (argument, { extra }) => toQueryResult(extra.adapters.billing.getOffers()),
    }),
  }),
});
