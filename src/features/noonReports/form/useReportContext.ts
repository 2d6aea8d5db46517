import {skipToken} from '@reduxjs/toolkit/query';

import type {ReportSurroundings} from './reportPrefill';
import {isBefore, parseUtc} from '../../../../core/common/time';
import type {NoonReportRecord} from '../../../../core/noonReport/noonReportSchemas';
import {sortReports} from '../../../../core/noonReport/reportPeriod';
import {findVoyageForReport} from '../../../../core/voyage/voyageRules';
import type {VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {useListNoonReportsQuery} from '../../../api/generated';
import {useVoyages} from '../../voyages/useVoyages';
import {useReports} from '../useReports';

/** Enough for the report itself, another at the same time, and the previous one. */
const NEIGHBOUR_COUNT = 3;

export interface ReportContext extends ReportSurroundings {
  /** Newest first. */
  voyages: VoyageRecord[];
  /** The times of the vessel's other known reports, newest first. */
  reportTimes: string[];
  /** The known reports before this one, newest first. */
  earlierReports: NoonReportRecord[];
}

function listEarlierReports(
  reports: readonly NoonReportRecord[],
  time: string,
): NoonReportRecord[] {
  return sortReports(reports.filter(report => isBefore(report.reportTime, time))).reverse();
}

export function findSurroundings(
  reportTime: string,
  reports: readonly NoonReportRecord[],
  voyages: readonly VoyageRecord[],
): ReportSurroundings {
  return {
    reportTime,
    previousReport: listEarlierReports(reports, reportTime)[0],
    voyage: findVoyageForReport(voyages, reportTime),
  };
}

/** Uses the phone's copy of the log, and asks the server only for a time that is older than it. */
export function useReportContext(
  vesselId: string,
  reportId: string,
  reportTime: string,
): ReportContext {
  const {data: localReports = [], paging} = useReports(vesselId);
  const {data: localVoyages = []} = useVoyages(vesselId, voyage =>
    isBefore(voyage.departureTime, reportTime),
  );
  const isCovered =
    !paging.hasNextPage ||
    localReports.some(
      ({record, queueItem}) =>
        !queueItem && record.id !== reportId && isBefore(record.reportTime, reportTime),
    );
  const before = parseUtc(reportTime).add(1, 'millisecond').toISOString();
  const {currentData: olderPage} = useListNoonReportsQuery(
    isCovered ? skipToken : {vessel: vesselId, before, limit: NEIGHBOUR_COUNT},
  );

  const localRecords = localReports.map(({record}) => record);
  const olderRecords = olderPage?.items.filter(
    ({id}) => !localRecords.some(record => record.id === id),
  );
  const otherReports = [...localRecords, ...(olderRecords ?? [])].filter(({id}) => id !== reportId);
  const voyages = localVoyages.map(({record}) => record);
  return {
    ...findSurroundings(reportTime, otherReports, voyages),
    voyages,
    reportTimes: otherReports.map(report => report.reportTime),
    earlierReports: listEarlierReports(otherReports, reportTime),
  };
}
