import type { Db } from './database';
import { transitions } from './schema/sessions';

export type Transition = Omit<typeof transitions.$inferInsert, 'seq'>;

/** Call this in the transaction that makes the change. `detail` holds no personal data. */
export async function recordTransition(tx: Db, transition: Transition): Promise<void> {
  await tx.insert(transitions).values(transition);
}
