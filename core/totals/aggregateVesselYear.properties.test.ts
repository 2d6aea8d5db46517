import fc from 'fast-check';

import {aggregateVesselYear, type VesselYearTotals} from './aggregateVesselYear.ts';
import {sumTonnes} from './fuelSums.ts';
import type {VesselLog} from './logEntries.ts';
import {sumBy} from '../common/numbers.ts';
import {addHours, getYearStartTime} from '../common/time.ts';
import type {NoonReportRecord} from '../noonReport/noonReportSchemas.ts';
import {assertProperty, logSampleArbitrary} from '../testing/arbitraries.ts';

/** Returns the least of the sorted `log` that the documentation of `VesselLog` requires. */
function selectMinimalLog(log: VesselLog, year: number): VesselLog {
  const startTime = addHours(getYearStartTime(year), -30);
  const endTime = addHours(getYearStartTime(year + 1), 30);
  const reports = [
    ...log.reports.filter(({reportTime}) => reportTime < startTime).slice(-1),
    ...log.reports.filter(({reportTime}) => startTime <= reportTime && reportTime <= endTime),
  ];
  const firstIndex = log.voyages.findIndex(({id}) => id === reports[0]?.voyageId);
  const lastIndex = log.voyages.findIndex(({id}) => id === reports.at(-1)?.voyageId);
  const callIndexes = log.voyages.flatMap((voyage, index) =>
    voyage.isArrivalPortOfCall ? index : [],
  );
  const secondCallBefore = callIndexes.filter(index => index < firstIndex).at(-2) ?? -1;
  const secondCallAfter = callIndexes.filter(index => index >= lastIndex)[1] ?? Infinity;
  return {reports, voyages: log.voyages.slice(secondCallBefore + 1, secondCallAfter + 1)};
}

describe('aggregateVesselYear', () => {
  it('gives the same totals for any order of reports and voyages', () => {
    assertProperty(
      fc.property(logSampleArbitrary, fc.gen(), ({log, year}, generateValue) => {
        const shuffleItems = <Item>(items: readonly Item[]) =>
          generateValue(() => fc.shuffledSubarray([...items], {minLength: items.length}));
        const shuffledLog = {
          reports: shuffleItems(log.reports),
          voyages: shuffleItems(log.voyages),
        };

        expect(aggregateVesselYear(shuffledLog, year)).toEqual(aggregateVesselYear(log, year));
      }),
    );
  });

  it('gives the same totals for the reverse order of the fuel rows in each report', () => {
    assertProperty(
      fc.property(logSampleArbitrary, ({log, year}) => {
        const reports = log.reports.map(report => ({
          ...report,
          fuelConsumptions: [...report.fuelConsumptions].reverse(),
          remainingOnBoard: [...report.remainingOnBoard].reverse(),
        }));

        expect(aggregateVesselYear({...log, reports}, year)).toEqual({
          ...aggregateVesselYear(log, year),
          // A split holds its report as given, row order included.
          yearEndSplits: expect.any(Array),
        });
      }),
    );
  });

  it('gives the same totals for the minimal log as for the whole log', () => {
    assertProperty(
      fc.property(logSampleArbitrary, ({log, year}) => {
        const minimalLog = selectMinimalLog(log, year);

        expect(aggregateVesselYear(minimalLog, year)).toEqual(aggregateVesselYear(log, year));
      }),
    );
  });

  it('gives totals that JSON stores without loss', () => {
    assertProperty(
      fc.property(logSampleArbitrary, ({log, year}) => {
        const totals = aggregateVesselYear(log, year);

        expect(JSON.parse(JSON.stringify(totals))).toEqual(totals);
      }),
    );
  });

  it.each<[string, (totals: VesselYearTotals) => number, (report: NoonReportRecord) => number]>([
    [
      'fuel',
      totals => sumTonnes(totals.summary.fuels),
      report => sumTonnes(report.fuelConsumptions),
    ],
    ['distance', totals => totals.summary.distanceNm, report => report.distanceNm],
    [
      'hours under way',
      totals => totals.hoursUnderWay,
      report => (report.status === 'at_sea' ? report.hoursSteamed : 0),
    ],
    [
      'transport work',
      totals => totals.transportWorkTonneNm,
      report => report.cargoTonnes * report.distanceNm,
    ],
    ['shore power', totals => totals.shorePowerKwh, report => report.shorePowerKwh ?? 0],
  ])('gives years whose %s adds up to that of the whole log', (_name, getTotal, getReportValue) => {
    assertProperty(
      fc.property(logSampleArbitrary, ({log, years}) => {
        const total = sumBy(years, year => getTotal(aggregateVesselYear(log, year)));

        expect(total).toBeCloseTo(sumBy(log.reports, getReportValue), 5);
      }),
    );
  });
});
