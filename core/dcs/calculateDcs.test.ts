import {buildConsumption, buildLog, buildVessel} from '../testing/builders.ts';
import {calculateResult, DEFAULT_TABLES} from '../testing/calculateResult.ts';

const log = buildLog(
  [{}],
  [
    {
      reportTime: '2026-03-02T12:00:00Z',
      status: 'at_sea',
      distanceNm: 300,
      hoursSteamed: 24,
      cargoTonnes: 50_000,
      fuelConsumptions: [buildConsumption(24), buildConsumption(2, 'MDO_MGO', 'auxiliary_engine')],
    },
    {
      reportTime: '2026-03-03T12:00:00Z',
      status: 'at_anchor',
      distanceNm: 12,
      hoursSteamed: 2,
      cargoTonnes: 50_000,
      fuelConsumptions: [
        buildConsumption(1, 'MDO_MGO'),
        buildConsumption(2, 'MDO_MGO', 'auxiliary_engine'),
        buildConsumption(0.5, 'MDO_MGO', 'boiler'),
      ],
    },
    {
      reportTime: '2026-03-04T12:00:00Z',
      status: 'at_berth',
      distanceNm: 0,
      hoursSteamed: 0,
      cargoTonnes: 0,
      shorePowerKwh: 1200,
      fuelConsumptions: [buildConsumption(1.5, 'MDO_MGO', 'auxiliary_engine')],
    },
    {
      reportTime: '2026-03-05T12:00:00Z',
      status: 'at_sea',
      distanceNm: 280,
      hoursSteamed: 22,
      cargoTonnes: 0,
      fuelConsumptions: [buildConsumption(19)],
    },
  ],
);

describe('calculateDcs', () => {
  it.each([
    ['fuelTonnes', 50],
    ['co2Tonnes', 156.344],
    ['distanceNm', 592],
    ['distanceUnderWayNm', 580],
    ['distanceNotUnderWayNm', 12],
    ['hoursUnderWay', 46],
    ['ladenDistanceNm', 312],
    ['transportWorkTonneNm', 15_600_000],
    ['shorePowerKwh', 1200],
    ['reportedDayCount', 4],
    ['dueDate', '2027-03-31'],
  ])('gives %s %p for four days at sea, at anchor and at berth', (field, expected) => {
    expect(calculateResult(log, 2026).dcs).toHaveProperty(field, expected);
  });

  it('totals each fuel', () => {
    expect(calculateResult(log, 2026).dcs.fuels).toMatchObject([
      {fuelType: 'HFO', tonnes: 43, notUnderWayTonnes: 0, co2Tonnes: 133.902},
      {fuelType: 'MDO_MGO', tonnes: 7, notUnderWayTonnes: 5, co2Tonnes: 22.442},
    ]);
  });

  it('splits a fuel by consumer', () => {
    expect(calculateResult(log, 2026).dcs.fuels[1]?.consumers).toEqual([
      {consumer: 'main_engine', tonnes: 1, notUnderWayTonnes: 1},
      {consumer: 'auxiliary_engine', tonnes: 5.5, notUnderWayTonnes: 3.5},
      {consumer: 'boiler', tonnes: 0.5, notUnderWayTonnes: 0.5},
    ]);
  });

  it("applies the company's factor and names its version", () => {
    const factors = DEFAULT_TABLES.factors.map(factor => ({...factor, co2Factor: 3, version: 2}));

    const {dcs} = calculateResult(log, 2026, {tables: {...DEFAULT_TABLES, factors}});

    expect(dcs.fuels[0]).toMatchObject({co2Factor: 3, factorVersion: 2, co2Tonnes: 129});
  });

  it.each([
    [false, 4999],
    [true, 5000],
  ])('returns isInScope %s with the totals when grossTonnage is %d', (isInScope, grossTonnage) => {
    const {dcs} = calculateResult(log, 2026, {vessel: buildVessel({grossTonnage})});

    expect(dcs).toMatchObject({isInScope, co2Tonnes: 156.344});
  });

  it.each([
    [2026, '2026-03-05T12:00:00Z', 64],
    [2026, '2027-02-01T00:00:00Z', 365],
    [2024, '2027-02-01T00:00:00Z', 366],
    [2028, '2027-02-01T00:00:00Z', 0],
  ])('counts the days of %d up to %s as %d', (year, calculatedAt, dayCount) => {
    expect(calculateResult(log, year, {calculatedAt}).dcs.elapsedDayCount).toBe(dayCount);
  });

  it('counts tomorrow as elapsed when it already has a report', () => {
    const earlyLog = buildLog([{}], [{reportTime: '2026-03-03T00:15:00Z'}]);

    const {dcs} = calculateResult(earlyLog, 2026, {calculatedAt: '2026-03-02T23:30:00Z'});

    expect(dcs.elapsedDayCount).toBe(31 + 28 + 3);
  });

  it.each([
    [false, '2026-12-31T23:00:00Z'],
    [true, '2027-01-01T00:00:00Z'],
    [true, '2027-01-01T12:00:00Z'],
    [false, '2027-01-02T12:00:00Z'],
  ])('returns isYearEndCovered %s when 31 December 12:00 precedes %s', (expected, reportTime) => {
    const yearEndLog = buildLog([{}], [{reportTime: '2026-12-31T12:00:00Z'}, {reportTime}]);

    expect(calculateResult(yearEndLog, 2026).dcs.isYearEndCovered).toBe(expected);
  });
});
