import { randomUUID } from 'node:crypto';
import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { HOUR_MS } from '../../src/lib/domain/time';
import { closeCase } from '../cases/cases';
import type { SettlementContext } from './context';
import type { ChargeRow } from '../db/schema/billing';
import { recordEvent } from '../events/events';
import {
  NO_REQUEST,
  settleAt,
  withCharge,
  type Charge,
  type ChargeUpdate,
  type LockedCharge,
} from './charge-record';
import { NO_USABLE_CARD, recordDeclined } from './paid-or-declined';
import { payerOf } from './payer';
import { hasRefundToWatch } from './refunds';

/** A refund takes days to settle and can fail until it has, perhaps with no webhook to say so. */
const REFUND_WATCH_MS = HOUR_MS;

const REQUEST_STEPS = ['create', 'confirm', 'cancel', 'refund'] as const;

export const hasRequestOut = ({ step }: Charge): boolean =>
  REQUEST_STEPS.some((request) => request === step);

/** The request is sent only after this has committed. */
export function storeRequest(
  charge: LockedCharge,
  step: (typeof REQUEST_STEPS)[number],
  changes: Partial<ChargeRow> = {},
): Promise<void> {
  return charge.save({ ...changes, step, requestId: randomUUID() });
}

export const dropRequest: ChargeUpdate = (charge) => charge.save(NO_REQUEST);

/** No money is left to move. The insurer and the rider are told how it ended. */
async function markSettled(charge: LockedCharge): Promise<void> {
  const { ctx, tx, sessionId, userId } = charge;
  if (charge.unsettledSince) {
    await recordEvent(ctx, tx, { type: 'charge.settled', subjectId: sessionId });
    await charge.emailRider();
  }
  const watching = charge.refundedMinor > 0 && (await hasRefundToWatch(charge));
  // A refund that has failed before is not trusted until it has settled.
  const mended = charge.rejectionCode !== null && !watching;
  if (mended) await closeCase(ctx, tx, { kind: 'charge_rejected', userId, sessionId });
  const waived = charge.status === 'pending' && charge.dueMinor === 0;
  if (waived) await charge.addToTimeline('waived', 0);
  if (watching) await settleAt(charge, new Date(ctx.clock.now() + REFUND_WATCH_MS));
  await charge.save({
    step: watching ? 'watch_refund' : 'idle',
    ...(waived && { status: 'paid' }),
    unsettledSince: null,
    failedTries: 0,
    retryAt: null,
    ...(mended && { rejectionCode: null }),
  });
}

/** Chooses the next request for a charge that has none out, from what is due and what has moved. */
async function plan(ctx: SettlementContext, charge: LockedCharge): Promise<void> {
  const { tx, dueMinor, capturedMinor, retryAt } = charge;
  const toCharge = capturedMinor === 0 && dueMinor > 0 && charge.status === 'pending';
  if (!toCharge && overpaidMinorOf(charge) === 0) return markSettled(charge);
  if (retryAt && retryAt.getTime() > ctx.clock.now()) return settleAt(charge, retryAt);
  if (!toCharge) return storeRequest(charge, 'refund');
  if (await payerOf(ctx, tx, charge))
    return storeRequest(charge, 'create', { requestMinor: dueMinor });
  await recordDeclined(ctx, charge, NO_USABLE_CARD);
  await markSettled(charge);
}

/** A charge after a step. `unsent`: this worker has just stored its request, so none has sent it. */
type Progress = { charge: Charge; unsent: boolean } | undefined;

/**
 * Records what became of `seen`'s request, unless another worker has done so already, and plans the
 * next one in the same transaction.
 */
export async function advance(
  ctx: SettlementContext,
  seen: Charge,
  change?: ChargeUpdate,
): Promise<Progress> {
  let unsent = false;
  const charge = await withCharge(ctx, seen, async (current) => {
    const { requestId } = current;
    if (requestId === seen.requestId) await change?.(current);
    if (current.step === 'plan' || current.step === 'watch_refund') await plan(ctx, current);
    unsent = current.requestId !== requestId;
  });
  return charge && { charge, unsent };
}

/** Asks Airwallex, and resolves to the change that records the answer, if any is left. */
export type Step = (
  ctx: SettlementContext,
  charge: Charge,
  unsent: boolean,
) => Promise<ChargeUpdate | undefined>;

export function requestIdOf({ requestId }: Charge): string {
  if (requestId === null) throw new Error('This step needs a request id');
  return requestId;
}
