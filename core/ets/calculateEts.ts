import {
  CH4_GWP,
  DEFAULT_METHANE_SLIP_PERCENT,
  ETS_CATEGORIES,
  ETS_OTHER_GASES_FIRST_YEAR,
  getEtsOutOfScopeReason,
  getIceClassDeductionFraction,
  getPhaseInFactor,
  getSurrenderDate,
  N2O_GWP,
} from './etsRules.ts';
import type {EtsResult} from './etsSchemas.ts';
import {removeFloatingPointError, sumBy} from '../common/numbers.ts';
import {calculateCo2Tonnes, getEmissionFactor} from '../factors/co2.ts';
import {LNG_FUEL_TYPE} from '../factors/defaultFactors.ts';
import type {EmissionFactor} from '../factors/factorSchemas.ts';
import type {FuelConsumption} from '../noonReport/noonReportSchemas.ts';
import type {VesselYearTotals, YearSummary} from '../totals/aggregateVesselYear.ts';
import {sumTonnes} from '../totals/fuelSums.ts';
import type {VesselParticulars} from '../vessel/vesselSchemas.ts';

type TaxableResult = Pick<
  EtsResult,
  'isInScope' | 'outOfScopeReason' | 'phaseInFactor' | 'inScopeCo2Tonnes' | 'taxableTonnes'
>;

interface GasAdjustment {
  ch4N2oCo2eTonnes: number;
  unburntLngCo2Tonnes: number;
}

export function calculateTaxableEmissions(
  vessel: Pick<VesselParticulars, 'grossTonnage'>,
  summary: YearSummary,
  factors: readonly EmissionFactor[],
): TaxableResult {
  const outOfScopeReason = getEtsOutOfScopeReason(vessel.grossTonnage, summary.year);
  const phaseInFactor = getPhaseInFactor(summary.year);
  const inScopeCo2Tonnes = outOfScopeReason
    ? 0
    : calculateCo2Tonnes(summary.etsScopeFuels, factors);
  return {
    isInScope: outOfScopeReason === null,
    outOfScopeReason,
    phaseInFactor,
    inScopeCo2Tonnes,
    taxableTonnes: removeFloatingPointError(inScopeCo2Tonnes * phaseInFactor),
  };
}

function getMethaneSlipPercent(vessel: VesselParticulars, consumption: FuelConsumption): number {
  if (consumption.fuelType !== LNG_FUEL_TYPE) {
    return 0;
  }
  switch (consumption.consumer) {
    case 'main_engine':
      return vessel.mainEngineMethaneSlipPercent ?? DEFAULT_METHANE_SLIP_PERCENT;
    case 'auxiliary_engine':
      return vessel.auxiliaryEngineMethaneSlipPercent ?? DEFAULT_METHANE_SLIP_PERCENT;
    default:
      return 0;
  }
}

function calculateGasAdjustment(
  tonnes: number,
  slipPercent: number,
  factor: EmissionFactor,
): GasAdjustment {
  const slippedTonnes = (tonnes * slipPercent) / 100;
  const combustedTonnes = tonnes - slippedTonnes;
  return {
    ch4N2oCo2eTonnes:
      CH4_GWP * (combustedTonnes * factor.ch4Factor + slippedTonnes) +
      N2O_GWP * combustedTonnes * factor.n2oFactor,
    unburntLngCo2Tonnes: slippedTonnes * factor.co2Factor,
  };
}

function sumByCategory(legs: EtsResult['voyages']): EtsResult['categories'] {
  return ETS_CATEGORIES.flatMap(category => {
    const categoryLegs = legs.filter(leg => leg.category === category);
    if (categoryLegs.length === 0) {
      return [];
    }
    return {
      category,
      co2Tonnes: sumBy(categoryLegs, leg => leg.co2Tonnes),
      inScopeCo2Tonnes: sumBy(categoryLegs, leg => leg.inScopeCo2Tonnes),
    };
  });
}

/** allowanceTonnes = taxable + CH₄ and N₂O − CO₂ of unburnt LNG − ice-class deduction. */
export function calculateEts(
  vessel: VesselParticulars,
  totals: VesselYearTotals,
  factors: readonly EmissionFactor[],
): EtsResult {
  const {year} = totals.summary;
  const taxable = calculateTaxableEmissions(vessel, totals.summary, factors);

  const legs = totals.etsLegs.map(({fuelConsumptions, ...leg}) => {
    const co2Tonnes = calculateCo2Tonnes(fuelConsumptions, factors);
    const inScopeCo2Tonnes = taxable.isInScope ? co2Tonnes * leg.scopeFactor : 0;
    return {...leg, fuelTonnes: sumTonnes(fuelConsumptions), co2Tonnes, inScopeCo2Tonnes};
  });

  const chargedLegs = taxable.isInScope ? totals.etsLegs : [];
  const adjustments = chargedLegs.flatMap(({fuelConsumptions, scopeFactor}) =>
    fuelConsumptions.map(consumption =>
      calculateGasAdjustment(
        consumption.tonnes * scopeFactor * taxable.phaseInFactor,
        getMethaneSlipPercent(vessel, consumption),
        getEmissionFactor(factors, consumption.fuelType),
      ),
    ),
  );
  const ch4N2oCo2eTonnes =
    year >= ETS_OTHER_GASES_FIRST_YEAR ? sumBy(adjustments, item => item.ch4N2oCo2eTonnes) : 0;
  const unburntLngCo2Tonnes = sumBy(adjustments, item => item.unburntLngCo2Tonnes);
  const subtotalTonnes = taxable.taxableTonnes + ch4N2oCo2eTonnes - unburntLngCo2Tonnes;
  const iceClassDeductionTonnes = removeFloatingPointError(
    subtotalTonnes * getIceClassDeductionFraction(vessel.iceClass, year),
  );

  return {
    ...taxable,
    isProvisional: chargedLegs.some(leg => leg.category === 'arrival_unknown'),
    ch4N2oCo2eTonnes,
    unburntLngCo2Tonnes,
    iceClassDeductionTonnes,
    allowanceTonnes: removeFloatingPointError(subtotalTonnes - iceClassDeductionTonnes),
    surrenderDate: getSurrenderDate(year),
    categories: sumByCategory(legs),
    voyages: legs,
  };
}
