import type {EmissionFactor} from './factorSchemas.ts';

/**
 * HFO's factors in Regulation (EU) 2015/757, Annex I. They are the highest defaults, so they also
 * apply to a fuel that the annex gives no value for and to a fuel that an admin adds.
 */
export const DEFAULT_CH4_FACTOR = 0.00005;
export const DEFAULT_N2O_FACTOR = 0.00018;

const common = {ch4Factor: DEFAULT_CH4_FACTOR, n2oFactor: DEFAULT_N2O_FACTOR, version: 1};

/** CO₂ factors: MEPC.308(73) and MEPC.364(79). */
export const DEFAULT_EMISSION_FACTORS: readonly EmissionFactor[] = [
  {...common, fuelType: 'HFO', name: 'HFO', co2Factor: 3.114},
  {...common, fuelType: 'LFO', name: 'LFO', co2Factor: 3.151},
  {...common, fuelType: 'MDO_MGO', name: 'MDO/MGO', co2Factor: 3.206},
  {...common, fuelType: 'LNG', name: 'LNG', co2Factor: 2.75, ch4Factor: 0, n2oFactor: 0.00011},
  {...common, fuelType: 'METHANOL', name: 'Methanol', co2Factor: 1.375},
  {...common, fuelType: 'ETHANOL', name: 'Ethanol', co2Factor: 1.913},
  {...common, fuelType: 'ETHANE', name: 'Ethane', co2Factor: 2.927},
  {...common, fuelType: 'LPG_PROPANE', name: 'LPG (propane)', co2Factor: 3},
  {...common, fuelType: 'LPG_BUTANE', name: 'LPG (butane)', co2Factor: 3.03},
];

export const LNG_FUEL_TYPE = 'LNG';

const DEFAULT_FUEL_TYPES = DEFAULT_EMISSION_FACTORS.map(factor => factor.fuelType);

function getSortIndex(fuelType: string): number {
  const index = DEFAULT_FUEL_TYPES.indexOf(fuelType);
  return index === -1 ? DEFAULT_FUEL_TYPES.length : index;
}

/**
 * Comparator: the default fuels in table order, then added fuels by code unit. Stored totals keep
 * this order, so it must not depend on the runtime's collation data.
 */
export function compareFuelTypes(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return getSortIndex(left) - getSortIndex(right) || (left < right ? -1 : 1);
}
