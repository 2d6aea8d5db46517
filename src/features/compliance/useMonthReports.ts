import {useMemo} from 'react';

import {compareTimes, parseUtc} from '../../../core/common/time';
import {useListNoonReportPagesInfiniteQuery} from '../../api/api';
import {type QueryState, useFactorTable} from '../../api/cachedQueries';
import {createPaging, OLDER_PAGE_SIZE, type Paging} from '../../api/paging';
import {type LocalReport, mergeQueueItems} from '../../sync/localRecords';
import {selectQueueItems} from '../../sync/queueSlice';
import type {RootStackParams} from '../../utils/routes';
import {useAppSelector} from '../../utils/storeHooks';
import {listReportResults, type ReportResult} from '../noonReports/reportResults';
import {useVoyages} from '../voyages/useVoyages';

/** December's list from the server also holds the January report that is split into it. */
function isInMonth({record, stored}: LocalReport, year: number, month: number): boolean {
  const date = parseUtc(record.reportTime);
  return (
    record.reportTime === stored?.reportTime || (date.year() === year && date.month() + 1 === month)
  );
}

/** Returns the reports that count in one month, with the unsent ones, newest first. */
export function useMonthReports({
  vesselId,
  year,
  month,
}: RootStackParams['MonthReports']): QueryState<ReportResult[]> & {paging: Paging} {
  const query = useListNoonReportPagesInfiniteQuery({
    vessel: vesselId,
    year,
    month,
    limit: OLDER_PAGE_SIZE,
  });
  const pages = query.data?.pages;
  const queueItems = useAppSelector(selectQueueItems);
  const {data: voyages} = useVoyages(vesselId);
  const factors = useFactorTable().data?.factors;

  const results = useMemo(() => {
    if (!pages) {
      return undefined;
    }
    const localReports: LocalReport[] = mergeQueueItems(
      pages.flatMap(page => page.items),
      queueItems.filter(item => item.kind === 'noonReport'),
    );
    return listReportResults({
      reports: localReports
        .filter(report => report.record.vesselId === vesselId && isInMonth(report, year, month))
        .sort((left, right) => compareTimes(right.record.reportTime, left.record.reportTime)),
      voyages: voyages ?? [],
      factors: factors ?? [],
      hasOlderReports: true,
    });
  }, [pages, queueItems, voyages, factors, vesselId, year, month]);

  return {data: results, error: query.error, paging: createPaging(query)};
}
