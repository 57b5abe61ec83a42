import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { nestedRows } from '../db/nested-rows';
import { prepared, type Slots } from '../db/prepared';
import { charges } from '../db/schema/billing';
import { paymentMethods } from '../db/schema/cards';
import { policy } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { profiles } from '../db/schema/riders';
import { earlyAbandons, sessions, type SessionRow } from '../db/schema/sessions';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';

/** Everything that decides an activation. */
export interface Standing {
  timeZone: string;
  termsVersion: string | null;
  vehicle: VehicleRow | null;
  holder: { fullName: string; licenceExpiry: string } | null;
  /** The session with this id, whoever's it is, and the vehicle's open one. */
  sessions: SessionRow[];
  abandoned: boolean;
  hasValidDefaultCard: boolean;
  owesMoney: boolean;
  deletionRequested: boolean;
}

function anyRow(table: PgTable, ...conditions: SQL[]): SQL<boolean> {
  return sql<boolean>`exists (select from ${table} where ${and(...conditions)})`;
}

interface Subject {
  userId: string;
  vehicleId: string;
  sessionId: string;
}

const selectStanding = prepared((db, { userId, vehicleId, sessionId }: Slots<Subject>) =>
  db
    .select({
      timeZone: policy.timeZone,
      termsVersion: policy.termsVersion,
      vehicle: vehicles,
      holder: { fullName: profiles.fullName, licenceExpiry: profiles.licenceExpiry },
      sessions: nestedRows(
        sessions,
        sql`${sessions.id} = ${sessionId} or (${sessions.vehicleId} = ${vehicles.id} and ${sessions.state} = 'active')`,
      ),
      abandoned: anyRow(
        earlyAbandons,
        eq(earlyAbandons.userId, userId),
        eq(earlyAbandons.sessionId, sessionId),
      ),
      hasValidDefaultCard: anyRow(
        paymentMethods,
        eq(paymentMethods.userId, userId),
        sql`${paymentMethods.isDefault} and ${paymentMethods.status} = 'valid'`,
      ),
      owesMoney: anyRow(charges, eq(charges.userId, userId), sql`${charges.isDebt}`),
      deletionRequested: anyRow(deletionRequests, eq(deletionRequests.userId, userId)),
    })
    .from(policy)
    .leftJoin(
      vehicles,
      and(eq(vehicles.id, vehicleId), eq(vehicles.userId, userId), isNull(vehicles.deletedAt)),
    )
    .leftJoin(profiles, eq(profiles.userId, userId)),
);

/** One statement, because the rider's lock is held while it runs. */
export async function readStanding(tx: Db, subject: Subject): Promise<Standing | undefined> {
  return (await selectStanding(tx, subject))[0];
}
