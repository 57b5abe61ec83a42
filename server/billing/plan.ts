import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ChargeRow } from '../db/schema/billing';
import { note, saveCharge, withCharge } from './charge-record';
import { recordDeclined } from './outcomes';
import { payerOf } from './payer';

/** A refund takes days to settle and can fail until it has, perhaps with no webhook to say so. */
const REFUND_WATCH_MS = HOUR_MS;
/** After this only a webhook is heeded, so that a refund left unsettled cannot hold up an erasure. */
const REFUND_WATCH_LIMIT_MS = 14 * DAY_MS;

/** Stores the next request. It is sent only after this has committed. */
export function begin(
  tx: Db,
  charge: ChargeRow,
  step: Exclude<ChargeRow['step'], 'idle'>,
  changes: Partial<ChargeRow> = {},
): Promise<ChargeRow> {
  return saveCharge(tx, charge, { ...changes, step, requestId: randomUUID() });
}

async function rest(ctx: Context, tx: Db, charge: ChargeRow): Promise<ChargeRow> {
  const nowMs = ctx.clock.now();
  if (charge.unsettledSince) {
    const at = new Date(nowMs).toISOString();
    const event = { type: 'charge.settled', subjectId: charge.sessionId, at } as const;
    await ctx.jobs.enqueue(tx, 'insurer-webhook', event);
  }
  const waived = charge.status !== 'paid' && charge.dueMinor === 0;
  if (waived) await note(ctx, tx, charge, { subject: 'charge', event: 'waived', minor: 0 });
  const watching = charge.refunds.some(
    ({ status, atMs }) => status === 'accepted' && nowMs - atMs < REFUND_WATCH_LIMIT_MS,
  );
  return saveCharge(tx, charge, {
    ...(waived && { status: 'paid' }),
    unsettledSince: null,
    checkAt: watching ? new Date(nowMs + REFUND_WATCH_MS) : null,
    setbacks: 0,
    retryAt: null,
  });
}

/** Chooses the next request for a charge that has none out, from what is due and what has moved. */
async function plan(ctx: Context, tx: Db, charge: ChargeRow): Promise<ChargeRow> {
  const { dueMinor, capturedMinor, refundedMinor, retryAt } = charge;
  const excessMinor = capturedMinor - refundedMinor - dueMinor;
  const toCharge = capturedMinor === 0 && dueMinor > 0 && charge.status === 'pending';
  if (!toCharge && excessMinor <= 0) return rest(ctx, tx, charge);
  if (retryAt && retryAt.getTime() > ctx.clock.now()) {
    return saveCharge(tx, charge, { checkAt: retryAt });
  }
  if (!toCharge) return begin(tx, charge, 'refund', { requestMinor: excessMinor });
  if (await payerOf(tx, charge)) return begin(tx, charge, 'create', { requestMinor: dueMinor });
  return rest(ctx, tx, await recordDeclined(ctx, tx, charge, 'no_usable_card'));
}

export type Change = (tx: Db, current: ChargeRow) => Promise<ChargeRow>;

/** A charge after a step. `unsent`: this worker has just stored its request, so none has sent it. */
export type Progress = { charge: ChargeRow; unsent: boolean } | undefined;

/**
 * Records what became of `seen`'s request, unless another worker has done so already, and plans the
 * next one in the same transaction.
 */
export async function advance(ctx: Context, seen: ChargeRow, change?: Change): Promise<Progress> {
  let unsent = false;
  const charge = await withCharge(ctx, seen, async (tx, current) => {
    const ours = current.requestId === seen.requestId;
    const changed = ours && change ? await change(tx, current) : current;
    const planned = changed.step === 'idle' ? await plan(ctx, tx, changed) : changed;
    unsent = planned.requestId !== current.requestId;
    return planned;
  });
  return charge && { charge, unsent };
}

/** A step that has a request out. It resolves to the change that records the answer. */
export type Step = (
  ctx: Context,
  charge: ChargeRow & { requestId: string },
  unsent: boolean,
) => Promise<Change>;

/** The processor has not finished, or has not said. The charge is looked at again later. */
export class NotYet extends Error {}
