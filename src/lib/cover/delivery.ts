import { hasCode, toApiError } from '../api/api-error';
import type { Session } from '../contract/session';
import type { CoverContext } from './context';
import { withUpdate } from './trip-updates';
import { keyOf } from './queue';
import type { Queued } from './state';
import { heldSession } from './trips';

type Off = Queued & { kind: 'off' };

export interface Delivery {
  /** Tries once to send each message that can be sent. Resolves to whether cover changed. */
  flush(matching?: (entry: Queued) => boolean): Promise<boolean>;
  /** Acts on the server's answer to a message, and takes the message off the queue. */
  settle(entry: Queued, session: Session | null): Promise<void>;
}

export function createDelivery({ api, clock, store, queue, snapshot }: CoverContext): Delivery {
  const inFlight = new Map<string, Promise<boolean>>();

  const isSignedIn = ({ userId }: Queued): boolean => store.get().home?.user.id === userId;
  const endTokenOf = ({ sessionId }: Queued): string | undefined =>
    store.get().endTokens.find((key) => key.sessionId === sessionId)?.endToken;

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

  async function send(entry: Queued): Promise<Session | null> {
    const { kind, sessionId } = entry;
    if (kind === 'off') return sendOff(entry);
    if (kind === 'abandon') return (await api.abandonSession(sessionId)).session;
    await (kind === 'seen' ? api.reportSeen(sessionId) : api.acknowledgeAutoOff(sessionId));
    return null;
  }

  /** The trip that an off ended. The reply to an end token names no person or vehicle. */
  function endedBy(reply: Session): Session {
    const { holderName, make, model, plate, vin } = heldSession(store.get(), reply.id) ?? reply;
    const session = { ...reply, holderName, make, model, plate, vin };
    if (!reply.renewal || reply.endReason !== 'auto_off' || reply.lateOff) return session;
    // The off went on to the renewal, whose end is read with the news.
    return { ...session, id: reply.renewal.id, state: 'active', endedAt: null, endReason: null };
  }

  function applyOff(off: Off, reply: Session | null): Promise<boolean> {
    const { tripUpdates } = store.get();
    const offAtMs = Math.min(off.atMs ?? Infinity, clock.now());
    const told =
      reply && isSignedIn(off) ? withUpdate(tripUpdates, 'off', endedBy(reply)) : tripUpdates;
    return snapshot.close({ sessionId: off.sessionId, offAtMs }, told);
  }

  function applyAbandon({ sessionId }: Queued, session: Session | null): Promise<boolean> {
    const { tripUpdates, failedAttempts } = store.get();
    if (!session || session.state === 'failed') {
      return snapshot.close({ sessionId, offAtMs: null }, tripUpdates);
    }
    store.update({ failedAttempts: { ...failedAttempts, [session.vehicleId]: undefined } });
    const isOwn = store.get().home?.user.id === session.userId;
    return snapshot.amend(
      () => ({}),
      isOwn ? withUpdate(tripUpdates, 'abandon', session) : tripUpdates,
    );
  }

  /** Resolves to whether the snapshot in storage now agrees with the message. */
  function apply(entry: Queued, session: Session | null): Promise<boolean> {
    if (entry.kind === 'off') return applyOff(entry, session);
    if (entry.kind === 'abandon') return applyAbandon(entry, session);
    if (entry.kind === 'seen') return Promise.resolve(true);
    const isUnread = ({ id }: Session): boolean => id !== entry.sessionId;
    return snapshot.amend((home) => ({
      autoOffNotices: home.autoOffNotices.filter(isUnread),
      insurerEndNotices: home.insurerEndNotices.filter(isUnread),
    }));
  }

  async function settle(entry: Queued, session: Session | null): Promise<void> {
    // The message outlasts the old snapshot, or a restart could show ended cover as on.
    const applied = await apply(entry, session);
    if (entry.kind === 'abandon') await queue.remove({ ...entry, kind: 'attempt' });
    if (applied) await queue.remove(entry);
    else queue.dropUntilRelaunch(entry);
  }

  async function deliver(entry: Queued): Promise<boolean> {
    // Not awaited: a store that hangs must not hold an off back.
    if (entry.storage === 'unsaved') void queue.add(entry);
    let session: Session | null = null;
    try {
      session = await send(entry);
    } catch (error) {
      if (!hasCode(error, 'not_found')) {
        queue.annotate(entry, { failure: toApiError(error) });
        return false;
      }
    }
    await settle(entry, session);
    return entry.kind === 'off' || entry.kind === 'abandon';
  }

  function canSend(entry: Queued): boolean {
    if (entry.kind === 'attempt' || entry.storage === 'saving') return false;
    return isSignedIn(entry) || (entry.kind === 'off' && endTokenOf(entry) !== undefined);
  }

  return {
    settle,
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
