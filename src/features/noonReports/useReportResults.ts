import {useMemo} from 'react';

import {listReportResults, type ReportResult} from './reportResults';
import {useReports} from './useReports';
import {type QueryState, useFactorTable} from '../../api/cachedQueries';
import type {Paging} from '../../api/paging';
import {useVoyages} from '../voyages/useVoyages';

/** Returns a vessel's reports, newest first, each with its CO₂ and findings. */
export function useReportResults(vesselId: string): QueryState<ReportResult[]> & {paging: Paging} {
  const {data: reports, error, paging} = useReports(vesselId);
  const {data: voyages} = useVoyages(vesselId);
  const factors = useFactorTable().data?.factors;
  const hasOlderReports = paging.hasNextPage;
  const results = useMemo(
    () =>
      reports &&
      listReportResults({reports, voyages: voyages ?? [], factors: factors ?? [], hasOlderReports}),
    [reports, voyages, factors, hasOlderReports],
  );
  return {data: results, error, paging};
}
