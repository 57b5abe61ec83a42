import type { QueueOptions } from 'pg-boss';
import type { QueuedEmail } from '../outbox/kinds';
import { retried } from './retries';

/** Each job's data. Ids only: jobs outlive a rider's erasure, so they hold nothing personal. */
export interface JobData {
  'settle-charge': { sessionId: string };
  'review-trip': { sessionId: string };
  'disable-card': { paymentMethodId: string };
  'finish-card-setup': { setupId: string };
  'withdraw-card-setup': { setupId: string };
  'review-card': { paymentMethodId: string };
  email: QueuedEmail;
  'insurer-webhook': { eventId: string };
  'terms-announcement': Record<string, never>;
}
export type JobName = keyof JobData;

export const QUEUES: Record<JobName, QueueOptions> = {
  'settle-charge': retried(),
  'review-trip': retried(),
  'disable-card': retried(),
  'finish-card-setup': retried(),
  'withdraw-card-setup': retried(),
  'review-card': retried(),
  email: retried(),
  'insurer-webhook': retried(80),
  'terms-announcement': retried(),
};

/** Queues that every trip uses, and that wait on somebody else's server. The rest have one worker. */
export const WORKERS: Partial<Record<JobName, number>> = {
  // Forty charges at once can use all of Airwallex’s 20 a second when each takes two seconds.
  'settle-charge': 4,
  email: 4,
  'insurer-webhook': 4,
};

/**
 * Jobs with the same key run one at a time across all instances, and a run stands in for every job
 * that waits with the same data. pg-boss cannot add turns to a queue that exists already.
 */
export const TURNS: { [Name in JobName]?: (data: JobData[Name]) => string } = {
  // So that no e-mail can arrive after the one that takes it back.
  email: ({ userId }) => userId,
};

/** Jobs that wait until their queue has nothing else to do. */
export const LAST_IN_LINE: { [Name in JobName]?: (data: JobData[Name]) => boolean } = {
  // New terms go to every rider at once.
  email: ({ kind }) => kind === 'new_terms',
};
