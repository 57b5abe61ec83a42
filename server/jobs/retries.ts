import type { QueueOptions } from 'pg-boss';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;
/** An hour apart, these last 30 days: longer than any outage that somebody is working on. */
const RETRY_LIMIT = 730;

/** A job that nobody has run, because no server was up or it has given up, is kept for a year. */
export const KEPT: QueueOptions = { retentionSeconds: 365 * DAY_S };

/** Retries back off from 5 s to an hour. A job whose instance died is retried after two minutes. */
export const retried = (retryLimit = RETRY_LIMIT): QueueOptions => ({
  ...KEPT,
  retryLimit,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: HOUR_S,
  expireInSeconds: 120,
  deleteAfterSeconds: DAY_S,
});
