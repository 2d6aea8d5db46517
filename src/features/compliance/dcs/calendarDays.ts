import {getDayIndex} from '../../../../core/common/time';
import type {YearResult} from '../../../../core/compliance/complianceSchemas';

export type DayState = 'at_sea' | 'in_port' | 'missing' | 'not_due';

type CalendarSource = Pick<YearResult, 'year' | 'calculatedAt'> & {
  dcs: Pick<YearResult['dcs'], 'dayStatuses'>;
};

/** A day with no report is `missing` only once it has ended. */
function listDayStates({year, calculatedAt, dcs}: CalendarSource): DayState[] {
  const todayIndex = getDayIndex(calculatedAt, year);
  return dcs.dayStatuses.map((status, dayIndex) => {
    if (status === null) {
      return dayIndex < todayIndex ? 'missing' : 'not_due';
    }
    return status === 'at_sea' ? 'at_sea' : 'in_port';
  });
}

/** Returns 12 arrays, each with one state for each day of its month. */
export function buildCalendarMonths(source: CalendarSource): DayState[][] {
  const states = listDayStates(source);
  const getMonthStartIndex = (monthIndex: number): number =>
    getDayIndex(new Date(Date.UTC(source.year, monthIndex)).toISOString(), source.year);
  return Array.from({length: 12}, (_, monthIndex) =>
    states.slice(getMonthStartIndex(monthIndex), getMonthStartIndex(monthIndex + 1)),
  );
}

export function countMissingDays(source: CalendarSource): number {
  return listDayStates(source).filter(state => state === 'missing').length;
}
