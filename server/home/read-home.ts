import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { signedInBy, type Claim } from '../auth/authenticate';
import { nestedRows } from '../db/nested-rows';
import { prepared, type Slots } from '../db/prepared';
import { charges } from '../db/schema/billing';
import { paymentMethods } from '../db/schema/cards';
import { policy, terms } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { profiles, users } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';

const onHome = and(
  eq(sessions.userId, users.id),
  sql`(${sessions.state} = 'active' or ${sessions.autoOffNoticeDue})`,
);
const fromSessions = (column: PgColumn): SQL =>
  sql`(select ${column} from ${sessions} where ${onHome})`;

/**
 * One statement, the check of the token included, so that the reply is one consistent moment and
 * costs one round trip. It finds no row for a revoked token.
 */
export const readHome = prepared((db, claim: Slots<Claim>) =>
  db
    .select({
      policy,
      user: { id: users.id, email: users.email },
      holder: { fullName: profiles.fullName, licenceExpiry: profiles.licenceExpiry },
      deletions: nestedRows(deletionRequests, eq(deletionRequests.userId, users.id)),
      cards: nestedRows(
        paymentMethods,
        and(eq(paymentMethods.userId, users.id), isNull(paymentMethods.removedAt)),
      ),
      debts: nestedRows(charges, and(eq(charges.userId, users.id), sql`${charges.isDebt}`), [
        'sessionId',
        'dueMinor',
        'currency',
        'status',
      ]),
      vehicles: nestedRows(
        vehicles,
        and(eq(vehicles.userId, users.id), isNull(vehicles.deletedAt)),
      ),
      sessions: nestedRows(sessions, onHome),
      charges: nestedRows(charges, inArray(charges.sessionId, fromSessions(sessions.id))),
      terms: nestedRows(
        terms,
        or(
          eq(terms.version, policy.termsVersion),
          inArray(terms.version, fromSessions(sessions.termsVersion)),
        ),
        ['version', 'covered', 'notCovered'],
      ),
    })
    .from(users)
    .crossJoin(policy)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(signedInBy(claim)),
);
