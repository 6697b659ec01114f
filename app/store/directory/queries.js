import {
  fetchCities,
  fetchJob,
  searchJobs,
  searchSolicitors,
  searchSponsors,
} from '../../services/api/directory';
import { queryApi, toQueryResult } from '../queryApi';

function defineQuery(builder, fetchData) {
  return builder.query({
    queryFn: (argument, { extra }) => toQueryResult(fetchData(extra.api, argument)),
  });
}

function definePagedQuery(builder, fetchPage) {
  return builder.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
    queryFn: ({ queryArg, pageParam }, { extra }) =>
      toQueryResult(fetchPage(extra.api, { ...queryArg, offset: pageParam })),
  });
}

export const {
  useGetCitiesQuery,
  useGetJobQuery,
  useSearchJobsInfiniteQuery,
  useSearchSolicitorsInfiniteQuery,
  useSearchSponsorsInfiniteQuery,
} = queryApi.injectEndpoints({
  endpoints: (builder) => ({
    getCities: defineQuery(builder, fetchCities),
    getJob: defineQuery(builder, fetchJob),
    searchJobs: definePagedQuery(builder, searchJobs),
    searchSolicitors: definePagedQuery(builder, searchSolicitors),
    searchSponsors: definePagedQuery(builder, searchSponsors),
  }),
});
