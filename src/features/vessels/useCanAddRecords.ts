import {canReportForVessel} from '../../../core/permissions/permissions';
import type {Vessel} from '../../api/generated';
import {useCurrentUser} from '../session/sessionContext';

/** Returns whether to offer a new voyage or noon report for `vessel`. */
export function useCanAddRecords(vessel: Vessel | undefined): boolean {
  const user = useCurrentUser();
  return vessel !== undefined && !vessel.isArchived && canReportForVessel(user, vessel.id);
}
