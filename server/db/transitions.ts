import type { SQL } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { prepared, type Placeholders } from './prepared';
import { transitions } from './schema/sessions';

export type Transition = Omit<typeof transitions.$inferInsert, 'seq'>;

const insert = prepared((db, row: Placeholders<Transition>) => db.insert(transitions).values(row));

/** For a `with` clause, so that the query which makes the change also records it. */
export function transitionInsert(db: Db, row: PgInsertValue<typeof transitions>): SQL {
  return db.insert(transitions).values(row).getSQL();
}

/** Call this in the transaction that makes the change. `detail` holds no personal data. */
export async function recordTransition(tx: Db, transition: Transition): Promise<void> {
  await insert(tx, transition);
}
