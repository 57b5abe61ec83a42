import { and, eq, inArray } from 'drizzle-orm';
import type { RiderRecord, RiderSummary } from '../../src/lib/contract/rider-record';
import { MAX_VEHICLES } from '../../src/lib/domain/vehicle';
import { debtsOf } from '../ledger/payment-view';
import { readCases } from '../cases/case-view';
import type { Context } from '../context';
import { listDoubts } from '../cover/doubts';
import { listInsuredSessions } from '../cover/insured-sessions';
import type { Db } from '../db/database';
import { cases } from '../db/schema/cases';
import { profiles, users } from '../db/schema/riders';
import { holdsOf } from '../holds/holds';
import { toHolder } from '../profile/profile';
import { found } from '../refusal';
import { heldBy } from '../vehicles/find-vehicle';
import { readDeletionOf } from './deletions';
import { matchNationalIds } from './national-ids';
import { readVehicles } from './review';

/** The list of cases has any beyond these. */
const MOST_OPEN_CASES = 200;

/** In the order of `ids`. */
export async function readRiderSummaries(db: Db, ids: string[]): Promise<RiderSummary[]> {
  const { id, email, createdAt } = users;
  const rows = await db
    .select({
      id,
      email,
      createdAt,
      fullName: profiles.fullName,
      phone: profiles.phone,
      holds: holdsOf(id),
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, id))
    .where(inArray(id, ids));
  return rows
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      hold: row.holds[0] ?? null,
    }));
}

export async function readRiderSummary(db: Db, userId: string): Promise<RiderSummary> {
  return found((await readRiderSummaries(db, [userId]))[0]);
}

/** All that support needs while the rider is on the phone. */
export async function readRiderRecord(ctx: Context, userId: string): Promise<RiderRecord> {
  const { db } = ctx;
  const summary = await readRiderSummary(db, userId);
  const [row] = await db
    .select({ profile: profiles, debts: debtsOf(users.id) })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, userId));
  const { profile, debts } = found(row);
  const holder = toHolder(ctx, profile, summary.email);
  const matches = await matchNationalIds(ctx, [{ userId, holder }]);
  const open = and(eq(cases.userId, userId), eq(cases.status, 'open'));
  const deletionRequest = await readDeletionOf(db, userId);
  return {
    ...summary,
    holder,
    sharesNationalIdWith: matches.get(userId)?.sharedWith ?? [],
    vehicles: await readVehicles(ctx, heldBy(userId), MAX_VEHICLES),
    activeSessions: await listInsuredSessions(ctx, { userId, state: 'active' }, MAX_VEHICLES),
    debts,
    doubts: await listDoubts(db, userId),
    openCases: await readCases(db, open, MOST_OPEN_CASES),
    deletionRequest,
  };
}
