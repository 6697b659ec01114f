import { fetchUnsupportedFacts } from '../../services/api/cv';
import { queryApi, toQueryResult } from '../queryApi';

export const { useGetUnsupportedFactsQuery } = queryApi.injectEndpoints({
  endpoints: (builder) => ({
    getUnsupportedFacts: builder.query({
      queryFn: (texts, { extra }) => toQueryResult(fetchUnsupportedFacts(extra.api, texts)),
    }),
  }),
});
