import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useState} from 'react';

import {compareTimes} from '../../../core/common/time';
import type {VoyageRecord} from '../../../core/voyage/voyageSchemas';
import {useListVoyagePagesInfiniteQuery} from '../../api/api';
import {type QueryState, useRecentVoyages} from '../../api/cachedQueries';
import {createPaging, NO_PAGING, OLDER_PAGE_SIZE, type Paging} from '../../api/paging';
import {type LocalVoyage, mergeQueueItems} from '../../sync/localRecords';
import {selectQueueItems} from '../../sync/queueSlice';
import {useAppSelector} from '../../utils/storeHooks';

/**
 * Returns a vessel's voyages with the unsent ones, newest first. With `isRequired`, older pages load by
 * themselves until a voyage satisfies it.
 */
export function useVoyages(
  vesselId: string,
  isRequired?: (voyage: VoyageRecord) => boolean,
): QueryState<LocalVoyage[]> & {paging: Paging} {
  const {data: recentPage, error} = useRecentVoyages(vesselId);
  const queueItems = useAppSelector(selectQueueItems);
  const [isPaging, setIsPaging] = useState(false);
  const cursor = recentPage?.nextCursor;
  const olderQuery = useListVoyagePagesInfiniteQuery(
    cursor && isPaging ? {vessel: vesselId, cursor, limit: OLDER_PAGE_SIZE} : skipToken,
  );
  const olderPages = cursor ? olderQuery.data?.pages : undefined;

  const voyages = useMemo(() => {
    if (!recentPage) {
      return undefined;
    }
    const localVoyages: LocalVoyage[] = mergeQueueItems(
      [recentPage, ...(olderPages ?? [])].flatMap(page => page.items),
      queueItems.filter(item => item.kind === 'voyage').filter(item => item.vesselId === vesselId),
    );
    return localVoyages.sort((left, right) =>
      compareTimes(right.record.departureTime, left.record.departureTime),
    );
  }, [recentPage, olderPages, queueItems, vesselId]);

  const paging = cursor ? createPaging(olderQuery, () => setIsPaging(true)) : NO_PAGING;
  const isRequiredMissing = isRequired && !voyages?.some(({record}) => isRequired(record));
  useEffect(() => {
    if (isRequiredMissing && !paging.error) {
      paging.loadNextPage();
    }
  });

  return {data: voyages, error, paging};
}
