import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { activationBlocker } from '../../src/lib/domain/activation';
import { hasUsableDefault } from '../../src/lib/domain/card';
import { calendarDateAt } from '../../src/lib/domain/time';
import { hasDebt } from '../ledger/conditions';
import type { Db } from '../db/database';
import { nestedRows } from '../db/nested-rows';
import { prepared, type Placeholders } from '../db/prepared';
import { paymentMethods } from '../db/schema/cards';
import { policy } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { profiles } from '../db/schema/riders';
import { earlyAbandons, sessions } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { isOnHold } from '../holds/holds';
import { found, Refusal } from '../refusal';
import { IS_OPEN } from './session-row';

function anyRow(table: PgTable, ...conditions: SQL[]): SQL<boolean> {
  return sql<boolean>`exists (select from ${table} where ${and(...conditions)})`;
}

interface Subject {
  userId: string;
  vehicleId: string;
  sessionId: string;
}

const selectPreconditions = prepared(
  (db, { userId, vehicleId, sessionId }: Placeholders<Subject>) =>
    db
      .select({
        timeZone: policy.timeZone,
        termsVersion: policy.termsVersion,
        tax: policy.tax,
        pause: policy.pause,
        vehicle: vehicles,
        holder: { fullName: profiles.fullName, licenceExpiry: profiles.licenceExpiry },
        // The session with this id, whoever's it is, and the vehicle's open ones.
        sessions: nestedRows(
          sessions,
          sql`${sessions.id} = ${sessionId} or (${sessions.vehicleId} = ${vehicles.id} and ${IS_OPEN})`,
        ),
        abandoned: anyRow(
          earlyAbandons,
          eq(earlyAbandons.userId, userId),
          eq(earlyAbandons.sessionId, sessionId),
        ),
        cards: nestedRows(
          paymentMethods,
          and(eq(paymentMethods.userId, userId), sql`${paymentMethods.isDefault}`),
          ['isDefault', 'status', 'expiresOn'],
        ),
        owesMoney: hasDebt(userId),
        onHold: isOnHold(userId),
        deletionRequested: anyRow(deletionRequests, eq(deletionRequests.userId, userId)),
      })
      .from(policy)
      .leftJoin(
        vehicles,
        and(eq(vehicles.id, vehicleId), eq(vehicles.userId, userId), isNull(vehicles.deletedAt)),
      )
      .leftJoin(profiles, eq(profiles.userId, userId)),
);

/** Everything that decides whether cover can start. */
export type Preconditions = Awaited<ReturnType<typeof selectPreconditions>>[number];

/** One query, because the rider's lock is held while it runs. */
export async function readPreconditions(tx: Db, subject: Subject): Promise<Preconditions> {
  return found((await selectPreconditions(tx, subject))[0]);
}

/** The licence and the card are judged on the day that cover would start. */
export function checkPreconditions(
  facts: Preconditions,
  startsAtMs: number,
  { alreadyCovered = false, isRenewal = false }: { alreadyCovered?: boolean; isRenewal?: boolean },
): void {
  const today = calendarDateAt(startsAtMs, facts.timeZone);
  const blocker = activationBlocker({
    ...facts,
    vehicleStatus: found(facts.vehicle).status,
    licenceExpiry: facts.holder?.licenceExpiry ?? null,
    hasValidDefaultCard: hasUsableDefault(facts.cards, today),
    paused: facts.pause !== null && (!isRenewal || facts.pause.renewals),
    today,
    alreadyCovered,
  });
  if (blocker) throw new Refusal(blocker);
}
