import { canRenew } from '../../src/lib/domain/period';
import type { Context } from '../context';
import { savePhotos } from '../photos/save';
import { found, Refusal } from '../refusal';
import { confirmSessions } from './confirm';
import { earlierSession, insertAbandoned, insertCover, type CoverRequest } from './new-session';
import { checkPreconditions, readPreconditions } from './preconditions';
import { saveSession } from './save-session';
import { isOpen, periodOfRow } from './session-state';
import { lockTour } from './tour';

/**
 * Schedules a session to begin at the very moment that the running one ends. Resolves to whether
 * this id is new.
 */
export function renew(ctx: Context, runningId: string, request: CoverRequest): Promise<boolean> {
  const { id, userId } = request;
  return savePhotos(ctx, userId, request.photos, async (tx, stored) => {
    const nowMs = ctx.clock.now();
    const { earlier, row } = found(await lockTour(ctx, tx, { id: runningId, userId }, nowMs));
    const { vehicleId } = row;
    const place = { tourId: row.tourId ?? row.id, renewalOf: row.id };
    const facts = await readPreconditions(tx, { userId, vehicleId, sessionId: id });
    if (earlierSession(request, facts, { vehicleId, ...place })) return false;
    if (facts.abandoned) return insertAbandoned(ctx, tx, request, facts, place).then(() => true);

    if (row.renewalId) throw new Refusal('already_renewed');
    if (!isOpen(row)) throw new Refusal('cover_not_running');
    const period = periodOfRow(row);
    if (!canRenew(period, nowMs)) throw new Refusal('renewal_too_early');
    const startedAtMs = period.autoOffAtMs;
    checkPreconditions(facts, startedAtMs, false);

    await insertCover(ctx, tx, request, facts, { ...place, startedAtMs, photoIds: stored.ids });
    await saveSession(tx, row.id, { renewalId: id });
    // Only a phone that shows cover as on offers to renew it.
    await confirmSessions(ctx, tx, [...earlier, row]);
    await stored.keep();
    return true;
  });
}
