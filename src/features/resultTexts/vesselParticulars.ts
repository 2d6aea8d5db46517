import type {YearResult} from '../../../core/compliance/complianceSchemas';
import {DEFAULT_METHANE_SLIP_PERCENT} from '../../../core/ets/etsRules';
import {LNG_FUEL_TYPE} from '../../../core/factors/defaultFactors';
import {getCountryName} from '../../utils/countries';
import {FUEL_MEASUREMENT_LABELS, ICE_CLASS_LABELS, SHIP_TYPE_LABELS} from '../../utils/labels';
import {formatNumber} from '../../utils/numberFormat';

export interface Particular {
  label: string;
  /** The unformatted value, for a spreadsheet. Null when it is not stated. */
  rawValue: string | number | null;
  value: string;
  unit?: string;
}

function describeText(label: string, text: string | null): Particular {
  return {label, rawValue: text, value: text ?? 'Not stated'};
}

function describeQuantity(label: string, quantity: number | null, unit: string): Particular {
  return quantity === null
    ? describeText(label, null)
    : {label, rawValue: quantity, value: formatNumber(quantity, 3, 0), unit};
}

/** The particulars that a result used. Methane slip is listed only for a year that burnt LNG. */
export function listVesselParticulars({
  vessel,
  dcs,
}: Pick<YearResult, 'vessel' | 'dcs'>): Particular[] {
  const {iceClass, fuelMeasurementMethod: method} = vessel;
  const describeSlip = (label: string, percent: number | null): Particular =>
    describeQuantity(label, percent ?? DEFAULT_METHANE_SLIP_PERCENT, '%');
  const methaneSlips = [
    describeSlip('Main engine methane slip', vessel.mainEngineMethaneSlipPercent),
    describeSlip('Auxiliary methane slip', vessel.auxiliaryEngineMethaneSlipPercent),
  ];
  return [
    describeText('IMO number', vessel.imoNumber),
    describeText('Ship type', SHIP_TYPE_LABELS[vessel.shipType]),
    describeText('Flag', getCountryName(vessel.flagCountryCode)),
    describeText('Build year', String(vessel.buildYear)),
    describeQuantity('Gross tonnage', vessel.grossTonnage, 'GT'),
    describeQuantity('Net tonnage', vessel.netTonnage, 'NT'),
    describeQuantity('Deadweight', vessel.deadweightTonnes, 't'),
    describeQuantity('Main engine power', vessel.mainEnginePowerKw, 'kW'),
    describeQuantity('Auxiliary power', vessel.auxiliaryEnginePowerKw, 'kW'),
    describeQuantity('Attained EEDI', vessel.attainedEedi, 'g/t·nm'),
    describeQuantity('Attained EEXI', vessel.attainedEexi, 'g/t·nm'),
    describeText('Ice class', iceClass ? ICE_CLASS_LABELS[iceClass] : 'None'),
    describeText('Fuel measurement', method && FUEL_MEASUREMENT_LABELS[method]),
    ...(dcs.fuels.some(fuel => fuel.fuelType === LNG_FUEL_TYPE) ? methaneSlips : []),
  ];
}
