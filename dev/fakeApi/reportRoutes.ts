import {type Company, listLockedYears, listVesselRows, type ReportRow} from './database';
import {getMediaUrl} from './mediaRoutes';
import {
  assertPermission,
  assertUnusedId,
  assertVersion,
  createFieldRefusal,
  getRow,
  parseInput,
  Refusal,
} from './refusals';
import {
  createPage,
  type FakeResponse,
  type MemberContext,
  NO_CONTENT,
  requireMember,
  type Routes,
} from './routing';
import {getCurrentTime, getUtcYear, parseUtc} from '../../core/common/time';
import {calculateCo2Tonnes} from '../../core/factors/co2';
import {DEFAULT_EMISSION_FACTORS} from '../../core/factors/defaultFactors';
import {collectReportFindings} from '../../core/noonReport/findings';
import {
  noonReportInputSchema,
  noonReportPatchSchema,
  type NoonReportRecord,
} from '../../core/noonReport/noonReportSchemas';
import {sortReports} from '../../core/noonReport/reportPeriod';
import {canReportForVessel, getReportEditRefusal} from '../../core/permissions/permissions';
import {findVoyageForReport} from '../../core/voyage/voyageRules';
import type {VoyageRecord} from '../../core/voyage/voyageSchemas';
import type {NoonReport, NoonReportPage} from '../../src/api/generated';
import {hasSameValues} from '../../src/sync/recordChanges';

function presentReport(company: Company, id: string): NoonReport {
  const report = getRow(company.reports, id);
  const reports = sortReports(listVesselRows(company.reports, report.vesselId));
  const previousReport = reports[reports.indexOf(report) - 1];
  const voyage = getRow(company.voyages, report.voyageId);
  return {
    ...report,
    co2Tonnes: calculateCo2Tonnes(report.fuelConsumptions, DEFAULT_EMISSION_FACTORS),
    findings: collectReportFindings({report, previousReport, voyage}),
    photoUrls: report.photoIds.map(getMediaUrl),
  };
}

function assertUnlocked(company: Company, {vesselId, reportTime}: NoonReportRecord): void {
  const year = getUtcYear(reportTime);
  if (listLockedYears(company, vesselId).includes(year)) {
    throw new Refusal(423, 'period_locked', {lockedYears: [year]});
  }
}

function assertEditable({actor, company}: MemberContext, stored: ReportRow): void {
  assertUnlocked(company, stored);
  const context = {isPeriodLocked: false, currentTime: getCurrentTime()};
  const refusal = getReportEditRefusal(actor, stored, context);
  if (refusal) {
    throw new Refusal(403, refusal === 'window_expired' ? 'edit_window_expired' : 'forbidden');
  }
}

function getVoyageId(voyages: VoyageRecord[], reportTime: string): string {
  const voyage = findVoyageForReport(voyages, reportTime);
  if (!voyage) {
    throw createFieldRefusal('reportTime', 'before_departure');
  }
  return voyage.id;
}

function assertAfterSentVoyage(company: Company, report: NoonReportRecord): void {
  const voyage = company.voyages.get(report.voyageId);
  const isVoyageDeleted = !voyage && company.usedIds.has(report.voyageId);
  if (isVoyageDeleted) {
    return;
  }
  if (voyage?.vesselId !== report.vesselId) {
    throw createFieldRefusal('voyageId', 'unknown_voyage');
  }
  getVoyageId([voyage], report.reportTime);
}

function storeReport(company: Company, report: ReportRow): void {
  const {id, vesselId, reportTime} = report;
  const voyageId = getVoyageId(listVesselRows(company.voyages, vesselId), reportTime);
  const otherReports = listVesselRows(company.reports, vesselId).filter(other => other.id !== id);
  if (otherReports.some(other => other.reportTime === reportTime)) {
    throw new Refusal(409, 'duplicate_report_time');
  }
  company.reports.set(id, {...report, voyageId});
  company.usedIds.add(id);
}

function getWritableReport({actor, company, id}: MemberContext): ReportRow {
  const stored = getRow(company.reports, id);
  assertPermission(canReportForVessel(actor, stored.vesselId));
  return stored;
}

function listNoonReports({company, params = {}}: MemberContext): FakeResponse<NoonReportPage> {
  const {vessel, year, month} = params;
  const reports = listVesselRows(company.reports, getRow(company.vessels, vessel).id)
    .filter(({reportTime}) => !year || getUtcYear(reportTime) === year)
    .filter(({reportTime}) => !month || parseUtc(reportTime).month() + 1 === month)
    .map(({id}) => presentReport(company, id));
  return {status: 200, data: createPage(reports, report => report.reportTime, params)};
}

function getNoonReport({company, id}: MemberContext): FakeResponse<NoonReport> {
  return {status: 200, data: presentReport(company, id)};
}

function createNoonReport(context: MemberContext): FakeResponse<NoonReport> {
  const {actor, company, session} = context;
  const report = parseInput(noonReportInputSchema, context.body);
  const vessel = getRow(company.vessels, report.vesselId);
  const isNew = company.reports.get(report.id)?.createdBy !== actor.userId;
  if (isNew) {
    assertPermission(canReportForVessel(actor, vessel.id));
    assertUnusedId(company.usedIds, report.id);
    assertUnlocked(company, report);
    assertAfterSentVoyage(company, report);
    const createdAt = getCurrentTime();
    const author = {createdBy: actor.userId, createdByName: session.user.displayName};
    storeReport(company, {...report, ...author, version: 1, createdAt, updatedAt: createdAt});
  }
  return {status: isNew ? 201 : 200, data: presentReport(company, report.id)};
}

function updateNoonReport(context: MemberContext): FakeResponse<NoonReport> {
  const {company} = context;
  const {version, ...changes} = parseInput(noonReportPatchSchema, context.body);
  const stored = getWritableReport(context);
  const report = {...stored, ...changes};
  if (!hasSameValues(stored, report)) {
    assertUnlocked(company, report);
    assertEditable(context, stored);
    assertVersion(stored, version);
    if (changes.voyageId) {
      assertAfterSentVoyage(company, report);
    }
    storeReport(company, {...report, version: version + 1, updatedAt: getCurrentTime()});
  }
  return getNoonReport(context);
}

function deleteNoonReport(context: MemberContext): FakeResponse {
  assertEditable(context, getWritableReport(context));
  context.company.reports.delete(context.id);
  return NO_CONTENT;
}

export const reportRoutes: Routes = {
  'GET /noon-reports': requireMember(listNoonReports),
  'POST /noon-reports': requireMember(createNoonReport),
  'GET /noon-reports/:id': requireMember(getNoonReport),
  'PATCH /noon-reports/:id': requireMember(updateNoonReport),
  'DELETE /noon-reports/:id': requireMember(deleteNoonReport),
};
