import { isOpen } from '../../src/lib/domain/tour/tour';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import type { SessionRow } from '../db/schema/sessions';
import { savePhotos } from '../photos/save';
import { applyMessage } from './apply-message';
import { earlierSession, insertAbandoned, insertCover, type CoverRequest } from './new-session';
import { checkPreconditions, readPreconditions } from './preconditions';
import { asOf } from './session-row';

/** Resolves to the new session, or to null when this id has been sent before. */
export function activate(
  ctx: Context,
  request: CoverRequest & { vehicleId: string },
): Promise<SessionRow | null> {
  const { id, userId, vehicleId } = request;
  return savePhotos(ctx, userId, request.photos, async (tx, stored) => {
    await lockRider(tx, userId);
    const subject = { userId, vehicleId, sessionId: id };
    let facts = await readPreconditions(tx, subject);
    if (earlierSession(request, facts, { vehicleId, renewalOf: null })) return null;
    if (facts.abandoned) return insertAbandoned(ctx, tx, request, facts);

    const startedAtMs = ctx.clock.now();
    const covered = facts.sessions.some((session) => isOpen(asOf(session, startedAtMs)));
    if (!covered && facts.sessions.length > 0) {
      // The vehicle's last session still holds its one open place, and closing it may bring a hold.
      await applyMessage(ctx, tx, userId, { kind: 'deadline' }, startedAtMs);
      facts = await readPreconditions(tx, subject);
    }
    checkPreconditions(facts, startedAtMs, { alreadyCovered: covered });
    const row = await insertCover(ctx, tx, request, facts, { startedAtMs, photoIds: stored.ids });
    await stored.keep();
    return row;
  });
}
