import type {StoredReport} from './noon-reports.repository.ts';
import type {RuleCode} from '../../../core/common/fieldSchemas.ts';
import {getCurrentTime} from '../../../core/common/time.ts';
import type {EmissionFactor} from '../../../core/factors/factorSchemas.ts';
import type {ReportFuel} from '../../../core/noonReport/consumptionCheck.ts';
import {getEditDeadline, getReportEditRefusal} from '../../../core/permissions/permissions.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiError, createFieldError, createPeriodLockedError} from '../common/api-error.ts';
import {FUEL_LIST_NAMES} from '../database/tables/log.tables.ts';
import {assertKnownFuelType} from '../reference-tables/known-fuel-type.ts';
import {filterLockedYears, type WritableVessel} from '../vessel-years/vessel-years.service.ts';

export function assertCanEditReport(
  actor: CompanyActor,
  vessel: WritableVessel,
  report: StoredReport,
  newReportTime?: string,
): void {
  const lockedYears = filterLockedYears(vessel, [report.reportTime, newReportTime]);
  const context = {isPeriodLocked: lockedYears.length > 0, currentTime: getCurrentTime()};
  const refusal = getReportEditRefusal(actor, report, context);
  if (refusal === 'period_locked') {
    throw createPeriodLockedError(lockedYears);
  }
  if (refusal === 'window_expired') {
    throw new ApiError(
      'edit_window_expired',
      `the edit window ended at ${getEditDeadline(report)}`,
    );
  }
  if (refusal) {
    throw new ApiError('forbidden', `user ${actor.userId} cannot edit the report: ${refusal}`);
  }
}

export function createBeforeDepartureError(reportTime: string): ApiError {
  const message = `reportTime ${reportTime} must be after the voyage's departure`;
  return createFieldError('reportTime', 'before_departure' satisfies RuleCode, message);
}

export function assertKnownFuelTypes(report: ReportFuel, factors: EmissionFactor[]): void {
  for (const listName of FUEL_LIST_NAMES) {
    report[listName].forEach(({fuelType}, index) =>
      assertKnownFuelType(factors, fuelType, `${listName}.${index}.fuelType`),
    );
  }
}
