import { getTableColumns, sql, type InferSelectModel, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * A table's matching rows as one column of an outer query, so that many tables take one round trip.
 * Drizzle's relational queries are no quicker, follow only keys, and would show every table to
 * every caller.
 */
export function nestedRows<
  Table extends PgTable,
  Key extends keyof InferSelectModel<Table> = keyof InferSelectModel<Table>,
>(table: Table, where: SQL | undefined, only?: Key[]): SQL<Pick<InferSelectModel<Table>, Key>[]> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => only?.includes(key as Key) ?? true,
  );
  const toRow = (values: unknown[]): Pick<InferSelectModel<Table>, Key> => {
    const row: Record<string, unknown> = {};
    columns.forEach(([key, column], at) => {
      row[key] = values[at] === null ? null : column.mapFromDriverValue(values[at]);
    });
    return row as Pick<InferSelectModel<Table>, Key>;
  };
  const values = sql`json_build_array${columns.map(([, column]) => column)}`;
  return sql`(select coalesce(json_agg(${values}), '[]') from ${table} where ${where ?? sql`true`})`.mapWith(
    (rows: unknown[][]) => rows.map(toRow),
  );
}
