import { eq } from 'drizzle-orm';
import { ledgerEntries } from '../db/schema/billing';
import type { Charge, LockedCharge } from './charge-record';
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
 * Resolves to how much they lowered it.
 */
export async function recordLostCredits(
  charge: LockedCharge,
  credits: Credit[],
  atMostMinor: number,
): Promise<number> {
  const wasDueMinor = charge.dueMinor;
  for (const { id, minor: amountMinor } of credits) {
    if ((await charge.tx.$count(ledgerEntries, eq(ledgerEntries.id, id))) > 0) continue;
    await charge.post({ id, kind: 'credit', amountMinor, reason: REASON });
  }
  const amountMinor = Math.max(0, wasDueMinor - charge.dueMinor - atMostMinor);
  await charge.post({ kind: 'credit_reversal', amountMinor });
  return wasDueMinor - charge.dueMinor;
}
