import type { QueueOptions } from 'pg-boss';
import type { QueuedEmail } from '../outbox/kinds';

/** Each job's data. Ids only: jobs outlive a rider's erasure, so they hold nothing personal. */
export interface JobData {
  'settle-charge': { sessionId: string };
  'review-trip': { sessionId: string };
  'disable-card': { paymentMethodId: string };
  'finish-card-setup': { setupId: string };
  'withdraw-card-setup': { setupId: string };
  'review-card': { paymentMethodId: string };
  'revoke-at-firebase': { userId: string };
  email: QueuedEmail;
  'insurer-webhook': { eventId: string };
  'terms-announcement': Record<string, never>;
}
export type JobName = keyof JobData;

export interface QueueRules<Data> {
  /** On each instance. Several, for a queue that every trip uses and that waits on another server. */
  workers?: number;
  retryLimit?: number;
  /**
   * Jobs with the same key run one at a time across all instances, and a run stands in for every
   * job that waits with the same data. pg-boss cannot add turns to a queue that exists already.
   */
  turnOf?: (data: Data) => string;
  /** Such a job waits until its queue has nothing else to do. */
  isLastInLine?: (data: Data) => boolean;
}

export const QUEUES: { [Name in JobName]: QueueRules<JobData[Name]> } = {
  // Forty charges at once can use all of Airwallex’s 20 a second when each takes two seconds.
  'settle-charge': { workers: 4 },
  'review-trip': {},
  'disable-card': {},
  'finish-card-setup': {},
  'withdraw-card-setup': {},
  'review-card': {},
  'revoke-at-firebase': {},
  email: {
    workers: 4,
    // So that no e-mail can arrive after the one that takes it back.
    turnOf: ({ userId }) => userId,
    // New terms go to every rider at once.
    isLastInLine: ({ kind }) => kind === 'new_terms',
  },
  'insurer-webhook': { workers: 4, retryLimit: 80 },
  'terms-announcement': {},
};

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;
/** An hour apart, these last 30 days: longer than any outage that somebody is working on. */
const RETRY_LIMIT = 730;

/** A job that nobody has run, because no server was up or it has given up, is kept for a year. */
export const KEPT: QueueOptions = { retentionSeconds: 365 * DAY_S };

/** Retries back off from 5 s to an hour. A job whose instance died is retried after two minutes. */
export const retriesOf = (name: JobName): QueueOptions => ({
  ...KEPT,
  retryLimit: QUEUES[name].retryLimit ?? RETRY_LIMIT,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: HOUR_S,
  expireInSeconds: 120,
  deleteAfterSeconds: DAY_S,
});
