import {listYearEntries} from './logEntries.ts';
import {listDayStatuses} from './reportedDays.ts';
import type {ReportStatus} from '../noonReport/noonReportSchemas.ts';
import {buildLog} from '../testing/builders.ts';

function listStatusesOf2026(statusByTime: Record<string, ReportStatus>) {
  const reports = Object.entries(statusByTime).map(([reportTime, status]) => ({
    reportTime,
    status,
  }));
  const log = buildLog([{departureTime: '2025-12-01T00:00Z'}], reports);
  return listDayStatuses(listYearEntries(log, 2026), 2026);
}

describe('listDayStatuses', () => {
  it.each([
    [2024, 366],
    [2026, 365],
  ])('gives %d without reports %d unreported days', (year, dayCount) => {
    expect(listDayStatuses([], year)).toEqual(new Array(dayCount).fill(null));
  });

  it.each<[string, Record<string, ReportStatus>, (ReportStatus | null)[]]>([
    [
      'marks a day that lies wholly inside a period',
      {'2026-01-01T22:00Z': 'at_berth', '2026-01-03T02:00Z': 'at_anchor'},
      ['at_berth', 'at_anchor', 'at_anchor'],
    ],
    [
      'leaves a day inside a gap unreported',
      {'2026-01-01T12:00Z': 'at_sea', '2026-01-03T12:00Z': 'at_sea'},
      ['at_sea', null, 'at_sea'],
    ],
    [
      'keeps at_sea for a day that also has a later berth report',
      {'2026-01-02T08:00Z': 'at_sea', '2026-01-02T12:00Z': 'at_berth'},
      [null, 'at_sea', null],
    ],
    [
      'gives a day the status of a period that starts at its first instant and covers it',
      {'2026-01-01T00:00Z': 'at_berth', '2026-01-02T04:00Z': 'at_sea'},
      ['at_sea', 'at_sea', null],
    ],
    [
      'marks 1 January inside a period that began in the previous year',
      {'2025-12-31T23:00Z': 'at_sea', '2026-01-02T00:00Z': 'at_sea'},
      ['at_sea', 'at_sea', null],
    ],
  ])('%s', (_name, statusByTime, expectedStatuses) => {
    expect(listStatusesOf2026(statusByTime).slice(0, 3)).toEqual(expectedStatuses);
  });

  it('marks 31 December inside a period that ends in the next year', () => {
    const statuses = listStatusesOf2026({
      '2026-12-30T23:00Z': 'at_berth',
      '2027-01-01T01:00Z': 'at_sea',
    });

    expect(statuses.slice(362)).toEqual([null, 'at_berth', 'at_sea']);
  });
});
