import type { Db } from './database';
import { prepared, type Placeholders } from './prepared';
import { transitions } from './schema/sessions';

export type Transition = Omit<typeof transitions.$inferInsert, 'seq'>;

const insert = prepared((db, row: Placeholders<Transition>) => db.insert(transitions).values(row));

/** Call this in the transaction that makes the change. `detail` holds no personal data. */
export async function recordTransition(tx: Db, transition: Transition): Promise<void> {
  await insert(tx, transition);
}
