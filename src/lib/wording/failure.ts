import type { ApiError } from '../api/api-error';
import type { DisplayedCover } from '../cover/displayed';
import type { CoverState, FailedAttempt } from '../cover/state';
import type { NoticeText } from './notice-text';

const ONCE_PASSED: Record<string, string | undefined> = {
  offline: 'The connection was lost',
  unavailable: 'The service did not answer',
  already_covered: 'Earlier cover was still open',
  already_renewed: 'An earlier renewal was still open',
};

/** Why an attempt failed, in words that stay true. The server's "already on" never does. */
export function reasonOf(
  { error, earlierAbandonUnsent }: FailedAttempt,
  state: CoverState,
): string | undefined {
  if (!error) return undefined;
  if (earlierAbandonUnsent && error.code.startsWith('already'))
    return 'Your last try was still being cancelled';
  if (error.code === state.failure?.code) return error.message;
  return ONCE_PASSED[error.code] ?? error.issues[0]?.message ?? error.message;
}

/** The server found other cover on the vehicle, and this phone has not been able to look at it. */
export function maybeOnElsewhere(
  failed: FailedAttempt,
  state: CoverState,
): NoticeText<'maybe_on_elsewhere'> | null {
  const isUnchecked = Date.parse(state.home?.asOf ?? '') < failed.atMs;
  if (failed.error?.code !== 'already_covered' || failed.earlierAbandonUnsent || !isUnchecked)
    return null;
  return {
    kind: 'maybe_on_elsewhere',
    tone: 'waiting',
    title: 'Another phone may have switched cover on',
    body: 'Do not rely on it until this phone shows Covered. This try costs nothing.',
  };
}

/** A tap to switch on or renew that is slow to reach the server, or has not. */
export function connectionNotice(
  shown: DisplayedCover,
  trouble: 'slow' | ApiError,
): NoticeText | null {
  if (shown.state !== 'off' && (shown.state !== 'on' || shown.renewal?.state !== 'offered'))
    return null;
  if (trouble === 'slow') return { kind: 'connecting', tone: 'waiting', title: 'Still connecting' };
  const outcome = shown.state === 'off' ? 'Cover stays off.' : 'Cover is not renewed.';
  const advice = trouble.code === 'offline' ? ' Try again where there is a signal.' : '';
  return { kind: 'not_reached', tone: 'problem', title: trouble.message, body: outcome + advice };
}
