import type {Invite, Member, Vessel} from '../../api/generated';
import {ROLE_LABELS} from '../../utils/labels';
import {formatCount} from '../../utils/numberFormat';
import {matchesSearch} from '../../utils/textSearch';

type TeamEntry =
  {kind: 'invite'; key: string; invite: Invite} | {kind: 'member'; key: string; member: Member};

export type TeamRow =
  {kind: 'header'; key: string; title: string} | (TeamEntry & {isFirst: boolean; isLast: boolean});

export interface Team {
  members: readonly Member[];
  invites: readonly Invite[];
  vessels: readonly Pick<Vessel, 'id' | 'name'>[];
}

function buildSection(noun: string, entries: TeamEntry[]): TeamRow[] {
  const rows = entries.map((entry, index) => ({
    ...entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  const title = formatCount(rows.length, noun);
  return rows.length > 0 ? [{kind: 'header', key: noun, title}, ...rows] : [];
}

/** Open invites, then members. `query` matches a name, email, rank, role or assigned vessel. */
export function buildTeamRows({members, invites, vessels}: Team, query: string): TeamRow[] {
  const matchingVesselIds = new Set(
    vessels.filter(({name}) => matchesSearch(name, query)).map(({id}) => id),
  );
  const matchesAccess = ({role, vesselIds}: Member | Invite): boolean =>
    matchesSearch(ROLE_LABELS[role], query) || vesselIds.some(id => matchingVesselIds.has(id));
  const matchesPerson = ({displayName, email, rank}: Member): boolean =>
    matchesSearch([displayName, email, rank].join(' '), query);

  return [
    ...buildSection(
      'open invite',
      invites.filter(matchesAccess).map(invite => ({kind: 'invite', key: invite.code, invite})),
    ),
    ...buildSection(
      'member',
      members
        .filter(member => matchesAccess(member) || matchesPerson(member))
        .map(member => ({kind: 'member', key: member.userId, member})),
    ),
  ];
}
