import type {VoyageRecord, VoyageStatus} from './voyageSchemas.ts';
import {compareTimes, getUtcYear, isBefore, sortByTime} from '../common/time.ts';

type VoyageTimes = Pick<VoyageRecord, 'departureTime' | 'arrivalTime'>;

/** Returns a copy of `voyages`, oldest departure first. */
export function sortVoyages<Voyage extends VoyageTimes>(voyages: readonly Voyage[]): Voyage[] {
  return sortByTime(voyages, voyage => voyage.departureTime);
}

/** A report belongs to the latest voyage that departed before `reportTime`. */
export function findVoyageForReport<Voyage extends VoyageTimes>(
  voyages: readonly Voyage[],
  reportTime: string,
): Voyage | undefined {
  return sortVoyages(voyages.filter(voyage => isBefore(voyage.departureTime, reportTime))).at(-1);
}

function hasArrivedBy(voyage: VoyageTimes, time: string): boolean {
  return voyage.arrivalTime !== null && !isBefore(time, voyage.arrivalTime);
}

/** An open voyage has no end. A voyage may depart at the instant at which another arrives. */
export function findOverlappingVoyage<Voyage extends VoyageTimes & {id: string}>(
  voyages: readonly Voyage[],
  voyage: VoyageTimes & {id: string},
): Voyage | undefined {
  return voyages.find(
    other =>
      other.id !== voyage.id &&
      !hasArrivedBy(other, voyage.departureTime) &&
      !hasArrivedBy(voyage, other.departureTime),
  );
}

function isInLockedYear(time: string | null, lockedYears: readonly number[]): boolean {
  return time !== null && lockedYears.includes(getUtcYear(time));
}

function hasTimeInLockedYear(voyage: VoyageTimes | null, lockedYears: readonly number[]): boolean {
  return (
    voyage !== null &&
    (isInLockedYear(voyage.departureTime, lockedYears) ||
      isInLockedYear(voyage.arrivalTime, lockedYears))
  );
}

export function getVoyageStatus(voyage: VoyageTimes, lockedYears: readonly number[]): VoyageStatus {
  if (voyage.arrivalTime === null) {
    return 'open';
  }
  return hasTimeInLockedYear(voyage, lockedYears) ? 'locked' : 'closed';
}

function hasSameDeparture(left: VoyageRecord, right: VoyageRecord): boolean {
  return (
    compareTimes(left.departureTime, right.departureTime) === 0 &&
    left.departurePort.name === right.departurePort.name &&
    left.departurePort.countryCode === right.departurePort.countryCode &&
    left.departurePort.isEuPort === right.departurePort.isEuPort
  );
}

/**
 * Returns whether a period lock refuses the write from `before` (null for a create) to `after`
 * (null for a delete). An open voyage that departed in a locked year keeps its departure, and can
 * be diverted or closed in an unlocked year.
 */
export function isVoyageWriteLocked(
  before: VoyageRecord | null,
  after: VoyageRecord | null,
  lockedYears: readonly number[],
): boolean {
  if (before && after && before.arrivalTime === null && hasSameDeparture(before, after)) {
    return isInLockedYear(after.arrivalTime, lockedYears);
  }
  return hasTimeInLockedYear(before, lockedYears) || hasTimeInLockedYear(after, lockedYears);
}
