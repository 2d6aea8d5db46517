import {DEFAULT_EMISSION_FACTORS} from '../../../../core/factors/defaultFactors';
import type {FactorInput} from '../../../../core/factors/factorSchemas';
import type {EmissionFactor} from '../../../api/generated';
import {normalizeSearchText} from '../../../utils/textSearch';

/** Leaves room for a numeric suffix within the 40 characters of `fuelTypeSchema`. */
const MAX_PREFIX_LENGTH = 32;
const FALLBACK_PREFIX = 'FUEL';
const GAS_FACTOR_FIELDS = ['co2Factor', 'ch4Factor', 'n2oFactor'] as const;

export type GasFactorField = (typeof GAS_FACTOR_FIELDS)[number];

/** Returns an identifier such as `BIO_B30` for `name` that is not in `existingFuelTypes`. */
export function deriveFuelType(name: string, existingFuelTypes: readonly string[]): string {
  const words = normalizeSearchText(name)
    .toUpperCase()
    .match(/[A-Z0-9]+/g);
  const prefix = words?.join('_').slice(0, MAX_PREFIX_LENGTH) ?? FALLBACK_PREFIX;
  let fuelType = prefix;
  for (let suffix = 2; existingFuelTypes.includes(fuelType); suffix++) {
    fuelType = `${prefix}_${suffix}`;
  }
  return fuelType;
}

export function findDefaultFactor(fuelType: string): Required<FactorInput> | undefined {
  return DEFAULT_EMISSION_FACTORS.find(factor => factor.fuelType === fuelType);
}

/** False for a fuel that an admin added, which has no default. */
export function differsFromDefault(factor: EmissionFactor): boolean {
  const defaults = findDefaultFactor(factor.fuelType);
  return (
    defaults !== undefined && GAS_FACTOR_FIELDS.some(field => factor[field] !== defaults[field])
  );
}

/** Returns the default factors of each changed fuel that no locked year used. Names stay. */
export function listRestorableDefaults(factors: readonly EmissionFactor[]): FactorInput[] {
  return DEFAULT_EMISSION_FACTORS.flatMap(({fuelType, co2Factor, ch4Factor, n2oFactor}) => {
    const factor = factors.find(candidate => candidate.fuelType === fuelType);
    return factor && differsFromDefault(factor) && factor.lockedYears.length === 0
      ? {fuelType, name: factor.name, co2Factor, ch4Factor, n2oFactor}
      : [];
  });
}
