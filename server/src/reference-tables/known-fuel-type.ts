import type {RuleCode} from '../../../core/common/fieldSchemas.ts';
import type {EmissionFactor} from '../../../core/factors/factorSchemas.ts';
import {createFieldError} from '../common/api-error.ts';

export function assertKnownFuelType(
  factors: readonly EmissionFactor[],
  fuelType: string,
  path: string,
): void {
  if (!factors.some(factor => factor.fuelType === fuelType)) {
    const message = `fuelType ${fuelType} has no emission factor`;
    throw createFieldError(path, 'unknown_fuel_type' satisfies RuleCode, message);
  }
}
