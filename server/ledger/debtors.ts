import { and, eq, isNotNull } from 'drizzle-orm';
import type { RiderDebt } from '../../src/lib/contract/ledger';
import { DAY_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { afterCursor, type Sequenced } from '../db/paging';
import { charges } from '../db/schema/billing';
import { users } from '../db/schema/riders';
import { found } from '../refusal';
import { paymentRecordOf, toDebt } from './payment-view';

/** Every rider's debts, in the order in which they were billed. */
export async function readDebts(
  { db, clock }: Context,
  cursor: string | undefined,
  limit: number,
): Promise<Sequenced<RiderDebt>[]> {
  const { seq, sessionId, createdAt } = charges;
  const rows = await db
    .select({
      seq,
      createdAt,
      userId: users.id,
      email: users.email,
      record: paymentRecordOf(sessionId),
    })
    .from(charges)
    .innerJoin(users, eq(users.id, charges.userId))
    .where(and(isNotNull(charges.debtReason), afterCursor(charges, cursor, 'oldest')))
    .orderBy(seq)
    .limit(limit);
  return rows.map(({ record, createdAt, ...rider }) => ({
    ...rider,
    ...toDebt(found(record)),
    ageDays: Math.floor((clock.now() - createdAt.getTime()) / DAY_MS),
  }));
}
