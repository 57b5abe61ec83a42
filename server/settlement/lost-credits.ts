import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ledgerEntries } from '../db/schema/billing';
import { postEntry, type Charge } from './charge-record';
import type { Credit } from './processor';

// Each payment and refund carries the trip's credits to Airwallex. A restored database reads them
// back under their own ids, so a credit that is sent again is known for a repeat.

/** The credit's own reason may be personal, so Airwallex is never told it. */
const REASON = 'Given by the insurer';

export const creditsOf = ({ entries }: Charge): Credit[] =>
  entries.filter(({ kind }) => kind === 'credit').map(({ id, minor }) => ({ id, minor }));

/**
 * Posts those of `credits` that the ledger lacks. They lower the cost by `atMostMinor` at most,
 * which is what Airwallex's money shows. A lower bill has taken the place of the rest.
 */
export async function recordLostCredits(
  ctx: Context,
  tx: Db,
  charge: Charge,
  credits: Credit[],
  atMostMinor: number,
): Promise<Charge> {
  let credited = charge;
  for (const { id, minor: amountMinor } of credits) {
    if ((await tx.$count(ledgerEntries, eq(ledgerEntries.id, id))) > 0) continue;
    const credit = { id, kind: 'credit', amountMinor, reason: REASON } as const;
    credited = await postEntry(ctx, tx, credited, credit);
  }
  const amountMinor = Math.max(0, charge.dueMinor - credited.dueMinor - atMostMinor);
  return postEntry(ctx, tx, credited, { kind: 'credit_reversal', amountMinor });
}
