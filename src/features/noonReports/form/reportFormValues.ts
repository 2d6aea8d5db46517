import {type CoordinateValues, createCoordinateValues, readCoordinate} from './coordinateValues';
import type {ReportFuel} from '../../../../core/noonReport/consumptionCheck';
import {
  type Consumer,
  CONSUMERS,
  type NoonReportRecord,
  type ReportStatus,
} from '../../../../core/noonReport/noonReportSchemas';
import {
  type DecimalSeparator,
  formatLargeNumberInput,
  formatNumberInput,
  readLargeNumberInput,
  readNumberInput,
} from '../../../utils/numberParsing';
import {listReportFuelTypes} from '../reportFuelTypes';

export type FuelFieldName = Consumer | 'remainingOnBoard' | 'bunkered';

/** The typed tonnes of one fuel. An empty text is "not reported". */
export interface FuelValues extends Record<FuelFieldName, string> {
  fuelType: string;
}

/** Stored in drafts: a change needs a new draft format version and a migration. */
export interface ReportFormValues {
  reportTime: string;
  status: ReportStatus;
  latitude: CoordinateValues;
  longitude: CoordinateValues;
  distanceNm: string;
  hoursSteamed: string;
  cargoTonnes: string;
  shorePowerKwh: string;
  fuels: FuelValues[];
  photoIds: string[];
  remarks: string;
}

export type ReportIds = Pick<NoonReportRecord, 'id' | 'vesselId' | 'voyageId'>;

/** Covers the vessel's fuels, and any other fuel that `report` has a figure for. */
export function createFuelValues(
  vesselFuelTypes: readonly string[],
  report: ReportFuel | undefined,
  separator: DecimalSeparator,
): FuelValues[] {
  return listReportFuelTypes(report, vesselFuelTypes).map(fuelType => {
    const formatQuantity = (quantities: {fuelType: string; tonnes: number}[] = []): string =>
      formatNumberInput(quantities.find(item => item.fuelType === fuelType)?.tonnes, separator);
    const formatConsumption = (consumer: Consumer): string =>
      formatQuantity(report?.fuelConsumptions.filter(item => item.consumer === consumer));
    return {
      fuelType,
      main_engine: formatConsumption('main_engine'),
      auxiliary_engine: formatConsumption('auxiliary_engine'),
      boiler: formatConsumption('boiler'),
      other: formatConsumption('other'),
      remainingOnBoard: formatQuantity(report?.remainingOnBoard),
      bunkered: formatQuantity(report?.bunkerings),
    };
  });
}

export function createReportEditValues(
  report: NoonReportRecord,
  vesselFuelTypes: readonly string[],
  separator: DecimalSeparator,
): ReportFormValues {
  return {
    reportTime: report.reportTime,
    status: report.status,
    latitude: createCoordinateValues(report.latitude, separator),
    longitude: createCoordinateValues(report.longitude, separator),
    distanceNm: formatNumberInput(report.distanceNm, separator),
    hoursSteamed: formatNumberInput(report.hoursSteamed, separator),
    cargoTonnes: formatLargeNumberInput(report.cargoTonnes, separator),
    shorePowerKwh: formatLargeNumberInput(report.shorePowerKwh, separator),
    fuels: createFuelValues(vesselFuelTypes, report, separator),
    photoIds: report.photoIds,
    remarks: report.remarks ?? '',
  };
}

const FIELD_NAMES_BY_LIST: Record<string, readonly FuelFieldName[]> = {
  fuelConsumptions: CONSUMERS,
  remainingOnBoard: ['remainingOnBoard'],
  bunkerings: ['bunkered'],
} satisfies Record<keyof ReportFuel, readonly FuelFieldName[]>;

interface FuelCell<Name> {
  fuelIndex: number;
  fuelType: string;
  fieldName: Name;
  text: string;
}

/** Returns the fields among `fieldNames` that have text, in the order of the report's list. */
function listFilledCells<Name extends FuelFieldName>(
  fuels: readonly FuelValues[],
  fieldNames: readonly Name[],
): FuelCell<Name>[] {
  return fuels
    .flatMap((fuel, fuelIndex) =>
      fieldNames.map(fieldName => ({
        fuelIndex,
        fuelType: fuel.fuelType,
        fieldName,
        text: fuel[fieldName],
      })),
    )
    .filter(cell => cell.text.trim() !== '');
}

interface FuelLists<Tonnes> {
  fuelConsumptions: {fuelType: string; consumer: Consumer; tonnes: Tonnes}[];
  remainingOnBoard: {fuelType: string; tonnes: Tonnes}[];
  bunkerings: {fuelType: string; tonnes: Tonnes}[];
}

function buildFuelLists<Tonnes>(
  fuels: readonly FuelValues[],
  readTonnes: (text: string) => Tonnes,
): FuelLists<Tonnes> {
  const listQuantities = (fieldName: FuelFieldName): FuelLists<Tonnes>['bunkerings'] =>
    listFilledCells(fuels, [fieldName]).map(({fuelType, text}) => ({
      fuelType,
      tonnes: readTonnes(text),
    }));
  return {
    fuelConsumptions: listFilledCells(fuels, CONSUMERS).map(({fuelType, fieldName, text}) => ({
      fuelType,
      consumer: fieldName,
      tonnes: readTonnes(text),
    })),
    remainingOnBoard: listQuantities('remainingOnBoard'),
    bunkerings: listQuantities('bunkered'),
  };
}

/** Returns the input of `noonReportInputSchema`. */
export function buildReportInput(
  values: ReportFormValues,
  ids: ReportIds,
  separator: DecimalSeparator,
): unknown {
  const readNumber = (text: string): unknown => readNumberInput(text, separator);
  return {
    ...ids,
    ...buildFuelLists(values.fuels, readNumber),
    reportTime: values.reportTime,
    status: values.status,
    latitude: readCoordinate(values.latitude, 'latitude').value,
    longitude: readCoordinate(values.longitude, 'longitude').value,
    distanceNm: readNumber(values.distanceNm),
    hoursSteamed: readNumber(values.hoursSteamed),
    cargoTonnes: readLargeNumberInput(values.cargoTonnes, separator),
    shorePowerKwh: readLargeNumberInput(values.shorePowerKwh, separator),
    photoIds: values.photoIds,
    remarks: values.remarks.trim() || null,
  };
}

/** Maps a schema issue's path, such as `bunkerings.0.tonnes`, to the form field that it came from. */
export function getReportFieldName(issuePath: string, values: ReportFormValues): string {
  const [listName = '', itemIndex] = issuePath.split('.');
  const cell = listFilledCells(values.fuels, FIELD_NAMES_BY_LIST[listName] ?? [])[
    Number(itemIndex)
  ];
  if (cell) {
    return `fuels.${cell.fuelIndex}.${cell.fieldName}`;
  }
  return issuePath === 'voyageId' ? 'reportTime' : issuePath;
}

/** Returns NaN for text that is not a number yet. Every comparison with it is false. */
export function readPartialNumber(text: string, separator: DecimalSeparator): number {
  const input = readNumberInput(text, separator);
  return typeof input === 'number' ? input : NaN;
}

/** Returns the typed fuel figures for live results, or null while one of them is not a number. */
export function readTypedFuel(
  fuels: readonly FuelValues[],
  separator: DecimalSeparator,
): ReportFuel | null {
  const fuel = buildFuelLists(fuels, text => readPartialNumber(text, separator));
  const quantities = [...fuel.fuelConsumptions, ...fuel.remainingOnBoard, ...fuel.bunkerings];
  return quantities.every(({tonnes}) => tonnes >= 0) ? fuel : null;
}
