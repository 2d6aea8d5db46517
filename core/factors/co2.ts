import type {EmissionFactor} from './factorSchemas.ts';
import {sumBy} from '../common/numbers.ts';

/** Throws for an unknown `fuelType`, because a missing factor must never count as 0. */
export function getEmissionFactor(
  factors: readonly EmissionFactor[],
  fuelType: string,
): EmissionFactor {
  const factor = factors.find(candidate => candidate.fuelType === fuelType);
  if (!factor) {
    throw new RangeError(`factors has no entry for fuelType ${fuelType}`);
  }
  return factor;
}

export function calculateCo2Tonnes(
  quantities: readonly {fuelType: string; tonnes: number}[],
  factors: readonly EmissionFactor[],
): number {
  return sumBy(
    quantities,
    ({fuelType, tonnes}) => tonnes * getEmissionFactor(factors, fuelType).co2Factor,
  );
}
