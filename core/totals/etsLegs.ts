import {sumByFuelTypeAndConsumer} from './fuelSums.ts';
import type {LogEntry} from './logEntries.ts';
import {groupBy} from '../common/collections.ts';
import {calculateElapsedHours, isBefore} from '../common/time.ts';
import type {EtsLeg, EtsLegKind} from '../ets/etsSchemas.ts';
import {classifyVoyages, type VoyageScopes} from '../ets/voyageScope.ts';
import {isFirstReportAfterArrival} from '../noonReport/findings.ts';
import type {FuelConsumption} from '../noonReport/noonReportSchemas.ts';
import type {VoyageRecord} from '../voyage/voyageSchemas.ts';

/** A berth report this close to a departure or an arrival was made in that port. */
const PORT_PROXIMITY_HOURS = 30;
const LEG_KINDS: readonly EtsLegKind[] = ['departure_stay', 'voyage', 'arrival_stay'];

export interface EtsLegTotals extends EtsLeg {
  fuelConsumptions: FuelConsumption[];
}

function locateReport({report, voyage, hasVoyageSailed}: LogEntry): EtsLegKind {
  const {status, reportTime} = report;
  if (status === 'at_sea') {
    return 'voyage';
  }
  if (voyage.arrivalTime && isBefore(voyage.arrivalTime, reportTime)) {
    return 'arrival_stay';
  }
  if (status === 'at_anchor') {
    return 'voyage';
  }
  const hoursSinceDeparture = calculateElapsedHours(voyage.departureTime, reportTime);
  if (!hasVoyageSailed && hoursSinceDeparture <= PORT_PROXIMITY_HOURS) {
    return 'departure_stay';
  }
  const isAtArrivalPort = voyage.arrivalTime
    ? calculateElapsedHours(reportTime, voyage.arrivalTime) <= PORT_PROXIMITY_HOURS
    : voyage.arrivalPort !== null;
  return isAtArrivalPort ? 'arrival_stay' : 'voyage';
}

/** Without a report at the arrival time, the first one in port includes the end of the passage. */
function includesEndOfPassage(entry: LogEntry): boolean {
  return entry.report.hoursSteamed > 0 && isFirstReportAfterArrival(entry);
}

function aggregateVoyageLegs(
  voyage: VoyageRecord,
  entries: readonly LogEntry[],
  scopes: VoyageScopes,
): EtsLegTotals[] {
  const consumptionsByKind: Record<EtsLegKind, FuelConsumption[]> = {
    departure_stay: [],
    voyage: [],
    arrival_stay: [],
  };
  for (const entry of entries) {
    const location = locateReport(entry);
    const reportKind = scopes[location] ? location : 'voyage';
    const mainEngineKind =
      reportKind === 'arrival_stay' && includesEndOfPassage(entry) ? 'voyage' : reportKind;
    for (const consumption of entry.fuelConsumptions) {
      const kind = consumption.consumer === 'main_engine' ? mainEngineKind : reportKind;
      consumptionsByKind[kind].push(consumption);
    }
  }
  const {id: voyageId, departurePort, departureTime, arrivalPort, arrivalTime} = voyage;
  const route = {voyageId, departurePort, departureTime, arrivalPort, arrivalTime};
  return LEG_KINDS.flatMap(kind => {
    const scope = scopes[kind];
    const fuelConsumptions = sumByFuelTypeAndConsumer(consumptionsByKind[kind]);
    return scope && fuelConsumptions.length > 0 ? {kind, fuelConsumptions, ...route, ...scope} : [];
  });
}

/** Returns the fuel of each voyage and port stay that used fuel in `year`, oldest first. */
export function aggregateEtsLegs(
  entries: readonly LogEntry[],
  voyages: readonly VoyageRecord[],
  year: number,
): EtsLegTotals[] {
  const entriesByVoyageId = groupBy(entries, entry => entry.voyage.id);
  return [...classifyVoyages(voyages, year)].flatMap(([voyageId, scopes]) => {
    const voyageEntries = entriesByVoyageId.get(voyageId) ?? [];
    const voyage = voyageEntries[0]?.voyage;
    return voyage ? aggregateVoyageLegs(voyage, voyageEntries, scopes) : [];
  });
}
