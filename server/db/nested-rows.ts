import { getTableColumns, sql, type InferSelectModel, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** A table's matching rows as one column of an outer query, so that many tables take one round trip. */
export function nestedRows<Table extends PgTable>(
  table: Table,
  where: SQL | undefined,
): SQL<InferSelectModel<Table>[]> {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => [key, toSnakeCase(key), column] as const,
  );
  const toRow = (json: Record<string, unknown>): InferSelectModel<Table> => {
    const row: Record<string, unknown> = {};
    for (const [key, name, column] of columns) {
      row[key] = json[name] === null ? null : column.mapFromDriverValue(json[name]);
    }
    return row as InferSelectModel<Table>;
  };
  return sql`(select coalesce(json_agg(${table}), '[]') from ${table} where ${where ?? sql`true`})`.mapWith(
    (rows: Record<string, unknown>[]) => rows.map(toRow),
  );
}
