import { desc, eq, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import { instant } from '../../src/lib/contract/common';
import { session } from '../../src/lib/contract/session';
import type { Context } from '../context';
import { asOf, toSession } from '../cover/session-view';
import type { Sequenced } from '../db/paging';
import { charges } from '../db/schema/billing';
import { profiles, users } from '../db/schema/riders';
import { sessions, transitions } from '../db/schema/sessions';
import { photoUrl } from '../photos/url';
import { pastProfileOf } from '../profile/past-profiles';
import { holder, toHolder } from './holder';

/** Without the `endToken`: only a rider may switch their cover off. */
export const insuredSession = z.object({
  ...z.omit(session, { endToken: true }).shape,
  /** The document as it was when the session started. */
  registrationPhotoUrl: z.nullable(z.string()),
  seenAt: z.nullable(instant),
  deviceEndedAt: z.nullable(instant),
  endReceivedAt: z.nullable(instant),
  abandonedAt: z.nullable(instant),
  late: z.boolean(),
});
type InsuredSession = Sequenced<z.infer<typeof insuredSession>>;

export const sessionRecord = z.object({
  ...insuredSession.shape,
  /** As they were when the session started, with today's e-mail and phone. */
  holder: z.nullable(holder),
  transitions: z.array(
    z.object({
      at: instant,
      subject: z.enum(transitions.subject.enumValues),
      event: z.string(),
      detail: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    }),
  ),
});

const iso = (moment: Date | null): string | null => moment?.toISOString() ?? null;

/** Newest first, as they stand at `nowMs`. */
export async function readSessions(
  ctx: Context,
  where: SQL | undefined,
  limit: number,
  nowMs = ctx.clock.now(),
): Promise<InsuredSession[]> {
  const rows = await ctx.db
    .select({ row: sessions, charge: charges })
    .from(sessions)
    .leftJoin(charges, eq(charges.sessionId, sessions.id))
    .where(where)
    .orderBy(desc(sessions.seq))
    .limit(limit);
  return rows.map(({ row, charge }) => ({
    ...toSession(ctx, asOf(row, nowMs), charge),
    seq: row.seq,
    endToken: undefined,
    registrationPhotoUrl: row.registrationPhotoId && photoUrl(row.registrationPhotoId),
    seenAt: iso(row.seenAt),
    deviceEndedAt: iso(row.deviceEndedAt),
    endReceivedAt: iso(row.endReceivedAt),
    abandonedAt: iso(row.abandonedAt),
    late: row.late,
  }));
}

export async function readSession(ctx: Context, id: string): Promise<InsuredSession | undefined> {
  return (await readSessions(ctx, eq(sessions.id, id), 1))[0];
}

/** All that is needed to answer a dispute or a claim. */
export async function toSessionRecord(
  ctx: Context,
  insured: InsuredSession,
): Promise<z.infer<typeof sessionRecord>> {
  const [rider] = await ctx.db
    .select({ profile: profiles, email: users.email })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, insured.userId));
  const asStarted = await pastProfileOf(ctx.db, insured.userId, insured.seq);
  const history = await ctx.db
    .select()
    .from(transitions)
    .where(eq(transitions.sessionId, insured.id))
    .orderBy(transitions.seq);
  return {
    ...insured,
    holder: rider ? toHolder(ctx, { ...rider.profile, ...asStarted }, rider.email) : null,
    transitions: history.map((transition) => ({ ...transition, at: transition.at.toISOString() })),
  };
}
