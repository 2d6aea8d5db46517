import {buildCalendarMonths, countMissingDays} from './calendarDays';
import {countDaysInYear} from '../../../../core/common/time';
import type {ReportStatus} from '../../../../core/noonReport/noonReportSchemas';

function buildSource(year: number, calculatedAt: string, firstStatuses: (ReportStatus | null)[]) {
  const dayStatuses = Array.from(
    {length: countDaysInYear(year)},
    (_, dayIndex) => firstStatuses[dayIndex] ?? null,
  );
  return {year, calculatedAt, dcs: {dayStatuses}};
}

describe('buildCalendarMonths', () => {
  it('gives each month of a leap year its number of days', () => {
    const months = buildCalendarMonths(buildSource(2024, '2025-01-10T08:00:00Z', []));

    expect(months.map(days => days.length)).toEqual([
      31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
    ]);
  });

  it('merges at_berth and at_anchor into in_port', () => {
    const source = buildSource(2026, '2026-02-01T08:00:00Z', ['at_sea', 'at_anchor', 'at_berth']);

    expect(buildCalendarMonths(source)[0]?.slice(0, 3)).toEqual(['at_sea', 'in_port', 'in_port']);
  });

  it('marks an unreported day as missing only before the day of calculatedAt', () => {
    const source = buildSource(2026, '2026-01-02T23:59:00Z', []);

    expect(buildCalendarMonths(source)[0]?.slice(0, 3)).toEqual(['missing', 'not_due', 'not_due']);
  });
});

describe('countMissingDays', () => {
  it('counts the days after the last report of a past year', () => {
    const source = buildSource(2025, '2026-01-10T08:00:00Z', ['at_sea', 'at_sea']);

    expect(countMissingDays(source)).toBe(363);
  });
});
