import {randomUUID} from 'node:crypto';

import {assessCii, type RatedVessel} from '../../../core/cii/ciiRating.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../../core/cii/defaultCiiReference.ts';
import {groupBy} from '../../../core/common/collections.ts';
import {roundToDecimals, sumBy} from '../../../core/common/numbers.ts';
import {getUtcYear} from '../../../core/common/time.ts';
import {DEFAULT_EMISSION_FACTORS} from '../../../core/factors/defaultFactors.ts';
import {sumFuelTonnes} from '../../../core/noonReport/consumptionCheck.ts';
import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import {aggregateVesselYear} from '../../../core/totals/aggregateVesselYear.ts';
import type {VesselLog} from '../../../core/totals/logEntries.ts';

const REPORTS_PER_FULL_TANK = 110;
const RESERVE_FRACTION = 0.15;

/** Scales each year's consumption in place, so that attained ÷ required CII is `ciiRatio`. */
export function scaleToCiiRatio(log: VesselLog, vessel: RatedVessel, ciiRatio: number): void {
  for (const [year, reports] of groupBy(log.reports, report => getUtcYear(report.reportTime))) {
    const {summary} = aggregateVesselYear(log, year);
    const cii = assessCii(vessel, summary, DEFAULT_EMISSION_FACTORS, DEFAULT_CII_REFERENCE_ROWS);
    const scale =
      cii.attainedCii && cii.requiredCii ? (ciiRatio * cii.requiredCii) / cii.attainedCii : 1;
    for (const consumption of reports.flatMap(report => report.fuelConsumptions)) {
      consumption.tonnes = roundToDecimals(consumption.tonnes * scale, 2);
    }
  }
}

function sumConsumedTonnes(reports: readonly NoonReportRecord[], fuelType: string): number {
  return sumBy(reports, report => sumFuelTonnes(report.fuelConsumptions, fuelType));
}

/** Adds ROB in place, and a bunkering before each voyage that would otherwise use the reserve. */
export function addFuelStock(reports: readonly NoonReportRecord[], fuelTypes: string[]): void {
  const reportsOfVoyages = [...groupBy(reports, report => report.voyageId).values()];
  for (const fuelType of fuelTypes) {
    const voyageTonnes = reportsOfVoyages.map(group => sumConsumedTonnes(group, fuelType));
    const enduranceTonnes =
      (sumConsumedTonnes(reports, fuelType) / reports.length) * REPORTS_PER_FULL_TANK;
    const capacityTonnes = Math.round(Math.max(enduranceTonnes, 1.5 * Math.max(...voyageTonnes)));
    let robTonnes = capacityTonnes;
    reportsOfVoyages.forEach((voyageReports, voyageIndex) => {
      const requiredTonnes =
        (voyageTonnes[voyageIndex + 1] ?? 0) + capacityTonnes * RESERVE_FRACTION;
      for (const report of voyageReports) {
        robTonnes -= sumFuelTonnes(report.fuelConsumptions, fuelType);
        if (report === voyageReports.at(-1) && robTonnes < requiredTonnes) {
          const tonnes = Math.floor((capacityTonnes - robTonnes) / 5) * 5;
          robTonnes += tonnes;
          report.bunkerings.push({fuelType, tonnes});
          report.photoIds = [randomUUID()];
          report.remarks = 'Bunkered by barge before departure. Samples sealed and retained.';
        }
        report.remainingOnBoard.push({fuelType, tonnes: roundToDecimals(robTonnes, 2)});
      }
    });
  }
}
