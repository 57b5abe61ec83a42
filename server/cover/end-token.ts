import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';
import type { Authenticator } from '../http/access';
import { found } from '../refusal';
import { END_TOKEN_PURPOSE, isEndDigest } from './kept-end-tokens';

const PREFIX = 'end_';

/** Derived rather than stored, so that a copy of the database cannot end anyone's cover. */
export function endTokenOf(ctx: Context, sessionId: string): string {
  return PREFIX + ctx.keyring.digest(END_TOKEN_PURPOSE, sessionId);
}

export function endTokenAuthenticator(ctx: Context): Authenticator {
  return async (token, request) => {
    const sessionId = (request.params as { id: string }).id.toLowerCase();
    if (!token.startsWith(PREFIX)) return null;
    if (!(await isEndDigest(ctx, sessionId, token.slice(PREFIX.length)))) return null;
    const [owner] = await ctx.db
      .select({ userId: users.id })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.id, sessionId), isNotNull(users.authId)));
    // What is kept of an erased rider is for the insurer alone. Told so, a phone stops sending its off.
    return { kind: 'end-token', userId: found(owner).userId };
  };
}
