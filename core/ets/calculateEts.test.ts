import type {FuelConsumption} from '../noonReport/noonReportSchemas.ts';
import {buildConsumption, buildLog, buildVessel, PORTS} from '../testing/builders.ts';
import {calculateResult} from '../testing/calculateResult.ts';
import type {VesselParticulars} from '../vessel/vesselSchemas.ts';
import type {Port} from '../voyage/voyageSchemas.ts';

const {gibraltar, hamburg, houston, lagos, lasPalmas, rotterdam, singapore} = PORTS;

function buildHfoForCo2(co2Tonnes: number) {
  return [buildConsumption(co2Tonnes / 3.114)];
}

interface VoyageCase {
  year?: number;
  arrivalPort?: Port | null;
  fuelConsumptions?: FuelConsumption[];
  vessel?: Partial<VesselParticulars>;
}

/** One voyage from Rotterdam; by default to Hamburg in 2026, with 1,000 t of CO₂ from HFO. */
function calculateVoyageEts({
  year = 2026,
  arrivalPort = hamburg,
  fuelConsumptions = buildHfoForCo2(1000),
  vessel,
}: VoyageCase) {
  const log = buildLog(
    [{departurePort: rotterdam, departureTime: `${year}-03-01T12:00Z`, arrivalPort}],
    [{reportTime: `${year}-03-02T12:00Z`, fuelConsumptions}],
  );
  return calculateResult(log, year, {vessel: buildVessel(vessel)}).ets;
}

describe('ETS allowances', () => {
  const lng = [buildConsumption(1000, 'LNG')];

  it.each<[string, VoyageCase, object]>([
    [
      'EU to non-EU in 2025',
      {year: 2025, arrivalPort: houston},
      {
        inScopeCo2Tonnes: expect.closeTo(500, 6),
        taxableTonnes: expect.closeTo(350, 6),
        allowanceTonnes: expect.closeTo(350, 6),
      },
    ],
    ['EU to EU in 2024', {year: 2024}, {phaseInFactor: 0.4, taxableTonnes: expect.closeTo(400, 6)}],
    [
      'EU to EU in 2026',
      {},
      {
        taxableTonnes: expect.closeTo(1000, 6),
        ch4N2oCo2eTonnes: expect.closeTo(15.77, 2),
        allowanceTonnes: expect.closeTo(1015.77, 2),
      },
    ],
    [
      'EU to EU in 2026 with ice class IA',
      {vessel: {iceClass: 'ia'}},
      {taxableTonnes: expect.closeTo(1000, 6), allowanceTonnes: expect.closeTo(964.98, 2)},
    ],
    // 969 × 2.75 + 28 × 31 + 265 × 969 × 0.00011
    [
      '1,000 t of LNG in 2026',
      {fuelConsumptions: lng},
      {taxableTonnes: 2750, allowanceTonnes: 3560.99635},
    ],
    [
      '1,000 t of LNG in 2025',
      {year: 2025, fuelConsumptions: lng},
      {taxableTonnes: 1925, ch4N2oCo2eTonnes: 0, allowanceTonnes: 1865.325},
    ],
  ])('calculates %s', (_name, voyageCase, expected) => {
    expect(calculateVoyageEts(voyageCase)).toMatchObject(expected);
  });

  it.each([
    ['main_engine', 2],
    ['auxiliary_engine', 26],
    ['boiler', 0],
    ['other', 0],
  ] as const)('counts the slip of 1,000 t of LNG in %s as %d t', (consumer, slippedTonnes) => {
    const ets = calculateVoyageEts({
      vessel: {mainEngineMethaneSlipPercent: 0.2, auxiliaryEngineMethaneSlipPercent: 2.6},
      fuelConsumptions: [buildConsumption(1000, 'LNG', consumer)],
    });

    expect(ets.unburntLngCo2Tonnes).toBe(slippedTonnes * 2.75);
  });

  it.each([
    ['ia_super', 2030, 50.79],
    ['ia_super', 2031, 0],
    ['ib', 2026, 0],
    ['ic', 2026, 0],
  ] as const)('gives ice class %s in %d a deduction of %d t', (iceClass, year, expectedTonnes) => {
    const ets = calculateVoyageEts({year, vessel: {iceClass}});

    expect(ets.iceClassDeductionTonnes).toBeCloseTo(expectedTonnes, 2);
  });

  it.each([
    ['under_5000_gt', {vessel: {grossTonnage: 4999}}],
    ['before_2024', {year: 2023}],
  ])('sets every taxable figure to 0 when %s', (outOfScopeReason, voyageCase) => {
    expect(calculateVoyageEts({...voyageCase, fuelConsumptions: lng})).toMatchObject({
      isInScope: false,
      outOfScopeReason,
      inScopeCo2Tonnes: 0,
      taxableTonnes: 0,
      ch4N2oCo2eTonnes: 0,
      unburntLngCo2Tonnes: 0,
      allowanceTonnes: 0,
      categories: [{category: 'eu_to_eu', co2Tonnes: 2750, inScopeCo2Tonnes: 0}],
    });
  });

  it('returns isInScope true when grossTonnage is 5000', () => {
    expect(calculateVoyageEts({vessel: {grossTonnage: 5000}}).isInScope).toBe(true);
  });

  it.each([
    [true, null],
    [false, hamburg],
  ])('returns isProvisional %s for an open voyage to %j', (expected, arrivalPort) => {
    expect(calculateVoyageEts({arrivalPort}).isProvisional).toBe(expected);
  });

  it('sets surrenderDate to 30 September of the next year', () => {
    expect(calculateVoyageEts({year: 2025}).surrenderDate).toBe('2026-09-30');
  });
});

describe('ETS scope of a route', () => {
  const arrivalTime = '2026-03-10T10:00Z';
  const inboundVoyage = {departurePort: houston, arrivalPort: rotterdam, arrivalTime};

  function buildBunkerStopVoyages(startPort: Port, stopPort: Port, endPort: Port) {
    return [
      {departurePort: startPort, arrivalPort: stopPort, arrivalTime, isArrivalPortOfCall: false},
      {departurePort: stopPort, departureTime: '2026-03-12T00:00Z', arrivalPort: endPort},
    ];
  }

  it('counts half of Singapore to Rotterdam across a bunker stop in Gibraltar', () => {
    const log = buildLog(buildBunkerStopVoyages(singapore, gibraltar, rotterdam), [
      {reportTime: '2026-03-09T12:00Z', fuelConsumptions: buildHfoForCo2(3000)},
      {reportTime: '2026-03-13T12:00Z', fuelConsumptions: buildHfoForCo2(500)},
    ]);

    expect(calculateResult(log, 2026).ets.inScopeCo2Tonnes).toBeCloseTo(1750, 6);
  });

  it('counts nothing of Houston to Lagos across a bunker stop in Las Palmas', () => {
    const log = buildLog(buildBunkerStopVoyages(houston, lasPalmas, lagos), [
      {reportTime: arrivalTime},
      {reportTime: '2026-03-11T12:00Z', status: 'at_berth', hoursSteamed: 0},
      {reportTime: '2026-03-13T12:00Z'},
    ]);

    expect(calculateResult(log, 2026).ets.inScopeCo2Tonnes).toBe(0);
  });

  it.each([
    ['before', 4.809, '2026-03-09T12:00Z'],
    ['after', 9.618, '2026-03-11T12:00Z'],
  ])('counts 3 t of MDO/MGO at anchor %s an EU arrival as %d t', (_name, expected, reportTime) => {
    const fuelConsumptions = [buildConsumption(3, 'MDO_MGO', 'auxiliary_engine')];
    const log = buildLog([inboundVoyage], [{reportTime, status: 'at_anchor', fuelConsumptions}]);

    expect(calculateResult(log, 2026).ets.inScopeCo2Tonnes).toBe(expected);
  });

  it('counts nothing at berth in Houston after a voyage from Rotterdam', () => {
    const log = buildLog(
      [{departurePort: rotterdam, arrivalPort: houston, arrivalTime}],
      [{reportTime: '2026-03-11T12:00Z', status: 'at_berth', hoursSteamed: 0}],
    );

    expect(calculateResult(log, 2026).ets.inScopeCo2Tonnes).toBe(0);
  });

  describe('with 22 h steamed on the berth report of the arrival day', () => {
    const fuelConsumptions = [
      buildConsumption(22),
      buildConsumption(0.2, 'MDO_MGO', 'auxiliary_engine'),
    ];
    const log = buildLog(
      [inboundVoyage],
      [{reportTime: '2026-03-10T12:00Z', status: 'at_berth', hoursSteamed: 22, fuelConsumptions}],
    );

    it('counts half of the main engine and all of the auxiliary engine', () => {
      expect(calculateResult(log, 2026).ets.inScopeCo2Tonnes).toBe(34.8952);
    });

    it('reports missing_arrival_report with the arrivalTime', () => {
      expect(calculateResult(log, 2026).findings).toMatchObject([
        {kind: 'missing_arrival_report', arrivalTime},
      ]);
    });
  });

  it.each([
    [2025, 280],
    [2026, 600],
  ])('applies the phase-in of %d to its part of a voyage across New Year', (year, expected) => {
    // 10 of the 25 h, and so 400 of the 1,000 t, lie in 2025.
    const log = buildLog(
      [{departurePort: rotterdam, departureTime: '2025-12-31T00:00Z', arrivalPort: hamburg}],
      [
        {reportTime: '2025-12-31T14:00Z', fuelConsumptions: []},
        {reportTime: '2026-01-01T15:00Z', fuelConsumptions: buildHfoForCo2(1000)},
      ],
    );

    expect(calculateResult(log, year).ets.taxableTonnes).toBeCloseTo(expected, 6);
  });
});
