import {Injectable} from '@nestjs/common';

import type {Compliance, ComplianceLog, FleetReport} from './compliance.schemas.ts';
import {getCurrentTime} from '../../../core/common/time.ts';
import {calculateFleetTotals} from '../../../core/compliance/yearFigures.ts';
import {buildYearLog} from '../../../core/compliance/yearLog.ts';
import {canViewFleetReport} from '../../../core/permissions/permissions.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiError} from '../common/api-error.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {PeriodLocksRepository} from '../vessel-years/period-locks.repository.ts';
import {VesselYearsRepository} from '../vessel-years/vessel-years.repository.ts';
import type {LockState} from '../vessel-years/vessel-years.schemas.ts';
import {VesselYearsService} from '../vessel-years/vessel-years.service.ts';
import {YearResultsService} from '../vessel-years/year-results.service.ts';

const UNLOCKED_STATE: LockState = {
  isLocked: false,
  hasChangedSinceLock: false,
  lockedBy: null,
  lockedByName: null,
  lockedAt: null,
};

@Injectable()
export class ComplianceService {
  constructor(
    private readonly database: DatabaseService,
    private readonly locks: PeriodLocksRepository,
    private readonly results: YearResultsService,
    private readonly vessels: VesselYearsRepository,
    private readonly vesselYears: VesselYearsService,
  ) {}

  getCompliance(actor: CompanyActor, vesselId: string, year: number): Promise<Compliance> {
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.readCompliance(transaction, vesselId, year),
    );
  }

  getComplianceLog(actor: CompanyActor, vesselId: string, year: number): Promise<ComplianceLog> {
    return this.database.readTenantSnapshot(actor.companyId, async transaction => {
      const compliance = await this.readCompliance(transaction, vesselId, year);
      const log = await this.vesselYears.loadYearLog(transaction, vesselId, year);
      const voyages =
        (await this.locks.findLockedVoyages(transaction, vesselId, year)) ?? log.voyages;
      const entries = buildYearLog(compliance, log.reports);
      const voyageIds = new Set(entries.map(({report}) => report.voyageId));
      return {compliance, entries, voyages: voyages.filter(voyage => voyageIds.has(voyage.id))};
    });
  }

  async getFleetReport(actor: CompanyActor, year: number): Promise<FleetReport> {
    if (!canViewFleetReport(actor)) {
      throw new ApiError('forbidden', `role ${actor.role} cannot read the fleet report`);
    }
    const vesselYears = await this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.results.listFleetYear(transaction, year),
    );
    const rows = vesselYears.map(({vessel, figures}) => ({
      vesselId: vessel.id,
      name: vessel.name,
      imoNumber: vessel.imoNumber,
      shipType: vessel.shipType,
      isArchived: vessel.isArchived,
      isLocked: vessel.isLocked,
      hasChangedSinceLock: vessel.hasChangedSinceLock,
      ...figures,
    }));
    return {
      year,
      calculatedAt: getCurrentTime(),
      vessels: rows,
      totals: calculateFleetTotals(rows),
    };
  }

  private async readCompliance(
    transaction: Transaction,
    vesselId: string,
    year: number,
  ): Promise<Compliance> {
    const lock = await this.locks.findLock(transaction, vesselId, year);
    if (lock) {
      return {vesselId, ...lock.state, ...lock.snapshot};
    }
    const vessel = await this.vessels.getVessel(transaction, vesselId);
    const result = await this.results.calculateResult(transaction, vessel, year);
    return {vesselId, ...UNLOCKED_STATE, ...result};
  }
}
