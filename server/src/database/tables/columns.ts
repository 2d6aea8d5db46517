import {sql} from 'drizzle-orm';
import {
  check,
  type CheckBuilder,
  customType,
  type PgColumn,
  pgPolicy,
  type PgPolicy,
} from 'drizzle-orm/pg-core';

export const TENANT_ROLE = 'noonmark_tenant';
export const COMPANY_SETTING = 'noonmark.company_id';

const WHOLE_UTC_SECOND_PATTERN = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d\+00$/;

/** Most times are whole seconds, and rewriting their text is much faster than parsing a `Date`. */
export function parseTimestamp(text: string): string {
  return WHOLE_UTC_SECOND_PATTERN.test(text)
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.000Z`
    : new Date(text).toISOString();
}

/** A time that the application reads and writes as an ISO 8601 string in UTC. */
export const isoTimestamp = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: parseTimestamp,
});

export const quantity = customType<{data: number; driverData: string}>({
  dataType: () => 'numeric(11, 3)',
  fromDriver: Number,
});

export const NOW = sql`now()`;

/** Limits the tenant role to the rows of the transaction's company. The table owner is exempt. */
export function createTenantPolicy(columnName = 'company_id'): PgPolicy {
  // A reused connection returns '' for a setting that an earlier transaction set.
  const companyId = `nullif(current_setting('${COMPANY_SETTING}', true), '')::uuid`;
  // The subquery is evaluated once for each statement instead of once for each row.
  return pgPolicy('tenant_isolation', {using: sql.raw(`${columnName} = (select ${companyId})`)});
}

export function createRangeCheck(
  name: string,
  column: PgColumn,
  min: number,
  max: number,
): CheckBuilder {
  return check(name, sql`${column} between ${min} and ${max}`.inlineParams());
}
