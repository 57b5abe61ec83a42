import { readCharge, withCharge, type Charge } from './charge-record';
import type { SettlementContext } from './context';
import { recordFailedTry, recordRejection } from './failed-tries';
import { cancelIntent, confirmIntent, createIntent } from './intent-steps';
import { advance, hasRequestOut, type Step } from './plan';
import { ProcessorError } from './processor';
import { intentIdOf, readReturns } from './read-returns';
import { createRefund } from './refund-step';

/** More than any honest run needs. It stops a processor whose lists lag from holding a worker. */
const MAX_STEPS = 16;

const takeStep: Step = async (ctx, charge, unsent) => {
  switch (charge.step) {
    case 'create':
      return createIntent(ctx, charge, unsent);
    case 'confirm':
      return confirmIntent(ctx, charge, unsent);
    case 'cancel':
      return cancelIntent(ctx, charge, unsent);
    case 'refund':
    case 'await_dispute':
      return createRefund(ctx, charge, unsent);
    case 'plan':
    case 'watch_refund':
      return charge.capturedMinor > 0
        ? (await readReturns(ctx, intentIdOf(charge))).record
        : undefined;
    case 'idle':
      return undefined;
  }
};

async function converge(ctx: SettlementContext, stored: Charge): Promise<void> {
  let progress = { charge: stored, unsent: false };
  for (let steps = 0; steps < MAX_STEPS; steps += 1) {
    const { charge, unsent } = progress;
    const next = await advance(ctx, charge, await takeStep(ctx, charge, unsent));
    if (!next || !hasRequestOut(next.charge)) return;
    progress = next;
  }
  throw new ProcessorError('unknown', 'too_many_steps');
}

/**
 * Moves money until the net taken for a session equals what is due, or until it has to wait. Any
 * number of workers may run this at once, and any of them may die at any point.
 */
export async function settleCharge(ctx: SettlementContext, sessionId: string): Promise<void> {
  const charge = await readCharge(ctx.db, sessionId);
  if (!charge || charge.step === 'idle') return;
  try {
    await converge(ctx, charge);
  } catch (error) {
    if (!(error instanceof ProcessorError)) throw error;
    const record = error.kind === 'rejected' ? recordRejection : recordFailedTry;
    await withCharge(ctx, charge, async (current) => {
      if (current.step !== 'idle') await record(current, error.code);
    });
  }
}
