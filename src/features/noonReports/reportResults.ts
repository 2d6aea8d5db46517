import {isBefore} from '../../../core/common/time';
import {calculateCo2Tonnes} from '../../../core/factors/co2';
import type {EmissionFactor} from '../../../core/factors/factorSchemas';
import type {Finding} from '../../../core/noonReport/findingSchemas';
import {collectReportFindings} from '../../../core/noonReport/findings';
import type {FuelQuantity} from '../../../core/noonReport/noonReportSchemas';
import {findVoyageForReport} from '../../../core/voyage/voyageRules';
import type {LocalReport, LocalVoyage} from '../../sync/localRecords';

/** The loaded part of a vessel's log, newest first. */
export interface LocalLog {
  reports: readonly LocalReport[];
  voyages: readonly LocalVoyage[];
  factors: readonly EmissionFactor[];
  hasOlderReports: boolean;
}

export interface ReportResult extends LocalReport {
  co2Tonnes: number | null;
  findings: Finding[];
}

/** Returns null while the phone lacks the factor of one of the fuels. */
export function estimateCo2Tonnes(
  consumptions: readonly FuelQuantity[],
  factors: readonly EmissionFactor[],
): number | null {
  const hasAllFactors = consumptions.every(({fuelType}) =>
    factors.some(factor => factor.fuelType === fuelType),
  );
  return hasAllFactors ? calculateCo2Tonnes(consumptions, factors) : null;
}

export function createReportResult(
  report: LocalReport,
  factors: readonly EmissionFactor[],
): ReportResult {
  return report.stored && !report.queueItem
    ? {...report, co2Tonnes: report.stored.co2Tonnes, findings: report.stored.findings}
    : {
        ...report,
        co2Tonnes: estimateCo2Tonnes(report.record.fuelConsumptions, factors),
        findings: [],
      };
}

/**
 * Returns each report with its CO₂ and findings. The server's findings do not know the unsent records,
 * so while there are any, the findings are recalculated wherever the previous report is loaded.
 */
export function listReportResults(log: LocalLog): ReportResult[] {
  const {reports, voyages, factors, hasOlderReports} = log;
  const results = reports.map(report => createReportResult(report, factors));
  if (![...reports, ...voyages].some(local => local.queueItem)) {
    return results;
  }
  const voyageRecords = voyages.map(voyage => voyage.record);
  const oldestLoadedTime = reports.findLast(report => report.stored)?.stored?.reportTime;
  return results.map((result, index) => {
    const report = result.record;
    const voyage = findVoyageForReport(voyageRecords, report.reportTime);
    const isPreviousLoaded =
      !hasOlderReports || (oldestLoadedTime && isBefore(oldestLoadedTime, report.reportTime));
    const previousReport = reports.find(
      ({record}, otherIndex) =>
        otherIndex > index && isBefore(record.reportTime, report.reportTime),
    )?.record;
    return voyage && isPreviousLoaded
      ? {...result, findings: collectReportFindings({report, previousReport, voyage})}
      : result;
  });
}
