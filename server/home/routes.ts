import { home, type Home } from '../../src/lib/contract/home';
import { money, toDecimal } from '../../src/lib/domain/money';
import { claimOf } from '../auth/authenticate';
import { toPaymentMethod } from '../billing/payment-method-view';
import type { Context } from '../context';
import { asOf, toSession } from '../cover/session-view';
import type { Api } from '../http/routes';
import { toInsurer } from '../policy/policy';
import { toDeletionRequest } from '../privacy/deletion-view';
import { found, Refusal } from '../refusal';
import { toVehicle } from '../vehicles/vehicle-view';
import { readHome } from './read-home';

const bySeq = (a: { seq: number }, b: { seq: number }): number => a.seq - b.seq;

export function homeRoutes(api: Api, ctx: Context): void {
  api.get(
    '/home',
    {
      config: { access: ['rider-claim'] },
      schema: { summary: 'Everything that Home shows', response: { 200: home } },
    },
    async (request): Promise<Home> => {
      const nowMs = ctx.clock.now();
      const [row] = await readHome(ctx.db, claimOf(request));
      if (!row) throw new Refusal('unauthorized');
      const current = row.sessions.sort(bySeq).map((session) => {
        const charge = row.charges.find(({ sessionId }) => sessionId === session.id) ?? null;
        return toSession(ctx, asOf(session, nowMs), charge);
      });
      return {
        asOf: new Date(nowMs).toISOString(),
        user: { id: row.user.id, email: found(row.user.email) },
        holder: row.holder,
        paymentMethods: row.cards.sort(bySeq).map(toPaymentMethod),
        debts: row.debts.map(({ sessionId, dueMinor, currency, status }) => ({
          sessionId,
          amount: toDecimal(money(dueMinor, currency)),
          currency,
          retrying: status === 'pending',
        })),
        vehicles: row.vehicles.sort(bySeq).map((vehicle) => toVehicle(vehicle, row.policy)),
        activeSessions: current.filter(({ state }) => state === 'active'),
        autoOffNotices: current.filter(({ state }) => state !== 'active'),
        renewals: [],
        insurerEndNotices: [],
        lastQuotes: [],
        hold: null,
        deletionRequest: row.deletions.map(toDeletionRequest)[0] ?? null,
        insurer: toInsurer(row.policy),
        terms: row.terms,
      };
    },
  );
}
