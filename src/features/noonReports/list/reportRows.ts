import {addHours, parseUtc} from '../../../../core/common/time';
import type {Finding} from '../../../../core/noonReport/findingSchemas';
import type {ReportResult} from '../reportResults';

export type GapFinding = Extract<Finding, {kind: 'report_gap'}>;

export type ReportListRow =
  | {kind: 'month'; key: string; title: string}
  | {kind: 'report'; key: string; report: ReportResult}
  | {kind: 'gap'; key: string; finding: GapFinding};

/** Returns the time of the first report that is missing in a gap. */
export function getMissingReportTime(gap: GapFinding): string {
  return addHours(gap.previousReportTime, 24);
}

/** Adds a heading before each month, and a row for each gap. `reports` is newest first. */
export function buildReportRows(reports: readonly ReportResult[]): ReportListRow[] {
  const rows: ReportListRow[] = [];
  let currentMonth: string | undefined;
  for (const report of reports) {
    const {id, reportTime} = report.record;
    const month = reportTime.slice(0, 'YYYY-MM'.length);
    if (month !== currentMonth) {
      currentMonth = month;
      rows.push({kind: 'month', key: month, title: parseUtc(reportTime).format('MMMM YYYY')});
    }
    rows.push({kind: 'report', key: id, report});
    const gap = report.findings.find(finding => finding.kind === 'report_gap');
    if (gap) {
      rows.push({kind: 'gap', key: `gap ${id}`, finding: gap});
    }
  }
  return rows;
}
