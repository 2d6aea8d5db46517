import {Injectable} from '@nestjs/common';

import type {StoredVoyage} from './voyages.repository.ts';
import type {Voyage} from './voyages.schemas.ts';
import {groupBy} from '../../../core/common/collections.ts';
import {sumBy} from '../../../core/common/numbers.ts';
import {getUtcYear} from '../../../core/common/time.ts';
import {classifyVoyages, type VoyageScopes} from '../../../core/ets/voyageScope.ts';
import {calculateCo2Tonnes} from '../../../core/factors/co2.ts';
import type {EmissionFactor} from '../../../core/factors/factorSchemas.ts';
import type {EtsLegTotals} from '../../../core/totals/etsLegs.ts';
import {getVoyageStatus} from '../../../core/voyage/voyageRules.ts';
import type {Transaction} from '../database/database.service.ts';
import {FactorsRepository} from '../reference-tables/factors.repository.ts';
import {PeriodLocksRepository} from '../vessel-years/period-locks.repository.ts';
import {VesselYearsService} from '../vessel-years/vessel-years.service.ts';
import {VoyageLogRepository} from '../vessel-years/voyage-log.repository.ts';

interface VoyageContext {
  factors: EmissionFactor[];
  lockedYears: number[];
  legsByVoyageId: Map<string, EtsLegTotals[]>;
  scopesByVoyageId: Map<string, VoyageScopes>;
}

function buildVoyage(
  {createdBy: _createdBy, ...voyage}: StoredVoyage,
  context: VoyageContext,
): Voyage {
  const scopes = context.scopesByVoyageId.get(voyage.id);
  if (!scopes) {
    throw new RangeError(`context.scopesByVoyageId lacks voyage ${voyage.id}`);
  }
  const legs = context.legsByVoyageId.get(voyage.id) ?? [];
  const sumCo2Tonnes = (includedLegs: EtsLegTotals[]): number =>
    sumBy(includedLegs, leg => calculateCo2Tonnes(leg.fuelConsumptions, context.factors));
  return {
    ...voyage,
    status: getVoyageStatus(voyage, context.lockedYears),
    etsScope: scopes.voyage,
    co2Tonnes: sumCo2Tonnes(legs.filter(leg => leg.kind === 'voyage')),
    portStayCo2Tonnes: sumCo2Tonnes(legs.filter(leg => leg.kind !== 'voyage')),
  };
}

/** Adds the calculated fields of a response to stored voyages. */
@Injectable()
export class VoyagePresenterService {
  constructor(
    private readonly factors: FactorsRepository,
    private readonly locks: PeriodLocksRepository,
    private readonly vesselYears: VesselYearsService,
    private readonly voyageLog: VoyageLogRepository,
  ) {}

  /** `voyages` are of one vessel, newest first. Each takes the ETS rules of its departure year. */
  async presentVoyages(transaction: Transaction, voyages: StoredVoyage[]): Promise<Voyage[]> {
    const [newest, oldest] = [voyages[0], voyages.at(-1)];
    if (!newest || !oldest) {
      return [];
    }
    const factors = await this.factors.listCurrentFactors(transaction);
    const lockedYears = await this.locks.listLockedYears(transaction, newest.vesselId);
    const storedTotals = await this.vesselYears.listTotalsOfVoyages(transaction, voyages);
    const legs = storedTotals.flatMap(totals => totals.etsLegs);
    const legsByVoyageId = groupBy(legs, leg => leg.voyageId);
    const contextVoyages = await this.voyageLog.listVoyagesWithContext(
      transaction,
      newest.vesselId,
      oldest.departureTime,
      newest.departureTime,
    );
    const voyagesByYear = groupBy(voyages, voyage => getUtcYear(voyage.departureTime));
    return [...voyagesByYear].flatMap(([year, yearVoyages]) => {
      const scopesByVoyageId = classifyVoyages(contextVoyages, year);
      const context = {factors, lockedYears, legsByVoyageId, scopesByVoyageId};
      return yearVoyages.map(voyage => buildVoyage(voyage, context));
    });
  }
}
