import {Injectable} from '@nestjs/common';

import {buildReportEvent, flattenReport} from './noon-report-audit.ts';
import {
  assertCanEditReport,
  assertKnownFuelTypes,
  createBeforeDepartureError,
} from './noon-report-checks.ts';
import {NoonReportQueriesService} from './noon-report-queries.service.ts';
import {NoonReportsRepository, type StoredReport} from './noon-reports.repository.ts';
import type {NoonReport, NoonReportPatch} from './noon-reports.schemas.ts';
import type {Finding} from '../../../core/noonReport/findingSchemas.ts';
import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import {findVoyageForReport} from '../../../core/voyage/voyageRules.ts';
import {areFieldsEqual} from '../audit/audit-changes.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanReportForVessel, type CompanyActor} from '../common/actor.ts';
import {assertVersion, createFieldError} from '../common/api-error.ts';
import type {Creation} from '../common/idempotent-creation.ts';
import {
  describeCreate,
  describeDelete,
  describeUpdate,
  type RecordWrite,
} from '../common/record-write.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {MediaService} from '../media/media.service.ts';
import {FactorsRepository} from '../reference-tables/factors.repository.ts';
import {
  assertReportsUnlocked,
  VesselYearsService,
  type WritableVessel,
} from '../vessel-years/vessel-years.service.ts';
import {VoyageLogRepository} from '../vessel-years/voyage-log.repository.ts';
import {VoyagesRepository} from '../voyages/voyages.repository.ts';

@Injectable()
export class NoonReportsService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly factors: FactorsRepository,
    private readonly media: MediaService,
    private readonly queries: NoonReportQueriesService,
    private readonly repository: NoonReportsRepository,
    private readonly vesselYears: VesselYearsService,
    private readonly voyageLog: VoyageLogRepository,
    private readonly voyages: VoyagesRepository,
  ) {}

  createNoonReport(actor: CompanyActor, input: NoonReportRecord): Promise<Creation<NoonReport>> {
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const vessel = await this.vesselYears.beginVesselWrite(transaction, input.vesselId);
      const stored = await this.repository.findReport(transaction, input.id);
      if (stored?.createdBy === actor.userId) {
        return {entity: await this.queries.readReport(transaction, stored), isNew: false};
      }
      assertCanReportForVessel(actor, vessel.id);
      await this.audit.assertIdIsUnused(transaction, 'noon_report', input.id);
      assertReportsUnlocked(vessel, [input]);
      await this.assertAfterSentVoyage(transaction, input);
      const report = await this.assignVoyage(transaction, input);
      const factors = await this.factors.listCurrentFactors(transaction);
      assertKnownFuelTypes(report, factors);
      const created = await this.repository.insertReport(transaction, actor, report);
      const findings = await this.completeWrite(transaction, actor, vessel, describeCreate(report));
      return {entity: this.queries.presentReport(created, findings, factors), isNew: true};
    });
  }

  updateNoonReport(actor: CompanyActor, id: string, patch: NoonReportPatch): Promise<NoonReport> {
    const {version, ...changes} = patch;
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const {vessel, stored} = await this.beginReportWrite(transaction, actor, id);
      const input = {...stored, ...changes};
      // A repeated request succeeds even if the version, a lock or the edit window would now refuse it.
      if (!areFieldsEqual(flattenReport(stored), flattenReport(input))) {
        assertCanEditReport(actor, vessel, stored, input.reportTime);
        assertVersion(stored, version);
        if (changes.voyageId) {
          await this.assertAfterSentVoyage(transaction, input);
        }
        const report = await this.assignVoyage(transaction, input);
        assertKnownFuelTypes(report, await this.factors.listCurrentFactors(transaction));
        await this.repository.updateReport(transaction, actor.companyId, stored, report);
        await this.completeWrite(transaction, actor, vessel, describeUpdate(stored, report));
      } else if (changes.voyageId && version === stored.version) {
        await this.assertAfterSentVoyage(transaction, input);
      }
      return this.queries.readReport(transaction, input);
    });
  }

  deleteNoonReport(actor: CompanyActor, id: string): Promise<void> {
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const {vessel, stored} = await this.beginReportWrite(transaction, actor, id);
      assertCanEditReport(actor, vessel, stored);
      await this.repository.deleteReport(transaction, id);
      await this.completeWrite(transaction, actor, vessel, describeDelete(stored));
    });
  }

  private async beginReportWrite(
    transaction: Transaction,
    actor: CompanyActor,
    id: string,
  ): Promise<{vessel: WritableVessel; stored: StoredReport}> {
    const {vesselId} = await this.repository.getReport(transaction, id);
    assertCanReportForVessel(actor, vesselId);
    const vessel = await this.vesselYears.beginVesselWrite(transaction, vesselId);
    // The report can have changed during the wait for the vessel's row lock.
    return {vessel, stored: await this.repository.getReport(transaction, id)};
  }

  /** Accepts a voyage that was deleted while the report was queued on a phone. */
  private async assertAfterSentVoyage(
    transaction: Transaction,
    report: NoonReportRecord,
  ): Promise<void> {
    const voyage = await this.voyages.findVoyage(transaction, report.voyageId);
    const vesselId =
      voyage?.vesselId ?? (await this.audit.findVesselId(transaction, 'voyage', report.voyageId));
    if (vesselId !== report.vesselId) {
      const message = `vessel ${report.vesselId} has no voyage ${report.voyageId}`;
      throw createFieldError('voyageId', 'unknown_voyage', message);
    }
    if (voyage && !findVoyageForReport([voyage], report.reportTime)) {
      throw createBeforeDepartureError(report.reportTime);
    }
  }

  /** Returns `report` with the voyage that its time belongs to. */
  private async assignVoyage(
    transaction: Transaction,
    report: NoonReportRecord,
  ): Promise<NoonReportRecord> {
    const {vesselId, reportTime} = report;
    const voyages = await this.voyageLog.listVoyagesWithContext(
      transaction,
      vesselId,
      reportTime,
      reportTime,
    );
    const voyage = findVoyageForReport(voyages, reportTime);
    if (!voyage) {
      throw createBeforeDepartureError(reportTime);
    }
    return {...report, voyageId: voyage.id};
  }

  /** Updates totals, photo reservations and audit log, and returns the written report's findings. */
  private async completeWrite(
    transaction: Transaction,
    actor: CompanyActor,
    vessel: WritableVessel,
    write: RecordWrite<NoonReportRecord>,
  ): Promise<Finding[]> {
    const reportTimes = [write.before, write.after].flatMap(report => report?.reportTime ?? []);
    const years = await this.vesselYears.recalculateAfterReportWrite(
      transaction,
      vessel,
      reportTimes,
    );
    await this.media.reservePhotoIds(transaction, actor, write.after?.photoIds ?? []);
    await this.audit.recordEvent(transaction, actor, buildReportEvent(vessel, write));
    return years
      .flatMap(totals => totals.findings)
      .filter(finding => finding.noonReportId === write.record.id);
  }
}
