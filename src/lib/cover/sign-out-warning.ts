import type { CoverState } from './state';
import { signedOutCover } from './trips';

/** What signing out would leave unfinished, or null. */
export function signOutWarning(state: CoverState, nowMs: number): string | null {
  const { home, queue } = state;
  const own = queue.filter(({ userId }) => userId === home?.user.id);
  if (own.some(({ kind }) => kind === 'attempt' || kind === 'abandon')) {
    return 'An activation is still being settled. If you sign out, that waits until you next sign in on this phone.';
  }
  if (signedOutCover(state, nowMs).some((cover) => cover.state === 'on')) {
    return 'Cover is still on. It keeps running, and being billed, until you sign in again and switch it off.';
  }
  return own.some(({ kind }) => kind === 'off')
    ? 'Your switch-off has not been sent yet. It will still be sent, when the app is next open with a connection.'
    : null;
}
