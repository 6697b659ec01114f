import { ErrorNotice } from './ErrorNotice';
import { ListScreen } from './ListScreen';
import { ErrorState } from './states/ErrorState';
import { Skeleton } from './states/Skeleton';

/** A ListScreen for the result of usePagedSearch, with its loading, offline and error states. */
export function SearchResultsScreen({ search, emptyState, listFooter, ...listProps }) {
  const { items, firstPage, error, isFetching, retryRequest } = search;
  const loadedState = firstPage ? emptyState : <Skeleton />;
  return (
    <ListScreen
      items={items}
      refresh={search.refresh}
      emptyState={error ? <ErrorState error={error} onRetry={retryRequest} /> : loadedState}
      listFooter={
        <>
          {items.length > 0 && isFetching && <Skeleton cardCount={1} />}
          {items.length > 0 && <ErrorNotice error={error} onRetry={retryRequest} />}
          {listFooter}
        </>
      }
      onEndReached={search.loadNextPage}
      {...listProps}
    />
  );
}
