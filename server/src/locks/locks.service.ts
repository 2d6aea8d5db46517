import {Injectable} from '@nestjs/common';

import type {PeriodLock} from './locks.schemas.ts';
import type {LockInput} from '../../../core/compliance/lockSchemas.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanManageCompany, type CompanyActor} from '../common/actor.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {PeriodLocksRepository} from '../vessel-years/period-locks.repository.ts';
import {lockStateSchema} from '../vessel-years/vessel-years.schemas.ts';
import {VesselYearsService, type WritableVessel} from '../vessel-years/vessel-years.service.ts';
import {type VesselYear, YearResultsService} from '../vessel-years/year-results.service.ts';

function buildPeriodLock({vessel, figures}: VesselYear): PeriodLock {
  const {year, hasData, findingCount} = figures;
  const lockState = lockStateSchema.parse(vessel);
  return {vesselId: vessel.id, vesselName: vessel.name, year, hasData, findingCount, ...lockState};
}

@Injectable()
export class LocksService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly repository: PeriodLocksRepository,
    private readonly results: YearResultsService,
    private readonly vesselYears: VesselYearsService,
  ) {}

  listLocks(actor: CompanyActor, year: number): Promise<PeriodLock[]> {
    return this.database.readTenantSnapshot(actor.companyId, async transaction =>
      (await this.results.listFleetYear(transaction, year)).map(buildPeriodLock),
    );
  }

  /** Locking a locked year keeps its snapshot. The company lock holds off a factor change. */
  setLock(actor: CompanyActor, {vesselId, year, isLocked, reason}: LockInput): Promise<PeriodLock> {
    assertCanManageCompany(actor);
    return this.database.runCompanyWideTransaction(actor.companyId, async transaction => {
      const vessel = await this.vesselYears.beginVesselWrite(transaction, vesselId);
      if (vessel.lockedYears.includes(year) !== isLocked) {
        if (isLocked) {
          await this.storeSnapshot(transaction, actor, vessel, year);
        } else {
          await this.repository.deleteLock(transaction, vesselId, year);
        }
        await this.audit.recordEvent(transaction, actor, {
          entity: 'period_lock',
          entityId: `${vesselId}/${year}`,
          action: isLocked ? 'create' : 'delete',
          vessel,
          subject: String(year),
          before: {isLocked: !isLocked},
          after: {isLocked, reason},
        });
      }
      return buildPeriodLock(await this.results.getVesselYear(transaction, vesselId, year));
    });
  }

  private async storeSnapshot(
    transaction: Transaction,
    actor: CompanyActor,
    vessel: WritableVessel,
    year: number,
  ): Promise<void> {
    const snapshot = await this.results.calculateResult(transaction, vessel, year);
    const {figures} = await this.results.getVesselYear(transaction, vessel.id, year);
    const {voyages} = await this.vesselYears.loadYearLog(transaction, vessel.id, year);
    await this.repository.insertLock(transaction, {
      companyId: actor.companyId,
      vesselId: vessel.id,
      year,
      lockedBy: actor.userId,
      lockedAt: snapshot.calculatedAt,
      fuelTypes: snapshot.dcs.fuels.map(fuel => fuel.fuelType),
      vesselName: vessel.name,
      imoNumber: vessel.imoNumber,
      shipType: vessel.shipType,
      figures,
      snapshot,
      voyages,
    });
  }
}
