import type {IceClass} from '../vessel/vesselSchemas.ts';

/** Directive 2003/87/EC, Annex I, and Regulation (EU) 2015/757, article 2. */
export const ETS_MIN_GROSS_TONNAGE = 5000;
export const ETS_FIRST_YEAR = 2024;
export const ETS_OTHER_GASES_FIRST_YEAR = 2026;

/** The ice-class deduction and the route exemptions: articles 12(3-e) to 12(3-b). */
export const ETS_DEROGATION_LAST_YEAR = 2030;
const ICE_CLASS_DEDUCTION_FRACTION = 0.05;

/** Global warming potentials over 100 years: Delegated Regulation (EU) 2020/1044. */
export const CH4_GWP = 28;
export const N2O_GWP = 265;

/** Share of the LNG that leaves an engine unburnt: Regulation (EU) 2015/757, Annex I. */
export const METHANE_SLIP_PERCENT = {
  ottoMediumSpeed: 3.1,
  leanBurnSparkIgnition: 2.6,
  ottoSlowSpeed: 1.7,
  dieselSlowSpeed: 0.2,
} as const;
export const DEFAULT_METHANE_SLIP_PERCENT = METHANE_SLIP_PERCENT.ottoMediumSpeed;

export const ETS_CATEGORIES = [
  'eu_to_eu',
  'eu_berth',
  'eu_to_non_eu',
  'non_eu_to_eu',
  'non_eu',
  'exempt',
  'arrival_unknown',
] as const;
export type EtsCategory = (typeof ETS_CATEGORIES)[number];

export const ETS_OUT_OF_SCOPE_REASONS = ['under_5000_gt', 'before_2024'] as const;
export type EtsOutOfScopeReason = (typeof ETS_OUT_OF_SCOPE_REASONS)[number];

/** Directive 2003/87/EC, article 3gb. */
const PHASE_IN_FACTOR_BY_YEAR: Partial<Record<number, number>> = {2024: 0.4, 2025: 0.7};

export function getPhaseInFactor(year: number): number {
  return year < ETS_FIRST_YEAR ? 0 : (PHASE_IN_FACTOR_BY_YEAR[year] ?? 1);
}

export function getEtsOutOfScopeReason(
  grossTonnage: number,
  year: number,
): EtsOutOfScopeReason | null {
  if (grossTonnage < ETS_MIN_GROSS_TONNAGE) {
    return 'under_5000_gt';
  }
  return year < ETS_FIRST_YEAR ? 'before_2024' : null;
}

export function getIceClassDeductionFraction(iceClass: IceClass | null, year: number): number {
  const isEligible = iceClass === 'ia' || iceClass === 'ia_super';
  return isEligible && year <= ETS_DEROGATION_LAST_YEAR ? ICE_CLASS_DEDUCTION_FRACTION : 0;
}

/** Directive 2003/87/EC, article 12(3). */
export function getSurrenderDate(year: number): string {
  return `${year + 1}-09-30`;
}
