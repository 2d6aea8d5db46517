import {groupBy} from '../../../../core/common/collections';
import type {Finding, FindingKind} from '../../../../core/noonReport/findingSchemas';
import {type Actor, canManageCompany} from '../../../../core/permissions/permissions';
import {formatDateTime, formatShortDate} from '../../../utils/timeFormat';

export interface FindingGroup {
  kind: FindingKind;
  findings: Finding[];
}

/** Returns the largest group first. A group keeps the order of `findings`. */
export function groupFindings(findings: readonly Finding[]): FindingGroup[] {
  return [...groupBy(findings, finding => finding.kind)]
    .map(([kind, groupedFindings]) => ({kind, findings: groupedFindings}))
    .sort((left, right) => right.findings.length - left.findings.length);
}

/** "13 Mar to 16 Mar" for a gap, and otherwise the report's time. Dates in `year` omit it. */
export function formatFindingTime(finding: Finding, year: number): string {
  return finding.kind === 'report_gap'
    ? `${formatShortDate(finding.previousReportTime, year)} to ${formatShortDate(finding.reportTime, year)}`
    : formatDateTime(finding.reportTime, year);
}

/** Completes "3 things …". Only an admin is told about locking. */
export function describeFindingsPurpose(actor: Actor, isLocked: boolean): string {
  if (isLocked) {
    return 'left open at the lock';
  }
  return canManageCompany(actor) ? 'to check before you lock' : 'to check';
}
