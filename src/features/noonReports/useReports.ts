import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, useState} from 'react';

import {compareTimes} from '../../../core/common/time';
import {useListNoonReportPagesInfiniteQuery} from '../../api/api';
import {type QueryState, useRecentReports} from '../../api/cachedQueries';
import {useGetNoonReportQuery} from '../../api/generated';
import {createPaging, NO_PAGING, OLDER_PAGE_SIZE, type Paging} from '../../api/paging';
import {type LocalReport, mergeQueueItems} from '../../sync/localRecords';
import {selectQueueItem, selectQueueItems} from '../../sync/queueSlice';
import {useAppSelector} from '../../utils/storeHooks';

/** Returns a vessel's reports with the unsent ones, newest first. */
export function useReports(vesselId: string): QueryState<LocalReport[]> & {paging: Paging} {
  const {data: recentPage, error} = useRecentReports(vesselId);
  const queueItems = useAppSelector(selectQueueItems);
  const [isPaging, setIsPaging] = useState(false);
  const cursor = recentPage?.nextCursor;
  const olderQuery = useListNoonReportPagesInfiniteQuery(
    cursor && isPaging ? {vessel: vesselId, cursor, limit: OLDER_PAGE_SIZE} : skipToken,
  );
  const olderPages = cursor ? olderQuery.data?.pages : undefined;

  const reports = useMemo(() => {
    if (!recentPage) {
      return undefined;
    }
    const localReports: LocalReport[] = mergeQueueItems(
      [recentPage, ...(olderPages ?? [])].flatMap(page => page.items),
      queueItems
        .filter(item => item.kind === 'noonReport')
        .filter(item => item.vesselId === vesselId),
    );
    return localReports.sort((left, right) =>
      compareTimes(right.record.reportTime, left.record.reportTime),
    );
  }, [recentPage, olderPages, queueItems, vesselId]);

  const paging = cursor ? createPaging(olderQuery, () => setIsPaging(true)) : NO_PAGING;
  return {data: reports, error, paging};
}

/** Returns one report. It asks the server only for a report that is not among the recent ones. */
export function useReport(vesselId: string, reportId: string | undefined): QueryState<LocalReport> {
  const recentReport = useRecentReports(vesselId).data?.items.find(({id}) => id === reportId);
  const item = useAppSelector(state => selectQueueItem(state, reportId ?? ''));
  const queueItem = item?.kind === 'noonReport' ? item : null;
  const isOnPhone = recentReport !== undefined || queueItem?.base === null;
  const {currentData, error} = useGetNoonReportQuery(
    reportId && !isOnPhone ? {id: reportId} : skipToken,
  );

  const stored = recentReport ?? (error?.code === 'not_found' ? null : (currentData ?? null));
  const isLoading = !isOnPhone && !stored && !error;
  const record = queueItem?.record ?? stored;
  return {data: record && !isLoading ? {record, stored, queueItem} : undefined, error};
}
