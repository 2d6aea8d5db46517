import {buildYearLog} from './yearLog.ts';
import {buildLog} from '../testing/builders.ts';
import {calculateResult} from '../testing/calculateResult.ts';

const log = buildLog(
  [{departureTime: '2024-12-20T12:00Z'}],
  [
    {reportTime: '2026-01-01T06:00Z'},
    {reportTime: '2025-12-31T06:00Z'},
    {reportTime: '2025-01-01T12:00Z'},
    {reportTime: '2024-12-31T12:00Z'},
  ],
);

describe('buildYearLog', () => {
  it('lists the reports of the year with their shares, oldest first', () => {
    const entries = buildYearLog(calculateResult(log, 2025), log.reports);

    expect(entries.map(entry => [entry.report.reportTime, entry.yearFraction])).toEqual([
      ['2025-01-01T12:00Z', 0.5],
      ['2025-12-31T06:00Z', 1],
      ['2026-01-01T06:00Z', 0.75],
    ]);
  });

  it('keeps the locked values of a split report that was edited after the lock', () => {
    const editedReports = log.reports.map((report, index) =>
      index === 0 ? {...report, distanceNm: 1} : report,
    );

    const entries = buildYearLog(calculateResult(log, 2025), editedReports);

    expect(entries.at(-1)?.report.distanceNm).toBe(300);
  });

  it('keeps a split report that was deleted after the lock', () => {
    const entries = buildYearLog(calculateResult(log, 2025), log.reports.slice(1));

    expect(entries.at(-1)).toEqual({report: log.reports[0], yearFraction: 0.75});
  });

  it("omits next year's first report when it was filed after the lock", () => {
    const snapshot = calculateResult({...log, reports: log.reports.slice(1)}, 2025);

    expect(buildYearLog(snapshot, log.reports).at(-1)?.report.reportTime).toBe('2025-12-31T06:00Z');
  });
});
