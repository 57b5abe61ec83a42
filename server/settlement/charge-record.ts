import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { balanceOf, type Balance } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { taxMinorOfEntry, type TaxRate } from '../../src/lib/domain/tax';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { withRiderLock } from '../db/lock-rider';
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

/**
 * A charge in a transaction that holds its rider's lock. Each change is written at once, and the
 * charge's fields follow it.
 */
export interface LockedCharge extends Charge {
  ctx: Context;
  tx: Db;
  save(changes: Partial<ChargeRow>): Promise<void>;
  /** Adds to the ledger, dated now. An amount of nothing makes no entry. */
  post(entry: Omit<NewEntry, 'at' | 'sessionId' | 'currency' | 'taxMinor'>): Promise<void>;
  /** Adds to the session's transitions, which tell the insurer how the work went. */
  addToTimeline(event: string, minor: number, detail?: Transition['detail']): Promise<void>;
  /** Saves `changes`, marks the charge as having money to move, and queues the job that moves it. */
  queueSettlement(changes?: Partial<ChargeRow>): Promise<void>;
  /** The e-mail is written when it is sent, and dropped if the rider's last one still holds. */
  emailRider(): Promise<void>;
}

const TAXED_ROW = {
  ...getTableColumns(charges),
  // Settlement's one read of a session, so that the rate is stored once and costs no round trip.
  tax: sql<TaxRate | null>`(select s.tax from sessions s where s.id = charges.session_id)`,
};

const selectCharges = (db: Db, where: SQL | undefined) =>
  db
    .select({ row: TAXED_ROW, entries: entriesOf(sql`charges.session_id`) })
    .from(charges)
    .where(where);

const select = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  selectCharges(db, eq(charges.sessionId, sessionId)),
);
const insert = prepared((db, row: Placeholders<typeof charges.$inferInsert>) =>
  db.insert(charges).values(row).returning(TAXED_ROW),
);
const update = preparedUpdate(charges, charges.sessionId);

function withEntries({ row, entries }: { row: TaxedRow; entries: Entry[] }): Charge {
  return { ...row, entries, ...balanceOf(entries) };
}

export async function readCharge(db: Db, sessionId: string): Promise<Charge | undefined> {
  return (await select(db, { sessionId })).map(withEntries)[0];
}

export async function readCharges(db: Db, where: SQL | undefined): Promise<Charge[]> {
  return (await selectCharges(db, where)).map(withEntries);
}

/** For a charge that was read in a transaction that holds its rider's lock. */
export function underLock(ctx: Context, tx: Db, stored: Charge): LockedCharge {
  const { sessionId, userId, currency, tax } = stored;
  const now = (): Date => new Date(ctx.clock.now());
  const charge: LockedCharge = {
    ...stored,
    ctx,
    tx,
    async save(changes) {
      await update(tx, sessionId, changes);
      Object.assign(charge, changes);
    },
    async post(entry) {
      const { kind, amountMinor: minor } = entry;
      if (minor === 0) return;
      const taxMinor = tax && taxMinorOfEntry(charge.dueMinor, { kind, minor }, tax);
      const added = await addEntry(tx, { ...entry, sessionId, currency, at: now(), taxMinor });
      const entries = [...charge.entries, added];
      Object.assign(charge, { entries }, balanceOf(entries));
    },
    addToTimeline(event, minor, more = {}) {
      const subject = more.refundId ? 'refund' : 'charge';
      const detail = { amount: toDecimal(money(minor, currency)), currency, ...more };
      return recordTransition(tx, { sessionId, at: now(), subject, event, detail });
    },
    async queueSettlement(changes) {
      await ctx.jobs.enqueue(tx, 'settle-charge', { sessionId });
      const step = charge.requestId ? charge.step : 'plan';
      await charge.save({ ...changes, step, unsettledSince: charge.unsettledSince ?? now() });
    },
    emailRider: () => queueEmail(ctx, tx, { kind: 'trip_money', userId, subjectId: sessionId }),
  };
  return charge;
}

export async function readLockedCharge(
  ctx: Context,
  tx: Db,
  sessionId: string,
): Promise<LockedCharge | undefined> {
  const stored = await readCharge(tx, sessionId);
  return stored && underLock(ctx, tx, stored);
}

/** A charge with nothing billed yet. Hold the rider's lock. */
export async function openCharge(
  ctx: Context,
  tx: Db,
  trip: Pick<ChargeRow, 'sessionId' | 'userId' | 'currency'>,
): Promise<LockedCharge> {
  const [row] = await insert(tx, {
    ...trip,
    status: 'pending',
    createdAt: new Date(ctx.clock.now()),
  });
  return underLock(ctx, tx, withEntries({ row: found(row), entries: [] }));
}

export type ChargeUpdate = (charge: LockedCharge) => Promise<void>;

/** Runs `change` on the charge as it is now, and resolves to the result. Undefined once it is purged. */
export function withCharge(
  ctx: Context,
  { userId, sessionId }: Pick<ChargeRow, 'userId' | 'sessionId'>,
  change: ChargeUpdate,
): Promise<Charge | undefined> {
  return withRiderLock(ctx.db, userId, async (tx) => {
    const charge = await readLockedCharge(ctx, tx, sessionId);
    if (charge) await change(charge);
    return charge;
  });
}

/** Has the charge's job run at that time. A later call for the same charge replaces this one. */
export function settleAt(
  { ctx, tx, sessionId }: Pick<LockedCharge, 'ctx' | 'tx' | 'sessionId'>,
  startAfter: Date,
): Promise<void> {
  return ctx.jobs.schedule(tx, 'settle-charge', { sessionId }, { key: sessionId, startAfter });
}
