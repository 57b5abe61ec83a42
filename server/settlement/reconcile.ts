import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { id } from '../../src/lib/contract/common';
import type { Reconciliation } from '../../src/lib/contract/ledger';
import { balanceOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import type { Context } from '../context';
import { charges, ledgerEntries } from '../db/schema/billing';
import { entriesMatching } from '../ledger/ledger';
import { isProcessorError, type Dispute, type Intent, type ProcessorRefund } from './processor';
import { queueReviews } from './scan';

type Difference = Reconciliation['differences'][number];

/** What one of Airwallex's objects has moved, as things stand. */
interface Movement extends Pick<Difference, 'kind' | 'providerId' | 'currency'> {
  intentId: string;
  minor: number;
  orderId?: string | null;
}

const ofIntent = ({ id, state, amountMinor, currency, orderId }: Intent): Movement => ({
  kind: 'payment',
  providerId: id,
  intentId: id,
  minor: state === 'paid' ? amountMinor : 0,
  currency,
  orderId,
});
const ofRefund = ({ id, status, minor, ...refund }: ProcessorRefund): Movement => ({
  ...refund,
  kind: 'refund',
  providerId: id,
  minor: status === 'failed' ? 0 : minor,
});
const ofDispute = ({ id, state, minor, ...dispute }: Dispute): Movement => ({
  ...dispute,
  kind: 'chargeback',
  providerId: id,
  minor: state === 'taken' ? minor : 0,
});

const TOTAL_OF = {
  payment: 'capturedMinor',
  refund: 'refundedMinor',
  chargeback: 'chargedBackMinor',
} as const;

/** Looks up an entry that the period's lists did not hold. It has moved nothing if it is unknown. */
async function readMovement({ processor }: Context, entry: Movement): Promise<Movement> {
  const { kind, intentId, providerId } = entry;
  const read = {
    payment: async () => [ofIntent(await processor.readIntent(providerId))],
    refund: async () => (await processor.findRefunds(intentId)).map(ofRefund),
    chargeback: async () => (await processor.findDisputes(intentId)).map(ofDispute),
  };
  const movements = await read[kind]().catch((error: unknown) => {
    if (isProcessorError(error, 'rejected') && error.code.endsWith('not_found')) return [];
    throw error;
  });
  return movements.find((movement) => movement.providerId === providerId) ?? entry;
}

async function* movementsIn(
  ctx: Context,
  period: { from: Date; to: Date },
): AsyncGenerator<Movement[]> {
  const { processor, db } = ctx;
  const listed = new Set<string>();
  const noted = (page: Movement[]): Movement[] => {
    const fresh = page.filter(({ providerId }) => !listed.has(providerId));
    for (const { providerId } of fresh) listed.add(providerId);
    return fresh;
  };
  for await (const page of processor.intentsMadeIn(period)) yield noted(page.map(ofIntent));
  for await (const page of processor.refundsMadeIn(period)) yield noted(page.map(ofRefund));
  for await (const page of processor.disputesChangedIn(period)) yield noted(page.map(ofDispute));

  const { kind, providerId, currency } = ledgerEntries;
  const entries = await db
    .select({ kind, providerId, currency, intentId: charges.intentId })
    .from(ledgerEntries)
    .innerJoin(charges, eq(charges.sessionId, ledgerEntries.sessionId))
    .where(and(entriesMatching(period), isNotNull(providerId)));
  for (const entry of entries) {
    const moved = (['payment', 'refund', 'chargeback'] as const).find((k) =>
      entry.kind.startsWith(k),
    );
    if (!moved || !entry.providerId || !entry.intentId || listed.has(entry.providerId)) continue;
    const ids = { providerId: entry.providerId, intentId: entry.intentId };
    yield noted([await readMovement(ctx, { ...entry, ...ids, kind: moved, minor: 0 })]);
  }
}

/**
 * Compares, by Airwallex's ids, all that either side dates in the period. An entry is dated when
 * the server learns of it, so the two sides' dates can differ where their amounts do not.
 */
export async function reconcile(
  ctx: Context,
  period: { from: Date; to: Date },
): Promise<Reconciliation> {
  const { kind, amountMinor, providerId, sessionId } = ledgerEntries;
  const result: Reconciliation = { compared: 0, differences: [] };
  for await (const page of movementsIn(ctx, period)) {
    const entries = await ctx.db
      .select({ kind, minor: amountMinor, providerId, sessionId })
      .from(ledgerEntries)
      .where(
        inArray(
          providerId,
          page.map((movement) => movement.providerId),
        ),
      );
    for (const { minor, intentId, orderId, ...movement } of page) {
      const its = entries.filter((entry) => entry.providerId === movement.providerId);
      const ledgerMinor = balanceOf(its)[TOTAL_OF[movement.kind]];
      if (minor > 0 || its.length > 0) result.compared += 1;
      if (ledgerMinor === minor) continue;
      const [reviewed] = await queueReviews(ctx, [intentId]);
      result.differences.push({
        ...movement,
        sessionId: its[0]?.sessionId ?? reviewed ?? id.safeParse(orderId).data ?? null,
        ledger: toDecimal(money(ledgerMinor, movement.currency)),
        airwallex: toDecimal(money(minor, movement.currency)),
      });
    }
  }
  return result;
}
