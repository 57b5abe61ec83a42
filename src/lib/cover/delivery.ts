import { hasCode, toApiError } from '../api/api-error';
import type { Session } from '../contract/session';
import type { Parts } from './parts';
import { keyOf } from './queue';
import type { Queued } from './state';

type Off = Queued & { kind: 'off' };

export interface Delivery {
  /** Tries once to send each message that can be sent. Resolves to whether cover changed. */
  flush(matching?: (entry: Queued) => boolean): Promise<boolean>;
}

export function createDelivery({ api, store, queue, snapshot }: Parts): Delivery {
  const inFlight = new Map<string, Promise<boolean>>();

  const isSignedIn = ({ userId }: Queued): boolean => store.get().home?.user.id === userId;
  const endTokenOf = ({ sessionId }: Queued): string | undefined =>
    store.get().offKeys.find((key) => key.sessionId === sessionId)?.endToken;

  /** The end token comes first, since it needs neither Firebase nor anyone signed in. */
  async function sendOff(off: Off): Promise<Session> {
    const deviceEndedAt = off.atMs === null ? null : new Date(off.atMs).toISOString();
    const endToken = endTokenOf(off);
    try {
      return await api.endSession(off.sessionId, deviceEndedAt, endToken);
    } catch (error) {
      if (!endToken || !hasCode(error, 'unauthorized') || !isSignedIn(off)) throw error;
      return api.endSession(off.sessionId, deviceEndedAt);
    }
  }

  async function send(entry: Queued): Promise<void> {
    const { sessionId } = entry;
    if (entry.kind === 'off') {
      const session = await sendOff(entry);
      if (!isSignedIn(entry)) return;
      const others = store.get().receipts.filter(({ id }) => id !== sessionId);
      store.update({ receipts: [...others, session] });
    } else if (entry.kind === 'abandon') await api.abandonSession(sessionId);
    else if (entry.kind === 'seen') await api.reportSeen(sessionId);
    else await api.acknowledgeAutoOff(sessionId);
  }

  /** Resolves to whether the snapshot in storage now agrees with the message. */
  function apply({ kind, sessionId }: Queued): Promise<boolean> {
    if (kind === 'seen') return Promise.resolve(true);
    if (kind !== 'auto-off-notice') return snapshot.close(sessionId);
    return snapshot.amend((home) => ({
      autoOffNotices: home.autoOffNotices.filter(({ id }) => id !== sessionId),
    }));
  }

  async function deliver(entry: Queued): Promise<boolean> {
    // Not awaited: a store that hangs must not hold an off back.
    if (entry.storage === 'unsaved') void queue.add(entry);
    try {
      await send(entry);
    } catch (error) {
      if (!hasCode(error, 'not_found')) {
        queue.annotate(entry, { failure: toApiError(error) });
        return false;
      }
    }
    // The message outlasts the old snapshot, or a restart could show ended cover as on.
    const applied = await apply(entry);
    if (entry.kind === 'abandon') await queue.remove({ ...entry, kind: 'attempt' });
    if (applied) await queue.remove(entry);
    else queue.forget(entry);
    return entry.kind === 'off' || entry.kind === 'abandon';
  }

  function canSend(entry: Queued): boolean {
    if (entry.kind === 'attempt' || entry.storage === 'saving') return false;
    return isSignedIn(entry) || (entry.kind === 'off' && endTokenOf(entry) !== undefined);
  }

  return {
    async flush(matching = () => true) {
      // Side by side, so that one request that hangs holds up no other.
      const deliveries = store
        .get()
        .queue.filter((entry) => canSend(entry) && matching(entry))
        .map((entry) => {
          const key = keyOf(entry);
          const delivery = inFlight.get(key) ?? deliver(entry).finally(() => inFlight.delete(key));
          inFlight.set(key, delivery);
          return delivery;
        });
      return (await Promise.all(deliveries)).includes(true);
    },
  };
}
