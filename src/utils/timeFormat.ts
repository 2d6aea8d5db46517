import {getCurrentTime, getUtcYear, isBefore, parseUtc} from '../../core/common/time';

export function getCurrentYear(): number {
  return getUtcYear(getCurrentTime());
}

export function getCurrentMinute(): string {
  return parseUtc(getCurrentTime()).startOf('minute').toISOString();
}

export function getLaterTime(time: string, otherTime: string): string {
  return isBefore(time, otherTime) ? otherTime : time;
}

/** "8 Jan", with the year added unless it is `impliedYear`. */
export function formatShortDate(time: string, impliedYear = getCurrentYear()): string {
  return parseUtc(time).format(getUtcYear(time) === impliedYear ? 'D MMM' : 'D MMM YYYY');
}

/** "31 March 2027" */
export function formatLongDate(time: string): string {
  return parseUtc(time).format('D MMMM YYYY');
}

/** "12:00 UTC" */
export function formatClockTime(time: string): string {
  return parseUtc(time).format('HH:mm [UTC]');
}

/** "8 Jan, 12:00 UTC", with the year added unless it is `impliedYear`. */
export function formatDateTime(time: string, impliedYear?: number): string {
  return `${formatShortDate(time, impliedYear)}, ${formatClockTime(time)}`;
}

/** "8 Jan 2027, 12:00 UTC" */
export function formatFullDateTime(time: string): string {
  return parseUtc(time).format('D MMM YYYY, HH:mm [UTC]');
}

/** `month` is 1 to 12. */
export function formatMonthName(month: number, pattern: 'MMM' | 'MMMM' = 'MMMM'): string {
  return parseUtc(Date.UTC(2000, month - 1)).format(pattern);
}
