import { eq, sql, type Placeholder } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { connectionOf } from './pooled';

/** Each value's place in a statement. One that is null or left out is so here too. */
export type Slots<Values> = {
  [Key in keyof Values]: Placeholder | Extract<Values[Key], null | undefined>;
};

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let statementCount = 0;

/**
 * A statement that Drizzle builds, and PostgreSQL plans, once for each connection. Doing both on
 * every call costs several times what running it does. There is one for each set of values given.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => { prepare(name: string): Statement<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const names = new Map<string, string>();
  const byConnection = new WeakMap<Db, Map<string, Statement<Result>>>();

  function prepare(db: Db, shape: string, given: [string, unknown][]): Statement<Result> {
    const name = names.get(shape) ?? `statement_${(statementCount += 1)}`;
    names.set(shape, name);
    // Drizzle's columns cannot encode a null that arrives through a placeholder.
    const slots = given.map(([key, value]) => [key, value === null ? null : sql.placeholder(key)]);
    const statement = build(db, Object.fromEntries(slots) as Slots<Values>).prepare(name);
    const statements = byConnection.get(db) ?? new Map<string, Statement<Result>>();
    byConnection.set(db, statements.set(shape, statement));
    return statement;
  }

  return (db, values) => {
    const given = Object.entries(values).filter(([, value]) => value !== undefined);
    const shape = given.map(([key, value]) => (value === null ? `${key}=null` : key)).join();
    const connection = connectionOf(db);
    const statement = byConnection.get(connection)?.get(shape) ?? prepare(connection, shape, given);
    return statement.execute(values as Record<string, unknown>);
  };
}

/** Makes whichever changes are given to the row that has `key` in `keyColumn`. */
export function preparedUpdate<Table extends PgTable>(
  table: Table,
  keyColumn: PgColumn,
): (db: Db, key: string, changes: Partial<Table['$inferSelect']>) => Promise<void> {
  const update = prepared((db, { $key, ...changes }: Slots<{ $key: string }>) =>
    db.update<PgTable>(table).set(changes).where(eq(keyColumn, $key)),
  );
  return async (db, key, changes) => void (await update(db, { ...changes, $key: key }));
}
