import { randomUUID } from 'node:crypto';
import type { Session } from '../../src/lib/contract/session';
import { send, succeeded } from '../support/client';
import type { Rider } from '../support/controls';
import type { World } from '../support/world';
import { booksOf } from './audit';
import { minorOf } from './trip';
import type { Witness } from './witness';

/** Longer than the longest wait between two tries at a charge. */
export const RETRY_GAP_S = 2 * 3600;

/** `minor`, with as many decimals as `like` has. */
function decimalLike(like: string, minor: number): string {
  const decimals = like.split('.')[1]?.length ?? 0;
  return (minor / 10 ** decimals).toFixed(decimals);
}

/** The back office, and the bank behind it. `pick` chooses among the trips that an act could be for. */
export function playInsurer(world: World, rider: Rider, witness: Witness) {
  const post = (path: string, body: object) => world.insurer.post(`/insurer${path}`, body);
  const holdPath = `/insurer/riders/${rider.userId}/hold`;

  async function choose(
    pick: number,
    fits: (session: Session) => unknown,
  ): Promise<Session | undefined> {
    const fitting = (await succeeded(rider.get('/sessions?limit=12'))).items.filter(fits);
    return fitting[pick % fitting.length];
  }

  return {
    async endCover(pick: number) {
      const session = await choose(pick, ({ state }) => state === 'active');
      if (!session) return;
      await succeeded(post(`/sessions/${session.id}/end`, { reason: 'Reported stolen' }));
      witness.trip(session.id).insurerEndsAtMs.push(witness.trueNow());
    },

    /** Each is sent twice, as after a lost reply. */
    async credit(pick: number, percent: number) {
      const session = await choose(pick, ({ amount }) => minorOf(amount) > 0);
      if (!session) return;
      const trip = witness.trip(session.id);
      const leftMinor = Math.min(minorOf(session.amount), trip.ceilingMinor);
      const minor = Math.ceil((leftMinor * percent) / 100);
      if (minor === 0) return;
      const amount = decimalLike(session.amount, minor);
      const credit = { id: randomUUID(), amount, reason: 'Goodwill' };
      await succeeded(post(`/sessions/${session.id}/credits`, credit));
      await succeeded(post(`/sessions/${session.id}/credits`, credit));
      trip.ceilingMinor = leftMinor - minor;
    },

    async takeBack(kind: 'refund' | 'chargeback', pick: number, percent: number) {
      const session = await choose(
        pick,
        ({ paid, refund }) => paid && refund?.status !== 'pending',
      );
      if (!session) return;
      const { net } = booksOf(await world.payments(), session.id);
      const minor = Math.ceil((net * percent) / 100);
      if (minor === 0) return;
      const body = { kind, sessionId: session.id, amount: decimalLike(session.amount, minor) };
      await succeeded(send('POST', `${world.url}/sandbox/payments`, body));
      witness.trip(session.id).ceilingMinor = net - minor;
    },

    hold: () => succeeded(world.insurer.put(holdPath, { reason: 'Under review' })),

    /** Believes the rider, bills only what a phone showed, and lifts any hold. */
    async workCases() {
      const open = `/insurer/cases?status=open&userId=${rider.userId}`;
      for (let found; (found = (await succeeded(world.insurer.get(open))).items[0]);) {
        const trip = witness.trip(found.sessionId);
        if (found.kind === 'unconfirmed_cover') trip.waived = trip.shownOnBy.size === 0;
        const outcome = {
          doubts: 'dismiss',
          late_off: 'accept',
          unconfirmed_cover: trip.waived ? 'waive' : 'bill',
          chargeback: 'release',
          charge_rejected: 'retry',
        }[found.kind];
        await succeeded(post(`/cases/${found.id}/resolution`, { outcome, note: 'Looked into' }));
      }
      await succeeded(world.insurer.delete(holdPath, { reason: 'Cleared' }));
    },
  };
}
