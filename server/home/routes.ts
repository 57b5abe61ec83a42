import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { home, type Home } from '../../src/lib/contract/home';
import { money, toDecimal } from '../../src/lib/domain/money';
import { toPaymentMethod } from '../billing/payment-method-view';
import type { Context } from '../context';
import { asOf, toSession } from '../cover/session-view';
import { nestedRows } from '../db/nested-rows';
import { charges, paymentMethods } from '../db/schema/billing';
import { policy, terms } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { profiles, users } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { riderId } from '../http/access';
import type { Api } from '../http/routes';
import { toInsurer } from '../policy/policy';
import { toDeletionRequest } from '../privacy/deletion-view';
import { found } from '../refusal';
import { toVehicle } from '../vehicles/vehicle-view';

const bySeq = (a: { seq: number }, b: { seq: number }): number => a.seq - b.seq;

export function homeRoutes(api: Api, ctx: Context): void {
  const userId = sql.placeholder('userId');
  const onHome = and(
    eq(sessions.userId, userId),
    sql`(${sessions.state} = 'active' or ${sessions.autoOffNoticeDue})`,
  );
  const fromSessions = (column: typeof sessions.id | typeof sessions.termsVersion) =>
    sql`(select ${column} from ${sessions} where ${onHome})`;

  // One statement, so that the reply is one consistent moment and costs one round trip.
  const query = ctx.db
    .select({
      policy,
      user: { id: users.id, email: users.email },
      holder: { fullName: profiles.fullName, licenceExpiry: profiles.licenceExpiry },
      deletion: deletionRequests,
      cards: nestedRows(
        paymentMethods,
        and(eq(paymentMethods.userId, userId), isNull(paymentMethods.removedAt)),
      ),
      debts: nestedRows(charges, and(eq(charges.userId, userId), sql`${charges.isDebt}`)),
      vehicles: nestedRows(vehicles, and(eq(vehicles.userId, userId), isNull(vehicles.deletedAt))),
      sessions: nestedRows(sessions, onHome),
      charges: nestedRows(charges, inArray(charges.sessionId, fromSessions(sessions.id))),
      terms: nestedRows(
        terms,
        or(
          eq(terms.version, policy.termsVersion),
          inArray(terms.version, fromSessions(sessions.termsVersion)),
        ),
      ),
    })
    .from(users)
    .crossJoin(policy)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(deletionRequests, eq(deletionRequests.userId, users.id))
    .where(eq(users.id, userId))
    .prepare('home');

  api.get(
    '/home',
    { schema: { summary: 'Everything that Home shows', response: { 200: home } } },
    async (request): Promise<Home> => {
      const nowMs = ctx.clock.now();
      const row = found((await query.execute({ userId: riderId(request) }))[0]);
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
        deletionRequest: row.deletion && toDeletionRequest(row.deletion),
        insurer: toInsurer(row.policy),
        terms: row.terms,
      };
    },
  );
}
