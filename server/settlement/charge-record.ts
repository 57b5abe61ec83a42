import { eq, getTableColumns, sql } from 'drizzle-orm';
import { balanceOf, type Balance } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { taxMinorOfEntry, type TaxRate } from '../../src/lib/domain/tax';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { prepared, preparedUpdate, type Placeholders } from '../db/prepared';
import { charges, type ChargeRow } from '../db/schema/billing';
import { recordTransition, type Transition } from '../db/transitions';
import { queueEmail } from '../outbox/queue';
import { found } from '../refusal';
import { addEntry, entriesOf, type Entry, type NewEntry } from '../ledger/entries';

/** The changes that mark a charge's request as answered, or as no longer needed. */
export const NO_REQUEST = { step: 'plan', requestId: null } as const;

/** The state of the work, with what the session's ledger entries add up to. */
export type Charge = TaxedRow & Balance & { entries: Entry[] };
type TaxedRow = ChargeRow & { tax: TaxRate | null };

const TAXED_ROW = {
  ...getTableColumns(charges),
  // Settlement's one read of a session, so that the rate is stored once and costs no round trip.
  tax: sql<TaxRate | null>`(select s.tax from sessions s where s.id = charges.session_id)`,
};

const select = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db
    .select({ row: TAXED_ROW, entries: entriesOf(sql`charges.session_id`) })
    .from(charges)
    .where(eq(charges.sessionId, sessionId)),
);
const insert = prepared((db, row: Placeholders<typeof charges.$inferInsert>) =>
  db.insert(charges).values(row).returning(TAXED_ROW),
);
const update = preparedUpdate(charges, charges.sessionId);

function withEntries(row: TaxedRow, entries: Charge['entries']): Charge {
  return { ...row, entries, ...balanceOf(entries) };
}

export async function readCharge(db: Db, sessionId: string): Promise<Charge | undefined> {
  const [stored] = await select(db, { sessionId });
  return stored && withEntries(stored.row, stored.entries);
}

/** A charge with nothing billed yet. */
export async function openCharge(
  ctx: Context,
  tx: Db,
  trip: Pick<ChargeRow, 'sessionId' | 'userId' | 'currency'>,
): Promise<Charge> {
  const createdAt = new Date(ctx.clock.now());
  return withEntries(found((await insert(tx, { ...trip, status: 'pending', createdAt }))[0]), []);
}

/** Changes a charge under its rider's lock. */
export async function saveCharge(
  tx: Db,
  charge: Charge,
  changes: Partial<ChargeRow>,
): Promise<Charge> {
  await update(tx, charge.sessionId, changes);
  return { ...charge, ...changes };
}

/** Adds to the ledger, dated now, under the rider's lock. An amount of nothing makes no entry. */
export async function postEntry(
  ctx: Context,
  tx: Db,
  charge: Charge,
  entry: Omit<NewEntry, 'at' | 'sessionId' | 'currency' | 'taxMinor'>,
): Promise<Charge> {
  if (entry.amountMinor === 0) return charge;
  const { sessionId, currency, tax, dueMinor } = charge;
  const taxMinor = tax && taxMinorOfEntry(dueMinor, { ...entry, minor: entry.amountMinor }, tax);
  const at = new Date(ctx.clock.now());
  const added = await addEntry(tx, { ...entry, sessionId, currency, at, taxMinor });
  return withEntries(charge, [...charge.entries, added]);
}

/** Runs `change` on the charge as it is now, under its rider's lock. Undefined once it is purged. */
export function withCharge(
  ctx: Context,
  { userId, sessionId }: Pick<ChargeRow, 'userId' | 'sessionId'>,
  change: (tx: Db, current: Charge) => Promise<Charge>,
): Promise<Charge | undefined> {
  return ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    const current = await readCharge(tx, sessionId);
    return current && change(tx, current);
  });
}

/** Saves `changes`, marks the charge as having money to move, and queues the job that moves it. */
export async function queueSettlement(
  ctx: Context,
  tx: Db,
  charge: Charge,
  changes: Partial<ChargeRow> = {},
): Promise<Charge> {
  await ctx.jobs.enqueue(tx, 'settle-charge', { sessionId: charge.sessionId });
  return saveCharge(tx, charge, {
    ...changes,
    step: charge.requestId ? charge.step : 'plan',
    unsettledSince: charge.unsettledSince ?? new Date(ctx.clock.now()),
  });
}

/** Has the charge's job run at that time. A later call for the same charge replaces this one. */
export function settleAt(
  { jobs }: Context,
  tx: Db,
  { sessionId }: Pick<ChargeRow, 'sessionId'>,
  startAfter: Date,
): Promise<void> {
  return jobs.schedule(tx, 'settle-charge', { sessionId }, { key: sessionId, startAfter });
}

/** It is written when it is sent, and dropped if the rider's last e-mail still holds. */
export function queueMoneyEmail(
  ctx: Context,
  tx: Db,
  { userId, sessionId }: Charge,
): Promise<void> {
  return queueEmail(ctx, tx, { kind: 'trip_money', userId, subjectId: sessionId });
}

/** Adds to the session's transitions, which tell the insurer how the work went. */
export function recordChargeEvent(
  ctx: Context,
  tx: Db,
  { sessionId, currency }: Charge,
  event: Transition['event'],
  minor: number,
  detail: { intentId?: string | null; refundId?: string; code?: string } = {},
): Promise<void> {
  return recordTransition(tx, {
    sessionId,
    at: new Date(ctx.clock.now()),
    subject: detail.refundId ? 'refund' : 'charge',
    event,
    detail: { amount: toDecimal(money(minor, currency)), currency, ...detail },
  });
}
