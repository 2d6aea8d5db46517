import {aggregateVesselYear} from './aggregateVesselYear.ts';
import type {NoonReportRecord} from '../noonReport/noonReportSchemas.ts';
import {buildConsumption, buildLog} from '../testing/builders.ts';
import type {VoyageRecord} from '../voyage/voyageSchemas.ts';

const DEPARTURE_TIME = '2026-03-01T12:00Z';
const ARRIVAL_TIME = '2026-03-10T12:00Z';

const VOYAGES = {
  'a closed voyage': {arrivalTime: ARRIVAL_TIME},
  'a 12 h voyage': {arrivalTime: '2026-03-02T00:00Z'},
  'an open voyage': {arrivalTime: null},
  'an open voyage without arrivalPort': {arrivalTime: null, arrivalPort: null},
  'a voyage to a bunker stop': {arrivalTime: ARRIVAL_TIME, isArrivalPortOfCall: false},
};

function listLegs(voyage: Partial<VoyageRecord>, reports: Partial<NoonReportRecord>[]) {
  const log = buildLog([{departureTime: DEPARTURE_TIME, ...voyage}], reports);
  return aggregateVesselYear(log, 2026).etsLegs;
}

describe('the ETS leg of a report', () => {
  it.each([
    ['at_sea', '2026-03-02T12:00Z', 'a closed voyage', 'voyage'],
    ['at_sea', '2026-03-11T12:00Z', 'a closed voyage', 'voyage'],
    ['at_berth', '2026-03-20T12:00Z', 'a closed voyage', 'arrival_stay'],
    ['at_berth', '2026-03-02T06:00Z', 'a 12 h voyage', 'arrival_stay'],
    ['at_anchor', '2026-03-10T12:01Z', 'a closed voyage', 'arrival_stay'],
    ['at_anchor', '2026-03-10T12:00Z', 'a closed voyage', 'voyage'],
    ['at_anchor', '2026-03-01T18:00Z', 'a closed voyage', 'voyage'],
    ['at_anchor', '2026-03-20T12:00Z', 'an open voyage', 'voyage'],
    ['at_berth', '2026-03-02T18:00Z', 'a closed voyage', 'departure_stay'],
    ['at_berth', '2026-03-01T18:00Z', 'a 12 h voyage', 'departure_stay'],
    ['at_berth', '2026-03-09T06:00Z', 'a closed voyage', 'arrival_stay'],
    ['at_berth', '2026-03-05T12:00Z', 'an open voyage', 'arrival_stay'],
    ['at_berth', '2026-03-02T18:01Z', 'a closed voyage', 'voyage'],
    ['at_berth', '2026-03-09T05:59Z', 'a closed voyage', 'voyage'],
    ['at_berth', '2026-03-05T12:00Z', 'an open voyage without arrivalPort', 'voyage'],
    ['at_berth', '2026-03-11T12:00Z', 'a voyage to a bunker stop', 'voyage'],
  ] as const)('for %s at %s on %s is %s', (status, reportTime, voyageName, kind) => {
    const legs = listLegs(VOYAGES[voyageName], [{status, reportTime, hoursSteamed: 0}]);

    expect(legs).toMatchObject([{kind}]);
  });

  it('is not departure_stay after the first at_sea report', () => {
    const legs = listLegs({arrivalTime: ARRIVAL_TIME}, [
      {status: 'at_sea', reportTime: '2026-03-01T18:00Z', fuelConsumptions: []},
      {status: 'at_berth', reportTime: '2026-03-02T12:00Z'},
    ]);

    expect(legs).toMatchObject([{kind: 'voyage'}]);
  });

  describe('on the arrival day', () => {
    const mainEngineFuel = buildConsumption(22);
    const auxiliaryFuel = buildConsumption(0.2, 'MDO_MGO', 'auxiliary_engine');
    const fuelConsumptions = [mainEngineFuel, auxiliaryFuel];

    function listArrivalDayLegs(previousReportTime: string, hoursSteamed: number) {
      return listLegs({arrivalTime: ARRIVAL_TIME}, [
        {reportTime: previousReportTime, fuelConsumptions: []},
        {reportTime: '2026-03-10T14:00Z', status: 'at_berth', hoursSteamed, fuelConsumptions},
      ]);
    }

    it('is the voyage for the main engine and the stay for the other consumers', () => {
      expect(listArrivalDayLegs('2026-03-09T14:00Z', 22)).toMatchObject([
        {kind: 'voyage', fuelConsumptions: [mainEngineFuel]},
        {kind: 'arrival_stay', fuelConsumptions: [auxiliaryFuel]},
      ]);
    });

    it.each([
      ['the report logs no hours steamed', '2026-03-09T14:00Z', 0],
      ['a report exists at the arrival time', ARRIVAL_TIME, 1],
      ['the report is not the first after the arrival', '2026-03-10T13:00Z', 1],
    ])('is the stay for all fuel when %s', (_name, previousReportTime, hoursSteamed) => {
      expect(listArrivalDayLegs(previousReportTime, hoursSteamed)).toMatchObject([
        {kind: 'arrival_stay', fuelConsumptions},
      ]);
    });
  });
});
