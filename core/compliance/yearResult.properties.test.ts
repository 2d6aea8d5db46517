import fc from 'fast-check';

import {type YearResult, yearResultSchema} from './complianceSchemas.ts';
import {hasChangedSinceLock} from './lockComparison.ts';
import {buildYearLog} from './yearLog.ts';
import {sumBy} from '../common/numbers.ts';
import {calculateCo2Tonnes} from '../factors/co2.ts';
import type {NoonReportRecord} from '../noonReport/noonReportSchemas.ts';
import {assertProperty, logSampleArbitrary, vesselArbitrary} from '../testing/arbitraries.ts';
import {calculateResult, DEFAULT_TABLES} from '../testing/calculateResult.ts';
import {aggregateVesselYear} from '../totals/aggregateVesselYear.ts';
import {sumTonnes} from '../totals/fuelSums.ts';
import type {VesselLog} from '../totals/logEntries.ts';

function assertForAnyResult(assertResult: (result: YearResult, log: VesselLog) => void) {
  assertProperty(
    fc.property(logSampleArbitrary, vesselArbitrary, ({log, year}, vessel) => {
      assertResult(calculateResult(log, year, {vessel}), log);
    }),
  );
}

describe('any year result', () => {
  it.each<[string, (result: YearResult) => number]>([
    ['fuels', ({dcs}) => sumTonnes(dcs.fuels)],
    ['consumers', ({dcs}) => sumTonnes(dcs.consumers)],
    ['consumers of each fuel', ({dcs}) => sumBy(dcs.fuels, fuel => sumTonnes(fuel.consumers))],
    ['months', ({dcs}) => sumBy(dcs.months, month => month.fuelTonnes)],
  ])('has %s that add up to the DCS fuel', (_name, sumParts) => {
    assertForAnyResult(result => expect(sumParts(result)).toBeCloseTo(result.dcs.fuelTonnes, 6));
  });

  it.each<[string, (result: YearResult) => {co2Tonnes: number}[]]>([
    ['fuels', ({dcs}) => dcs.fuels],
    ['months', ({dcs}) => dcs.months],
    ['ETS categories', ({ets}) => ets.categories],
    ['ETS voyages and stays', ({ets}) => ets.voyages],
  ])('has %s that add up to the DCS CO₂', (_name, listParts) => {
    assertForAnyResult(result => {
      expect(sumBy(listParts(result), part => part.co2Tonnes)).toBeCloseTo(result.dcs.co2Tonnes, 6);
    });
  });

  it.each(['distanceNm', 'hoursUnderWay', 'reportCount'] as const)(
    'has months that add up to %s',
    field => {
      assertForAnyResult(({dcs}) => {
        expect(sumBy(dcs.months, month => month[field])).toBeCloseTo(dcs[field], 6);
      });
    },
  );

  it('has ETS categories that add up to the CO₂ in scope', () => {
    assertForAnyResult(({ets}) => {
      const total = sumBy(ets.categories, category => category.inScopeCo2Tonnes);

      expect(total).toBeCloseTo(ets.inScopeCo2Tonnes, 6);
    });
  });

  it('has ETS lines that add up to the allowances', () => {
    assertForAnyResult(({ets}) => {
      const chargedTonnes = ets.taxableTonnes + ets.ch4N2oCo2eTonnes;
      const deductedTonnes = ets.unburntLngCo2Tonnes + ets.iceClassDeductionTonnes;

      expect(chargedTonnes - deductedTonnes).toBeCloseTo(ets.allowanceTonnes, 6);
    });
  });

  it.each<[keyof YearResult['dcs'], (report: NoonReportRecord) => number]>([
    ['fuelTonnes', report => sumTonnes(report.fuelConsumptions)],
    ['co2Tonnes', report => calculateCo2Tonnes(report.fuelConsumptions, DEFAULT_TABLES.factors)],
    ['distanceNm', report => report.distanceNm],
    ['hoursUnderWay', report => (report.status === 'at_sea' ? report.hoursSteamed : 0)],
  ])('has a year log that recomputes %s', (field, getReportValue) => {
    assertForAnyResult((result, log) => {
      const entries = buildYearLog(result, log.reports);
      const total = sumBy(entries, entry => getReportValue(entry.report) * entry.yearFraction);

      expect(result.dcs[field]).toBeCloseTo(total, 6);
    });
  });

  it('is unchanged by JSON storage and yearResultSchema', () => {
    assertForAnyResult(result => {
      expect(yearResultSchema.parse(JSON.parse(JSON.stringify(result)))).toEqual(result);
    });
  });

  it('has not changed since its lock while the log is the same', () => {
    assertForAnyResult((result, log) => {
      expect(hasChangedSinceLock(result, aggregateVesselYear(log, result.year))).toBe(false);
    });
  });
});
