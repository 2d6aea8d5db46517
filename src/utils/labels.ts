import type {Consumer, ReportStatus} from '../../core/noonReport/noonReportSchemas';
import type {Role} from '../../core/permissions/permissions';
import type {FuelMeasurementMethod, IceClass, ShipType} from '../../core/vessel/vesselSchemas';
import type {EtsExemption, VoyageRecord} from '../../core/voyage/voyageSchemas';

export const SHIP_TYPE_LABELS: Record<ShipType, string> = {
  bulk: 'Bulk carrier',
  tanker: 'Tanker',
  container: 'Container ship',
  general_cargo: 'General cargo',
  gas: 'Gas carrier',
  lng: 'LNG carrier',
  roro: 'Ro-ro cargo',
  ropax: 'Ro-pax',
  cruise: 'Cruise ship',
  refrigerated_cargo: 'Refrigerated cargo',
  combination_carrier: 'Combination carrier',
  vehicle_carrier: 'Vehicle carrier',
  high_speed_ropax: 'High-speed ro-pax',
  other: 'Other',
};

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  at_sea: 'At sea',
  at_berth: 'At berth',
  at_anchor: 'At anchor',
};

export const CONSUMER_LABELS: Record<Consumer, string> = {
  main_engine: 'Main engine',
  auxiliary_engine: 'Auxiliary',
  boiler: 'Boiler',
  other: 'Other',
};

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  officer: 'Officer',
  viewer: 'Viewer',
};

export const ICE_CLASS_LABELS: Record<IceClass, string> = {
  ia_super: 'IA Super',
  ia: 'IA',
  ib: 'IB',
  ic: 'IC',
};

export const FUEL_MEASUREMENT_LABELS: Record<FuelMeasurementMethod, string> = {
  delivery_notes: 'Bunker delivery notes',
  flow_meters: 'Flow meters',
  tank_monitoring: 'Tank monitoring',
};

export const ETS_EXEMPTION_LABELS: Record<EtsExemption, string> = {
  outermost_region: 'Outermost-region route',
  small_island: 'Small-island route',
  public_service: 'Public-service route',
};

/** "Rotterdam → Santos", or "From Rotterdam" while the arrival port is unknown. */
export function formatRoute(voyage: Pick<VoyageRecord, 'departurePort' | 'arrivalPort'>): string {
  const {departurePort, arrivalPort} = voyage;
  return arrivalPort ? `${departurePort.name} → ${arrivalPort.name}` : `From ${departurePort.name}`;
}

/** "Bulk carrier · IMO 9074729" */
export function formatVesselIdentity(vessel: {shipType: ShipType; imoNumber: string}): string {
  return `${SHIP_TYPE_LABELS[vessel.shipType]} · IMO\u00a0${vessel.imoNumber}`;
}

/** The name is null after its account was deleted. */
export function formatPersonName(name: string | null): string {
  return name ?? 'a former member';
}

export function formatLockedYear(year: number): string {
  return `Period locked: ${year} takes no changes until an admin unlocks it`;
}

/** The editable fields of reports and voyages, worded for the middle of a sentence. */
export const RECORD_FIELD_LABELS: Record<string, string> = {
  reportTime: 'report time',
  status: 'status',
  latitude: 'latitude',
  longitude: 'longitude',
  distanceNm: 'distance',
  hoursSteamed: 'hours steamed',
  cargoTonnes: 'cargo',
  shorePowerKwh: 'shore power',
  remarks: 'remarks',
  photoIds: 'photos',
  fuelConsumptions: 'fuel consumption',
  remainingOnBoard: 'remaining on board',
  bunkerings: 'bunkering',
  departurePort: 'departure port',
  departureTime: 'departure time',
  arrivalPort: 'arrival port',
  arrivalTime: 'arrival time',
  isArrivalPortOfCall: 'purpose of the stop',
  etsExemption: 'EU ETS exemption',
};
