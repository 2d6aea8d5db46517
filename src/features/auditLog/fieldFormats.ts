import type {FuelNameLookup} from '../../api/cachedQueries';
import type {AuditChange} from '../../api/generated';
import {getCountryName} from '../../utils/countries';
import {
  CONSUMER_LABELS,
  ETS_EXEMPTION_LABELS,
  FUEL_MEASUREMENT_LABELS,
  ICE_CLASS_LABELS,
  REPORT_STATUS_LABELS,
  ROLE_LABELS,
  SHIP_TYPE_LABELS,
} from '../../utils/labels';
import {formatNumber} from '../../utils/numberFormat';
import {AXES, type Axis, formatCoordinate} from '../../utils/positionFormat';
import {formatFullDateTime} from '../../utils/timeFormat';
import {formatExactNumber} from '../resultTexts/exactNumber';

type AuditValue = NonNullable<AuditChange['newValue']>;

export interface FieldFormat {
  label: string;
  formatValue: (value: AuditValue) => string;
  /** Used when `formatValue` rounds the old and the new value to the same text. */
  formatExactValue?: (value: AuditValue) => string;
}

/** A newer server can send an enum value that this version of the app has no label for. */
export function findLabel(labels: Record<string, string>, value: AuditValue): string {
  return labels[String(value)] ?? 'Other';
}

function defineText(label: string): FieldFormat {
  return {label, formatValue: value => `“${value}”`};
}

function defineLiteral(label: string): FieldFormat {
  return {label, formatValue: String};
}

function defineTime(label: string): FieldFormat {
  return {label, formatValue: value => formatFullDateTime(String(value))};
}

function defineCountry(label: string): FieldFormat {
  return {label, formatValue: value => getCountryName(String(value))};
}

export function defineChoice(label: string, labels: Record<string, string>): FieldFormat {
  return {label, formatValue: value => findLabel(labels, value)};
}

/** Shows every stored decimal, so that a small correction is visible. */
export function defineQuantity(label: string, unit?: string, minDecimalCount = 0): FieldFormat {
  const suffix = unit === undefined ? '' : `\u00a0${unit}`;
  return {label, formatValue: value => formatExactNumber(Number(value), minDecimalCount) + suffix};
}

function defineCoordinate(axis: Axis): FieldFormat {
  return {
    label: AXES[axis].label,
    formatValue: value => formatCoordinate(Number(value), axis),
    formatExactValue: value => `${formatNumber(Number(value), 6)}°`,
  };
}

const EU_PORT_LABELS = {true: 'EU/EEA', false: 'outside the EU/EEA'};

/** By field name, which has the same meaning in every entity. */
const FIELD_FORMATS: Partial<Record<string, FieldFormat>> = {
  name: defineText('Name'),
  role: defineChoice('Role', ROLE_LABELS),
  vessels: defineLiteral('Vessels'),
  reason: defineText('Reason'),

  imoNumber: defineLiteral('IMO number'),
  shipType: defineChoice('Ship type', SHIP_TYPE_LABELS),
  deadweightTonnes: defineQuantity('Deadweight', 't'),
  grossTonnage: defineQuantity('Gross tonnage', 'GT'),
  flagCountryCode: defineCountry('Flag'),
  buildYear: defineLiteral('Build year'),
  netTonnage: defineQuantity('Net tonnage', 'NT'),
  mainEnginePowerKw: defineQuantity('Main engine power', 'kW'),
  auxiliaryEnginePowerKw: defineQuantity('Auxiliary power', 'kW'),
  attainedEedi: defineQuantity('Attained EEDI', 'g/t·nm'),
  attainedEexi: defineQuantity('Attained EEXI', 'g/t·nm'),
  iceClass: defineChoice('Ice class', ICE_CLASS_LABELS),
  fuelMeasurementMethod: defineChoice('Fuel measurement', FUEL_MEASUREMENT_LABELS),
  mainEngineMethaneSlipPercent: defineQuantity('Main engine methane slip', '%'),
  auxiliaryEngineMethaneSlipPercent: defineQuantity('Auxiliary methane slip', '%'),
  isArchived: defineChoice('Status', {true: 'Archived', false: 'Active'}),

  'departurePort.name': defineLiteral('Departure port'),
  'departurePort.countryCode': defineCountry('Departure country'),
  'departurePort.isEuPort': defineChoice('Departure area', EU_PORT_LABELS),
  departureTime: defineTime('Departure time'),
  'arrivalPort.name': defineLiteral('Arrival port'),
  'arrivalPort.countryCode': defineCountry('Arrival country'),
  'arrivalPort.isEuPort': defineChoice('Arrival area', EU_PORT_LABELS),
  arrivalTime: defineTime('Arrival time'),
  isArrivalPortOfCall: defineChoice('Stop', {true: 'port of call', false: 'no port of call'}),
  etsExemption: defineChoice('EU ETS exemption', ETS_EXEMPTION_LABELS),

  reportTime: defineTime('Report time'),
  status: defineChoice('Status', REPORT_STATUS_LABELS),
  latitude: defineCoordinate('latitude'),
  longitude: defineCoordinate('longitude'),
  distanceNm: defineQuantity('Distance', 'nm'),
  hoursSteamed: defineQuantity('Hours steamed', 'h', 1),
  cargoTonnes: defineQuantity('Cargo', 't'),
  shorePowerKwh: defineQuantity('Shore power', 'kWh'),
  remarks: defineText('Remarks'),
  photoCount: defineQuantity('Number of photos'),

  co2Factor: defineQuantity('CO₂ factor', 't/t', 3),
  ch4Factor: defineQuantity('CH₄ factor', 't/t'),
  n2oFactor: defineQuantity('N₂O factor', 't/t'),
};

/** A fuel type is the rest of the field name, and can itself contain dots. */
function findFuelLabel(field: string, getFuelName: FuelNameLookup): string | undefined {
  const [listName, ...parts] = field.split('.');
  switch (listName) {
    case 'fuelConsumptions': {
      const [consumer = '', ...fuelParts] = parts;
      const consumerLabel = findLabel(CONSUMER_LABELS, consumer).toLowerCase();
      return `${getFuelName(fuelParts.join('.'))} (${consumerLabel})`;
    }
    case 'remainingOnBoard':
      return `${getFuelName(parts.join('.'))} remaining on board`;
    case 'bunkerings':
      return `${getFuelName(parts.join('.'))} bunkering`;
    default:
      return undefined;
  }
}

export function findFieldFormat(
  field: string,
  getFuelName: FuelNameLookup,
): FieldFormat | undefined {
  if (field === 'fuelTypes') {
    return {
      label: 'Fuel types',
      formatValue: value => String(value).split(', ').map(getFuelName).join(', '),
    };
  }
  const fuelLabel = findFuelLabel(field, getFuelName);
  return fuelLabel === undefined ? FIELD_FORMATS[field] : defineQuantity(fuelLabel, 't', 2);
}
