import { eq } from 'drizzle-orm';
import { isoOf } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { earlyAbandons, sessions } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { spendAsRider } from '../http/rate-limit';
import { UPLOADS_PER_RIDER } from '../photos/upload';
import { found, Refusal } from '../refusal';
import { applyMessage } from './apply-message';
import { saveSession } from './session-row';

// What a phone can tell us about a session. Each is safe to repeat.

export interface SessionKey {
  id: string;
  userId: string;
}

/** An id that no upload has used can be abandoned as often as an upload can be tried. */
const EARLY_ABANDONS_PER_RIDER = { ...UPLOADS_PER_RIDER, name: 'early-abandons' };

export function markSeen(ctx: Context, { id, userId }: SessionKey): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    found((await applyMessage(ctx, tx, userId, { kind: 'seen', sessionId: id })).named);
  });
}

export function endSession(
  ctx: Context,
  { id: sessionId, userId }: SessionKey,
  deviceEndedAt: Date | null,
): Promise<void> {
  const at = new Date(ctx.clock.now());
  const deviceEndedAtMs = deviceEndedAt && deviceEndedAt.getTime();
  const off = { kind: 'off', sessionId, deviceEndedAtMs } as const;
  return ctx.db.transaction(async (tx) => {
    const { named, changes } = await applyMessage(ctx, tx, userId, off, at.getTime());
    const { state, endReceivedAt } = found(named);
    const changedIt = changes.some(
      (change) =>
        change.kind === 'session' && change.cause === 'off' && change.after.id === sessionId,
    );
    if (changedIt || endReceivedAt || state === 'failed') return;
    // Cover had already ended. The first off is evidence all the same.
    await saveSession(tx, sessionId, { deviceEndedAt, endReceivedAt: at });
    const detail = { deviceEndedAt: isoOf(deviceEndedAt) };
    await recordTransition(tx, {
      sessionId,
      at,
      subject: 'session',
      event: 'off_received',
      detail,
    });
  });
}

export function abandonSession(ctx: Context, { id: sessionId, userId }: SessionKey): Promise<void> {
  const nowMs = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const { named } = await applyMessage(ctx, tx, userId, { kind: 'abandon', sessionId }, nowMs);
    if (named) return;
    if ((await tx.$count(sessions, eq(sessions.id, sessionId))) > 0) throw new Refusal('not_found');
    // It has come before its upload.
    await spendAsRider(ctx, userId, EARLY_ABANDONS_PER_RIDER, tx);
    const receivedAt = new Date(nowMs);
    await tx.insert(earlyAbandons).values({ userId, sessionId, receivedAt }).onConflictDoNothing();
  });
}

export function acknowledgeEndNotice(ctx: Context, { id, userId }: SessionKey): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await applyMessage(ctx, tx, userId, { kind: 'deadline' });
    const [row] = await tx.select().from(sessions).where(eq(sessions.id, id));
    if (row?.userId !== userId) throw new Refusal('not_found');
    if (row.state === 'ended') await saveSession(tx, id, { endNoticeRead: true });
  });
}
