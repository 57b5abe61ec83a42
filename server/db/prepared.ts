import { eq, sql, type Placeholder } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { connectionOf } from './pooled';

/** Each value's place in a query. One that is null or left out is so here too. */
export type Placeholders<Values> = {
  [Key in keyof Values]: Placeholder | Extract<Values[Key], null | undefined>;
};

interface PreparedQuery<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let queryCount = 0;

/**
 * A query that Drizzle builds, and PostgreSQL plans, once for each connection. Doing both on
 * every call costs several times what running it does. There is one for each set of values given.
 */
export function prepared<Values extends object, Result>(
  build: (
    db: Db,
    placeholders: Placeholders<Values>,
  ) => { prepare(name: string): PreparedQuery<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const names = new Map<string, string>();
  const byConnection = new WeakMap<Db, Map<string, PreparedQuery<Result>>>();

  function prepare(db: Db, shape: string, given: [string, unknown][]): PreparedQuery<Result> {
    const name = names.get(shape) ?? `query_${(queryCount += 1)}`;
    names.set(shape, name);
    // Drizzle's columns cannot encode a null that arrives through a placeholder.
    const placeholders = given.map(([key, value]) => [
      key,
      value === null ? null : sql.placeholder(key),
    ]);
    const query = build(db, Object.fromEntries(placeholders) as Placeholders<Values>).prepare(name);
    const queries = byConnection.get(db) ?? new Map<string, PreparedQuery<Result>>();
    byConnection.set(db, queries.set(shape, query));
    return query;
  }

  return (db, values) => {
    const given = Object.entries(values).filter(([, value]) => value !== undefined);
    const shape = given.map(([key, value]) => (value === null ? `${key}=null` : key)).join();
    const connection = connectionOf(db);
    const query = byConnection.get(connection)?.get(shape) ?? prepare(connection, shape, given);
    return query.execute(values as Record<string, unknown>);
  };
}

/** Makes whichever changes are given to the row that has `key` in `keyColumn`. */
export function preparedUpdate<Table extends PgTable>(
  table: Table,
  keyColumn: PgColumn,
): (db: Db, key: string, changes: Partial<Table['$inferSelect']>) => Promise<void> {
  const update = prepared((db, { $key, ...changes }: Placeholders<{ $key: string }>) =>
    db.update<PgTable>(table).set(changes).where(eq(keyColumn, $key)),
  );
  return async (db, key, changes) => void (await update(db, { ...changes, $key: key }));
}
