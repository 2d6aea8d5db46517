import type {Page} from './api';
import type {QueryError} from './failure';

export const OLDER_PAGE_SIZE = 100;

export interface Paging {
  hasNextPage: boolean;
  error: QueryError | undefined;
  loadNextPage: () => unknown;
}

/** The part of an RTK Query infinite query's result that paging needs. */
interface PagesQuery {
  data?: {pages: Page<unknown>[]};
  error?: QueryError;
  isUninitialized: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export const NO_PAGING: Paging = {
  hasNextPage: false,
  error: undefined,
  loadNextPage: () => {},
};

/** `startQuery` enables a query that is skipped until the user first scrolls to the end. */
export function createPaging(query: PagesQuery, startQuery?: () => void): Paging {
  const hasNextPage = !query.data || query.hasNextPage;

  function loadNextPage(): unknown {
    if (query.isUninitialized) {
      return startQuery?.();
    }
    if (query.isFetching || !hasNextPage) {
      return undefined;
    }
    return query.data ? query.fetchNextPage() : query.refetch();
  }

  return {hasNextPage, error: query.error, loadNextPage};
}
