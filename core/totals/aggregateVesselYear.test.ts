import {aggregateVesselYear} from './aggregateVesselYear.ts';
import {sumTonnes} from './fuelSums.ts';
import type {NoonReportRecord} from '../noonReport/noonReportSchemas.ts';
import {buildConsumption, buildLog, buildReport} from '../testing/builders.ts';

/** A report with no activity at `previousTime`, then one with 24 t, 300 nm and 12 h. */
function buildYearEndLog(previousTime: string, report: Partial<NoonReportRecord>) {
  return buildLog(
    [{departureTime: '2025-12-20T12:00:00Z'}],
    [
      {reportTime: previousTime, distanceNm: 0, hoursSteamed: 0, fuelConsumptions: []},
      {distanceNm: 300, hoursSteamed: 12, fuelConsumptions: [buildConsumption(24)], ...report},
    ],
  );
}

describe('aggregateVesselYear', () => {
  it.each([
    ['2025-12-31T06:00:00Z', '2026-01-01T06:00:00Z', 2025, 18, 225],
    ['2025-12-31T06:00:00Z', '2026-01-01T06:00:00Z', 2026, 6, 75],
    ['2025-12-31T12:00:00Z', '2026-01-01T00:00:00Z', 2025, 24, 300],
    ['2025-12-31T12:00:00Z', '2026-01-01T00:00:00Z', 2026, 0, 0],
    ['2025-12-29T12:00:00Z', '2026-01-01T12:00:00Z', 2025, 0, 0],
    ['2025-12-29T12:00:00Z', '2026-01-01T12:00:00Z', 2026, 24, 300],
  ])('counts %s to %s in %d as %d t and %d nm', (previousTime, reportTime, year, tonnes, nm) => {
    const {summary} = aggregateVesselYear(buildYearEndLog(previousTime, {reportTime}), year);

    expect([sumTonnes(summary.fuels), summary.distanceNm]).toEqual([tonnes, nm]);
  });

  it('reports a gap across New Year in the new year', () => {
    const log = buildYearEndLog('2025-12-29T12:00:00Z', {reportTime: '2026-01-01T12:00:00Z'});

    expect(aggregateVesselYear(log, 2026).findings).toMatchObject([
      {kind: 'report_gap', gapHours: 72},
    ]);
  });

  it('throws when log.voyages lacks the voyage of a report', () => {
    expect(() => aggregateVesselYear({reports: [buildReport()], voyages: []}, 2026)).toThrow(
      RangeError,
    );
  });

  describe('with three quarters of a report in the old year', () => {
    const log = buildYearEndLog('2025-12-31T06:00:00Z', {
      reportTime: '2026-01-01T06:00:00Z',
      cargoTonnes: 1000,
      shorePowerKwh: 400,
      bunkerings: [{fuelType: 'HFO', tonnes: 800}],
    });

    it('splits hours, laden distance, transport work and shore power', () => {
      expect(aggregateVesselYear(log, 2025)).toMatchObject({
        hoursUnderWay: 9,
        ladenDistanceNm: 225,
        transportWorkTonneNm: 225_000,
        shorePowerKwh: 300,
      });
    });

    it('counts the earlier part in December', () => {
      const months = aggregateVesselYear(log, 2025).months.filter(month => month.distanceNm > 0);

      expect(months).toMatchObject([{month: 12, distanceNm: 225, fuels: [{tonnes: 18}]}]);
    });

    it.each([
      [2025, 0.75],
      [2026, 0.25],
    ])('lists the split in %d with yearFraction %d', (year, yearFraction) => {
      expect(aggregateVesselYear(log, year).yearEndSplits).toEqual([
        {report: log.reports[1], periodStartTime: '2025-12-31T06:00:00Z', yearFraction},
      ]);
    });

    it('collects the findings only in the year of reportTime', () => {
      const findings = [2025, 2026].map(year => aggregateVesselYear(log, year).findings);

      expect(findings).toMatchObject([[], [{kind: 'missing_delivery_note'}]]);
    });
  });
});
