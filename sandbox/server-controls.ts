import { eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { grantSignIn } from '../server/auth/grant';
import type { Context } from '../server/context';
import { users } from '../server/db/schema/riders';
import type { Api } from '../server/http/routes';
import { createInsurerKey } from '../server/insurer/keys';
import { refuseIssues } from '../server/refusal';
import { codeRequest } from '../src/lib/contract/auth';
import { SCOPES } from '../src/lib/contract/back-office';
import type { SandboxClock } from './clock';
import { exchangeCustomToken, onboardRider, type Services } from './riders';

export interface RunningServer {
  ctx: Context;
  insurerKey: string;
}

/** Dates keep four-digit years, with room for the longest retention period. */
const LATEST_MS = Date.UTC(3000, 0);

/** The controls that act on the server. `server` refuses while it is restarting. */
export function serverControls(
  controls: Api,
  server: () => RunningServer,
  clock: SandboxClock,
  services: Services,
): void {
  const now = (): string => new Date(clock.now()).toISOString();

  controls.get('/info', () => ({ now: now(), insurerKey: server().insurerKey }));

  const scopeMessage = `Give a list of scopes, from ${SCOPES.join(', ')}.`;
  const scopes = z
    .array(z.enum(SCOPES, scopeMessage), scopeMessage)
    .check(z.minLength(1, scopeMessage));
  controls.post('/keys', { schema: { body: z.object({ scopes }) } }, ({ body }) =>
    createInsurerKey(server().ctx.db, 'Sandbox', new Date(clock.now()), body.scopes),
  );

  const message = 'Give a number of seconds, zero or more.';
  const advance = z.object({ advanceSeconds: z.number(message).check(z.gte(0, message)) });
  controls.post('/clock', { schema: { body: advance } }, async ({ body }) => {
    const { ctx } = server();
    const ms = Math.round(body.advanceSeconds * 1000);
    if (clock.now() + ms > LATEST_MS) {
      refuseIssues([{ field: 'advanceSeconds', message: 'The clock stops at the year 3000.' }]);
    }
    await clock.advance(ms);
    await ctx.jobs.runDue();
    return { now: now() };
  });

  // Addresses whose set-up a fault has interrupted. Asking again finishes it.
  const unfinished = new Set<string>();
  async function tokenFor(email: string): Promise<string> {
    const { ctx } = server();
    const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
    // Minted here, since asking for a code each time would meet the limit on codes.
    const token = await exchangeCustomToken(services.origin, await grantSignIn(ctx, email));
    if (user && !unfinished.has(email)) return token;
    unfinished.add(email);
    await onboardRider(services, email, token);
    unfinished.delete(email);
    return token;
  }
  // Callers who ask for one new address at once all wait until it has its profile and card.
  const underWay = new Map<string, Promise<string>>();
  controls.post('/riders', { schema: { body: codeRequest } }, async ({ body: { email } }) => {
    const token = underWay.get(email) ?? tokenFor(email).finally(() => underWay.delete(email));
    underWay.set(email, token);
    return { idToken: await token };
  });
}
