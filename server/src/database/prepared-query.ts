import {type Placeholder, sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';

import type {Transaction} from './database.service.ts';

type PlaceholderValues = Record<string, unknown>;

export type PreparedQuery<Result> = (
  transaction: Transaction,
  values?: PlaceholderValues,
) => Promise<Result>;

interface Statement<Result> {
  execute(values?: PlaceholderValues): Promise<Result>;
}

/**
 * Returns a function that runs the query of `buildQuery` with values for its placeholders. The query
 * is built and prepared once for each connection; for an index lookup, that is most of its cost.
 */
export function prepareQuery<Result>(
  buildQuery: (transaction: Transaction) => {prepare(name: string): Statement<Result>},
): PreparedQuery<Result> {
  const statements = new WeakMap<Transaction, Statement<Result>>();
  return (transaction, values) => {
    const statement = statements.get(transaction) ?? buildQuery(transaction).prepare(randomUUID());
    statements.set(transaction, statement);
    return statement.execute(values);
  };
}

/** Returns the `values` of a prepared insert: for each key of `columns`, a placeholder of that name. */
export function createPlaceholders<Columns extends object>(
  columns: Columns,
): Record<keyof Columns, Placeholder> {
  const entries = Object.keys(columns).map(name => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries);
}
