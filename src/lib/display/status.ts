import type { Session } from '../contract/session';
import { signedOutCover } from '../cover/displayed';
import type { CoverState } from '../cover/state';

export type TripStatus =
  'active' | 'ending' | 'checking' | 'failed' | NonNullable<Session['chargeStatus']>;

/** A fetched session may be out of date, so it reads as active only while the switch agrees. */
export function tripStatus(session: Session, state: CoverState, nowMs: number): TripStatus {
  if (session.state === 'failed') return 'failed';
  if (session.state === 'ended') return session.chargeStatus ?? 'pending';
  const cover = signedOutCover(state, nowMs).find(({ sessionId }) => sessionId === session.id);
  if (!cover) return 'checking';
  return cover.state === 'on' ? 'active' : 'ending';
}

/** Changes whenever a trip starts or ends, or a debt comes or goes. */
export function tripsVersion({ home }: CoverState): string {
  return [
    ...(home?.activeSessions ?? []).map(({ id }) => id),
    ...(home?.debts ?? []).map(({ sessionId, retrying }) => `${sessionId}:${retrying}`),
  ].join();
}
