import type {Role} from '../../../core/permissions/permissions';
import type {Member} from '../../api/generated';

export type MemberAccess = Pick<Member, 'role' | 'vesselIds'>;

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Manages vessels, people, tables and locks',
  officer: 'Files reports and voyages for chosen vessels',
  viewer: 'Reads reports and results, and changes nothing',
};

const MAX_NAMED_VESSEL_COUNT = 2;

/** "Aurora Bay, Baltic Tern", or "Aurora Bay and 3 more". */
export function formatAssignedVessels(
  vesselIds: readonly string[],
  vesselNamesById: ReadonlyMap<string, string>,
): string {
  const names = vesselIds.flatMap(id => vesselNamesById.get(id) ?? []).sort();
  if (names.length === 0) {
    return 'No vessel assigned';
  }
  return names.length > MAX_NAMED_VESSEL_COUNT
    ? `${names[0]} and ${names.length - 1} more`
    : names.join(', ');
}

/** Omits the unchanged fields, so that a save keeps another admin's change to them. */
export function buildAccessPatch(before: MemberAccess, after: MemberAccess): Partial<MemberAccess> {
  return {
    ...(after.role !== before.role && {role: after.role}),
    ...(after.vesselIds.join() !== before.vesselIds.join() && {vesselIds: after.vesselIds}),
  };
}
