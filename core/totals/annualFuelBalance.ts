import {flatMap, removeDuplicates} from '../common/collections.ts';
import {sumBy} from '../common/numbers.ts';
import type {FuelBalance} from '../dcs/dcsSchemas.ts';
import {compareFuelTypes} from '../factors/defaultFactors.ts';
import {checkConsumption, findRobTonnes, sumFuelTonnes} from '../noonReport/consumptionCheck.ts';
import type {NoonReportRecord} from '../noonReport/noonReportSchemas.ts';

function calculateFuelBalance(
  reports: readonly NoonReportRecord[],
  fuelType: string,
): FuelBalance | null {
  const readings = reports.filter(report => findRobTonnes(report, fuelType) !== undefined);
  const opening = readings[0];
  const closing = readings.at(-1);
  if (!opening || !closing || opening === closing) {
    return null;
  }
  // A reading is taken at the end of its report's period, so the opening report's fuel is excluded.
  const coveredReports = reports.slice(reports.indexOf(opening) + 1, reports.indexOf(closing) + 1);
  return {
    fuelType,
    openingTime: opening.reportTime,
    closingTime: closing.reportTime,
    ...checkConsumption({
      openingTonnes: sumFuelTonnes(opening.remainingOnBoard, fuelType),
      closingTonnes: sumFuelTonnes(closing.remainingOnBoard, fuelType),
      bunkeredTonnes: sumBy(coveredReports, report => sumFuelTonnes(report.bunkerings, fuelType)),
      reportedTonnes: sumBy(coveredReports, report =>
        sumFuelTonnes(report.fuelConsumptions, fuelType),
      ),
    }),
  };
}

/** Returns a balance for each fuel with two or more ROB readings in `reports` (oldest first). */
export function calculateFuelBalances(reports: readonly NoonReportRecord[]): FuelBalance[] {
  const readings = flatMap(reports, report => report.remainingOnBoard);
  return removeDuplicates(readings.map(({fuelType}) => fuelType))
    .sort(compareFuelTypes)
    .flatMap(fuelType => calculateFuelBalance(reports, fuelType) ?? []);
}
