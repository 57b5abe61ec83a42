import { hasCode, toApiError } from '../api/api-error';
import type { Session } from '../contract/session';
import type { CoverContext } from './context';
import { withUpdate } from './trip-updates';
import { keyOf } from './queue';
import type { Queued } from './state';
import { heldSession, openSessions, withMissing } from './trips';

type Off = Queued & { kind: 'off' };

export interface Delivery {
  /** Tries once to send each message that can be sent. Resolves to whether cover changed. */
  flush(matching?: (entry: Queued) => boolean): Promise<boolean>;
  /** Acts on the server's answer to a message, and takes the message off the queue. */
  settle(entry: Queued, session: Session | null): Promise<void>;
}

/** Stopped before its deadline, and any renewal with it. The phone can tell an auto-off by itself. */
const wasStopped = ({ state, endReason }: Session): boolean =>
  state === 'failed' || (state === 'ended' && endReason !== 'auto_off');

export function createDelivery({ api, clock, store, queue, snapshot }: CoverContext): Delivery {
  const inFlight = new Map<string, Promise<boolean>>();

  const isSignedIn = ({ userId }: Queued): boolean => store.get().home?.user.id === userId;
  const endTokenOf = ({ sessionId }: Queued): string | undefined =>
    store.get().endTokens.find((held) => held.sessionId === sessionId)?.endToken;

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
    if (kind === 'abandon' || kind === 'seen') return (await api.report(sessionId, kind)).session;
    await api.acknowledgeAutoOff(sessionId);
    return null;
  }

  /** A null reply means that the server does not know the session. */
  function applyOff(off: Off, reply: Session | null): Promise<boolean> {
    const state = store.get();
    const { sessionId } = off;
    const closed = { sessionId, offAtMs: Math.min(off.atMs ?? Infinity, clock.now()) };
    if (!reply) return snapshot.close(closed, { missingTrips: withMissing(state, [sessionId]) });
    if (!isSignedIn(off)) return snapshot.close(closed, {});
    // The reply to an end token names no person or vehicle.
    const { holderName, make, model, plate, vin } = heldSession(state, sessionId) ?? reply;
    const ended = { ...reply, holderName, make, model, plate, vin };
    return snapshot.close(closed, { tripUpdates: withUpdate(state.tripUpdates, 'off', ended) });
  }

  function applyAbandon({ sessionId }: Queued, session: Session | null): Promise<boolean> {
    const { home, tripUpdates, failedAttempts } = store.get();
    if (!session || session.state === 'failed') {
      const others = tripUpdates.filter((each) => each.session.id !== sessionId);
      return snapshot.close({ sessionId, offAtMs: null }, { tripUpdates: others });
    }
    store.update({ failedAttempts: { ...failedAttempts, [session.vehicleId]: undefined } });
    const isOwn = home?.user.id === session.userId;
    const reading = isOwn ? { tripUpdates: withUpdate(tripUpdates, 'abandon', session) } : {};
    // An abandon that goes to the insurer still ends the cover.
    return session.review || wasStopped(session)
      ? snapshot.close({ sessionId, offAtMs: null }, reading)
      : changeOpen(sessionId, { everConfirmed: session.everConfirmed }, reading);
  }

  /** The reply may be this phone's first word that the cover it shows has been stopped. */
  function applySeen({ sessionId }: Queued, session: Session | null): Promise<boolean> {
    const { home, tripUpdates } = store.get();
    const isListed = openSessions(home).some(({ id }) => id === sessionId);
    if (!isListed || !session || !wasStopped(session)) {
      return changeOpen(sessionId, { everConfirmed: true });
    }
    const stays = ({ id, renewalOf }: Session) => id !== sessionId && renewalOf !== sessionId;
    return snapshot.amend(
      ({ activeSessions, renewals, endedByInsurer }) => ({
        activeSessions: activeSessions.filter(stays),
        renewals: renewals.filter(stays),
        endedByInsurer: endedByInsurer.concat(session.insurerReason === null ? [] : session),
      }),
      { tripUpdates: withUpdate(tripUpdates, 'left_home', session) },
    );
  }

  function changeOpen(sessionId: string, change: Partial<Session>, reading = {}): Promise<boolean> {
    const changed = (each: Session) => (each.id === sessionId ? { ...each, ...change } : each);
    return snapshot.amend(
      (home) => ({
        activeSessions: home.activeSessions.map(changed),
        renewals: home.renewals.map(changed),
      }),
      reading,
    );
  }

  /** Resolves to whether the snapshot in storage now agrees with the message. */
  function apply(entry: Queued, session: Session | null): Promise<boolean> {
    if (entry.kind === 'off') return applyOff(entry, session);
    if (entry.kind === 'abandon') return applyAbandon(entry, session);
    if (entry.kind === 'seen') return applySeen(entry, session);
    return snapshot.amend((home) => ({
      autoOffNotices: home.autoOffNotices.filter(({ id }) => id !== entry.sessionId),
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
    return entry.kind === 'off' || entry.kind === 'abandon' || (!!session && wasStopped(session));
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
