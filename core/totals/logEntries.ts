import type {FuelConsumption, NoonReportRecord} from '../noonReport/noonReportSchemas.ts';
import {
  calculateYearFraction,
  getReportPeriod,
  type ReportPeriod,
  sortReports,
} from '../noonReport/reportPeriod.ts';
import type {VoyageRecord} from '../voyage/voyageSchemas.ts';

/**
 * A vessel's reports and voyages, in any order. To aggregate one year it must hold at least:
 * - the reports from 30 h before the year to 30 h after it, and the last report before those;
 * - their voyages, and the voyages on both sides up to the second port of call.
 */
export interface VesselLog {
  reports: readonly NoonReportRecord[];
  voyages: readonly VoyageRecord[];
}

/** A report with the context that decides how it counts in one year. */
export interface LogEntry {
  report: NoonReportRecord;
  previousReport: NoonReportRecord | undefined;
  voyage: VoyageRecord;
  period: ReportPeriod;
  yearFraction: number;
  isDatedInYear: boolean;
  /** 1 to 12. The part of next year's first report that lies in this year counts in December. */
  month: number;
  /** Whether an earlier report of the same voyage has the status `at_sea`. */
  hasVoyageSailed: boolean;
  /** The report's consumptions multiplied by `yearFraction`, without zeros. */
  fuelConsumptions: FuelConsumption[];
}

/** Returns the reports that are dated in `year` or are split into it, oldest first. */
export function listYearEntries(log: VesselLog, year: number): LogEntry[] {
  const voyagesById = new Map(log.voyages.map(voyage => [voyage.id, voyage]));
  const sailedVoyageIds = new Set<string>();
  const entries: LogEntry[] = [];
  let previousReport: NoonReportRecord | undefined;

  for (const report of sortReports(log.reports)) {
    const period = getReportPeriod(report, previousReport);
    const yearFraction = calculateYearFraction(period, year);
    const reportDate = new Date(report.reportTime);
    const isDatedInYear = reportDate.getUTCFullYear() === year;

    if (isDatedInYear || yearFraction > 0) {
      const voyage = voyagesById.get(report.voyageId);
      if (!voyage) {
        throw new RangeError(`log.voyages lacks voyage ${report.voyageId} of report ${report.id}`);
      }
      entries.push({
        report,
        previousReport,
        voyage,
        period,
        yearFraction,
        isDatedInYear,
        month: isDatedInYear ? reportDate.getUTCMonth() + 1 : 12,
        hasVoyageSailed: sailedVoyageIds.has(voyage.id),
        fuelConsumptions: report.fuelConsumptions
          .map(({fuelType, consumer, tonnes}) => ({
            fuelType,
            consumer,
            tonnes: tonnes * yearFraction,
          }))
          .filter(({tonnes}) => tonnes > 0),
      });
    }
    if (report.status === 'at_sea') {
      sailedVoyageIds.add(report.voyageId);
    }
    previousReport = report;
  }
  return entries;
}
