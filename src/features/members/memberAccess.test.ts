import {buildAccessPatch, formatAssignedVessels} from './memberAccess';

describe('formatAssignedVessels', () => {
  const vesselNamesById = new Map([
    ['a', 'Aurora Bay'],
    ['b', 'Baltic Tern'],
    ['c', 'Cape Lindesnes'],
  ]);

  it.each([
    [[], 'No vessel assigned'],
    [['b', 'a'], 'Aurora Bay, Baltic Tern'],
    [['a', 'b', 'c'], 'Aurora Bay and 2 more'],
    [['a', 'deleted'], 'Aurora Bay'],
  ])('formats vesselIds %j as "%s"', (vesselIds, expected) => {
    expect(formatAssignedVessels(vesselIds, vesselNamesById)).toBe(expected);
  });
});

describe('buildAccessPatch', () => {
  const before = {role: 'officer' as const, vesselIds: ['a']};

  it('omits an unchanged role', () => {
    expect(buildAccessPatch(before, {...before, vesselIds: []})).toStrictEqual({vesselIds: []});
  });

  it('omits unchanged vesselIds', () => {
    expect(buildAccessPatch(before, {...before, role: 'viewer'})).toStrictEqual({role: 'viewer'});
  });
});
