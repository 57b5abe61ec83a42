import { systemClock, type AttachableClock } from 'pg-boss';
import type { Memo } from './memo';

export interface SandboxClock extends AttachableClock {
  advance(ms: number): Promise<void>;
}

type Attachment = Parameters<AttachableClock['attach']>[0];

/** PostgreSQL fails one of two sessions that replace a function at once. */
const REDEFINE_LOCK = 0x70707563;

/** Real time plus an offset, here and in the SQL function that pg-boss reads its time from. */
export function createSandboxClock(offsetMs: Memo<number>): SandboxClock {
  const attachments = new Set<Attachment>();
  let lastMove = Promise.resolve();

  async function redefine({ db, schema }: Attachment): Promise<void> {
    await db.executeSql(`
      select pg_advisory_xact_lock(${REDEFINE_LOCK});
      create or replace function ${schema}.job_now() returns timestamptz language sql stable
      as $$ select pg_catalog.now() + make_interval(secs => ${offsetMs.get() / 1000}) $$;
    `);
  }

  return {
    ...systemClock,
    now: () => Date.now() + offsetMs.get(),
    async attach(attachment) {
      await redefine(attachment);
      attachments.add(attachment);
      return {
        [Symbol.asyncDispose]: () => Promise.resolve(void attachments.delete(attachment)),
      };
    },
    advance(ms) {
      offsetMs.set(offsetMs.get() + ms);
      const move = async (): Promise<void> => {
        for (const attachment of attachments) await redefine(attachment);
      };
      // In turn, so that the last definition written holds the latest offset.
      return (lastMove = lastMove.then(move, move));
    },
  };
}
