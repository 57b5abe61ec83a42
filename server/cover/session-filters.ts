import { and, eq, lte, or, sql, type SQL } from 'drizzle-orm';
import type { SessionFilter } from '../../src/lib/contract/insured-session';
import type { Db } from '../db/database';
import { charges } from '../db/schema/billing';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { paymentRecordOf } from '../ledger/payment-view';
import { asOf } from './session-row';

type Filter = Pick<SessionFilter, 'state' | 'chargeStatus'>;

/** The sessions whose next moment has come, and that the sweep has yet to reach. */
export function isDue(nowMs: number): SQL {
  const now = new Date(nowMs);
  return sql`${or(
    and(sql`${sessions.state} = 'active'`, lte(sessions.autoOffAt, now)),
    and(sql`${sessions.state} = 'scheduled'`, lte(sessions.startedAt, now)),
  )}`;
}

const isAmong = (rows: SessionRow[]): SQL =>
  sql`${sessions.id} = any(${`{${rows.map(({ id }) => id).join()}}`}::uuid[])`;

const HAS_ENDED = sql`${sessions.state} = 'ended'`;

/** The status that `toSession` gives to a trip that the ledger has not heard of. */
const UNBILLED: Partial<Record<NonNullable<Filter['chargeStatus']>, SQL>> = {
  pending: sql`${sessions.confirmation} <> 'confirmed' and ${sessions.verdict} is null`,
  paid: sql`${sessions.verdict} = 'waived'`,
};

/**
 * Conditions that together find the sessions in a state and with a charge status at `nowMs`. They are
 * read one by one, since no index answers them joined by `or`, and come in the order in which a trip
 * moves through them, so that none is missed on its way.
 */
export async function conditionsFor(
  db: Db,
  { state, chargeStatus }: Filter,
  among: SQL | undefined,
  nowMs: number,
): Promise<(SQL | undefined)[]> {
  if (!state && !chargeStatus) return [undefined];
  if (chargeStatus && state && state !== 'ended') return [];
  const wanted = state ?? 'ended';
  const due = await db
    .select()
    .from(sessions)
    .where(and(among, isDue(nowMs)));
  const arrived = isAmong(due.filter((row) => asOf(row, nowMs).state === wanted));
  if (!chargeStatus) return [arrived, and(eq(sessions.state, wanted), sql`not ${isAmong(due)}`)];

  const hasNoBill = sql`${paymentRecordOf(sessions.id)} is null`;
  const unbilled = UNBILLED[chargeStatus];
  return [
    ...(chargeStatus === 'pending' ? [and(arrived, hasNoBill)] : []),
    ...(unbilled ? [and(HAS_ENDED, unbilled, hasNoBill)] : []),
    and(HAS_ENDED, eq(charges.status, chargeStatus)),
  ];
}
