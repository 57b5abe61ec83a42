import type { Session } from '../contract/session';
import { findQueued, type CoverState } from '../cover/state';
import { signedOutCover } from '../cover/trips';

export type TripStatus =
  'active' | 'ending' | 'checking' | 'failed' | NonNullable<Session['chargeStatus']>;

/** A fetched session may be out of date, so it reads as active only while the switch agrees. */
export function tripStatus(session: Session, state: CoverState, nowMs: number): TripStatus {
  if (session.state === 'failed') return 'failed';
  // The server's bill for an auto-off is about to be lowered by what this phone has yet to send.
  if (session.endReason === 'auto_off' && findQueued(state, 'off', session.id)) return 'ending';
  if (session.endReason === 'auto_off' && findQueued(state, 'abandon', session.id))
    return 'checking';
  if (session.state === 'ended') return session.chargeStatus ?? 'pending';
  const cover = signedOutCover(state, nowMs).find(({ sessionId }) => sessionId === session.id);
  if (!cover) return 'checking';
  return cover.state === 'on' ? 'active' : 'ending';
}

/** When the trip ended, once its bill stands. */
export function billedEndOf({ endedAt }: Session, status: TripStatus): number | null {
  return endedAt && status !== 'ending' && status !== 'checking' ? Date.parse(endedAt) : null;
}

/** Changes whenever a trip starts or ends, an off or an abandon is delivered, or a debt comes or goes. */
export function tripsVersion({ home, queue }: CoverState): string {
  return [
    queue.filter(({ kind }) => kind === 'off' || kind === 'abandon').length,
    ...(home?.activeSessions ?? []).map(({ id }) => id),
    ...(home?.debts ?? []).map(({ sessionId, retrying }) => `${sessionId}:${retrying}`),
  ].join();
}
