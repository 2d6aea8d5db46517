import {
  type Column,
  fillPlaceholders,
  type GetColumnData,
  type Query,
  type SQL,
  sql,
} from 'drizzle-orm';
import {TypeOverrides, types} from 'pg';

import type {Transaction} from './database.service.ts';
import {type PreparedQuery, prepareQuery} from './prepared-query.ts';
import {parseTimestamp} from './tables/columns.ts';

type Fields = Record<string, Column | SQL>;

type FieldValue<Field> = Field extends Column
  ? GetColumnData<Field>
  : Field extends SQL<infer Value>
    ? Value
    : never;

export type BulkRow<Selection> = {[Name in keyof Selection]: FieldValue<Selection[Name]>};

type AliasedFields<Selection> = {
  [Name in keyof Selection]: SQL.Aliased<FieldValue<Selection[Name]>>;
};

const BULK_TYPES = new TypeOverrides();
BULK_TYPES.setTypeParser(types.builtins.NUMERIC, Number);
BULK_TYPES.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);

/** Gives each field its key as the column alias. */
export function aliasFields<Selection extends Fields>(fields: Selection): AliasedFields<Selection> {
  const entries = Object.entries(fields).map(([name, field]) => [name, sql`${field}`.as(name)]);
  return Object.fromEntries(entries) as AliasedFields<Selection>;
}

/**
 * Like `prepareQuery`, for hundreds of rows that are selected with `aliasFields`. It returns the rows
 * as pg builds them, because drizzle's mapping of each field would take longer than the query.
 */
export function prepareBulkQuery<Row extends object>(
  buildQuery: (transaction: Transaction) => PromiseLike<Row[]> & {toSQL(): Query},
): PreparedQuery<Row[]> {
  return prepareQuery(transaction => {
    const {sql: text, params} = buildQuery(transaction).toSQL();
    return {
      prepare: name => ({
        async execute(placeholderValues = {}) {
          const values = fillPlaceholders(params, placeholderValues);
          return (await transaction.$client.query<Row>({name, text, values, types: BULK_TYPES}))
            .rows;
        },
      }),
    };
  });
}
