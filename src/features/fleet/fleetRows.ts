import type {Actor} from '../../../core/permissions/permissions';
import {normalizeImoNumber} from '../../../core/vessel/imoNumber';
import type {Vessel} from '../../api/generated';
import {formatCount} from '../../utils/numberFormat';
import {matchesSearch} from '../../utils/textSearch';

export type FleetRow =
  | {kind: 'header'; key: string; title: string}
  | {kind: 'vessel'; key: string; vessel: Vessel}
  | {kind: 'archiveToggle'; key: string; vesselCount: number};

function matchesVessel(vessel: Vessel, query: string): boolean {
  return vessel.imoNumber.includes(normalizeImoNumber(query)) || matchesSearch(vessel.name, query);
}

function buildSection(title: string, vessels: Vessel[]): FleetRow[] {
  const rows = vessels.map((vessel): FleetRow => ({kind: 'vessel', key: vessel.id, vessel}));
  return rows.length > 0 ? [{kind: 'header', key: title, title}, ...rows] : [];
}

interface FleetView {
  user: Actor;
  query: string;
  isArchiveOpen: boolean;
}

/** An officer's own vessels come first. Archived vessels show on request, and in a search. */
export function buildFleetRows(vessels: readonly Vessel[], view: FleetView): FleetRow[] {
  const {user, query, isArchiveOpen} = view;
  const matches = vessels.filter(vessel => matchesVessel(vessel, query));
  const isOwn = ({id}: Vessel): boolean => user.role === 'officer' && user.vesselIds.includes(id);
  const ownVessels = matches.filter(vessel => !vessel.isArchived && isOwn(vessel));
  const otherVessels = matches.filter(vessel => !vessel.isArchived && !isOwn(vessel));
  const archivedVessels = matches.filter(vessel => vessel.isArchived);
  const isSearching = query.trim() !== '';

  const otherNoun = ownVessels.length > 0 ? 'other vessel' : 'vessel';
  const rows = [
    ...buildSection('Your vessels', ownVessels),
    ...buildSection(formatCount(otherVessels.length, otherNoun), otherVessels),
  ];
  if (archivedVessels.length > 0 && !isSearching) {
    rows.push({kind: 'archiveToggle', key: 'archiveToggle', vesselCount: archivedVessels.length});
  }
  return isSearching || isArchiveOpen
    ? [...rows, ...buildSection('Archived', archivedVessels)]
    : rows;
}
