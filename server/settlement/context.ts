import type { Context } from '../context';
import type { Db } from '../db/database';
import type { PaymentMethodRow } from '../db/schema/cards';

/** What settlement needs of cards and cover, which call it and so cannot be imported here. */
export interface SettlementContext extends Context {
  setCardStatus(tx: Db, cardId: string, status: PaymentMethodRow['status']): Promise<void>;
  /** `isFree`: it was voided or waived, so any payment for it goes back. */
  readTrip(db: Db, sessionId: string): Promise<{ userId: string; isFree: boolean } | undefined>;
}
