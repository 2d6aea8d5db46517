import {NO_DATA_TEXT, type StatusText} from './statusText';
import {CII_FIRST_YEAR, CII_MIN_GROSS_TONNAGE} from '../../../core/cii/ciiRating';
import type {CapacityBasis} from '../../../core/cii/ciiReferenceSchemas';
import {CII_RATINGS, type CiiResult, type CiiStatus} from '../../../core/cii/ciiSchemas';
import {formatNumber} from '../../utils/numberFormat';

export const CAPACITY_UNITS: Record<CapacityBasis, string> = {dwt: 'dwt', gt: 'GT'};

/** "g CO₂ per dwt·nm" */
export function formatCiiUnit(capacityBasis: CapacityBasis): string {
  return `g CO₂ per ${CAPACITY_UNITS[capacityBasis]}·nm`;
}

/** Why a year has no rating. */
export const CII_STATUS_TEXTS: Record<Exclude<CiiStatus, 'rated'>, StatusText> = {
  no_data: NO_DATA_TEXT,
  no_distance: {
    title: 'No distance sailed',
    message: 'CII is CO₂ per mile, so a year without distance has no rating.',
  },
  reference_missing: {
    title: 'Reference data missing',
    message:
      'The CII reference table has no row for this ship type and size, or no reduction factor for this year.',
  },
};

/** For a result whose `cii.isIndicative` is true. */
export function describeIndicativeRating(year: number): StatusText {
  const scope =
    year < CII_FIRST_YEAR
      ? `from ${CII_FIRST_YEAR}`
      : `to vessels of ${formatNumber(CII_MIN_GROSS_TONNAGE)} GT or more`;
  return {title: 'Indicative', message: `CII applies ${scope}, so this rating is for information.`};
}

export const CORRECTIVE_PLAN_TEXTS: Record<
  NonNullable<CiiResult['correctivePlanReason']>,
  StatusText
> = {
  rated_e: {
    title: 'Corrective action plan required',
    message: 'A year that ends with an E needs a plan in the vessel’s SEEMP.',
  },
  rated_d_three_years: {
    title: 'Corrective action plan required',
    message: 'A third year running that ends with a D needs a plan in the vessel’s SEEMP.',
  },
};

export const CII_CORRECTION_FACTOR_NOTE =
  'The correction factors and voyage adjustments of MEPC.355(78) are not applied.';

/** "Margin to D" with its percentage, or null when there is no worse rating. */
export function describeCiiMargin(cii: CiiResult): {label: string; percent: number} | null {
  const worseRating = cii.rating && CII_RATINGS[CII_RATINGS.indexOf(cii.rating) + 1];
  return worseRating && cii.marginPercent !== null
    ? {label: `Margin to ${worseRating}`, percent: cii.marginPercent}
    : null;
}
