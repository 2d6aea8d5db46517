import {removeDuplicates} from '../../../core/common/collections';
import {compareFuelTypes} from '../../../core/factors/defaultFactors';
import type {ReportFuel} from '../../../core/noonReport/consumptionCheck';

/** Returns the fuels that `report` has any figure for, together with `otherFuelTypes`, in fuel order. */
export function listReportFuelTypes(
  report: ReportFuel | undefined,
  otherFuelTypes: readonly string[] = [],
): string[] {
  const quantities = report
    ? [...report.fuelConsumptions, ...report.remainingOnBoard, ...report.bunkerings]
    : [];
  const fuelTypes = [...otherFuelTypes, ...quantities.map(quantity => quantity.fuelType)];
  return removeDuplicates(fuelTypes).sort(compareFuelTypes);
}
