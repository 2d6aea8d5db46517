import {Injectable} from '@nestjs/common';
import {and, eq, lt, type SQL, sql} from 'drizzle-orm';

import {lockStateSelection} from './period-locks.repository.ts';
import type {VesselRow} from './vessel-years.repository.ts';
import type {LockState} from './vessel-years.schemas.ts';
import type {YearFigures} from '../../../core/compliance/complianceSchemas.ts';
import type {YearSummary} from '../../../core/totals/aggregateVesselYear.ts';
import {aliasFields, prepareBulkQuery} from '../database/bulk-query.ts';
import type {Transaction} from '../database/database.service.ts';
import {type PreparedQuery, prepareQuery} from '../database/prepared-query.ts';
import {periodLocks, vessels, vesselYears} from '../database/tables/vessel.tables.ts';

/** What is stored for a year's headline figures. `summary` is null for a year without reports. */
export interface FigureSource {
  summary: YearSummary | null;
  lockedFigures: YearFigures | null;
}

/** A locked year keeps the vessel's identity as it was at the lock. */
const vesselSelection = {
  id: vessels.id,
  name: sql<string>`coalesce(${periodLocks.vesselName}, ${vessels.name})`,
  imoNumber: sql<string>`coalesce(${periodLocks.imoNumber}, ${vessels.imoNumber})`,
  shipType: sql<VesselRow['shipType']>`coalesce(${periodLocks.shipType}, ${vessels.shipType})`,
  deadweightTonnes: vessels.deadweightTonnes,
  grossTonnage: vessels.grossTonnage,
  isArchived: vessels.isArchived,
};

export type FleetYearRow = Pick<VesselRow, keyof typeof vesselSelection> & LockState & FigureSource;

export const figureSourceSelection = {
  summary: vesselYears.summary,
  lockedFigures: periodLocks.figures,
};

const {compare: compareNames} = new Intl.Collator('en', {numeric: true});

/** Without a sort in SQL, the first rows are decoded while PostgreSQL produces the others. */
export function sortByVesselName<Row extends {name: string; imoNumber: string}>(
  rows: Row[],
): Row[] {
  return rows.sort(
    (left, right) =>
      compareNames(left.name, right.name) || compareNames(left.imoNumber, right.imoNumber),
  );
}

/** Joins a vessel to its row of `table` for the placeholder `year`. */
export function matchVesselYear(table: typeof vesselYears | typeof periodLocks): SQL | undefined {
  return and(eq(table.vesselId, vessels.id), eq(table.year, sql.placeholder('year')));
}

function prepareFleetYearQuery(filter?: SQL): PreparedQuery<FleetYearRow[]> {
  return prepareBulkQuery(transaction =>
    transaction
      .select(aliasFields({...vesselSelection, ...lockStateSelection, ...figureSourceSelection}))
      .from(vessels)
      .leftJoin(vesselYears, matchVesselYear(vesselYears))
      .leftJoin(periodLocks, matchVesselYear(periodLocks))
      .where(filter),
  );
}

const queryFleetYear = prepareFleetYearQuery();
const queryVesselYear = prepareFleetYearQuery(eq(vessels.id, sql.placeholder('vesselId')));

const queryEarlierYears = prepareQuery(transaction =>
  transaction
    .select({year: vesselYears.year, ...figureSourceSelection})
    .from(vesselYears)
    .leftJoin(
      periodLocks,
      and(eq(periodLocks.vesselId, vesselYears.vesselId), eq(periodLocks.year, vesselYears.year)),
    )
    .where(
      and(
        eq(vesselYears.vesselId, sql.placeholder('vesselId')),
        lt(vesselYears.year, sql.placeholder('year')),
      ),
    ),
);

@Injectable()
export class YearFiguresRepository {
  /** Returns one row for each vessel, or only for the one with `vesselId`. */
  listFleetYear(
    transaction: Transaction,
    year: number,
    vesselId?: string,
  ): Promise<FleetYearRow[]> {
    const runQuery = vesselId ? queryVesselYear : queryFleetYear;
    return runQuery(transaction, {year, vesselId}).then(sortByVesselName);
  }

  listEarlierYears(
    transaction: Transaction,
    vesselId: string,
    year: number,
  ): Promise<(FigureSource & {year: number})[]> {
    return queryEarlierYears(transaction, {vesselId, year});
  }
}
