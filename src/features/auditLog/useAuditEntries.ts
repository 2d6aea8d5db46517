import {useMemo} from 'react';

import {useListAuditPagesInfiniteQuery} from '../../api/api';
import type {QueryState} from '../../api/cachedQueries';
import type {AuditEntry, ListAuditEntriesApiArg} from '../../api/generated';
import {createPaging, type Paging} from '../../api/paging';

const PAGE_SIZE = 50;

/** The loaded entries, newest first. `data` never holds the entries of a previous `filter`. */
export function useAuditEntries(
  filter: Pick<ListAuditEntriesApiArg, 'vessel' | 'entityId'>,
): QueryState<AuditEntry[]> & {paging: Paging} {
  const query = useListAuditPagesInfiniteQuery(
    {...filter, limit: PAGE_SIZE},
    {refetchOnMountOrArgChange: true},
  );
  const {currentData, error} = query;
  const data = useMemo(() => currentData?.pages.flatMap(page => page.items), [currentData]);
  return {data, error, paging: createPaging({...query, data: currentData})};
}
