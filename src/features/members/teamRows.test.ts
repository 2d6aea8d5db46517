import {buildTeamRows, type Team} from './teamRows';

const team: Team = {
  vessels: [{id: 'aurora', name: 'Aurora Bay'}],
  invites: [{code: 'ABCD2345', role: 'viewer', vesselIds: [], expiresAt: '2027-01-15T12:00:00Z'}],
  members: [
    {
      userId: 'ada',
      displayName: 'Ada Sørlie',
      email: 'office@example.test',
      rank: null,
      role: 'admin',
      vesselIds: [],
    },
    {
      userId: 'omar',
      displayName: 'Omar Haddad',
      email: 'omar@example.test',
      rank: 'Master',
      role: 'officer',
      vesselIds: ['aurora'],
    },
  ],
};

it('lists open invites before members when query is empty', () => {
  const keys = buildTeamRows(team, '').map(row => row.key);

  expect(keys).toEqual(['open invite', 'ABCD2345', 'member', 'ada', 'omar']);
});

it.each([
  ['name', 'sorlie', 'ada'],
  ['email', 'office@', 'ada'],
  ['rank', 'master', 'omar'],
  ['role', 'Officer', 'omar'],
  ['vessel', 'aurora', 'omar'],
])('finds a member by %s', (_field, query, expectedUserId) => {
  expect(buildTeamRows(team, query).map(row => row.key)).toEqual(['member', expectedUserId]);
});
