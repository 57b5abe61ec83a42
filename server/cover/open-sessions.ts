import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { IS_OPEN } from './session-row';

const selectOpen = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), IS_OPEN))
    .orderBy(sessions.startedAt),
);

/** As stored, so some may have run out. Each comes before its renewal. */
export function readOpenSessions(db: Db, userId: string): Promise<SessionRow[]> {
  return selectOpen(db, { userId });
}
