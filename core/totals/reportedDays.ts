import type {LogEntry} from './logEntries.ts';
import {countDaysInYear, DAY_MS, getDayIndex} from '../common/time.ts';
import type {ReportStatus} from '../noonReport/noonReportSchemas.ts';

/**
 * Returns a status for each day of `year` that has a report or lies wholly inside a report's period,
 * and null for the other days. A day with any `at_sea` report is `at_sea`.
 */
export function listDayStatuses(
  entries: readonly LogEntry[],
  year: number,
): (ReportStatus | null)[] {
  const dayStatuses = new Array<ReportStatus | null>(countDaysInYear(year)).fill(null);
  for (const {report, period} of entries) {
    const reportDayIndex = getDayIndex(period.endTime, year);
    const dayIndexes = [reportDayIndex];
    // A period is at most 30 h long, so only the day before the report can lie wholly inside it.
    const previousDayStartMs = Date.UTC(year, 0, 1) + (reportDayIndex - 1) * DAY_MS;
    if (period.startTime && Date.parse(period.startTime) <= previousDayStartMs) {
      dayIndexes.push(reportDayIndex - 1);
    }
    for (const dayIndex of dayIndexes) {
      if (dayIndex >= 0 && dayIndex < dayStatuses.length && dayStatuses[dayIndex] !== 'at_sea') {
        dayStatuses[dayIndex] = report.status;
      }
    }
  }
  return dayStatuses;
}
