import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { sessions } from '../db/schema/sessions';
import { savePhotos } from '../photos/save';
import { found, Refusal } from '../refusal';
import { applyMessage } from './apply-message';
import {
  earlierSession,
  insertAbandoned,
  insertCover,
  quotedRates,
  type CoverRequest,
} from './new-session';
import { checkPreconditions, readPreconditions } from './preconditions';

/**
 * Schedules a session to begin at the very moment that the running one ends. Resolves to whether
 * this id is new.
 */
export function renew(ctx: Context, sessionId: string, request: CoverRequest): Promise<boolean> {
  const { id, userId } = request;
  return savePhotos(ctx, userId, request.photos, async (tx, stored) => {
    await lockRider(tx, userId);
    const own = and(eq(sessions.id, sessionId), eq(sessions.userId, userId));
    const { vehicleId, id: renewalOf } = found((await tx.select().from(sessions).where(own))[0]);
    const facts = await readPreconditions(tx, { userId, vehicleId, sessionId: id });
    if (earlierSession(request, facts, { vehicleId, renewalOf })) return false;
    if (facts.abandoned)
      return insertAbandoned(ctx, tx, request, facts, renewalOf).then(() => true);

    // A refusal from here on takes back all that the message has stored.
    const renewal = { id, rates: quotedRates(request) };
    const message = { kind: 'renewal', sessionId, renewal } as const;
    const { changes } = await applyMessage(ctx, tx, userId, message);
    for (const change of changes) {
      if (change.kind === 'renewal_refused') throw new Refusal(change.code);
      if (change.kind !== 'renewal_booked') continue;
      const { startedAtMs } = change.session.period;
      checkPreconditions(facts, startedAtMs, { isRenewal: true });
      await insertCover(ctx, tx, request, facts, { renewalOf, startedAtMs, photoIds: stored.ids });
    }
    await stored.keep();
    return true;
  });
}
