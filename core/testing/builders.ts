import type {Consumer, FuelConsumption, NoonReportRecord} from '../noonReport/noonReportSchemas.ts';
import type {VesselLog} from '../totals/logEntries.ts';
import type {VesselParticulars} from '../vessel/vesselSchemas.ts';
import {findVoyageForReport} from '../voyage/voyageRules.ts';
import type {Port, VoyageRecord} from '../voyage/voyageSchemas.ts';

export const PORTS = {
  cadiz: {name: 'Cádiz', countryCode: 'ES', isEuPort: true},
  gibraltar: {name: 'Gibraltar', countryCode: 'GI', isEuPort: false},
  hamburg: {name: 'Hamburg', countryCode: 'DE', isEuPort: true},
  houston: {name: 'Houston', countryCode: 'US', isEuPort: false},
  lagos: {name: 'Lagos', countryCode: 'NG', isEuPort: false},
  lasPalmas: {name: 'Las Palmas', countryCode: 'ES', isEuPort: true},
  rotterdam: {name: 'Rotterdam', countryCode: 'NL', isEuPort: true},
  singapore: {name: 'Singapore', countryCode: 'SG', isEuPort: false},
} satisfies Record<string, Port>;

let idCount = 0;

/** Returns the next UUID of a fixed sequence. */
export function generateId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const VESSEL_ID = generateId();
export const VOYAGE_ID = generateId();

/** A bulk carrier that is in scope of DCS, ETS and CII. */
export function buildVessel(overrides: Partial<VesselParticulars> = {}): VesselParticulars {
  return {
    name: 'Northern Tern',
    imoNumber: '9074729',
    shipType: 'bulk',
    deadweightTonnes: 82_000,
    grossTonnage: 44_000,
    flagCountryCode: 'MT',
    buildYear: 2016,
    netTonnage: null,
    mainEnginePowerKw: null,
    auxiliaryEnginePowerKw: null,
    attainedEedi: null,
    attainedEexi: null,
    iceClass: null,
    fuelMeasurementMethod: null,
    mainEngineMethaneSlipPercent: null,
    auxiliaryEngineMethaneSlipPercent: null,
    ...overrides,
  };
}

/** An open voyage from Rotterdam to Houston with the id `VOYAGE_ID`. */
export function buildVoyage(overrides: Partial<VoyageRecord> = {}): VoyageRecord {
  return {
    id: VOYAGE_ID,
    vesselId: VESSEL_ID,
    departurePort: PORTS.rotterdam,
    departureTime: '2026-03-01T12:00:00.000Z',
    arrivalPort: PORTS.houston,
    arrivalTime: null,
    isArrivalPortOfCall: true,
    etsExemption: null,
    ...overrides,
  };
}

export function buildConsumption(
  tonnes: number,
  fuelType = 'HFO',
  consumer: Consumer = 'main_engine',
): FuelConsumption {
  return {fuelType, consumer, tonnes};
}

/** The first day at sea of `buildVoyage()`, with a new id and no findings. */
export function buildReport(overrides: Partial<NoonReportRecord> = {}): NoonReportRecord {
  return {
    id: generateId(),
    vesselId: VESSEL_ID,
    voyageId: VOYAGE_ID,
    reportTime: '2026-03-02T12:00:00.000Z',
    status: 'at_sea',
    latitude: 49.5,
    longitude: -3.25,
    distanceNm: 300,
    hoursSteamed: 24,
    cargoTonnes: 50_000,
    shorePowerKwh: null,
    remarks: null,
    photoIds: [],
    fuelConsumptions: [buildConsumption(20)],
    remainingOnBoard: [],
    bunkerings: [],
    ...overrides,
  };
}

/** Gives each voyage a new id, and each report the voyage that its time falls in. */
export function buildLog(
  voyageOverrides: readonly Partial<VoyageRecord>[],
  reportOverrides: readonly Partial<NoonReportRecord>[],
): VesselLog {
  const voyages = voyageOverrides.map(overrides => buildVoyage({id: generateId(), ...overrides}));
  const reports = reportOverrides.map(overrides => {
    const report = buildReport(overrides);
    const voyage = findVoyageForReport(voyages, report.reportTime);
    if (!voyage) {
      throw new RangeError(`no voyage departs before reportTime ${report.reportTime}`);
    }
    return {...report, voyageId: voyage.id};
  });
  return {voyages, reports};
}
