import dayjs, {type ConfigType, type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function parseUtc(time: ConfigType): Dayjs {
  return dayjs.utc(time);
}

export function getCurrentTime(): string {
  return new Date().toISOString();
}

export function getUtcYear(time: string): number {
  return new Date(time).getUTCFullYear();
}

export function getYearStartTime(year: number): string {
  return new Date(Date.UTC(year, 0, 1)).toISOString();
}

export function countDaysInYear(year: number): number {
  return (Date.UTC(year + 1, 0, 1) - Date.UTC(year, 0, 1)) / DAY_MS;
}

/** Returns the 0-based day of `year` that contains `time`; out of range for another year's time. */
export function getDayIndex(time: string, year: number): number {
  return Math.floor((Date.parse(time) - Date.UTC(year, 0, 1)) / DAY_MS);
}

export function addHours(time: string, hours: number): string {
  return new Date(Date.parse(time) + hours * HOUR_MS).toISOString();
}

/** Returns a negative number when `endTime` is before `startTime`. */
export function calculateElapsedHours(startTime: string, endTime: string): number {
  return (Date.parse(endTime) - Date.parse(startTime)) / HOUR_MS;
}

/** Comparator that sorts ISO 8601 times from oldest to newest. */
export function compareTimes(leftTime: string, rightTime: string): number {
  return Date.parse(leftTime) - Date.parse(rightTime);
}

/** Returns a copy of `items`, oldest first. Each time is parsed once. */
export function sortByTime<Item>(items: readonly Item[], getTime: (item: Item) => string): Item[] {
  return items
    .map(item => ({item, timeMs: Date.parse(getTime(item))}))
    .sort((left, right) => left.timeMs - right.timeMs)
    .map(({item}) => item);
}

export function isBefore(time: string, otherTime: string): boolean {
  return compareTimes(time, otherTime) < 0;
}
