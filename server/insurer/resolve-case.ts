import { eq } from 'drizzle-orm';
import {
  CASE_OUTCOMES,
  type CaseKind,
  type CaseOutcome,
  type Resolution,
} from '../../src/lib/contract/case';
import type { Outcome } from '../../src/lib/domain/tour/record';
import { recordAudit } from '../audit/audit';
import { writeOff } from '../settlement/credits';
import { retryCharge } from '../settlement/retry';
import { markResolved, placeHoldOf } from '../cases/cases';
import type { Context } from '../context';
import { applyMessage } from '../cover/apply-message';
import { restartAllowance } from '../cover/doubts';
import type { Db } from '../db/database';
import { withRiderLock } from '../db/lock-rider';
import { cases, type CaseRow } from '../db/schema/cases';
import { liftHold } from '../holds/holds';
import { found, invalidField, Refusal } from '../refusal';

type Effect = (ctx: Context, tx: Db, row: CaseRow) => Promise<void>;

const release: Effect = (ctx, tx, { id, userId }) => liftHold(ctx, tx, userId, { caseId: id });

const tripOf = ({ sessionId }: CaseRow): string => found(sessionId);

const onCover =
  (outcome: Outcome): Effect =>
  async (ctx, tx, row) => {
    await applyMessage(ctx, tx, row.userId, { kind: 'outcome', sessionId: tripOf(row), outcome });
    await release(ctx, tx, row);
  };

async function dismissDoubts(ctx: Context, tx: Db, row: CaseRow): Promise<void> {
  await restartAllowance(tx, row.userId);
  await release(ctx, tx, row);
}

function writeOffCharge(ctx: Context, tx: Db, row: CaseRow): Promise<void> {
  if (row.evidence.request === 'refund') {
    const message = 'This is money owed to the rider. Mend the cause, then use retry.';
    throw invalidField('outcome', message);
  }
  return writeOff(ctx, tx, { sessionId: tripOf(row), reason: 'We could not take this payment.' });
}

const EFFECTS: { [Kind in CaseKind]: Record<CaseOutcome<Kind>, Effect> } = {
  unconfirmed_cover: { bill: onCover('bill'), waive: onCover('waive') },
  late_off: { accept: onCover('accept'), refuse: onCover('refuse') },
  chargeback: { release, hold: placeHoldOf },
  doubts: { dismiss: dismissDoubts, hold: placeHoldOf },
  charge_rejected: {
    retry: (ctx, tx, row) => retryCharge(ctx, tx, tripOf(row)),
    write_off: writeOffCharge,
  },
};

function effectOf(kind: CaseKind, outcome: string): Effect {
  const effect = new Map<string, Effect>(Object.entries(EFFECTS[kind])).get(outcome);
  if (effect) return effect;
  const message = `Use ${Object.keys(CASE_OUTCOMES[kind]).join(' or ')} for a case of this kind.`;
  throw invalidField('outcome', message);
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

  await withRiderLock(ctx.db, userId, async (tx) => {
    const row = await read(tx);
    if (row.outcome === outcome) return;
    if (row.status === 'resolved') throw new Refusal('case_resolved');
    // First, or the effect would close the case as lapsed.
    await markResolved(ctx, tx, id, resolution);
    await effect(ctx, tx, row);
    const [at, detail] = [new Date(ctx.clock.now()), { kind, outcome }];
    await recordAudit(tx, { at, keyId, action: 'case.resolved', subjectId: id, detail });
  });
}
