import type {CapacityBasis, CiiReferenceRow} from './ciiReferenceSchemas.ts';
import {
  CII_RATINGS,
  type CiiRating,
  type CiiRequirement,
  type CiiResult,
  type CiiStatus,
} from './ciiSchemas.ts';
import {calculateCo2Tonnes} from '../factors/co2.ts';
import type {EmissionFactor} from '../factors/factorSchemas.ts';
import type {YearSummary} from '../totals/aggregateVesselYear.ts';
import type {ShipType, VesselParticulars} from '../vessel/vesselSchemas.ts';

/** MARPOL Annex VI, regulation 28. */
export const CII_MIN_GROSS_TONNAGE = 5000;
export const CII_FIRST_YEAR = 2023;

const GRAMS_PER_TONNE = 1_000_000;
/** Keeps floating-point error from moving a value that is on a boundary to the worse rating. */
const BOUNDARY_RELATIVE_TOLERANCE = 1e-12;
const PASSENGER_SHIP_TYPES: readonly ShipType[] = ['ropax', 'high_speed_ropax', 'cruise'];

export type RatedVessel = Pick<VesselParticulars, 'shipType' | 'deadweightTonnes' | 'grossTonnage'>;

export type CiiAssessment = Pick<
  CiiResult,
  | 'status'
  | 'isIndicative'
  | 'capacity'
  | 'capacityBasis'
  | 'attainedCii'
  | 'requiredCii'
  | 'rating'
  | 'requirement'
>;

/** The rows of one ship type share a basis. A type without rows takes the default of its kind. */
function getCapacityBasis(shipType: ShipType, rows: readonly CiiReferenceRow[]): CapacityBasis {
  const defaultBasis = PASSENGER_SHIP_TYPES.includes(shipType) ? 'gt' : 'dwt';
  return rows.find(row => row.shipType === shipType)?.capacityBasis ?? defaultBasis;
}

function getCapacity(vessel: RatedVessel, basis: CapacityBasis): number {
  return basis === 'gt' ? vessel.grossTonnage : vessel.deadweightTonnes;
}

/** Returns the ship type's row with the highest `minCapacity` that the vessel reaches. */
export function findReferenceRow(
  vessel: RatedVessel,
  rows: readonly CiiReferenceRow[],
): CiiReferenceRow | undefined {
  return rows
    .filter(row => row.shipType === vessel.shipType)
    .filter(row => row.minCapacity <= getCapacity(vessel, row.capacityBasis))
    .sort((left, right) => right.minCapacity - left.minCapacity)[0];
}

/** Returns null when `row` has no reduction factor for `year`. */
export function calculateRequirement(
  row: CiiReferenceRow,
  capacity: number,
  year: number,
): CiiRequirement | null {
  const reductionPercent = row.reductionPercentByYear[year];
  if (reductionPercent === undefined) {
    return null;
  }
  const {coefficientA, exponentC, ratingBoundaries} = row;
  const referenceCapacity = row.referenceCapacity ?? capacity;
  const referenceCii = coefficientA * referenceCapacity ** -exponentC;
  const requiredCii = referenceCii * (1 - reductionPercent / 100);
  return {
    referenceCapacity,
    coefficientA,
    exponentC,
    referenceCii,
    reductionPercent,
    requiredCii,
    ratingBoundaries,
    ratingLimits: ratingBoundaries.map(boundary => boundary * requiredCii),
  };
}

/** Returns null when `distanceNm` is 0. */
export function calculateAttainedCii(
  co2Tonnes: number,
  capacity: number,
  distanceNm: number,
): number | null {
  return distanceNm > 0 ? (co2Tonnes * GRAMS_PER_TONNE) / (capacity * distanceNm) : null;
}

export function getRating(attainedCii: number, ratingLimits: readonly number[]): CiiRating {
  const index = ratingLimits.findIndex(
    limit => attainedCii <= limit * (1 + BOUNDARY_RELATIVE_TOLERANCE),
  );
  return CII_RATINGS[index] ?? 'E';
}

function getStatus(summary: YearSummary, requirement: CiiRequirement | null): CiiStatus {
  if (summary.reportCount === 0) {
    return 'no_data';
  }
  if (!requirement) {
    return 'reference_missing';
  }
  return summary.distanceNm > 0 ? 'rated' : 'no_distance';
}

export function assessCii(
  vessel: RatedVessel,
  summary: YearSummary,
  factors: readonly EmissionFactor[],
  rows: readonly CiiReferenceRow[],
): CiiAssessment {
  const row = findReferenceRow(vessel, rows);
  const capacityBasis = getCapacityBasis(vessel.shipType, rows);
  const capacity = getCapacity(vessel, capacityBasis);
  const co2Tonnes = calculateCo2Tonnes(summary.fuels, factors);
  const attainedCii = calculateAttainedCii(co2Tonnes, capacity, summary.distanceNm);
  const requirement = row ? calculateRequirement(row, capacity, summary.year) : null;
  return {
    status: getStatus(summary, requirement),
    isIndicative: vessel.grossTonnage < CII_MIN_GROSS_TONNAGE || summary.year < CII_FIRST_YEAR,
    capacity,
    capacityBasis,
    attainedCii,
    requiredCii: requirement?.requiredCii ?? null,
    rating:
      requirement && attainedCii !== null ? getRating(attainedCii, requirement.ratingLimits) : null,
    requirement,
  };
}
