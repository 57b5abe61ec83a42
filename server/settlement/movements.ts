import { inArray } from 'drizzle-orm';
import { id } from '../../src/lib/contract/common';
import { balanceOf } from '../../src/lib/domain/ledger';
import type { Db } from '../db/database';
import { charges, disputes, ledgerEntries } from '../db/schema/billing';
import { isDisputeUnrecorded } from './chargebacks';
import type { Dispute, Intent, Processor, ProcessorRefund, Span } from './processor';

/** What one of Airwallex's payments, refunds or disputes has moved, as things stand. */
export interface Movement {
  kind: 'payment' | 'refund' | 'chargeback';
  providerId: string;
  intentId: string;
  minor: number;
  currency: string;
  intent?: Intent;
  dispute?: Dispute;
}

export interface Compared extends Movement {
  /** Null when the ledger has no entry for it. */
  ledgerMinor: number | null;
  sessionId: string | null;
  /** Airwallex knows something that we have not recorded. */
  isUnrecorded: boolean;
}

export function ofIntent(intent: Intent): Movement {
  const { id, state, amountMinor, currency } = intent;
  const minor = state === 'paid' ? amountMinor : 0;
  return { kind: 'payment', providerId: id, intentId: id, minor, currency, intent };
}

export function ofRefund({ id, intentId, status, minor, currency }: ProcessorRefund): Movement {
  const moved = status === 'failed' ? 0 : minor;
  return { kind: 'refund', providerId: id, intentId, minor: moved, currency };
}

export function ofDispute(dispute: Dispute): Movement {
  const { id, intentId, state, currency } = dispute;
  const minor = state === 'taken' ? dispute.minor : 0;
  return { kind: 'chargeback', providerId: id, intentId, minor, currency, dispute };
}

/** A page at a time. Payments come first, so that each is known before what went back of it. */
export async function* movementsIn(processor: Processor, span: Span): AsyncGenerator<Movement[]> {
  for await (const page of processor.intentsMadeIn(span)) yield page.map(ofIntent);
  for await (const page of processor.refundsMadeIn(span)) yield page.map(ofRefund);
  for await (const page of processor.disputesChangedIn(span)) yield page.map(ofDispute);
}

const TOTAL_OF = {
  payment: 'capturedMinor',
  refund: 'refundedMinor',
  chargeback: 'chargedBackMinor',
} as const;

export async function compareWithLedger(db: Db, page: Movement[]): Promise<Compared[]> {
  if (page.length === 0) return [];
  const ids = page.map((movement) => movement.providerId);
  const intentIds = page.map((movement) => movement.intentId);
  const { kind, amountMinor, providerId } = ledgerEntries;
  const entries = await db
    .select({ kind, minor: amountMinor, providerId })
    .from(ledgerEntries)
    .where(inArray(providerId, ids));
  const trips = await db
    .select({ sessionId: charges.sessionId, intentId: charges.intentId })
    .from(charges)
    .where(inArray(charges.intentId, intentIds));
  const known = page.some(({ dispute }) => dispute)
    ? await db.select().from(disputes).where(inArray(disputes.id, ids))
    : [];

  return page.map((movement) => {
    const { intent, dispute } = movement;
    const its = entries.filter((entry) => entry.providerId === movement.providerId);
    const ledgerMinor = its.length > 0 ? balanceOf(its)[TOTAL_OF[movement.kind]] : null;
    const trip = trips.find(({ intentId }) => intentId === movement.intentId);
    const stored = known.find((row) => row.id === dispute?.id);
    const isUnrecorded = dispute
      ? isDisputeUnrecorded(stored, dispute)
      : (ledgerMinor ?? 0) !== movement.minor || (intent?.state === 'processing' && !trip);
    const sessionId = trip?.sessionId ?? id.safeParse(intent?.orderId).data ?? null;
    return { ...movement, ledgerMinor, sessionId, isUnrecorded };
  });
}
