import {voyageInputSchema, voyagePatchSchema} from './voyageSchemas.ts';
import {buildVoyage, PORTS} from '../testing/builders.ts';
import {listIssues} from '../testing/listIssues.ts';

describe('voyageInputSchema', () => {
  it('fills in the omitted fields', () => {
    const {id, vesselId, departurePort, departureTime} = buildVoyage();

    expect(voyageInputSchema.parse({id, vesselId, departurePort, departureTime})).toMatchObject({
      arrivalPort: null,
      arrivalTime: null,
      isArrivalPortOfCall: true,
      etsExemption: null,
    });
  });

  it.each([
    [
      {arrivalTime: '2026-03-09T12:00:00Z', arrivalPort: null},
      'arrivalPort: arrival_port_required',
    ],
    [{arrivalTime: '2026-03-01T12:00:00Z'}, 'arrivalTime: arrival_before_departure'],
    [{arrivalTime: '2026-03-01T13:00:00+02:00'}, 'arrivalTime: arrival_before_departure'],
    [{arrivalTime: '9999-01-01T00:00:00Z'}, 'arrivalTime: time_in_future'],
    [{arrivalTime: 'tomorrow'}, 'arrivalTime: invalid_format'],
    [{departureTime: '9999-01-01T00:00:00Z'}, 'departureTime: time_in_future'],
    [{departureTime: '', arrivalTime: '2026-03-09T12:00:00Z'}, 'departureTime: invalid_format'],
    [{departurePort: {...PORTS.lagos, name: ''}}, 'departurePort.name: too_small'],
  ])('rejects %j', (fields, expectedIssue) => {
    const voyage = buildVoyage({departureTime: '2026-03-01T12:00:00Z', ...fields});

    expect(listIssues(voyageInputSchema, voyage)).toEqual([expectedIssue]);
  });
});

describe('voyagePatchSchema', () => {
  it('adds no default for an omitted field', () => {
    expect(voyagePatchSchema.parse({version: 2})).toEqual({version: 2});
  });
});
