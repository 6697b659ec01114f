import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Reads that need a connection and are not synced. Each feature injects its own endpoints. */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery(),
  endpoints: () => ({}),
});

/** Converts a service's promise to the serializable result that a queryFn returns. */
export function toQueryResult(promise) {
  return promise.then(
    (data) => ({ data }),
    ({ code, message }) => ({ error: { code, message } }),
  );
}
