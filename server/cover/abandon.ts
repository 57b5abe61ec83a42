import { eq } from 'drizzle-orm';
import { isLate } from '../../src/lib/domain/session';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { earlyAbandons, sessions } from '../db/schema/sessions';
import { countUse, Throttled } from '../http/rate-limit';
import { UPLOADS_PER_RIDER } from '../photos/upload';
import { Refusal } from '../refusal';
import { failSession } from './close';
import { raiseDoubt } from './doubts';
import { UNCONFIRMED_AFTER_MS } from './email-schedule';
import { saveSession } from './save-session';
import { isConfirmed, periodOfRow } from './session-state';
import { lockTour, type SessionKey } from './tour';

/** An id that no upload has used can be abandoned as often as an upload can be tried. */
const EARLY_ABANDONS_PER_RIDER = { ...UPLOADS_PER_RIDER, name: 'early-abandons' };

/** Voids cover that no phone has shown. Any other stays, since someone may be riding on it. */
export async function abandonSession(ctx: Context, key: SessionKey): Promise<void> {
  const nowMs = ctx.clock.now();
  const abandonedAt = new Date(nowMs);
  await ctx.db.transaction(async (tx) => {
    const tour = await lockTour(ctx, tx, key, nowMs);
    if (!tour) return abandonEarly(ctx, tx, key, abandonedAt);
    const { earlier, row, later } = tour;
    if (row.state === 'failed' || isConfirmed(row) || row.lateOffAt) return;

    const { startedAtMs } = periodOfRow(row);
    for (const renewal of later) await failSession(ctx, tx, renewal, 'cancelled');
    await failSession(ctx, tx, row, 'abandoned', { abandonedAt, late: isLate(startedAtMs, nowMs) });
    if (nowMs - startedAtMs > UNCONFIRMED_AFTER_MS) await raiseDoubt(ctx, tx, row, 'late_abandon');
    // It raised no notice when it ran out, because this session seemed to carry on from it.
    const renewed = earlier.at(-1);
    if (renewed?.state === 'ended') await saveSession(tx, renewed.id, { autoOffNoticeDue: true });
  });
}

async function abandonEarly(
  ctx: Context,
  tx: Db,
  { id: sessionId, userId }: SessionKey,
  receivedAt: Date,
): Promise<void> {
  if ((await tx.$count(sessions, eq(sessions.id, sessionId))) > 0) throw new Refusal('not_found');
  const nowMs = receivedAt.getTime();
  const rider = ctx.keyring.digest('rider', userId);
  const { count, expiresAt } = await countUse(tx, rider, EARLY_ABANDONS_PER_RIDER, nowMs);
  if (count > EARLY_ABANDONS_PER_RIDER.max) throw new Throttled('rate_limited', expiresAt, nowMs);
  await tx.insert(earlyAbandons).values({ userId, sessionId, receivedAt }).onConflictDoNothing();
}
