import {Column, is, type SQL, sql} from 'drizzle-orm';

function formatJsonValue(field: Column | SQL): SQL {
  return is(field, Column) && field.getSQLType().startsWith('timestamp')
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

/**
 * Selects `fields` as one JSON object, with times as `toISOString` formats them. For hundreds of
 * rows, parsing JSON is several times faster than pg's and drizzle's decoding of each field.
 */
export function selectJsonObject<Value>(fields: Record<keyof Value, Column | SQL>): SQL<Value> {
  const columns = Object.entries<Column | SQL>(fields).map(
    ([name, field]) => sql`${formatJsonValue(field)} as ${sql.identifier(name)}`,
  );
  return sql`(select to_json(item) from (select ${sql.join(columns, sql`, `)}) item)`;
}
