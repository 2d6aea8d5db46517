import {parse} from 'papaparse';

import {renderLogCsv} from './logCsv';
import {buildConsumption, buildLog} from '../../../../core/testing/builders';
import type {ComplianceLog} from '../../../api/generated';
import {buildComplianceLog, getFuelName, LOCKED_STATE} from '../testing/exportFixtures';

type CsvRow = Record<string, string>;

function parseLog(log: ComplianceLog) {
  return parse<CsvRow>(renderLogCsv(log, getFuelName), {header: true}).data;
}

/** Uses only the file, as a verifier would. */
function recomputeTotals(rows: CsvRow[]) {
  const sumShares = (getValue: (row: CsvRow) => number) =>
    rows.reduce((total, row) => total + getValue(row) * Number(row['Share in year']), 0);
  const sumFuel = (row: CsvRow, getFactor: (fuelName: string) => number) =>
    Object.entries(row).reduce((total, [header, value]) => {
      const fuelName = /^(.+) (main engine|auxiliary|boiler|other) \(t\)$/.exec(header)?.[1];
      return fuelName ? total + Number(value) * getFactor(fuelName) : total;
    }, 0);
  return {
    fuelTonnes: sumShares(row => sumFuel(row, () => 1)),
    co2Tonnes: sumShares(row => sumFuel(row, name => Number(row[`${name} CO₂ factor`]))),
    distanceNm: sumShares(row => Number(row['Distance (nm)'])),
    hoursUnderWay: sumShares(row => (row.Status === 'At sea' ? Number(row['Hours steamed']) : 0)),
    transportWorkTonneNm: sumShares(row => Number(row['Cargo (t)']) * Number(row['Distance (nm)'])),
    shorePowerKwh: sumShares(row => Number(row['Shore power (kWh)'])),
  };
}

/** 7 of 23 hours of one report, and 17 of 25 hours of another, lie in 2026. */
const SPLIT_LOG = buildLog(
  [{departureTime: '2025-12-30T00:00:00.000Z'}],
  [
    {reportTime: '2025-12-31T08:00:00.000Z'},
    {
      reportTime: '2026-01-01T07:00:00.000Z',
      hoursSteamed: 23,
      fuelConsumptions: [buildConsumption(24.123)],
    },
    {
      reportTime: '2026-06-01T12:00:00.000Z',
      status: 'at_anchor',
      distanceNm: 12.4,
      hoursSteamed: 2,
      shorePowerKwh: 1200,
      fuelConsumptions: [
        buildConsumption(2.005, 'MDO_MGO', 'auxiliary_engine'),
        buildConsumption(0.504, 'LFO', 'boiler'),
      ],
    },
    {reportTime: '2026-12-31T07:00:00.000Z'},
    {
      reportTime: '2027-01-01T08:00:00.000Z',
      fuelConsumptions: [
        buildConsumption(31.777, 'LNG'),
        buildConsumption(0.333, 'MDO_MGO', 'other'),
      ],
    },
    {reportTime: '2027-01-02T08:00:00.000Z'},
  ],
);

describe('renderLogCsv', () => {
  it.each([
    'fuelTonnes',
    'co2Tonnes',
    'distanceNm',
    'hoursUnderWay',
    'transportWorkTonneNm',
    'shorePowerKwh',
  ] as const)('adds up to the card’s %s with a split report at each end of the year', totalName => {
    const log = buildComplianceLog({log: SPLIT_LOG});

    const totals = recomputeTotals(parseLog(log));

    expect(totals[totalName]).toBeGreaterThan(0);
    expect(totals[totalName]).toBeCloseTo(log.compliance.dcs[totalName], 6);
  });

  it('has one row for each report that counts in the year, with its share', () => {
    const rows = parseLog(buildComplianceLog({log: SPLIT_LOG}));

    expect(rows.map(row => [row['Report time (UTC)'], Number(row['Share in year'])])).toEqual([
      ['2026-01-01 07:00:00', 7 / 23],
      ['2026-06-01 12:00:00', 1],
      ['2026-12-31 07:00:00', 1],
      ['2027-01-01 08:00:00', 17 / 25],
    ]);
  });

  it('has a CO₂ column whose plain sum is the card’s CO₂', () => {
    const log = buildComplianceLog({log: SPLIT_LOG});

    const co2Tonnes = parseLog(log).reduce(
      (total, row) => total + Number(row['CO₂ in year (t)']),
      0,
    );

    expect(co2Tonnes).toBeCloseTo(log.compliance.dcs.co2Tonnes, 6);
  });

  it('counts nothing of a midnight report whose fuel belongs to the previous year', () => {
    const log = buildLog(
      [{departureTime: '2025-12-30T00:00:00.000Z'}],
      [{reportTime: '2025-12-31T12:00:00.000Z'}, {reportTime: '2026-01-01T00:00:00.000Z'}],
    );

    expect(parseLog(buildComplianceLog({log}))).toMatchObject([
      {'Share in year': '0', 'HFO main engine (t)': '20', 'CO₂ in year (t)': '0'},
    ]);
  });

  it('tells an empty tank from a missing reading', () => {
    const log = buildLog(
      [{}],
      [
        {remainingOnBoard: [{fuelType: 'HFO', tonnes: 0}]},
        {reportTime: '2026-03-03T12:00:00.000Z'},
      ],
    );

    const rows = parseLog(buildComplianceLog({log}));

    expect(rows.map(row => row['HFO remaining on board (t)'])).toEqual(['0', '']);
  });

  it('has columns for a fuel that was bunkered and never burnt', () => {
    const log = buildLog([{}], [{bunkerings: [{fuelType: 'MDO_MGO', tonnes: 80}]}]);

    expect(parseLog(buildComplianceLog({log}))).toMatchObject([{'MDO/MGO bunkered (t)': '80'}]);
  });

  it('names the report’s voyage', () => {
    expect(parseLog(buildComplianceLog())).toMatchObject([
      {
        'Departure port': 'Rotterdam',
        'Departure in EU/EEA': 'Yes',
        'Arrival port': 'Houston',
        'Arrival in EU/EEA': 'No',
        'Arrival time (UTC)': '',
      },
    ]);
  });

  it('keeps the row of a report whose voyage was deleted after the lock', () => {
    expect(parseLog({...buildComplianceLog(), voyages: []})).toMatchObject([
      {'Departure port': '', 'Distance (nm)': '300'},
    ]);
  });

  it('keeps a formula as text and a negative longitude as a number', () => {
    expect(parseLog(buildComplianceLog({vessel: {name: '=1+1'}}))).toMatchObject([
      {Vessel: "'=1+1", Longitude: '-3.25'},
    ]);
  });

  it('says that the year has changed since its lock', () => {
    const state = {...LOCKED_STATE, hasChangedSinceLock: true};

    expect(parseLog(buildComplianceLog({state}))).toMatchObject([
      {'Year status': 'Locked, changed since lock'},
    ]);
  });
});
