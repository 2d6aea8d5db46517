import type {YearFigures, YearResult} from '../../core/compliance/complianceSchemas';
import type {NoonReportRecord} from '../../core/noonReport/noonReportSchemas';
import type {VoyageRecord} from '../../core/voyage/voyageSchemas';
import type {Invite, Profile, Vessel, VesselParticulars} from '../../src/api/generated';

export type VesselRow = VesselParticulars &
  Pick<Vessel, 'id' | 'fuelTypes' | 'photoId' | 'isArchived'>;

export interface VoyageRow extends VoyageRecord {
  version: number;
  createdBy: string;
}

export interface ReportRow extends NoonReportRecord {
  version: number;
  createdBy: string;
  createdByName: string;
  createdAt: string;
  updatedAt: string;
}

export interface LockRow {
  vesselId: string;
  year: number;
  lockedBy: Profile;
  result: YearResult;
  figures: YearFigures;
}

/** Each map is keyed by its rows' id, and `invites` by code. */
export interface Company {
  id: string;
  name: string;
  adminNames: string[];
  invites: Map<string, Invite>;
  vessels: Map<string, VesselRow>;
  voyages: Map<string, VoyageRow>;
  reports: Map<string, ReportRow>;
  locks: LockRow[];
  photoIds: Set<string>;
  /** The id of every voyage and report that was ever stored, deleted ones included. */
  usedIds: Set<string>;
}

export interface Session {
  user: Profile;
  accessTokens: Set<string>;
  refreshToken: string;
  previousRefreshToken: string | null;
}

export interface Database {
  companies: Map<string, Company>;
  usersByAuthorizationCode: Map<string, Profile>;
  sessions: Set<Session>;
}

export function listVesselRows<Row extends {vesselId: string}>(
  rowsById: Map<string, Row>,
  vesselId: string,
): Row[] {
  return [...rowsById.values()].filter(row => row.vesselId === vesselId);
}

export function listLockedYears(company: Company, vesselId: string): number[] {
  return company.locks.filter(lock => lock.vesselId === vesselId).map(lock => lock.year);
}
