import {aggregateVesselYear} from './aggregateVesselYear.ts';
import {calculateFuelBalances} from './annualFuelBalance.ts';
import {buildLog, buildReport} from '../testing/builders.ts';

/** A report that consumes 20 t of HFO. */
function buildDailyReport(date: string, robTonnes: number | null, bunkeredTonnes = 0) {
  return buildReport({
    reportTime: `${date}T12:00:00Z`,
    remainingOnBoard: robTonnes === null ? [] : [{fuelType: 'HFO', tonnes: robTonnes}],
    bunkerings: [{fuelType: 'HFO', tonnes: bunkeredTonnes}],
  });
}

describe('annual fuel balance', () => {
  it('covers the reports after the first reading, up to the last reading', () => {
    const reports = [
      buildDailyReport('2026-03-02', null),
      buildDailyReport('2026-03-03', 500, 100),
      buildDailyReport('2026-03-04', null, 800),
      buildDailyReport('2026-03-05', 1260),
      buildDailyReport('2026-03-06', null, 50),
    ];

    expect(calculateFuelBalances(reports)).toEqual([
      {
        fuelType: 'HFO',
        openingTime: '2026-03-03T12:00:00Z',
        closingTime: '2026-03-05T12:00:00Z',
        openingTonnes: 500,
        bunkeredTonnes: 800,
        closingTonnes: 1260,
        expectedTonnes: 40,
        reportedTonnes: 40,
        differenceTonnes: 0,
        isBalanced: true,
      },
    ]);
  });

  it('shows the fuel of a missing report as an imbalance', () => {
    const reports = [buildDailyReport('2026-03-02', 500), buildDailyReport('2026-03-04', 460)];

    expect(calculateFuelBalances(reports)).toMatchObject([
      {differenceTonnes: -20, isBalanced: false},
    ]);
  });

  it('omits a fuel with one reading', () => {
    const reports = [buildDailyReport('2026-03-02', 500), buildDailyReport('2026-03-03', null)];

    expect(calculateFuelBalances(reports)).toEqual([]);
  });

  it.each([
    [2025, 500, 480],
    [2026, 460, 440],
  ])('uses only the readings dated in %d', (year, openingTonnes, closingTonnes) => {
    const log = buildLog(
      [{departureTime: '2025-12-20T12:00:00Z'}],
      [
        buildDailyReport('2025-12-30', 500),
        buildDailyReport('2025-12-31', 480),
        buildDailyReport('2026-01-01', 460),
        buildDailyReport('2026-01-02', 440),
      ],
    );

    expect(aggregateVesselYear(log, year).fuelBalances).toMatchObject([
      {openingTonnes, closingTonnes, reportedTonnes: 20},
    ]);
  });
});
