import {classifyVoyages} from './voyageScope.ts';
import {buildVoyage, generateId, PORTS} from '../testing/builders.ts';
import type {VoyageRecord} from '../voyage/voyageSchemas.ts';

const {cadiz, gibraltar, hamburg, houston, lagos, lasPalmas, rotterdam} = PORTS;

/** Returns the scopes of voyages that depart on consecutive days. */
function listScopes(route: Partial<VoyageRecord>[], year = 2026) {
  const voyages = route.map((overrides, index) =>
    buildVoyage({id: generateId(), departureTime: `${year}-03-0${index + 1}T00:00Z`, ...overrides}),
  );
  return [...classifyVoyages(voyages, year).values()];
}

describe('classifyVoyages', () => {
  it.each([
    ['eu_to_eu', 1, rotterdam, hamburg],
    ['eu_to_non_eu', 0.5, rotterdam, houston],
    ['non_eu_to_eu', 0.5, houston, rotterdam],
    ['non_eu', 0, houston, lagos],
    ['arrival_unknown', 0.5, rotterdam, null],
    ['arrival_unknown', 0, houston, null],
  ])('gives %s with scopeFactor %d', (category, scopeFactor, departurePort, arrivalPort) => {
    expect(listScopes([{departurePort, arrivalPort}])).toMatchObject([
      {voyage: {category, scopeFactor}},
    ]);
  });

  it('reads isEuPort and not countryCode', () => {
    const scopes = listScopes([{arrivalPort: {...houston, isEuPort: true}}]);

    expect(scopes).toMatchObject([{voyage: {category: 'eu_to_eu'}}]);
  });

  it('classifies each stay by its own port', () => {
    expect(listScopes([{departurePort: rotterdam, arrivalPort: houston}])[0]).toMatchObject({
      departure_stay: {category: 'eu_berth', scopeFactor: 1},
      arrival_stay: {category: 'non_eu', scopeFactor: 0},
    });
  });

  describe('with a stop that is no port of call', () => {
    const toStop = {departurePort: rotterdam, arrivalPort: gibraltar, isArrivalPortOfCall: false};
    const fromStop = {departurePort: gibraltar, arrivalPort: lasPalmas};

    it('gives both voyages the scope of the ports of call', () => {
      const voyage = {
        category: 'eu_to_eu',
        startPortOfCall: rotterdam,
        endPortOfCall: lasPalmas,
        hasIntermediateStop: true,
      };

      expect(listScopes([toStop, fromStop])).toMatchObject([{voyage}, {voyage}]);
    });

    it('gives the stay at the stop no scope of its own', () => {
      expect(listScopes([toStop, fromStop])).toMatchObject([
        {arrival_stay: null},
        {departure_stay: null},
      ]);
    });

    it('gives arrival_unknown until the next voyage exists', () => {
      expect(listScopes([toStop])).toMatchObject([{voyage: {category: 'arrival_unknown'}}]);
    });

    it.each([
      ['small_island', null],
      [null, 'small_island'],
    ] as const)('exempts both voyages when they are marked %s and %s', (first, second) => {
      const scopes = listScopes([
        {...toStop, etsExemption: first},
        {...fromStop, etsExemption: second},
      ]);

      expect(scopes.map(({voyage}) => voyage.category)).toEqual(['exempt', 'exempt']);
    });
  });

  describe('with an exempt voyage between two others', () => {
    function listCategories(year: number) {
      const route: Partial<VoyageRecord>[] = [
        {departurePort: rotterdam, arrivalPort: cadiz},
        {departurePort: cadiz, arrivalPort: lasPalmas, etsExemption: 'outermost_region'},
        {departurePort: lasPalmas, arrivalPort: hamburg},
      ];
      return listScopes(route, year).map(scopes =>
        [scopes.departure_stay, scopes.voyage, scopes.arrival_stay].map(scope => scope?.category),
      );
    }

    it('exempts the voyage and the stays at both its ends in 2030', () => {
      expect(listCategories(2030)).toEqual([
        ['eu_berth', 'eu_to_eu', 'exempt'],
        ['exempt', 'exempt', 'exempt'],
        ['exempt', 'eu_to_eu', 'eu_berth'],
      ]);
    });

    it('ignores the exemption in 2031', () => {
      expect(listCategories(2031)).toEqual(new Array(3).fill(['eu_berth', 'eu_to_eu', 'eu_berth']));
    });
  });
});
