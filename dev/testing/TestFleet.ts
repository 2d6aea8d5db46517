import {randomUUID} from 'node:crypto';

import {addHours} from '../../core/common/time';
import type {NoonReportRecord} from '../../core/noonReport/noonReportSchemas';
import {buildReport, buildVessel, buildVoyage} from '../../core/testing/builders';
import type {VoyageRecord} from '../../core/voyage/voyageSchemas';
import type {Credentials} from '../../src/api/credentials';
import type {Invite, NoonReport, Profile, Role, Vessel} from '../../src/api/generated';
import {FakeApi} from '../fakeApi/FakeApi';
import {startSession} from '../fakeApi/accountRoutes';
import type {Company} from '../fakeApi/database';
import {getRow} from '../fakeApi/refusals';

/** Returns noon UTC of `day` in March 2026. The fleet's voyage departs on day 1. */
export function getNoonTime(day: number): string {
  return addHours('2026-03-01T12:00:00.000Z', (day - 1) * 24);
}

export function buildUser(displayName: string): Profile {
  const userId = randomUUID();
  return {userId, email: `${userId}@example.test`, displayName, rank: null, membership: null};
}

/** A `FakeApi` with one company: an admin, a vessel on an open voyage, and the vessel's officer. */
export class TestFleet {
  readonly api = new FakeApi();
  readonly admin = buildUser('Astrid Holm');
  readonly company: Company;
  readonly vessel: Vessel;
  readonly voyage: VoyageRecord;
  readonly officer: Profile;

  constructor() {
    this.callApi(this.admin, 'POST', '/companies', {name: 'Halden Shipping'});
    this.company = getRow(this.api.database.companies, this.admin.membership?.companyId);
    const vesselInput = {...buildVessel(), fuelTypes: ['HFO', 'MDO_MGO']};
    this.vessel = this.callApi(this.admin, 'POST', '/vessels', vesselInput);
    this.voyage = this.buildVoyage();
    this.callApi(this.admin, 'POST', '/voyages', this.voyage);
    this.officer = this.createMember('officer');
  }

  createCredentials(user: Profile): Credentials {
    return {...startSession(this.api.database, user), userId: user.userId};
  }

  /** Makes a request as `user` on another device, and throws if it is refused. */
  callApi<Data>(user: Profile, method: string, url: string, body?: unknown): Data {
    const {accessToken} = this.createCredentials(user);
    const {status, data} = this.api.handleRequest({method, url, body, accessToken});
    if (status >= 400) {
      throw new Error(`${method} ${url} returned ${JSON.stringify(data)}`);
    }
    return data as Data;
  }

  createInviteCode(role: Role): string {
    const vesselIds = role === 'officer' ? [this.vessel.id] : [];
    return this.callApi<Invite>(this.admin, 'POST', '/invites', {role, vesselIds}).code;
  }

  createMember(role: Role): Profile {
    const user = buildUser(`Test ${role}`);
    this.callApi(user, 'POST', '/invites/redeem', {code: this.createInviteCode(role)});
    return user;
  }

  buildVoyage(overrides: Partial<VoyageRecord> = {}): VoyageRecord {
    const ids = {id: randomUUID(), vesselId: this.vessel.id};
    return buildVoyage({...ids, departureTime: getNoonTime(1), ...overrides});
  }

  buildReport(day: number, overrides: Partial<NoonReportRecord> = {}): NoonReportRecord {
    const ids = {id: randomUUID(), vesselId: this.vessel.id, voyageId: this.voyage.id};
    return buildReport({...ids, reportTime: getNoonTime(day), ...overrides});
  }

  /** Stores a report of the officer's on the server. */
  createReport(day: number, overrides: Partial<NoonReportRecord> = {}): NoonReportRecord {
    const report = this.buildReport(day, overrides);
    this.callApi(this.officer, 'POST', '/noon-reports', report);
    return report;
  }

  updateReportAsAdmin(id: string, changes: Partial<NoonReportRecord>): NoonReport {
    const {version} = getRow(this.company.reports, id);
    return this.callApi(this.admin, 'PATCH', `/noon-reports/${id}`, {...changes, version});
  }

  /** Locks or unlocks the year of the fleet's voyage. */
  setLock(isLocked: boolean): void {
    this.callApi(this.admin, 'PUT', '/locks', {vesselId: this.vessel.id, year: 2026, isLocked});
  }

  listReports(): NoonReportRecord[] {
    return [...this.company.reports.values()];
  }
}
