import type {CapacityBasis, CiiReferenceRow} from './ciiReferenceSchemas.ts';
import type {ShipType} from '../vessel/vesselSchemas.ts';

/** MEPC.338(76) to 2026 and MEPC.400(83) from 2027. */
export const DEFAULT_REDUCTION_PERCENT_BY_YEAR: Readonly<Record<string, number>> = {
  2019: 0,
  2020: 1,
  2021: 2,
  2022: 3,
  2023: 5,
  2024: 7,
  2025: 9,
  2026: 11,
  2027: 13.625,
  2028: 16.25,
  2029: 18.875,
  2030: 21.5,
};

type ReferenceLine = [
  shipType: ShipType,
  capacityBasis: CapacityBasis,
  minCapacity: number,
  referenceCapacity: number | null,
  coefficientA: number,
  exponentC: number,
  ratingBoundaries: number[],
];

/**
 * Reference lines: MEPC.353(78). Rating boundaries: MEPC.354(78).
 * The two LNG coefficients 14779e10 and 14479e10 differ in the resolution. High-speed craft have no
 * boundaries of their own and take those of ro-pax.
 */
const REFERENCE_LINES: ReferenceLine[] = [
  ['bulk', 'dwt', 0, null, 4745, 0.622, [0.86, 0.94, 1.06, 1.18]],
  ['bulk', 'dwt', 279_000, 279_000, 4745, 0.622, [0.86, 0.94, 1.06, 1.18]],
  ['gas', 'dwt', 0, null, 8104, 0.639, [0.85, 0.95, 1.06, 1.25]],
  ['gas', 'dwt', 65_000, null, 14405e7, 2.071, [0.81, 0.91, 1.12, 1.44]],
  ['tanker', 'dwt', 0, null, 5247, 0.61, [0.82, 0.93, 1.08, 1.28]],
  ['container', 'dwt', 0, null, 1984, 0.489, [0.83, 0.94, 1.07, 1.19]],
  ['general_cargo', 'dwt', 0, null, 588, 0.3885, [0.83, 0.94, 1.06, 1.19]],
  ['general_cargo', 'dwt', 20_000, null, 31948, 0.792, [0.83, 0.94, 1.06, 1.19]],
  ['refrigerated_cargo', 'dwt', 0, null, 4600, 0.557, [0.78, 0.91, 1.07, 1.2]],
  ['combination_carrier', 'dwt', 0, null, 5119, 0.622, [0.87, 0.96, 1.06, 1.14]],
  ['lng', 'dwt', 0, 65_000, 14779e10, 2.673, [0.78, 0.92, 1.1, 1.37]],
  ['lng', 'dwt', 65_000, null, 14479e10, 2.673, [0.78, 0.92, 1.1, 1.37]],
  ['lng', 'dwt', 100_000, null, 9.827, 0, [0.89, 0.98, 1.06, 1.13]],
  ['vehicle_carrier', 'gt', 0, null, 330, 0.329, [0.86, 0.94, 1.06, 1.16]],
  ['vehicle_carrier', 'gt', 30_000, null, 3627, 0.59, [0.86, 0.94, 1.06, 1.16]],
  ['vehicle_carrier', 'gt', 57_700, 57_700, 3627, 0.59, [0.86, 0.94, 1.06, 1.16]],
  ['roro', 'gt', 0, null, 1967, 0.485, [0.76, 0.89, 1.08, 1.27]],
  ['ropax', 'gt', 0, null, 2023, 0.46, [0.76, 0.92, 1.14, 1.3]],
  ['high_speed_ropax', 'gt', 0, null, 4196, 0.46, [0.76, 0.92, 1.14, 1.3]],
  ['cruise', 'gt', 0, null, 930, 0.383, [0.87, 0.95, 1.06, 1.16]],
];

export const DEFAULT_CII_REFERENCE_ROWS: readonly CiiReferenceRow[] = REFERENCE_LINES.map(
  ([shipType, capacityBasis, minCapacity, referenceCapacity, coefficientA, exponentC, bounds]) => ({
    shipType,
    capacityBasis,
    minCapacity,
    referenceCapacity,
    coefficientA,
    exponentC,
    ratingBoundaries: bounds,
    reductionPercentByYear: DEFAULT_REDUCTION_PERCENT_BY_YEAR,
  }),
);
