import type { CoverState } from '../cover/state';
import { phaseOf, signedOutCover } from '../cover/trips';

/** What signing out would leave unfinished, or null. */
export function signOutWarning(state: CoverState, nowMs: number): string | null {
  const { home, queue, endTokens } = state;
  const own = queue.filter(({ userId }) => userId === home?.user.id);
  if (own.some(({ kind }) => kind === 'attempt' || kind === 'abandon')) {
    return 'An activation is still being settled. If you sign out, that waits until you next sign in on this phone.';
  }
  if (signedOutCover(state, nowMs).some((cover) => cover.state === 'on')) {
    return 'Cover is still on, and signing out does not end it. It is billed until it is switched off or runs out.';
  }
  const offs = own.filter(({ kind }) => kind === 'off');
  if (offs.length === 0) return null;
  const cancelling = endTokens.filter((held) => phaseOf(state, held, nowMs).state === 'cancelling');
  return offs.every((off) => cancelling.some(({ sessionId }) => sessionId === off.sessionId))
    ? 'Your renewal is not cancelled yet. The cancellation will still be sent, when the app is next open with a connection.'
    : 'Your switch-off has not been sent yet. It will still be sent, when the app is next open with a connection.';
}
