import {explainLegShare} from './legTexts';
import {buildLog, PORTS} from '../../../../core/testing/builders';
import {calculateResult} from '../../../../core/testing/calculateResult';

const ARRIVAL_TIME = '2026-03-05T06:00:00.000Z';
const BERTH_REPORT = {
  reportTime: '2026-03-06T12:00:00.000Z',
  status: 'at_berth',
  hoursSteamed: 0,
} as const;

function listReasons(...logArguments: Parameters<typeof buildLog>) {
  return calculateResult(buildLog(...logArguments), 2026).ets.voyages.map(explainLegShare);
}

describe('explainLegShare', () => {
  it.each([
    ['rotterdam', 'hamburg', 'Between two EU/EEA ports, so all of it counts.'],
    ['rotterdam', 'houston', 'Leaves the EU/EEA, so half counts.'],
    ['houston', 'rotterdam', 'Enters the EU/EEA, so half counts.'],
    ['houston', 'lagos', 'Starts and ends outside the EU/EEA, so none counts.'],
  ] as const)('explains a voyage from %s to %s', (departure, arrival, expectedReason) => {
    const voyage = {departurePort: PORTS[departure], arrivalPort: PORTS[arrival]};

    expect(listReasons([voyage], [{}])).toEqual([expectedReason]);
  });

  it.each([
    ['rotterdam', 'No port of call after Rotterdam yet, so half counts for now.'],
    ['houston', 'No port of call after Houston yet, so none counts for now.'],
  ] as const)('explains a voyage from %s with no arrivalPort', (departure, expectedReason) => {
    const voyage = {departurePort: PORTS[departure], arrivalPort: null};

    expect(listReasons([voyage], [{}])).toEqual([expectedReason]);
  });

  it('names the ports of call on both sides of a bunker stop', () => {
    const voyages = [
      {
        departurePort: PORTS.houston,
        arrivalPort: PORTS.lasPalmas,
        arrivalTime: ARRIVAL_TIME,
        isArrivalPortOfCall: false,
      },
      {departurePort: PORTS.lasPalmas, departureTime: ARRIVAL_TIME, arrivalPort: PORTS.lagos},
    ];

    expect(listReasons(voyages, [{}])).toEqual([
      'Part of Houston → Lagos, with no port of call in between. Starts and ends outside the EU/EEA, so none counts.',
    ]);
  });

  it.each([
    ['hamburg', 'In an EU/EEA port, so all of it counts.'],
    ['houston', 'In a port outside the EU/EEA, so none counts.'],
  ] as const)('explains a stay in %s', (arrival, expectedReason) => {
    const voyage = {arrivalPort: PORTS[arrival], arrivalTime: ARRIVAL_TIME};

    expect(listReasons([voyage], [BERTH_REPORT])).toEqual([expectedReason]);
  });

  it('names the exemption of a voyage and of its port stay', () => {
    const voyage = {
      arrivalPort: PORTS.lasPalmas,
      arrivalTime: ARRIVAL_TIME,
      etsExemption: 'outermost_region',
    } as const;

    expect(listReasons([voyage], [{}, BERTH_REPORT])).toEqual([
      'Marked as an exempt outermost-region route, so none counts.',
      'A port stay on an exempt outermost-region route, so none counts.',
    ]);
  });
});
