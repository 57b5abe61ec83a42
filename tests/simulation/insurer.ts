import { randomUUID } from 'node:crypto';
import type { InsurerCase } from '../../src/lib/contract/case';
import type { Hold } from '../../src/lib/contract/hold';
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
  const riderPath = `/insurer/riders/${rider.userId}`;
  const holds = async (): Promise<Hold[]> => (await succeeded(rider.get('/home'))).holds;

  async function choose(
    pick: number,
    fits: (session: Session) => unknown,
  ): Promise<Session | undefined> {
    const fitting = (await succeeded(rider.get('/sessions?limit=12'))).items.filter(fits);
    return fitting[pick % fitting.length];
  }

  /** Cover that no phone showed is billed only when its rider is not believed. */
  async function decide({ kind, sessionId, openedAt }: InsurerCase, believes: boolean) {
    if (kind === 'chargeback') return 'release';
    if (kind === 'charge_rejected') return 'retry';
    const session: Session = await succeeded(rider.get(`/sessions/${sessionId}`));
    const trip = witness.trip(session.id);
    const isAbandon = kind === 'unconfirmed_cover' && session.review?.of === 'abandon';
    if (kind === 'late_off' || isAbandon) {
      witness.referrals.push({
        session,
        atMs: isAbandon ? trip.abandonedAtMs! : Date.parse(openedAt),
      });
    }
    trip.tour.hadCase = true;
    trip.tour.firstOutcomeAtMs = Math.min(trip.tour.firstOutcomeAtMs, witness.trueNow());
    if (kind === 'late_off') {
      trip.tour.offRefused ||= !believes;
      return believes ? 'accept' : 'refuse';
    }
    trip.waived = believes && (isAbandon || trip.shownOnBy.size === 0);
    trip.voided ||= isAbandon && believes;
    trip.billedByInsurer ||= !trip.waived;
    return trip.waived ? 'waive' : 'bill';
  }

  return {
    async endCover(pick: number) {
      const { activeSessions, renewals } = await succeeded(rider.get('/home'));
      const open: Session[] = [...renewals, ...activeSessions];
      const session = open[pick % open.length];
      if (!session) return;
      await succeeded(post(`/sessions/${session.id}/end`, { reason: 'Reported stolen' }));
      const nowMs = witness.trueNow();
      witness.trip(session.id).ends.push({ by: 'insurer', datedMs: nowMs, receivedMs: nowMs });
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

    async hold(pick: number) {
      const reason = `Under review, file ${pick % 3}`;
      await succeeded(world.insurer.put(`${riderPath}/hold`, { reason }));
      witness.holds.add(reason);
    },

    /** Decides every open case, and then lifts its own holds, one at a time. */
    async workCases(believes = true) {
      const open = `/insurer/cases?status=open&userId=${rider.userId}`;
      for (;;) {
        // The holds are read first, since a job may open a case, with its hold, at any moment.
        const standing = await holds();
        const [found] = (await succeeded(world.insurer.get(open))).items;
        if (found) {
          const outcome = await decide(found, believes);
          await succeeded(post(`/cases/${found.id}/resolution`, { outcome, note: 'Looked into' }));
          if (outcome === 'accept' || outcome === 'waive')
            witness.restartsAtMs.push(witness.trueNow());
          continue;
        }
        witness.require(
          String(standing.map(({ reason }) => reason).sort()) === String([...witness.holds].sort()),
          'With no case open, the holds were not those that the insurer had placed',
        );
        const [first] = standing;
        if (!first) return;
        await succeeded(
          world.insurer.delete(`${riderPath}/holds/${first.id}`, { reason: 'Cleared' }),
        );
        witness.holds.delete(first.reason);
      }
    },
  };
}
