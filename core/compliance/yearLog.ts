import type {YearResult} from './complianceSchemas.ts';
import {getUtcYear} from '../common/time.ts';
import type {NoonReportRecord} from '../noonReport/noonReportSchemas.ts';
import {sortReports} from '../noonReport/reportPeriod.ts';

export interface YearLogEntry {
  report: NoonReportRecord;
  yearFraction: number;
}

/**
 * Returns the reports behind `result` with their share in its year, oldest first. Split reports come
 * from `result` and not from `reports`, so a locked year's log adds up to its snapshot.
 */
export function buildYearLog(
  result: Pick<YearResult, 'year' | 'dcs'>,
  reports: readonly NoonReportRecord[],
): YearLogEntry[] {
  const splits = result.dcs.yearEndSplits;
  const fractionsById = new Map(splits.map(split => [split.report.id, split.yearFraction]));
  const unsplitReports = reports.filter(
    report => getUtcYear(report.reportTime) === result.year && !fractionsById.has(report.id),
  );
  return sortReports([...unsplitReports, ...splits.map(split => split.report)]).map(report => ({
    report,
    yearFraction: fractionsById.get(report.id) ?? 1,
  }));
}
