import {ApiError} from './api-error.ts';
import {
  type Actor,
  canManageCompany,
  canReportForVessel,
  type Role,
} from '../../../core/permissions/permissions.ts';

/** The user behind an access token, as read from the database for the current request. */
export interface SessionUser {
  sessionId: string;
  userId: string;
  email: string;
  displayName: string;
  rank: string | null;
  membership: {companyId: string; companyName: string; role: Role; vesselIds: string[]} | null;
}

export interface CompanyActor extends Actor {
  companyId: string;
}

export type Author = Pick<CompanyActor, 'companyId' | 'userId'>;

export function getCompanyActor({
  userId,
  membership,
}: Omit<SessionUser, 'sessionId'>): CompanyActor {
  if (!membership) {
    throw new ApiError('forbidden', `user ${userId} is not a member of a company`);
  }
  const {companyId, role, vesselIds} = membership;
  return {userId, companyId, role, vesselIds};
}

export function assertCanManageCompany(actor: Actor): void {
  if (!canManageCompany(actor)) {
    throw new ApiError('forbidden', `role must be admin, received ${actor.role}`);
  }
}

export function assertCanReportForVessel(actor: Actor, vesselId: string): void {
  if (!canReportForVessel(actor, vesselId)) {
    throw new ApiError('forbidden', `user ${actor.userId} cannot report for vessel ${vesselId}`);
  }
}
