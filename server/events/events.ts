import { sql } from 'drizzle-orm';
import type { EventType } from '../../src/lib/contract/back-office';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { events } from '../db/schema/events';
import { webhookEndpoint } from '../db/schema/insurer';
import { found } from '../refusal';

interface NewEvent {
  type: EventType;
  /** Of what the type begins with. A charge goes by its session's id. */
  subjectId: string;
}

const insertEvent = prepared((db, event: Placeholders<NewEvent & { at: Date }>) =>
  db
    .insert(events)
    .values(event)
    .returning({
      id: events.id,
      hasEndpoint: sql<boolean>`exists (select from ${webhookEndpoint})`,
    }),
);

/** Tells the insurer, in its list of events and by webhook, if and only if `tx` commits. */
export async function recordEvent(
  ctx: Context,
  tx: Db,
  { type, subjectId, at = new Date(ctx.clock.now()) }: NewEvent & { at?: Date },
): Promise<void> {
  const { id, hasEndpoint } = found((await insertEvent(tx, { type, subjectId, at }))[0]);
  if (hasEndpoint) await ctx.jobs.enqueue(tx, 'insurer-webhook', { eventId: id });
}
