import {DEFAULT_METHANE_SLIP_PERCENT} from '../../../core/ets/etsRules';
import {LNG_FUEL_TYPE} from '../../../core/factors/defaultFactors';
import type {
  FuelMeasurementMethod,
  IceClass,
  ShipType,
  VesselInput,
} from '../../../core/vessel/vesselSchemas';
import type {Vessel, VesselPatch} from '../../api/generated';
import {
  type DecimalSeparator,
  formatLargeNumberInput,
  formatNumberInput,
  readLargeNumberInput,
  readNumberInput,
} from '../../utils/numberParsing';

export interface VesselFormValues {
  name: string;
  imoNumber: string;
  shipType: ShipType | null;
  deadweightTonnes: string;
  grossTonnage: string;
  flagCountryCode: string;
  buildYear: string;
  fuelTypes: string[];
  photoIds: string[];
  netTonnage: string;
  mainEnginePowerKw: string;
  auxiliaryEnginePowerKw: string;
  attainedEedi: string;
  attainedEexi: string;
  iceClass: IceClass | null;
  fuelMeasurementMethod: FuelMeasurementMethod | null;
  mainEngineMethaneSlipPercent: number;
  auxiliaryEngineMethaneSlipPercent: number;
}

export function createVesselFormValues(
  vessel: Vessel | undefined,
  separator: DecimalSeparator,
): VesselFormValues {
  return {
    name: vessel?.name ?? '',
    imoNumber: vessel?.imoNumber ?? '',
    shipType: vessel?.shipType ?? null,
    deadweightTonnes: formatLargeNumberInput(vessel?.deadweightTonnes, separator),
    grossTonnage: formatLargeNumberInput(vessel?.grossTonnage, separator),
    flagCountryCode: vessel?.flagCountryCode ?? '',
    buildYear: formatNumberInput(vessel?.buildYear, separator),
    fuelTypes: vessel?.fuelTypes ?? ['HFO', 'MDO_MGO'],
    photoIds: vessel?.photoId ? [vessel.photoId] : [],
    netTonnage: formatLargeNumberInput(vessel?.netTonnage, separator),
    mainEnginePowerKw: formatLargeNumberInput(vessel?.mainEnginePowerKw, separator),
    auxiliaryEnginePowerKw: formatLargeNumberInput(vessel?.auxiliaryEnginePowerKw, separator),
    attainedEedi: formatNumberInput(vessel?.attainedEedi, separator),
    attainedEexi: formatNumberInput(vessel?.attainedEexi, separator),
    iceClass: vessel?.iceClass ?? null,
    fuelMeasurementMethod: vessel?.fuelMeasurementMethod ?? null,
    mainEngineMethaneSlipPercent:
      vessel?.mainEngineMethaneSlipPercent ?? DEFAULT_METHANE_SLIP_PERCENT,
    auxiliaryEngineMethaneSlipPercent:
      vessel?.auxiliaryEngineMethaneSlipPercent ?? DEFAULT_METHANE_SLIP_PERCENT,
  };
}

/** Omits the unchanged fields, so that a save keeps another admin's change to them. */
export function buildVesselPatch(vessel: Vessel, input: VesselInput): VesselPatch {
  const storedValues: Record<string, unknown> = vessel;
  return Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(storedValues[field]),
    ),
  );
}

/** Returns the input of `vesselInputSchema`. The engine types are left as stored while hidden. */
export function buildVesselInput(values: VesselFormValues, separator: DecimalSeparator): unknown {
  const {mainEngineMethaneSlipPercent, auxiliaryEngineMethaneSlipPercent, ...otherValues} = values;
  const engineTypes = {mainEngineMethaneSlipPercent, auxiliaryEngineMethaneSlipPercent};
  return {
    ...otherValues,
    ...(values.fuelTypes.includes(LNG_FUEL_TYPE) ? engineTypes : {}),
    photoId: values.photoIds[0] ?? null,
    deadweightTonnes: readLargeNumberInput(values.deadweightTonnes, separator),
    grossTonnage: readLargeNumberInput(values.grossTonnage, separator),
    buildYear: readNumberInput(values.buildYear, separator),
    netTonnage: readLargeNumberInput(values.netTonnage, separator),
    mainEnginePowerKw: readLargeNumberInput(values.mainEnginePowerKw, separator),
    auxiliaryEnginePowerKw: readLargeNumberInput(values.auxiliaryEnginePowerKw, separator),
    attainedEedi: readNumberInput(values.attainedEedi),
    attainedEexi: readNumberInput(values.attainedEexi),
  };
}
