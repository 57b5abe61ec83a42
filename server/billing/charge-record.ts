import { eq } from 'drizzle-orm';
import { money, toDecimal } from '../../src/lib/domain/money';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { prepared, preparedUpdate, type Slots } from '../db/prepared';
import { charges, type ChargeRow } from '../db/schema/billing';
import { recordTransition, type Transition } from '../db/transitions';

/** A charge whose job has not reported back by then gets another, in case its instance died. */
export const JOB_LEASE_MS = 10 * MINUTE_MS;

export const IDLE = { step: 'idle', requestId: null } as const;

const select = prepared((db, { sessionId }: Slots<{ sessionId: string }>) =>
  db.select().from(charges).where(eq(charges.sessionId, sessionId)),
);
const update = preparedUpdate(charges, charges.sessionId);

export async function readCharge(db: Db, sessionId: string): Promise<ChargeRow | undefined> {
  return (await select(db, { sessionId }))[0];
}

/** Changes a charge under its rider's lock. */
export async function saveCharge(
  tx: Db,
  charge: ChargeRow,
  changes: Partial<ChargeRow>,
): Promise<ChargeRow> {
  await update(tx, charge.sessionId, changes);
  return { ...charge, ...changes };
}

/** Runs `change` on the charge as it is now, under its rider's lock. Undefined once it is purged. */
export function withCharge(
  ctx: Context,
  { userId, sessionId }: ChargeRow,
  change: (tx: Db, current: ChargeRow) => Promise<ChargeRow>,
): Promise<ChargeRow | undefined> {
  return ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    const current = await readCharge(tx, sessionId);
    return current && change(tx, current);
  });
}

/** Queues the charge's job, and returns the change that marks it as having money to move. */
export async function wake(
  ctx: Context,
  tx: Db,
  charge: Pick<ChargeRow, 'sessionId' | 'unsettledSince'>,
): Promise<Pick<ChargeRow, 'unsettledSince' | 'checkAt'>> {
  await ctx.jobs.enqueue(tx, 'settle-charge', { sessionId: charge.sessionId });
  const nowMs = ctx.clock.now();
  return {
    unsettledSince: charge.unsettledSince ?? new Date(nowMs),
    checkAt: new Date(nowMs + JOB_LEASE_MS),
  };
}

export interface Note extends Pick<Transition, 'subject' | 'event' | 'detail'> {
  minor: number;
}

/** Adds to the session's append-only record. */
export function note(
  ctx: Context,
  tx: Db,
  { sessionId, currency }: Pick<ChargeRow, 'sessionId' | 'currency'>,
  { minor, detail, ...transition }: Note,
): Promise<void> {
  return recordTransition(tx, {
    ...transition,
    sessionId,
    at: new Date(ctx.clock.now()),
    detail: { amount: toDecimal(money(minor, currency)), currency, ...detail },
  });
}
