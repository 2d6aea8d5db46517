import {Injectable} from '@nestjs/common';

import {buildVoyageEvent} from './voyage-audit.ts';
import {VoyagesRepository} from './voyages.repository.ts';
import {groupBy} from '../../../core/common/collections.ts';
import {isBefore} from '../../../core/common/time.ts';
import {findOverlappingVoyage, findVoyageForReport} from '../../../core/voyage/voyageRules.ts';
import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import {AuditService} from '../audit/audit.service.ts';
import type {Author} from '../common/actor.ts';
import {ApiError} from '../common/api-error.ts';
import type {RecordWrite} from '../common/record-write.ts';
import {voyageRouteSchema} from '../common/voyage-route.schemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {
  assertReportsUnlocked,
  VesselYearsService,
  type WritableVessel,
} from '../vessel-years/vessel-years.service.ts';
import {VoyageLogRepository} from '../vessel-years/voyage-log.repository.ts';

function assertNoOverlap(otherVoyages: VoyageRecord[], voyage: VoyageRecord): void {
  const other = findOverlappingVoyage(otherVoyages, voyage);
  if (other) {
    throw new ApiError('voyage_overlap', `voyage ${voyage.id} overlaps voyage ${other.id}`, {
      conflictingVoyage: voyageRouteSchema.parse(other),
    });
  }
}

/** Applies a voyage write with its effects on reports, totals and the audit log. */
@Injectable()
export class VoyageWriterService {
  constructor(
    private readonly audit: AuditService,
    private readonly repository: VoyagesRepository,
    private readonly vesselYears: VesselYearsService,
    private readonly voyageLog: VoyageLogRepository,
  ) {}

  async applyWrite(
    transaction: Transaction,
    author: Author,
    vessel: WritableVessel,
    write: RecordWrite<VoyageRecord>,
  ): Promise<void> {
    const {record, before, after} = write;
    const context = await this.listContextVoyages(transaction, write);
    const otherVoyages = context.filter(voyage => voyage.id !== record.id);
    if (after) {
      assertNoOverlap(otherVoyages, after);
      await (before
        ? this.repository.updateVoyage(transaction, after)
        : this.repository.insertVoyage(transaction, author, after));
      await this.reassignReports(transaction, vessel, record, [...otherVoyages, after]);
    } else {
      await this.reassignReports(transaction, vessel, record, otherVoyages);
      await this.repository.deleteVoyage(transaction, record.id);
    }
    await this.vesselYears.recalculateAfterVoyageWrite(transaction, vessel, [...context, record]);
    await this.audit.recordEvent(transaction, author, buildVoyageEvent(vessel, write));
  }

  /** Returns the stored voyages around both the old and the new departure. */
  private listContextVoyages(
    transaction: Transaction,
    {record, before}: RecordWrite<VoyageRecord>,
  ): Promise<VoyageRecord[]> {
    const newTime = record.departureTime;
    const oldTime = before?.departureTime ?? newTime;
    const [startTime, endTime] = isBefore(oldTime, newTime)
      ? [oldTime, newTime]
      : [newTime, oldTime];
    return this.voyageLog.listVoyagesWithContext(transaction, record.vesselId, startTime, endTime);
  }

  /** Only the reports of the written voyage and of the voyage before it can change their voyage. */
  private async reassignReports(
    transaction: Transaction,
    vessel: WritableVessel,
    writtenVoyage: VoyageRecord,
    voyages: VoyageRecord[],
  ): Promise<void> {
    const previousVoyage = findVoyageForReport(voyages, writtenVoyage.departureTime);
    const voyageIds = previousVoyage ? [previousVoyage.id, writtenVoyage.id] : [writtenVoyage.id];
    const reports = await this.repository.listAssignedReports(transaction, voyageIds);
    const reportsByVoyage = groupBy(reports, report =>
      findVoyageForReport(voyages, report.reportTime),
    );
    for (const [voyage, voyageReports] of reportsByVoyage) {
      if (!voyage) {
        throw new ApiError('has_reports', `${voyageReports.length} reports would have no voyage`);
      }
      const movedReports = voyageReports.filter(report => report.voyageId !== voyage.id);
      if (movedReports.length > 0) {
        assertReportsUnlocked(vessel, movedReports);
        const reportIds = movedReports.map(report => report.id);
        await this.repository.assignReports(transaction, reportIds, voyage.id);
      }
    }
  }
}
