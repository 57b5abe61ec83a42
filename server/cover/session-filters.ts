import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { SessionFilter } from '../../src/lib/contract/insured-session';
import type { Db } from '../db/database';
import { charges } from '../db/schema/billing';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { paymentRecordOf } from '../ledger/payment-view';
import { asOf } from './session-row';

type Filter = Pick<SessionFilter, 'state' | 'chargeStatus'>;

/** The sessions that have reached their auto-off, and that the sweep has yet to reach. */
export const hasRunOut = (nowMs: number): SQL =>
  sql`(${sessions.state} = 'active' and ${lte(sessions.autoOffAt, new Date(nowMs))})`;

/** The renewals that have reached their start, and that the sweep has yet to reach. */
export const hasBegun = (nowMs: number): SQL =>
  sql`(${sessions.state} = 'scheduled' and ${lte(sessions.startedAt, new Date(nowMs))})`;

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
  const matching = (isDue: SQL) => db.select().from(sessions).where(and(among, isDue));
  const due = await matching(hasRunOut(nowMs)).unionAll(matching(hasBegun(nowMs)));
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
