import { hurryScan } from '../settlement/scan';
import type { Context } from '../context';
import { sessions } from '../db/schema/sessions';
import { applyMessage } from './apply-message';
import { markAnew, markIfIntact } from './database-mark';
import { IS_OPEN } from './session-row';

/** Gives a check for one instance to repeat. It may be cut short, or run on several at once. */
export function watchForRestores(ctx: Context): () => Promise<void> {
  let lastBeat: number | null = null;
  return async () => {
    const beat = await markIfIntact(ctx.db, lastBeat);
    if (beat === null) await unconfirmAll(ctx);
    lastBeat = beat ?? (await markAnew(ctx.db, lastBeat));
  };
}

async function unconfirmAll(ctx: Context): Promise<void> {
  const riders = await ctx.db
    .selectDistinct({ userId: sessions.userId })
    .from(sessions)
    .where(IS_OPEN);
  ctx.log.warn(
    { riders: riders.length },
    'The database was restored or may have lost time, so running trips are unconfirmed again',
  );
  for (const { userId } of riders) {
    await ctx.db.transaction((tx) => applyMessage(ctx, tx, userId, { kind: 'time_lost' }));
  }
  await hurryScan(ctx.db);
}
