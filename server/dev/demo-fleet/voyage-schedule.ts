import type {Trade} from './demo-vessels.ts';
import type {Coordinates, RouteLeg, RouteStop} from './routes.ts';
import {sumBy} from '../../../core/common/numbers.ts';
import {HOUR_MS} from '../../../core/common/time.ts';
import {calculateGreatCircleNm, type Position} from '../../../core/noonReport/greatCircle.ts';

interface TrackSegment {
  start: Position;
  end: Position;
  distanceNm: number;
}

export interface ScheduledVoyage extends RouteLeg {
  origin: RouteStop;
  track: TrackSegment[];
  distanceNm: number;
  departureMs: number;
  arrivalMs: number;
  nextDepartureMs: number;
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

function buildTrack(points: Coordinates[]): TrackSegment[] {
  const positions = points.map(([latitude, longitude]) => ({latitude, longitude}));
  return positions.slice(1).map((end, index) => {
    const start = getCyclicItem(positions, index);
    return {start, end, distanceNm: calculateGreatCircleNm(start, end)};
  });
}

export function calculatePosition(voyage: ScheduledVoyage, timeMs: number): Position {
  const {departureMs, arrivalMs, track, stop} = voyage;
  let remainingNm = (voyage.distanceNm * (timeMs - departureMs)) / (arrivalMs - departureMs);
  for (const {start, end, distanceNm} of track) {
    if (remainingNm <= distanceNm) {
      const fraction = remainingNm / distanceNm;
      return {
        latitude: start.latitude + (end.latitude - start.latitude) * fraction,
        longitude: start.longitude + (end.longitude - start.longitude) * fraction,
      };
    }
    remainingNm -= distanceNm;
  }
  return {latitude: stop.position[0], longitude: stop.position[1]};
}

/**
 * Schedules round trips backwards from `endMs`, so that a vessel is in the same situation on any
 * date. Departures and arrivals are at half past the hour and never coincide with a noon report.
 */
export function scheduleVoyages(trade: Trade, startMs: number, endMs: number): ScheduledVoyage[] {
  const latestDepartureMs =
    (Math.floor(endMs / HOUR_MS) - trade.hoursSinceDeparture - 0.5) * HOUR_MS;
  const voyages: ScheduledVoyage[] = [];
  for (let legIndex = 0; (voyages[0]?.departureMs ?? endMs) > startMs; legIndex--) {
    const leg = getCyclicItem(trade.route, legIndex);
    const origin = getCyclicItem(trade.route, legIndex - 1).stop;
    const track = buildTrack([origin.position, ...leg.waypoints, leg.stop.position]);
    const distanceNm = sumBy(track, segment => segment.distanceNm);
    const passageMs = Math.round(distanceNm / trade.speedKnots) * HOUR_MS;
    const durationMs = passageMs + leg.stop.stayHours * HOUR_MS;
    const departureMs = voyages[0] ? voyages[0].departureMs - durationMs : latestDepartureMs;
    voyages.unshift({
      ...leg,
      origin,
      track,
      distanceNm,
      departureMs,
      arrivalMs: departureMs + passageMs,
      nextDepartureMs: departureMs + durationMs,
    });
  }
  return voyages;
}
