import { eq } from 'drizzle-orm';
import { setCardStatus } from '../cards/cards';
import type { Context } from '../context';
import { sessions } from '../db/schema/sessions';
import type { SettlementContext } from '../settlement/context';

export function settlementContext(ctx: Context): SettlementContext {
  return {
    ...ctx,
    setCardStatus,
    async readTrip(db, sessionId) {
      const [row] = await db.select().from(sessions).where(eq(sessions.id, sessionId));
      return (
        row && { userId: row.userId, isFree: row.state === 'failed' || row.verdict === 'waived' }
      );
    },
  };
}
