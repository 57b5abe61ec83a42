import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { signedInBy, type Claim } from '../auth/authenticate';
import { debtsOf } from '../ledger/payment-view';
import { homeColumns, LATEST_TRIPS, termsVersionsOnHome } from '../cover/on-home';
import { nestedRows } from '../db/nested-rows';
import { prepared, type Placeholders } from '../db/prepared';
import { paymentMethods } from '../db/schema/cards';
import { policy, terms } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { profiles, users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { holdsOf } from '../holds/holds';

/**
 * One query, the check of the token included, so that the reply is one consistent moment and
 * costs one round trip. It finds no row for a revoked token.
 */
export const readHome = prepared((db, claim: Placeholders<Claim>) =>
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
      holds: holdsOf(users.id),
      debts: debtsOf(users.id),
      vehicles: nestedRows(
        vehicles,
        and(eq(vehicles.userId, users.id), isNull(vehicles.deletedAt)),
      ),
      ...homeColumns,
      terms: nestedRows(
        terms,
        or(eq(terms.version, policy.termsVersion), inArray(terms.version, termsVersionsOnHome)),
        ['version', 'covered', 'notCovered'],
      ),
    })
    .from(users)
    .crossJoin(policy)
    .crossJoinLateral(LATEST_TRIPS)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(signedInBy(claim)),
);
