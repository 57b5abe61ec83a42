import type { Home } from '../contract/home';
import type { Activation } from './activation';
import type { CoverContext } from './context';
import type { Delivery } from './delivery';
import { displayedCover } from './displayed';
import { findQueued } from './state';
import { isOpen, isStartUnsettled, openSessions } from './trips';

/** Brings what this phone has done and said into line with what the server says. */
export interface Reconciler {
  /** Queues again each off, abandon or seen that a restored database has forgotten. Call it before showing `home`. */
  repeatForgotten(home: Home): Promise<unknown>;
  /** Decides what a fresh Home can: attempts left by an earlier launch, and abandons that came too late. */
  decideAttempts(): Promise<unknown>;
  /** Reports as seen what the switches show, and takes back word of failures that no longer holds. */
  confirmShown(): Promise<unknown>;
}

export function createReconciler(
  { clock, store, queue }: CoverContext,
  activation: Activation,
  delivery: Delivery,
): Reconciler {
  return {
    repeatForgotten(home) {
      const unbilled = home.autoOffNotices.filter((each) => each.billWithheld && !each.review);
      const revived = [...openSessions(home), ...unbilled];
      const repeats = store.get().deliveredEnds.flatMap(({ sessionId, offAtMs: atMs }) => {
        const session = revived.find(({ id }) => id === sessionId);
        if (!session || (atMs === null && session.everConfirmed)) return [];
        const about = { sessionId, userId: home.user.id };
        return queue.add(
          atMs === null ? { kind: 'abandon', ...about } : { kind: 'off', ...about, atMs },
        );
      });
      const state = store.get();
      const shown = openSessions(state.home)
        .filter(({ id, everConfirmed }) => everConfirmed && !isStartUnsettled(state, id))
        .filter(({ id }) => openSessions(home).some((now) => now.id === id && !now.everConfirmed))
        .map(({ id, userId }) => queue.add({ kind: 'seen', sessionId: id, userId }));
      return Promise.all([...repeats, ...shown]);
    },

    decideAttempts() {
      const state = store.get();
      const nowMs = clock.now();
      const decisions = state.queue.map(async (entry) => {
        const { kind, sessionId, userId } = entry;
        if (userId !== state.home?.user.id || sessionId in state.uploads) return;
        const session = openSessions(state.home).find(({ id }) => id === sessionId);
        if (kind === 'abandon' && session?.everConfirmed) return delivery.settle(entry, session);
        if (kind !== 'attempt') return;
        // One that is not open may still be arriving, or may have run to auto-off unseen.
        const isLive =
          session && isOpen(session, nowMs) && !findQueued(state, 'abandon', sessionId);
        await (isLive || session?.everConfirmed
          ? queue.remove(entry)
          : activation.abandon(sessionId));
      });
      return Promise.all(decisions);
    },

    confirmShown() {
      const state = store.get();
      const isOfInterest = (id: string): boolean =>
        !!state.failedAttempts[id] ||
        openSessions(state.home).some((each) => each.vehicleId === id);
      const reports = (state.home?.vehicles ?? []).flatMap((vehicle) => {
        if (!isOfInterest(vehicle.id)) return [];
        const shown = displayedCover(state, vehicle, clock.now());
        const failed = state.failedAttempts[vehicle.id];
        const renewal = shown.state === 'on' ? shown.renewal : null;
        const blocker = [shown, renewal].some((each) => each && 'blocker' in each && each.blocker);
        // A blocker gives its own reason, which goes when it is lifted.
        if (failed?.error && blocker) activation.setFailure(vehicle.id, { ...failed, error: null });
        if (shown.state !== 'on') return [];
        const booked = renewal?.state === 'booked' ? [renewal.session] : [];
        if (failed?.renewalOf !== shown.session.id || booked.length > 0) {
          activation.setFailure(vehicle.id, undefined);
        }
        return [shown.session, ...booked]
          .filter(({ confirmed }) => !confirmed)
          .map(({ id, userId }) => queue.add({ kind: 'seen', sessionId: id, userId }));
      });
      return Promise.all(reports);
    },
  };
}
