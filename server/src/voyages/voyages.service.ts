import {Injectable} from '@nestjs/common';

import {flattenVoyage} from './voyage-audit.ts';
import {VoyagePresenterService} from './voyage-presenter.service.ts';
import {VoyageWriterService} from './voyage-writer.service.ts';
import {type StoredVoyage, VoyagesRepository} from './voyages.repository.ts';
import type {Voyage, VoyagePatch, VoyageQuery} from './voyages.schemas.ts';
import {isVoyageWriteLocked} from '../../../core/voyage/voyageRules.ts';
import {voyageInputSchema, type VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import {areFieldsEqual} from '../audit/audit-changes.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanReportForVessel, type CompanyActor} from '../common/actor.ts';
import {
  assertVersion,
  createNotFoundError,
  createPeriodLockedError,
  parseInput,
  requireFirst,
} from '../common/api-error.ts';
import type {Creation} from '../common/idempotent-creation.ts';
import {createPage, type Page} from '../common/pagination.ts';
import {describeCreate, describeDelete, describeUpdate} from '../common/record-write.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {VesselYearsRepository} from '../vessel-years/vessel-years.repository.ts';
import {
  filterLockedYears,
  VesselYearsService,
  type WritableVessel,
} from '../vessel-years/vessel-years.service.ts';

function assertUnlocked(
  vessel: WritableVessel,
  before: VoyageRecord | null,
  after: VoyageRecord | null,
): void {
  if (isVoyageWriteLocked(before, after, vessel.lockedYears)) {
    const times = [before, after].flatMap(voyage => [voyage?.departureTime, voyage?.arrivalTime]);
    throw createPeriodLockedError(filterLockedYears(vessel, times));
  }
}

@Injectable()
export class VoyagesService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly presenter: VoyagePresenterService,
    private readonly repository: VoyagesRepository,
    private readonly vessels: VesselYearsRepository,
    private readonly vesselYears: VesselYearsService,
    private readonly writer: VoyageWriterService,
  ) {}

  listVoyages(actor: CompanyActor, query: VoyageQuery): Promise<Page<Voyage>> {
    return this.database.readTenantSnapshot(actor.companyId, async transaction => {
      await this.vessels.getVessel(transaction, query.vessel);
      const rows = await this.repository.listVoyages(transaction, {
        ...query,
        limit: query.limit + 1,
      });
      const {items, nextCursor} = createPage(rows, query.limit, voyage => voyage.departureTime);
      return {items: await this.presenter.presentVoyages(transaction, items), nextCursor};
    });
  }

  getVoyage(actor: CompanyActor, id: string): Promise<Voyage> {
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.readVoyage(transaction, id),
    );
  }

  createVoyage(actor: CompanyActor, voyage: VoyageRecord): Promise<Creation<Voyage>> {
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const vessel = await this.vesselYears.beginVesselWrite(transaction, voyage.vesselId);
      const stored = await this.repository.findVoyage(transaction, voyage.id);
      const isNew = stored?.createdBy !== actor.userId;
      if (isNew) {
        assertCanReportForVessel(actor, vessel.id);
        await this.audit.assertIdIsUnused(transaction, 'voyage', voyage.id);
        assertUnlocked(vessel, null, voyage);
        await this.writer.applyWrite(transaction, actor, vessel, describeCreate(voyage));
      }
      return {entity: await this.readVoyage(transaction, voyage.id), isNew};
    });
  }

  updateVoyage(
    actor: CompanyActor,
    id: string,
    {version, ...changes}: VoyagePatch,
  ): Promise<Voyage> {
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const {vessel, stored} = await this.beginVoyageWrite(transaction, actor, id);
      const voyage = parseInput(voyageInputSchema, {...stored, ...changes});
      if (!areFieldsEqual(flattenVoyage(stored), flattenVoyage(voyage))) {
        assertUnlocked(vessel, stored, voyage);
        assertVersion(stored, version);
        await this.writer.applyWrite(transaction, actor, vessel, describeUpdate(stored, voyage));
      }
      return this.readVoyage(transaction, id);
    });
  }

  deleteVoyage(actor: CompanyActor, id: string): Promise<void> {
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const {vessel, stored} = await this.beginVoyageWrite(transaction, actor, id);
      assertUnlocked(vessel, stored, null);
      await this.writer.applyWrite(transaction, actor, vessel, describeDelete(stored));
    });
  }

  private async beginVoyageWrite(
    transaction: Transaction,
    actor: CompanyActor,
    id: string,
  ): Promise<{vessel: WritableVessel; stored: StoredVoyage}> {
    const {vesselId} = await this.getStoredVoyage(transaction, id);
    assertCanReportForVessel(actor, vesselId);
    const vessel = await this.vesselYears.beginVesselWrite(transaction, vesselId);
    // The voyage can have changed during the wait for the vessel's row lock.
    return {vessel, stored: await this.getStoredVoyage(transaction, id)};
  }

  private async getStoredVoyage(transaction: Transaction, id: string): Promise<StoredVoyage> {
    const voyage = await this.repository.findVoyage(transaction, id);
    if (!voyage) {
      throw createNotFoundError('voyage', id);
    }
    return voyage;
  }

  private async readVoyage(transaction: Transaction, id: string): Promise<Voyage> {
    const stored = await this.getStoredVoyage(transaction, id);
    return requireFirst(await this.presenter.presentVoyages(transaction, [stored]), 'voyage', id);
  }
}
