import type {StatusText} from './statusText';
import {groupBy} from '../../../core/common/collections';
import {sumBy} from '../../../core/common/numbers';
import {
  ETS_CATEGORIES,
  ETS_FIRST_YEAR,
  ETS_MIN_GROSS_TONNAGE,
  type EtsCategory,
  type EtsOutOfScopeReason,
} from '../../../core/ets/etsRules';
import type {EtsLeg, EtsResult} from '../../../core/ets/etsSchemas';
import {formatRoute} from '../../utils/labels';
import {formatNumber, formatShare, formatTonnes} from '../../utils/numberFormat';

export const ETS_CATEGORY_LABELS: Record<EtsCategory, string> = {
  eu_to_eu: 'EU to EU',
  eu_berth: 'EU berth',
  eu_to_non_eu: 'EU to non-EU',
  non_eu_to_eu: 'Non-EU to EU',
  non_eu: 'Outside EU',
  exempt: 'Exempt',
  arrival_unknown: 'Arrival unknown',
};

/** Both directions have the same share, so the card gives them one row. */
const CARD_LABELS: Record<EtsCategory, string> = {
  ...ETS_CATEGORY_LABELS,
  eu_to_non_eu: 'In or out of EU',
  non_eu_to_eu: 'In or out of EU',
};

const MIN_SIZE_TEXT = `${formatNumber(ETS_MIN_GROSS_TONNAGE)} GT`;

export const ETS_OUT_OF_SCOPE_TEXTS: Record<EtsOutOfScopeReason, StatusText> = {
  under_5000_gt: {
    title: `Not in scope: under ${MIN_SIZE_TEXT}`,
    message: `EU ETS applies to vessels of ${MIN_SIZE_TEXT} or more, so nothing is taxable.`,
  },
  before_2024: {
    title: `Not in scope: before ${ETS_FIRST_YEAR}`,
    message: `EU ETS covers shipping from ${ETS_FIRST_YEAR}, so nothing is taxable.`,
  },
};

export const ETS_PROVISIONAL_TEXT: StatusText = {
  title: 'Provisional',
  message: 'A voyage has no next port of call yet. Its share can rise when that port is entered.',
};

export interface EtsCategoryRow {
  label: string;
  scopeFactor: number;
  co2Tonnes: number;
  inScopeCo2Tonnes: number;
}

/** Sums the legs by label and share, because `arrival_unknown` has two possible shares. */
export function listEtsCategoryRows(
  ets: EtsResult,
  labels = ETS_CATEGORY_LABELS,
): EtsCategoryRow[] {
  const legs = ETS_CATEGORIES.flatMap(category =>
    ets.voyages.filter(leg => leg.category === category),
  );
  return [...groupBy(legs, leg => labels[leg.category])].flatMap(([label, labelLegs]) =>
    [...groupBy(labelLegs, leg => leg.scopeFactor)].map(([scopeFactor, rowLegs]) => ({
      label,
      scopeFactor,
      co2Tonnes: sumBy(rowLegs, leg => leg.co2Tonnes),
      inScopeCo2Tonnes: sumBy(rowLegs, leg => leg.inScopeCo2Tonnes),
    })),
  );
}

/** The rows of the ETS card, with labels such as "In or out of EU · 50 %". */
export function listEtsCardRows(ets: EtsResult): EtsCategoryRow[] {
  return listEtsCategoryRows(ets, CARD_LABELS).map(row => ({
    ...row,
    label: `${row.label} · ${formatShare(row.scopeFactor)}`,
  }));
}

export interface AllowanceLine {
  label: string;
  /** Negative for a deduction. */
  tonnes: number;
  /** `tonnes`, formatted. An adjustment always has its sign. */
  value: string;
  unit?: string;
  isTotal: boolean;
}

/** The non-zero adjustments to the taxable tonnes, then the allowances that they add up to. */
export function listAllowanceLines(ets: EtsResult): AllowanceLine[] {
  const adjustments = [
    {label: 'Methane and nitrous oxide', tonnes: ets.ch4N2oCo2eTonnes, unit: 't CO₂e'},
    {label: 'CO₂ of unburnt LNG', tonnes: -ets.unburntLngCo2Tonnes, unit: 't CO₂'},
    {label: 'Ice-class deduction', tonnes: -ets.iceClassDeductionTonnes, unit: 't CO₂e'},
  ].filter(({tonnes}) => tonnes !== 0);
  return [
    ...adjustments.map(line => ({
      ...line,
      value: `${line.tonnes > 0 ? '+' : ''}${formatTonnes(line.tonnes)}`,
      isTotal: false,
    })),
    {
      label: 'Allowances to surrender',
      tonnes: ets.allowanceTonnes,
      value: formatTonnes(ets.allowanceTonnes),
      isTotal: true,
    },
  ];
}

/** "Rotterdam → Santos" for a voyage, and "Stay in Santos" for a port stay. */
export function formatEtsLegName(leg: EtsLeg): string {
  return leg.kind === 'voyage' ? formatRoute(leg) : `Stay in ${leg.startPortOfCall.name}`;
}
