import type { Context } from '../context';
import type { Db } from '../db/database';
import type { PolicyRow } from '../db/schema/policy';
import type { DeletionRequestRow } from '../db/schema/privacy';

/** An e-mail as its kind writes it. The outbox addresses and signs it. */
export interface Draft {
  /** Fixed text, so that no plate or amount in it can pass for a six-digit sign-in code. */
  subject: string;
  /** One that is `false` is left out. */
  paragraphs: (string | false)[];
  /** In place of the rider's address. Null sends it to nobody. */
  to?: string | null;
  /** Runs once the e-mail needs no further try. */
  afterwards?: (db: Db) => Promise<unknown>;
}

/** What the outbox has read for every kind. */
export interface EmailFacts {
  userId: string;
  subjectId: string;
  /** The rider's. Null once they are erased. */
  address: string | null;
  deletion: DeletionRequestRow | null;
  policy: PolicyRow;
}

/**
 * Gives null when the e-mail has stopped being true, which is the one way to drop it.
 * `ctx.db` is a read-only snapshot, so all that it reads is from one moment.
 */
export type WriteEmail = (ctx: Context, facts: EmailFacts) => Draft | null | Promise<Draft | null>;
