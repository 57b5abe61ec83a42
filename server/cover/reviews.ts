import type { Session } from '../../src/lib/contract/session';
import { isoOf } from '../../src/lib/domain/time';
import { isAbandonInReview, isOffInReview, type TourSession } from '../../src/lib/domain/tour/tour';

// A late off or abandon that goes to the insurer: how it stands, and how a change moves it on.

export type ReviewStep =
  'off_in_review' | 'off_refused' | 'off_accepted' | 'abandon_in_review' | 'abandon_refused';

export function reviewStepsOf(before: TourSession, after: TourSession): ReviewStep[] {
  const isRefused = after.refusedOffAtMs !== before.refusedOffAtMs;
  const taken: Record<ReviewStep, boolean> = {
    off_in_review: isOffInReview(after) && after.lateOffAtMs !== before.lateOffAtMs,
    off_refused: isRefused,
    off_accepted: isOffInReview(before) && !isOffInReview(after) && !isRefused,
    abandon_in_review: isAbandonInReview(after) && !isAbandonInReview(before),
    abandon_refused: after.verdict === 'abandon_refused' && before.verdict !== after.verdict,
  };
  return (Object.keys(taken) as ReviewStep[]).filter((step) => taken[step]);
}

function offReviewOf(session: TourSession): Session['review'] {
  if (isOffInReview(session)) return { of: 'off', status: 'open' };
  if (session.lateOffAtMs !== null) return { of: 'off', status: 'accepted' };
  return session.refusedOffAtMs === null ? null : { of: 'off', status: 'refused' };
}

function abandonReviewOf(session: TourSession): Session['review'] {
  const { status, verdict, abandonedAtMs } = session;
  if (isAbandonInReview(session)) return { of: 'abandon', status: 'open' };
  if (verdict === 'abandon_refused') return { of: 'abandon', status: 'refused' };
  const isAccepted = verdict === 'waived' && status.state === 'failed' && abandonedAtMs !== null;
  return isAccepted ? { of: 'abandon', status: 'accepted' } : null;
}

/** What the insurer has yet to decide, or else the latest. No abandon follows a confirmation. */
export function reviewOf(session: TourSession): Session['review'] {
  const [off, abandon] = [offReviewOf(session), abandonReviewOf(session)];
  const offLeads =
    session.confirmation !== 'none' || (isOffInReview(session) && !isAbandonInReview(session));
  return offLeads ? (off ?? abandon) : (abandon ?? off);
}

export function lateOffOf(session: TourSession): Session['lateOff'] {
  const offAt = isoOf(session.lateOffAtMs ?? session.refusedOffAtMs);
  const status = offReviewOf(session)?.status;
  if (!offAt || status === 'accepted') return null;
  return { offAt, status: status === 'open' ? 'in_review' : 'refused' };
}
