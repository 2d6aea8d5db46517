import {
  AZORES_ROUTE,
  BALTIC_ROUTE,
  COASTAL_ROUTE,
  LNG_ROUTE,
  ORE_ROUTE,
  type RouteLeg,
  SOUTH_ATLANTIC_ROUTE,
  TANKER_ROUTE,
} from './routes.ts';
import {METHANE_SLIP_PERCENT} from '../../../core/ets/etsRules.ts';
import {hasValidCheckDigit} from '../../../core/vessel/imoNumber.ts';
import type {VesselInput} from '../../../core/vessel/vesselSchemas.ts';

export interface Trade {
  /** The vessel is now on the first leg, or in the port at its end. */
  route: RouteLeg[];
  hoursSinceDeparture: number;
  speedKnots: number;
  mainEngineTonnesPerDay: number;
  /** Attained ÷ required CII. Each year's consumption is scaled to give it. */
  ciiRatio: number;
  /** The log ends this many hours before the present. */
  hoursWithoutReports?: number;
}

/** The last of `fuelTypes` feeds the auxiliary engines and boiler, the others the main engine. */
export interface DemoVessel extends VesselInput {
  trade?: Trade;
}

/** Returns the IMO number that starts with the six digits of `serialNumber`. */
export function createImoNumber(serialNumber: number): string {
  const candidates = Array.from({length: 10}, (_, digit) => `${serialNumber}${digit}`);
  return candidates.filter(hasValidCheckDigit).join('');
}

const DEFAULTS = {
  flagCountryCode: 'NO',
  fuelTypes: ['HFO', 'MDO_MGO'],
  fuelMeasurementMethod: 'delivery_notes',
} satisfies Partial<VesselInput>;

export const AURORA_BAY = {
  ...DEFAULTS,
  name: 'Aurora Bay',
  imoNumber: createImoNumber(981204),
  shipType: 'bulk',
  deadweightTonnes: 82_000,
  grossTonnage: 44_100,
  netTonnage: 27_300,
  buildYear: 2017,
  fuelTypes: ['HFO', 'LFO', 'MDO_MGO'],
  mainEnginePowerKw: 9_660,
  auxiliaryEnginePowerKw: 1_980,
  attainedEedi: 3.62,
  attainedEexi: 3.58,
  trade: {
    route: SOUTH_ATLANTIC_ROUTE,
    hoursSinceDeparture: 155,
    speedKnots: 11.8,
    mainEngineTonnesPerDay: 22,
    ciiRatio: 1.01,
  },
} satisfies DemoVessel;

export const DEMO_VESSELS: DemoVessel[] = [
  AURORA_BAY,
  {
    ...DEFAULTS,
    name: 'Baltic Tern',
    imoNumber: createImoNumber(993124),
    shipType: 'container',
    deadweightTonnes: 38_500,
    grossTonnage: 34_900,
    flagCountryCode: 'DK',
    buildYear: 2023,
    fuelTypes: ['HFO', 'LFO', 'METHANOL', 'MDO_MGO'],
    iceClass: 'ia',
    fuelMeasurementMethod: 'flow_meters',
    trade: {
      route: BALTIC_ROUTE,
      hoursSinceDeparture: 50,
      speedKnots: 15,
      mainEngineTonnesPerDay: 34,
      ciiRatio: 0.79,
    },
  },
  {
    ...DEFAULTS,
    name: 'Cape Lindesnes',
    imoNumber: createImoNumber(945678),
    shipType: 'tanker',
    deadweightTonnes: 114_800,
    grossTonnage: 62_400,
    flagCountryCode: 'MT',
    buildYear: 2010,
    trade: {
      route: TANKER_ROUTE,
      hoursSinceDeparture: 230,
      speedKnots: 12.6,
      mainEngineTonnesPerDay: 38,
      ciiRatio: 1.16,
      hoursWithoutReports: 48,
    },
  },
  {
    ...DEFAULTS,
    name: 'Fjord Spirit',
    imoNumber: createImoNumber(976123),
    shipType: 'lng',
    deadweightTonnes: 93_500,
    grossTonnage: 113_000,
    buildYear: 2019,
    fuelTypes: ['LNG', 'MDO_MGO'],
    mainEngineMethaneSlipPercent: METHANE_SLIP_PERCENT.ottoSlowSpeed,
    trade: {
      route: LNG_ROUTE,
      hoursSinceDeparture: 335,
      speedKnots: 16,
      mainEngineTonnesPerDay: 78,
      ciiRatio: 0.86,
    },
  },
  {
    ...DEFAULTS,
    name: 'Halden Trader',
    imoNumber: createImoNumber(923456),
    shipType: 'bulk',
    deadweightTonnes: 75_200,
    grossTonnage: 40_000,
    flagCountryCode: 'LR',
    buildYear: 2004,
    trade: {
      route: ORE_ROUTE,
      hoursSinceDeparture: 70,
      speedKnots: 12.4,
      mainEngineTonnesPerDay: 30,
      ciiRatio: 1.25,
    },
  },
  {
    ...DEFAULTS,
    name: 'Nordkapp Star',
    imoNumber: createImoNumber(964410),
    shipType: 'ropax',
    deadweightTonnes: 6_900,
    grossTonnage: 31_700,
    flagCountryCode: 'PT',
    buildYear: 2014,
    fuelTypes: ['LFO', 'MDO_MGO'],
    trade: {
      route: AZORES_ROUTE,
      hoursSinceDeparture: 36,
      speedKnots: 17,
      mainEngineTonnesPerDay: 52,
      ciiRatio: 1.02,
    },
  },
  {
    ...DEFAULTS,
    name: 'Oslo Carrier',
    imoNumber: createImoNumber(918837),
    shipType: 'bulk',
    deadweightTonnes: 56_000,
    grossTonnage: 31_200,
    buildYear: 2001,
    isArchived: true,
    trade: {
      route: ORE_ROUTE,
      hoursSinceDeparture: 140,
      speedKnots: 12,
      mainEngineTonnesPerDay: 22,
      ciiRatio: 1.03,
      hoursWithoutReports: 200 * 24,
    },
  },
  {
    ...DEFAULTS,
    name: 'Polar Surveyor',
    imoNumber: createImoNumber(970355),
    shipType: 'other',
    deadweightTonnes: 4_800,
    grossTonnage: 8_650,
    buildYear: 2015,
    fuelTypes: ['MDO_MGO'],
    trade: {
      route: COASTAL_ROUTE,
      hoursSinceDeparture: 60,
      speedKnots: 8,
      mainEngineTonnesPerDay: 11,
      ciiRatio: 1,
    },
  },
  {
    ...DEFAULTS,
    name: 'Skagen Lass',
    imoNumber: createImoNumber(958712),
    shipType: 'general_cargo',
    deadweightTonnes: 6_050,
    grossTonnage: 4_250,
    flagCountryCode: 'DK',
    buildYear: 2012,
    fuelTypes: ['MDO_MGO'],
    trade: {
      route: ORE_ROUTE,
      hoursSinceDeparture: 95,
      speedKnots: 10.5,
      mainEngineTonnesPerDay: 7,
      ciiRatio: 0.9,
    },
  },
  {
    ...DEFAULTS,
    name: 'Vega Dawn',
    imoNumber: createImoNumber(999871),
    shipType: 'vehicle_carrier',
    deadweightTonnes: 19_200,
    grossTonnage: 69_500,
    buildYear: 2026,
  },
];
