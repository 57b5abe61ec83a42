import { hash } from 'node:crypto';
import { and, eq, gt, or } from 'drizzle-orm';
import { DAY_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { keptEndTokens } from '../db/schema/kept-end-tokens';
import { sessions } from '../db/schema/sessions';

type Keys = Pick<Context, 'db' | 'keyring'>;

export const END_TOKEN_PURPOSE = 'end-token';
/** A phone can hold an unsent off for weeks. This is three times as long as one can move money. */
const RECENT_MS = 90 * DAY_MS;
const BATCH_SIZE = 1000;

/** Whether a configured secret made the digest for this session, or a retired one did in its day. */
export async function isEndDigest(ctx: Keys, sessionId: string, digest: string): Promise<boolean> {
  if (ctx.keyring.matches(END_TOKEN_PURPOSE, sessionId, digest)) return true;
  const [kept] = await ctx.db
    .select({ sessionId: keptEndTokens.sessionId })
    .from(keptEndTokens)
    .where(eq(keptEndTokens.sha256, hash('sha256', digest)));
  return kept?.sessionId === sessionId;
}

/**
 * Lets running and recent trips be ended with their tokens once the other secrets are gone, which
 * then can end no later trip. Resolves to how many tokens it had not kept before.
 */
export async function keepEndTokens({ db, keyring }: Keys, nowMs: number): Promise<number> {
  const recent = or(
    eq(sessions.state, 'active'),
    gt(sessions.requestedAt, new Date(nowMs - RECENT_MS)),
  );
  let count = 0;
  let rows: { id: string; seq: number }[] = [];
  do {
    rows = await db
      .select({ id: sessions.id, seq: sessions.seq })
      .from(sessions)
      .where(and(recent, gt(sessions.seq, rows.at(-1)?.seq ?? 0)))
      .orderBy(sessions.seq)
      .limit(BATCH_SIZE);
    const tokens = rows.flatMap(({ id }) =>
      keyring
        .digests(END_TOKEN_PURPOSE, id)
        .slice(1)
        .map((digest) => ({ sessionId: id, sha256: hash('sha256', digest) })),
    );
    if (tokens.length === 0) break;
    count += (await db.insert(keptEndTokens).values(tokens).onConflictDoNothing().returning())
      .length;
  } while (rows.length === BATCH_SIZE);
  return count;
}
