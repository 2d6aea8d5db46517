import {addHours, isBefore} from '../common/time.ts';

export const ROLES = ['admin', 'officer', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const EDIT_WINDOW_HOURS = 72;

export interface Actor {
  userId: string;
  role: Role;
  /** The vessels that an officer may report for. Ignored for the other roles. */
  vesselIds: readonly string[];
}

export interface ReportOwnership {
  vesselId: string;
  createdBy: string;
  /** The time at which the server received the report. */
  createdAt: string;
}

export type ReportEditRefusal = 'not_assigned' | 'period_locked' | 'not_author' | 'window_expired';

/** Covers vessels, members, invites, reference tables, period locks and the audit log. */
export function canManageCompany(actor: Actor): boolean {
  return actor.role === 'admin';
}

export function canViewFleetReport(actor: Actor): boolean {
  return actor.role !== 'officer';
}

/** Covers filing noon reports and opening, closing, editing and deleting voyages. */
export function canReportForVessel(actor: Actor, vesselId: string): boolean {
  return actor.role === 'admin' || (actor.role === 'officer' && actor.vesselIds.includes(vesselId));
}

export function canUploadPhotos(actor: Actor): boolean {
  return actor.role !== 'viewer';
}

export function getEditDeadline(report: Pick<ReportOwnership, 'createdAt'>): string {
  return addHours(report.createdAt, EDIT_WINDOW_HOURS);
}

/** Returns the first reason why `actor` cannot edit or delete `report`, or null if there is none. */
export function getReportEditRefusal(
  actor: Actor,
  report: ReportOwnership,
  context: {isPeriodLocked: boolean; currentTime: string},
): ReportEditRefusal | null {
  if (!canReportForVessel(actor, report.vesselId)) {
    return 'not_assigned';
  }
  if (context.isPeriodLocked) {
    return 'period_locked';
  }
  if (actor.role === 'admin') {
    return null;
  }
  if (report.createdBy !== actor.userId) {
    return 'not_author';
  }
  return isBefore(getEditDeadline(report), context.currentTime) ? 'window_expired' : null;
}
