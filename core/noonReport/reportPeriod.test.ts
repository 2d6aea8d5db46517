import {calculateYearFraction, getReportPeriod} from './reportPeriod.ts';

describe('getReportPeriod', () => {
  const previousReport = {reportTime: '2026-03-01T12:00:00Z'};

  it('starts at a previous report that is exactly 30 h earlier', () => {
    const period = getReportPeriod({reportTime: '2026-03-02T18:00:00Z'}, previousReport);

    expect(period).toEqual({startTime: '2026-03-01T12:00:00Z', endTime: '2026-03-02T18:00:00Z'});
  });

  it('has no startTime after a gap', () => {
    const period = getReportPeriod({reportTime: '2026-03-02T18:00:01Z'}, previousReport);

    expect(period.startTime).toBeNull();
  });

  it('has no startTime for the first report', () => {
    expect(getReportPeriod(previousReport).startTime).toBeNull();
  });
});

describe('calculateYearFraction', () => {
  it.each([
    [2024, 0],
    [2025, 0.75],
    [2026, 0.25],
    [2027, 0],
  ])('gives %d the fraction %d of 31 December 06:00 to 1 January 06:00', (year, expected) => {
    const period = {startTime: '2025-12-31T06:00:00Z', endTime: '2026-01-01T06:00:00Z'};

    expect(calculateYearFraction(period, year)).toBe(expected);
  });

  it('counts a period of zero length in the year of its endTime', () => {
    const time = '2026-03-01T12:00:00Z';

    expect(calculateYearFraction({startTime: time, endTime: time}, 2026)).toBe(1);
  });
});
