import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useOnlineQuery } from './useOnlineQuery';

const DEBOUNCE_DELAY_MS = 300;

/** Runs a paged search for SearchResultsScreen. q is debounced, and filters apply at once. */
export function usePagedSearch(useInfiniteQuery, { q, ...filters }) {
  const [query] = useDebounce(q.trim(), DEBOUNCE_DELAY_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const result = useOnlineQuery(useInfiniteQuery, { q: query, ...filters });
  const { error, isFetching, hasNextPage, fetchNextPage, refetch } = result;
  const pages = result.currentData?.pages;
  const items = useMemo(() => listUniqueItems(pages ?? []), [pages]);

  function loadNextPage() {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }

  async function refreshPages() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    query,
    items,
    firstPage: pages?.[0],
    error,
    isFetching,
    loadNextPage,
    retryRequest: () => (result.isFetchNextPageError ? fetchNextPage() : refetch()),
    refresh: { refreshing: isRefreshing, onRefresh: refreshPages },
  };
}

/** An import between two requests can move an item onto a second page. */
function listUniqueItems(pages) {
  const entries = pages.flatMap((page) => page.items.map((item) => [item.id, item]));
  return [...new Map(entries).values()];
}
