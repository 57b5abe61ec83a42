import { and, eq, isNotNull } from 'drizzle-orm';
import type { Reconciliation } from '../../src/lib/contract/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import type { Context } from '../context';
import { charges, ledgerEntries } from '../db/schema/billing';
import { entriesMatching } from '../ledger/filter';
import type { SettlementContext } from './context';
import {
  compareWithLedger,
  movementsIn,
  ofDispute,
  ofIntent,
  ofRefund,
  type Compared,
  type Movement,
} from './movements';
import { isProcessorError, type Span } from './processor';
import { reviewTrip } from './review-trip';

/** A payment, refund or chargeback, with the amount that each side has for it. */
type Line = Reconciliation['differences'][number];

function toLine({ kind, providerId, sessionId, currency, ledgerMinor, minor }: Compared): Line {
  const decimal = (amount: number): string => toDecimal(money(amount, currency));
  const amounts = { ledger: decimal(ledgerMinor ?? 0), airwallex: decimal(minor) };
  return { kind, providerId, sessionId, currency, ...amounts };
}

/** How it stands at Airwallex now. One that Airwallex does not know is returned as it was given. */
async function readAgain({ processor }: Context, movement: Movement): Promise<Movement> {
  const { kind, intentId, providerId } = movement;
  const read = {
    payment: async () => [ofIntent(await processor.readIntent(providerId))],
    refund: async () => (await processor.findRefunds(intentId)).map(ofRefund),
    chargeback: async () => (await processor.findDisputes(intentId)).map(ofDispute),
  };
  const found = await read[kind]().catch((error: unknown) => {
    if (isProcessorError(error, 'rejected') && error.code.endsWith('not_found')) return [];
    throw error;
  });
  return found.find((each) => each.providerId === providerId) ?? movement;
}

/** All that either side dates in the span, each once. */
async function* fromBothSides(ctx: Context, span: Span): AsyncGenerator<Movement[]> {
  const listed = new Set<string>();
  const isFirst = ({ providerId }: Movement): boolean =>
    !listed.has(providerId) && Boolean(listed.add(providerId));
  for await (const page of movementsIn(ctx.processor, span)) yield page.filter(isFirst);

  const { kind, providerId, currency } = ledgerEntries;
  const entries = await ctx.db
    .select({ kind, providerId, currency, intentId: charges.intentId })
    .from(ledgerEntries)
    .innerJoin(charges, eq(charges.sessionId, ledgerEntries.sessionId))
    .where(and(entriesMatching(span), isNotNull(providerId)));
  for (const { providerId, intentId, currency, ...entry } of entries) {
    const kinds = ['payment', 'refund', 'chargeback'] as const;
    const kind = kinds.find((each) => entry.kind.startsWith(each));
    if (!kind || !providerId || !intentId) continue;
    const movement = { kind, providerId, intentId, currency, minor: 0 };
    if (isFirst(movement)) yield [await readAgain(ctx, movement)];
  }
}

/** Records what the ledger lacks, and reads both sides again, since either may have moved on. */
async function mend(ctx: SettlementContext, compared: Compared): Promise<Compared[]> {
  const { isUnrecorded, sessionId } = compared;
  if (!isUnrecorded || !sessionId || !(await ctx.readTrip(ctx.db, sessionId))) return [compared];
  await reviewTrip(ctx, sessionId);
  return compareWithLedger(ctx.db, [await readAgain(ctx, compared)]);
}

/** Each movement of money as it stands once the ledger has caught up with it. */
async function* mendedLines(ctx: SettlementContext, span: Span): AsyncGenerator<Line> {
  for await (const page of fromBothSides(ctx, span)) {
    const compared = await compareWithLedger(ctx.db, page);
    const mended = (await Promise.all(compared.map((each) => mend(ctx, each)))).flat();
    yield* mended.filter(({ minor, ledgerMinor }) => minor > 0 || ledgerMinor !== null).map(toLine);
  }
}

/**
 * Compares, by Airwallex's ids, all that either side dates in the period. An entry is dated when
 * the server learns of it, so the two sides' dates can differ where their amounts do not.
 */
export async function reconcile(ctx: SettlementContext, period: Span): Promise<Reconciliation> {
  const result: Reconciliation = { compared: 0, differences: [] };
  for await (const line of mendedLines(ctx, period)) {
    result.compared += 1;
    if (line.ledger !== line.airwallex) result.differences.push(line);
  }
  return result;
}

export interface CatchUp {
  /** The ledger has these now, whether this call or the hourly scan brought them back. */
  recorded: Line[];
  /** We have no record of the trip. A payment's `sessionId` is the one that Airwallex was given. */
  withoutTrip: Line[];
  /** The trip is known and the amounts still differ, so a person must look. */
  unexplained: Line[];
}

/** After a restore: reads again all that moved at Airwallex in the lost time. Safe to repeat. */
export async function catchUpWithAirwallex(ctx: SettlementContext, lost: Span): Promise<CatchUp> {
  const result: CatchUp = { recorded: [], withoutTrip: [], unexplained: [] };
  for await (const line of mendedLines(ctx, lost)) {
    if (line.ledger === line.airwallex) result.recorded.push(line);
    else if (line.sessionId && (await ctx.readTrip(ctx.db, line.sessionId))) {
      result.unexplained.push(line);
    } else result.withoutTrip.push(line);
  }
  return result;
}
