import {Injectable} from '@nestjs/common';
import {randomUUID} from 'node:crypto';

import {presentVessel} from './vessel-presenter.ts';
import {VesselsRepository} from './vessels.repository.ts';
import type {Vessel, VesselPatch} from './vessels.schemas.ts';
import {getCurrentTime, getUtcYear} from '../../../core/common/time.ts';
import {type VesselInput, vesselParticularsSchema} from '../../../core/vessel/vesselSchemas.ts';
import type {AuditFields} from '../audit/audit-changes.ts';
import type {AuditEvent} from '../audit/audit-event.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanManageCompany, type CompanyActor} from '../common/actor.ts';
import {ApiError, createPeriodLockedError, requireFirst} from '../common/api-error.ts';
import {
  describeCreate,
  describeDelete,
  describeUpdate,
  type RecordWrite,
} from '../common/record-write.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {MediaService} from '../media/media.service.ts';
import {MembersService} from '../members/members.service.ts';
import {FactorsRepository} from '../reference-tables/factors.repository.ts';
import {assertKnownFuelType} from '../reference-tables/known-fuel-type.ts';
import {VesselYearsRepository} from '../vessel-years/vessel-years.repository.ts';
import {YearResultsService} from '../vessel-years/year-results.service.ts';
import {buildVoyageEvent} from '../voyages/voyage-audit.ts';

function flattenVessel(vessel: Vessel): AuditFields {
  const {fuelTypes, photoId, isArchived} = vessel;
  const particulars = vesselParticularsSchema.parse(vessel);
  return {...particulars, fuelTypes: fuelTypes.join(', '), photoId, isArchived};
}

function buildVesselEvent({record: vessel, before, after}: RecordWrite<Vessel>): AuditEvent {
  return {
    entity: 'vessel',
    entityId: vessel.id,
    vessel,
    subject: vessel.name,
    before: before && flattenVessel(before),
    after: after && flattenVessel(after),
  };
}

@Injectable()
export class VesselsService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly factors: FactorsRepository,
    private readonly media: MediaService,
    private readonly members: MembersService,
    private readonly repository: VesselsRepository,
    private readonly results: YearResultsService,
    private readonly vesselYears: VesselYearsRepository,
  ) {}

  listVessels(actor: CompanyActor): Promise<Vessel[]> {
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.readVessels(transaction),
    );
  }

  getVessel(actor: CompanyActor, id: string): Promise<Vessel> {
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.readVessel(transaction, id),
    );
  }

  createVessel(actor: CompanyActor, input: VesselInput): Promise<Vessel> {
    assertCanManageCompany(actor);
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const id = randomUUID();
      await this.assertKnownFuelTypes(transaction, input.fuelTypes);
      await this.media.reservePhotoIds(transaction, actor, input.photoId ? [input.photoId] : []);
      await this.repository.insertVessel(transaction, {...input, id, companyId: actor.companyId});
      const vessel = await this.readVessel(transaction, id);
      await this.audit.recordEvent(transaction, actor, buildVesselEvent(describeCreate(vessel)));
      return vessel;
    });
  }

  updateVessel(actor: CompanyActor, id: string, patch: VesselPatch): Promise<Vessel> {
    assertCanManageCompany(actor);
    return this.database.runTenantTransaction(actor.companyId, async transaction => {
      const row = await this.vesselYears.getVesselForUpdate(transaction, id);
      const before = await this.readVessel(transaction, id);
      await this.assertKnownFuelTypes(transaction, patch.fuelTypes ?? []);
      await this.media.reservePhotoIds(transaction, actor, patch.photoId ? [patch.photoId] : []);
      await this.repository.updateVessel(transaction, {...row, ...patch});
      const vessel = await this.readVessel(transaction, id);
      await this.audit.recordEvent(
        transaction,
        actor,
        buildVesselEvent(describeUpdate(before, vessel)),
      );
      return vessel;
    });
  }

  deleteVessel(actor: CompanyActor, id: string): Promise<void> {
    assertCanManageCompany(actor);
    return this.database.runCompanyWideTransaction(actor.companyId, async transaction => {
      await this.vesselYears.getVesselForUpdate(transaction, id);
      const vessel = await this.readVessel(transaction, id);
      if (vessel.latestReportTime) {
        throw new ApiError('has_reports', `vessel ${id} has noon reports and can only be archived`);
      }
      if (vessel.lockedYears.length > 0) {
        throw createPeriodLockedError(vessel.lockedYears);
      }
      await this.members.unassignVessel(transaction, id);
      for (const voyage of await this.repository.deleteVoyages(transaction, id)) {
        const event = buildVoyageEvent(vessel, describeDelete(voyage));
        await this.audit.recordEvent(transaction, actor, event);
      }
      await this.repository.deleteVessel(transaction, id);
      await this.audit.recordEvent(transaction, actor, buildVesselEvent(describeDelete(vessel)));
    });
  }

  private async assertKnownFuelTypes(transaction: Transaction, fuelTypes: string[]): Promise<void> {
    const factors = await this.factors.listCurrentFactors(transaction);
    fuelTypes.forEach((fuelType, index) =>
      assertKnownFuelType(factors, fuelType, `fuelTypes.${index}`),
    );
  }

  private async readVessel(transaction: Transaction, id: string): Promise<Vessel> {
    return requireFirst(await this.readVessels(transaction, id), 'vessel', id);
  }

  private async readVessels(transaction: Transaction, id?: string): Promise<Vessel[]> {
    const year = getUtcYear(getCurrentTime());
    const tables = await this.results.getReferenceTables(transaction);
    const overviews = await this.repository.listOverviews(transaction, year, id);
    return overviews.map(overview => presentVessel(overview, year, tables));
  }
}
