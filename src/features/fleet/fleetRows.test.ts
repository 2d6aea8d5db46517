import {buildFleetRows} from './fleetRows';

const VESSELS = [
  {id: 'aurora', name: 'Aurora Bay', imoNumber: '9074729', isArchived: false},
  {id: 'tromso', name: 'Tromsø Étoile', imoNumber: '9312456', isArchived: false},
  {id: 'oslo', name: 'Oslo Carrier', imoNumber: '9456783', isArchived: true},
];

function listVesselIds(view) {
  const user = {userId: 'user', role: 'admin', vesselIds: []};
  return buildFleetRows(VESSELS, {user, query: '', isArchiveOpen: false, ...view})
    .filter(row => row.kind === 'vessel')
    .map(row => row.vessel.id);
}

describe('buildFleetRows', () => {
  it('omits archived vessels by default', () => {
    expect(listVesselIds({})).toEqual(['aurora', 'tromso']);
  });

  it('puts an officer’s own vessels first', () => {
    const user = {userId: 'user', role: 'officer', vesselIds: ['tromso']};

    expect(listVesselIds({user})).toEqual(['tromso', 'aurora']);
  });

  it.each([
    ['tromso etoile', 'tromso'],
    ['imo 907 4729', 'aurora'],
    [' OSLO ', 'oslo'],
  ])('matches the query %j to %s', (query, expectedId) => {
    expect(listVesselIds({query})).toEqual([expectedId]);
  });
});
