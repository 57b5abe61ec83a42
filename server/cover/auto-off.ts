import { isOver } from '../../src/lib/domain/period';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';
import { closeSession } from './close';
import { wasRestored } from './database-mark';
import { raiseDoubt } from './doubts';
import { readOpenSessions } from './open-sessions';
import { unconfirmOpenSessions } from './restore';
import { saveSession } from './save-session';
import { asOf, endingAt, periodOfRow } from './session-state';

export const isBehind = (row: SessionRow, nowMs: number): boolean =>
  asOf(row, nowMs).state !== row.state;

/** Writes the auto-offs and handovers that are due for one rider, whose lock the caller holds. */
export async function closeOverdue(
  ctx: Context,
  tx: Db,
  userId: string,
  nowMs = ctx.clock.now(),
): Promise<void> {
  // A trip that only seems to have run on must not be billed, even before the sweep has noticed.
  if (await wasRestored(tx)) await unconfirmOpenSessions(ctx, tx, userId);
  for (const row of await readOpenSessions(tx, userId)) {
    if (!isBehind(row, nowMs)) continue;
    if (row.state === 'scheduled') await startRenewal(ctx, tx, row);
    if (isOver(periodOfRow(row), nowMs)) await switchOff(ctx, tx, { ...row, state: 'active' });
  }
}

async function startRenewal(ctx: Context, tx: Db, { id }: SessionRow): Promise<void> {
  await saveSession(tx, id, { state: 'active' });
  await recordTransition(tx, {
    sessionId: id,
    at: new Date(ctx.clock.now()),
    subject: 'session',
    event: 'started',
    detail: { from: 'scheduled', to: 'active' },
  });
  await recordEvent(ctx, tx, { type: 'session.started', subjectId: id });
}

async function switchOff(ctx: Context, tx: Db, row: SessionRow): Promise<void> {
  const { autoOffAtMs } = periodOfRow(row);
  const ending = endingAt(row, autoOffAtMs, 'auto_off');
  await closeSession(ctx, tx, row, 'auto_off', ending);
  if (ending.unbilled) await raiseDoubt(ctx, tx, row, 'unconfirmed', autoOffAtMs);
  if (!row.renewalId)
    await queueEmail(ctx, tx, { kind: 'ran_out', userId: row.userId, subjectId: row.id });
}
