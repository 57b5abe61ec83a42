import { eq } from 'drizzle-orm';
import {
  CASE_OUTCOMES,
  type CaseKind,
  type CaseOutcome,
  type Resolution,
} from '../../src/lib/contract/case';
import { recordAudit } from '../audit/audit';
import { hasOpenChargeback } from '../settlement/chargebacks';
import { writeOff } from '../settlement/credits';
import { retryCharge } from '../settlement/retry';
import { markResolved } from '../cases/cases';
import type { Context } from '../context';
import { settleLateOff, settleUnconfirmed } from '../cover/case-outcomes';
import { restartDoubts } from '../cover/doubts';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { cases, type CaseRow } from '../db/schema/cases';
import { placeHold, readHold, releaseHold, upholdHold } from '../holds/holds';
import { found, Refusal } from '../refusal';

type Effect = (ctx: Context, tx: Db, row: CaseRow) => Promise<void>;

/** Lifts the hold that the case caused. An open chargeback keeps the rider on hold in its own name. */
async function liftHold(
  ctx: Context,
  tx: Db,
  userId: string,
  cause: 'doubts' | 'chargeback',
): Promise<void> {
  if ((await readHold(tx, userId))?.cause !== cause) return;
  const disputed = await hasOpenChargeback(tx, userId);
  if (disputed && cause === 'chargeback') return;
  await releaseHold(ctx, tx, userId);
  if (disputed) await placeHold(ctx, tx, { userId, cause: 'chargeback' });
}

const tripOf = ({ sessionId }: CaseRow): string => found(sessionId);

function writeOffCharge(ctx: Context, tx: Db, row: CaseRow): Promise<void> {
  if (row.evidence.request === 'refund') {
    const message = 'This is money owed to the rider. Mend the cause, then use retry.';
    throw new Refusal('invalid_input', [{ field: 'outcome', message }]);
  }
  return writeOff(ctx, tx, { sessionId: tripOf(row), reason: 'We could not take this payment.' });
}

const EFFECTS: { [Kind in CaseKind]: Record<CaseOutcome<Kind>, Effect> } = {
  doubts: {
    dismiss: (ctx, tx, { userId }) => liftHold(ctx, tx, userId, 'doubts'),
    hold: (ctx, tx, { userId }) => upholdHold(ctx, tx, { userId, cause: 'doubts' }),
  },
  unconfirmed_cover: {
    bill: (ctx, tx, row) => settleUnconfirmed(ctx, tx, tripOf(row), 'bill'),
    waive: (ctx, tx, row) => settleUnconfirmed(ctx, tx, tripOf(row), 'waive'),
  },
  late_off: {
    accept: (ctx, tx, row) => settleLateOff(ctx, tx, tripOf(row), 'accept'),
    refuse: (ctx, tx, row) => settleLateOff(ctx, tx, tripOf(row), 'refuse'),
  },
  chargeback: {
    release: (ctx, tx, { userId }) => liftHold(ctx, tx, userId, 'chargeback'),
    hold: (ctx, tx, { userId }) => upholdHold(ctx, tx, { userId, cause: 'chargeback' }),
  },
  charge_rejected: {
    retry: (ctx, tx, row) => retryCharge(ctx, tx, tripOf(row)),
    write_off: writeOffCharge,
  },
};

function effectOf(kind: CaseKind, outcome: string): Effect {
  const effect = new Map<string, Effect>(Object.entries(EFFECTS[kind])).get(outcome);
  if (effect) return effect;
  const message = `Use ${Object.keys(CASE_OUTCOMES[kind]).join(' or ')} for a case of this kind.`;
  throw new Refusal('invalid_input', [{ field: 'outcome', message }]);
}

/** Safe to repeat with the same outcome. */
export async function resolveCase(
  ctx: Context,
  id: string,
  resolution: Resolution,
  keyId: string,
): Promise<void> {
  const read = async (db: Db): Promise<CaseRow> =>
    found((await db.select().from(cases).where(eq(cases.id, id)))[0]);
  const { kind, userId } = await read(ctx.db);
  const { outcome } = resolution;
  const effect = effectOf(kind, outcome);

  await ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    const row = await read(tx);
    if (row.outcome === outcome) return;
    if (row.status === 'resolved') throw new Refusal('case_resolved');
    // First, or the effect would close the case as lapsed.
    await markResolved(ctx, tx, eq(cases.id, id), resolution);
    if (kind === 'doubts') await restartDoubts(tx, userId);
    await effect(ctx, tx, row);
    const [at, detail] = [new Date(ctx.clock.now()), { kind, outcome }];
    await recordAudit(tx, { at, keyId, action: 'case.resolved', subjectId: id, detail });
  });
}
