import {randomUUID} from 'node:crypto';

import type {Trade} from './demo-vessels.ts';
import {addFuelStock, scaleToCiiRatio} from './fuel-plan.ts';
import type {RouteStop} from './routes.ts';
import {
  calculatePosition,
  getCyclicItem,
  type ScheduledVoyage,
  scheduleVoyages,
} from './voyage-schedule.ts';
import {roundToDecimals} from '../../../core/common/numbers.ts';
import {DAY_MS, HOUR_MS} from '../../../core/common/time.ts';
import type {
  FuelConsumption,
  NoonReportRecord,
} from '../../../core/noonReport/noonReportSchemas.ts';
import type {VesselInput} from '../../../core/vessel/vesselSchemas.ts';
import {isEuEeaCountry} from '../../../core/voyage/portRules.ts';
import type {Port, VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';

export interface GeneratedLog {
  voyages: VoyageRecord[];
  /** Oldest first. */
  reports: NoonReportRecord[];
}

export interface TradingVessel extends VesselInput {
  id: string;
  trade: Trade;
}

type Variation = (maxFraction: number) => number;

/** Returns a seeded source of factors around 1 (a Lehmer generator). */
function createVariation(seed: number): Variation {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return maxFraction => {
    state = (state * 48_271) % modulus;
    return 1 + maxFraction * (2 * (state / modulus) - 1);
  };
}

function buildPort({name, countryCode}: RouteStop): Port {
  return {name, countryCode, isEuPort: isEuEeaCountry(countryCode)};
}

/** A report at each noon, one on arrival, and one at the end of the port stay. */
function listReportTimesMs({departureMs, arrivalMs, nextDepartureMs}: ScheduledVoyage): number[] {
  const timesMs = [arrivalMs, nextDepartureMs];
  const firstNoonMs = (Math.round(departureMs / DAY_MS) + 0.5) * DAY_MS;
  for (let noonMs = firstNoonMs; noonMs < nextDepartureMs; noonMs += DAY_MS) {
    timesMs.push(noonMs);
  }
  return timesMs.sort((left, right) => left - right);
}

function generateVoyageReports(
  vessel: TradingVessel,
  voyage: ScheduledVoyage & {id: string; mainFuelType: string},
  vary: Variation,
): NoonReportRecord[] {
  const auxiliaryFuelType = getCyclicItem(vessel.fuelTypes, -1);
  const cargoTonnes = voyage.isLaden
    ? Math.round((vessel.deadweightTonnes * 0.86 * vary(0.06)) / 50) * 50
    : 0;
  const portStatus = voyage.stop.isAnchorage ? 'at_anchor' : 'at_berth';
  return listReportTimesMs(voyage).map((timeMs, index, timesMs) => {
    const hours = (timeMs - (timesMs[index - 1] ?? voyage.departureMs)) / HOUR_MS;
    const isAtSea = timeMs <= voyage.arrivalMs;
    const {latitude, longitude} = calculatePosition(voyage, timeMs);
    const tonnes = (vessel.trade.mainEngineTonnesPerDay * hours) / 24;
    const fuelConsumptions: FuelConsumption[] = [
      isAtSea
        ? {fuelType: voyage.mainFuelType, consumer: 'main_engine', tonnes: tonnes * vary(0.08)}
        : {fuelType: auxiliaryFuelType, consumer: 'boiler', tonnes: tonnes * 0.03 * vary(0.2)},
      {
        fuelType: auxiliaryFuelType,
        consumer: 'auxiliary_engine',
        tonnes: tonnes * 0.08 * vary(0.1),
      },
    ];
    return {
      id: randomUUID(),
      vesselId: vessel.id,
      voyageId: voyage.id,
      reportTime: new Date(timeMs).toISOString(),
      status: isAtSea ? 'at_sea' : portStatus,
      latitude: roundToDecimals(latitude, 4),
      longitude: roundToDecimals(longitude, 4),
      distanceNm: isAtSea ? Math.round(vessel.trade.speedKnots * hours * vary(0.04)) : 0,
      hoursSteamed: isAtSea ? hours : 0,
      cargoTonnes,
      shorePowerKwh: !isAtSea && voyage.stop.name === 'Hamburg' ? Math.round(hours * 310) : null,
      remarks: timeMs === voyage.arrivalMs ? `End of sea passage, ${voyage.stop.name}.` : null,
      photoIds: [],
      fuelConsumptions,
      remainingOnBoard: [],
      bunkerings: [],
    };
  });
}

/** Returns a log from `startTime` to `currentTime` whose fuel balances close. */
export function generateLog(
  vessel: TradingVessel,
  startTime: string,
  currentTime: string,
): GeneratedLog {
  const {trade, fuelTypes} = vessel;
  const endMs = Date.parse(currentTime) - (trade.hoursWithoutReports ?? 1) * HOUR_MS;
  const endTime = new Date(endMs).toISOString();
  const vary = createVariation(Number(vessel.imoNumber));
  const mainFuelTypes = fuelTypes.length > 1 ? fuelTypes.slice(0, -1) : fuelTypes;
  const primaryFuelType = getCyclicItem(mainFuelTypes, 0);
  const fuelRotation = [primaryFuelType, primaryFuelType, primaryFuelType, ...mainFuelTypes];
  const schedule = scheduleVoyages(trade, Date.parse(startTime), endMs).map(
    (voyage, index, voyages) => ({
      ...voyage,
      id: randomUUID(),
      mainFuelType: getCyclicItem(fuelRotation, voyages.length - 1 - index),
    }),
  );
  const log = {
    voyages: schedule.map(voyage => ({
      id: voyage.id,
      vesselId: vessel.id,
      departurePort: buildPort(voyage.origin),
      departureTime: new Date(voyage.departureMs).toISOString(),
      arrivalPort: buildPort(voyage.stop),
      arrivalTime: voyage.arrivalMs <= endMs ? new Date(voyage.arrivalMs).toISOString() : null,
      isArrivalPortOfCall: !voyage.stop.isBunkerStop,
      etsExemption: voyage.etsExemption ?? null,
    })),
    reports: schedule
      .flatMap(voyage => generateVoyageReports(vessel, voyage, vary))
      .filter(({reportTime}) => reportTime >= startTime && reportTime <= endTime),
  };
  scaleToCiiRatio(log, vessel, trade.ciiRatio);
  addFuelStock(log.reports, fuelTypes);
  return log;
}
