import {Injectable} from '@nestjs/common';

import {type VesselRow, VesselYearsRepository} from './vessel-years.repository.ts';
import {
  type FigureSource,
  type FleetYearRow,
  YearFiguresRepository,
} from './year-figures.repository.ts';
import type {RatedVessel} from '../../../core/cii/ciiRating.ts';
import {getCurrentTime} from '../../../core/common/time.ts';
import type {YearFigures, YearResult} from '../../../core/compliance/complianceSchemas.ts';
import {calculateYearFigures, type ReferenceTables} from '../../../core/compliance/yearFigures.ts';
import {calculateYearResult} from '../../../core/compliance/yearResult.ts';
import {createEmptyTotals} from '../../../core/totals/aggregateVesselYear.ts';
import {requireFirst} from '../common/api-error.ts';
import type {Transaction} from '../database/database.service.ts';
import {CiiReferenceRepository} from '../reference-tables/cii-reference.repository.ts';
import {FactorsRepository} from '../reference-tables/factors.repository.ts';

export interface VesselYear {
  /** With the state of the year's lock. */
  vessel: FleetYearRow;
  figures: YearFigures;
}

/** A locked year keeps its frozen figures; any other follows the current vessel and tables. */
export function resolveYearFigures(
  vessel: RatedVessel,
  year: number,
  {summary, lockedFigures}: FigureSource,
  tables: ReferenceTables,
): YearFigures {
  return (
    lockedFigures ??
    calculateYearFigures(vessel, summary ?? createEmptyTotals(year).summary, tables)
  );
}

/** Applies the reference tables to the stored totals. */
@Injectable()
export class YearResultsService {
  constructor(
    private readonly ciiReference: CiiReferenceRepository,
    private readonly factors: FactorsRepository,
    private readonly figures: YearFiguresRepository,
    private readonly vesselYears: VesselYearsRepository,
  ) {}

  async getReferenceTables(transaction: Transaction): Promise<ReferenceTables> {
    return {
      factors: await this.factors.listCurrentFactors(transaction),
      ciiReference: await this.ciiReference.getReference(transaction),
    };
  }

  /** Ignores a lock of `year` itself. */
  async calculateResult(
    transaction: Transaction,
    vessel: VesselRow,
    year: number,
  ): Promise<YearResult> {
    const tables = await this.getReferenceTables(transaction);
    const range = {firstYear: year, lastYear: year};
    const [totals] = await this.vesselYears.listTotals(transaction, vessel.id, range);
    const earlierYears = await this.figures.listEarlierYears(transaction, vessel.id, year);
    return calculateYearResult({
      vessel,
      totals: totals ?? createEmptyTotals(year),
      tables,
      earlierFigures: earlierYears.map(row => resolveYearFigures(vessel, row.year, row, tables)),
      calculatedAt: getCurrentTime(),
    });
  }

  /** An archived vessel is listed only for a year in which it has data. */
  async listFleetYear(transaction: Transaction, year: number): Promise<VesselYear[]> {
    const vesselYears = await this.listVesselYears(transaction, year);
    return vesselYears.filter(({vessel, figures}) => !vessel.isArchived || figures.hasData);
  }

  async getVesselYear(
    transaction: Transaction,
    vesselId: string,
    year: number,
  ): Promise<VesselYear> {
    return requireFirst(
      await this.listVesselYears(transaction, year, vesselId),
      'vessel',
      vesselId,
    );
  }

  private async listVesselYears(
    transaction: Transaction,
    year: number,
    vesselId?: string,
  ): Promise<VesselYear[]> {
    const tables = await this.getReferenceTables(transaction);
    const rows = await this.figures.listFleetYear(transaction, year, vesselId);
    return rows.map(row => ({
      vessel: row,
      figures: resolveYearFigures(row, year, row, tables),
    }));
  }
}
