import type {FindingKind} from './findingSchemas.ts';
import {collectReportFindings} from './findings.ts';
import type {NoonReportRecord} from './noonReportSchemas.ts';
import {buildConsumption, buildReport, buildVoyage, generateId} from '../testing/builders.ts';
import type {VoyageRecord} from '../voyage/voyageSchemas.ts';

interface Overrides {
  report?: Partial<NoonReportRecord>;
  previous?: Partial<NoonReportRecord>;
  voyage?: Partial<VoyageRecord>;
}

/** By default the report covers 1 March 12:00 to 2 March 12:00: 24 h, 300 nm and 20 t of HFO. */
function collectFindings({report, previous, voyage}: Overrides) {
  return collectReportFindings({
    report: buildReport(report),
    previousReport: buildReport({reportTime: '2026-03-01T12:00:00Z', ...previous}),
    voyage: buildVoyage(voyage),
  });
}

function buildHfoQuantities(tonnes: number) {
  return [{fuelType: 'HFO', tonnes}];
}

const THRESHOLDS: {kind: FindingKind; at: Overrides; past: Overrides; figures: object}[] = [
  {
    kind: 'report_gap',
    at: {report: {reportTime: '2026-03-02T18:00:00Z'}},
    past: {report: {reportTime: '2026-03-02T18:00:36Z'}},
    figures: {gapHours: 30.01, previousReportTime: '2026-03-01T12:00:00Z'},
  },
  {
    kind: 'fuel_imbalance',
    at: {
      previous: {remainingOnBoard: buildHfoQuantities(500)},
      report: {
        remainingOnBoard: buildHfoQuantities(480),
        fuelConsumptions: [buildConsumption(20.4)],
      },
    },
    past: {
      previous: {remainingOnBoard: buildHfoQuantities(500)},
      report: {
        remainingOnBoard: buildHfoQuantities(480),
        fuelConsumptions: [buildConsumption(20.401)],
      },
    },
    figures: {fuelType: 'HFO', expectedTonnes: 20, reportedTonnes: 20.401, differenceTonnes: 0.401},
  },
  {
    kind: 'missing_delivery_note',
    at: {report: {bunkerings: buildHfoQuantities(0)}},
    past: {report: {bunkerings: buildHfoQuantities(0.001)}},
    figures: {bunkerings: buildHfoQuantities(0.001)},
  },
  {
    kind: 'hours_exceed_period',
    at: {report: {hoursSteamed: 24.1}},
    past: {report: {hoursSteamed: 24.101}},
    figures: {hoursSteamed: 24.101, periodHours: 24},
  },
  {
    kind: 'implausible_speed',
    at: {report: {distanceNm: 31.5, hoursSteamed: 0.7}},
    past: {report: {distanceNm: 31.501, hoursSteamed: 0.7}},
    figures: {distanceNm: 31.501, hoursSteamed: 0.7},
  },
  {
    // The limit for 300 nm is 350 nm, or 5.8294° of latitude.
    kind: 'position_discontinuity',
    at: {previous: {latitude: 0}, report: {latitude: 5.829}},
    past: {previous: {latitude: 0}, report: {latitude: 5.83}},
    figures: {distanceNm: 300, greatCircleNm: expect.closeTo(350.036, 2)},
  },
  {
    kind: 'no_fuel_under_way',
    at: {report: {fuelConsumptions: [buildConsumption(0.001)]}},
    past: {report: {fuelConsumptions: [buildConsumption(0)]}},
    figures: {distanceNm: 300},
  },
  {
    kind: 'missing_arrival_report',
    at: {report: {status: 'at_anchor', distanceNm: 70, hoursSteamed: 6}},
    past: {report: {status: 'at_anchor', distanceNm: 70, hoursSteamed: 6.001}},
    figures: {hoursSteamed: 6.001, arrivalTime: null},
  },
  {
    kind: 'missing_departure_report',
    at: {voyage: {departureTime: '2026-03-01T18:00:00Z'}},
    past: {voyage: {departureTime: '2026-03-01T18:00:01Z'}},
    figures: {departureTime: '2026-03-01T18:00:01Z'},
  },
  {
    kind: 'at_sea_after_arrival',
    at: {voyage: {arrivalTime: '2026-03-02T12:00:00Z'}},
    past: {voyage: {arrivalTime: '2026-03-02T11:59:59Z'}},
    figures: {arrivalTime: '2026-03-02T11:59:59Z'},
  },
];

describe('collectReportFindings', () => {
  describe.each(THRESHOLDS)('$kind', ({kind, at, past, figures}) => {
    it('is absent at its threshold', () => {
      expect(collectFindings(at)).toEqual([]);
    });

    it('is reported with its figures past its threshold', () => {
      expect(collectFindings(past)).toMatchObject([{kind, ...figures}]);
    });
  });

  it.each<[string, FindingKind[], Partial<NoonReportRecord>]>([
    ['bunkering with a photo', [], {bunkerings: buildHfoQuantities(800), photoIds: [generateId()]}],
    ['distance at sea with no hours', ['implausible_speed'], {distanceNm: 2, hoursSteamed: 0}],
    ['distance at anchor with no hours', [], {status: 'at_anchor', distanceNm: 2, hoursSteamed: 0}],
    ['no distance and no fuel at sea', [], {distanceNm: 0, hoursSteamed: 0, fuelConsumptions: []}],
    ['24 h steamed at berth', ['missing_arrival_report'], {status: 'at_berth'}],
    ['a wrong hemisphere', ['position_discontinuity'], {latitude: -49.5}],
  ])('gives %s the findings %j', (_name, expectedKinds, report) => {
    expect(collectFindings({report}).map(({kind}) => kind)).toEqual(expectedKinds);
  });

  it('skips the checks that need a period after a gap', () => {
    const previous = {reportTime: '2026-02-20T12:00:00Z', latitude: -30};

    expect(collectFindings({previous})).toMatchObject([{kind: 'report_gap'}]);
  });

  it('reports no gap for the first report', () => {
    const report = buildReport({reportTime: '2026-03-09T12:00:00Z'});
    const input = {report, previousReport: undefined, voyage: buildVoyage()};

    expect(collectReportFindings(input)).toEqual([]);
  });

  it('reports one fuel_imbalance for each fuel, in fuel order', () => {
    const findings = collectFindings({
      previous: {remainingOnBoard: [{fuelType: 'LNG', tonnes: 90}, ...buildHfoQuantities(500)]},
      report: {remainingOnBoard: [{fuelType: 'LNG', tonnes: 80}, ...buildHfoQuantities(475)]},
    });

    expect(findings).toMatchObject([
      {fuelType: 'HFO', differenceTonnes: -5},
      {fuelType: 'LNG', differenceTonnes: -10},
    ]);
  });

  it('names the report and the voyage in a finding', () => {
    const report = buildReport({fuelConsumptions: []});

    expect(collectFindings({report})).toMatchObject([
      {noonReportId: report.id, voyageId: report.voyageId, reportTime: report.reportTime},
    ]);
  });
});
