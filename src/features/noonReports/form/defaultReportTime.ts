import {MAX_FUTURE_HOURS} from '../../../../core/common/fieldSchemas';
import {
  addHours,
  calculateElapsedHours,
  getUtcYear,
  isBefore,
  parseUtc,
} from '../../../../core/common/time';
import {findVoyageForReport, sortVoyages} from '../../../../core/voyage/voyageRules';
import type {VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {getLaterTime} from '../../../utils/timeFormat';

export interface ReportTimeContext {
  voyages: readonly VoyageRecord[];
  /** The times of the vessel's reports, newest first. */
  reportTimes: readonly string[];
  lockedYears: readonly number[];
  currentMinute: string;
}

function addMinutes(time: string, minutes: number): string {
  return parseUtc(time).add(minutes, 'minute').startOf('minute').toISOString();
}

/**
 * Returns the first noon after the latest report, if it has passed. Noon is the time of day of the
 * latest report that does not mark an arrival or a departure.
 */
function findDueTime({
  voyages,
  reportTimes,
  lockedYears,
  currentMinute,
}: ReportTimeContext): string | undefined {
  const [latestTime] = reportTimes;
  if (!latestTime) {
    return undefined;
  }
  const portTimes = voyages.flatMap(voyage => [voyage.departureTime, voyage.arrivalTime]);
  const noonTime = reportTimes.find(time => !portTimes.includes(time)) ?? latestTime;
  const dayCount = Math.floor(calculateElapsedHours(noonTime, latestTime) / 24) + 1;
  const dueTime = addHours(noonTime, dayCount * 24);
  return isBefore(currentMinute, dueTime) || lockedYears.includes(getUtcYear(dueTime))
    ? undefined
    : dueTime;
}

/** Returns the noon that is due if it lies in `voyage`, and otherwise the voyage's latest free minute. */
export function getDefaultReportTime(voyage: VoyageRecord, context: ReportTimeContext): string {
  const {voyages, currentMinute} = context;
  const nextVoyage = sortVoyages(voyages).find(other =>
    isBefore(voyage.departureTime, other.departureTime),
  );
  const endTime = nextVoyage?.departureTime ?? addHours(currentMinute, MAX_FUTURE_HOURS);
  const reportTimes = context.reportTimes.filter(time => !isBefore(endTime, time));

  const dueTime = findDueTime({...context, reportTimes});
  if (dueTime && findVoyageForReport(voyages, dueTime)?.id === voyage.id) {
    return dueTime;
  }

  const [previousTime = voyage.departureTime] = reportTimes;
  const earliestTime = addMinutes(getLaterTime(voyage.departureTime, previousTime), 1);
  const preferredTime = getLaterTime(currentMinute, earliestTime);
  let time = isBefore(endTime, preferredTime) ? endTime : preferredTime;
  while (reportTimes.includes(time)) {
    time = addMinutes(time, -1);
  }
  return time;
}

/** A new report continues the log, also when the noon that is due lies in an earlier voyage. */
export function getNextReportTime(latestVoyage: VoyageRecord, context: ReportTimeContext): string {
  return findDueTime(context) ?? getDefaultReportTime(latestVoyage, context);
}
