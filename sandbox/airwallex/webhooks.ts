import { createHmac } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { DAY_MS, SECOND_MS } from '../../src/lib/domain/time';
import { newId, timestamp } from './objects';

export type WebhookMode = 'prompt' | 'late' | 'doubled' | 'reordered' | 'absent';

export interface Webhooks {
  mode: WebhookMode;
  send(name: string, object: object): void;
  /** Resolves once every event so far has had its first try. */
  tried(): Promise<void>;
  close(): void;
}

/** Long after the request that caused the event has been answered and acted on. */
const LATE_MS = SECOND_MS;
/** Events that fall within this of each other are delivered last first. */
const REORDER_MS = 100;
const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;
/** The gaps between tries double, so the last is made after about three days. */
const LONGEST_GAP_MS = 2 * DAY_MS;

export function createWebhooks(secret: string, url: () => string): Webhooks {
  const closing = new AbortController();
  const { signal } = closing;
  setMaxListeners(0, signal);
  const queue = new PQueue({ concurrency: 8 });
  const firstTries = new Set<Promise<unknown>>();
  const held: string[] = [];
  const wait = (ms: number): Promise<void> => sleep(ms, undefined, { signal, ref: false });

  async function post(body: string): Promise<boolean> {
    signal.throwIfAborted();
    const sentAt = String(Date.now());
    const signature = createHmac('sha256', secret).update(sentAt).update(body).digest('hex');
    const headers = {
      'content-type': 'application/json',
      'x-timestamp': sentAt,
      'x-signature': signature,
    };
    try {
      const timeout = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
      const response = await fetch(url(), { method: 'POST', headers, body, signal: timeout });
      await response.arrayBuffer();
      return response.status === 200;
    } catch {
      return false;
    }
  }

  /** Only closing makes this work reject. */
  const inBackground = (work: Promise<unknown>): Promise<unknown> => work.catch(() => undefined);

  async function deliver(body: string, gapMs = SECOND_MS): Promise<void> {
    if ((await queue.add(() => post(body))) || gapMs > LONGEST_GAP_MS) return;
    void inBackground(wait(gapMs).then(() => deliver(body, gapMs * 2)));
  }

  async function dispatch(body: string, mode: WebhookMode): Promise<void> {
    if (mode === 'late') await wait(LATE_MS);
    if (mode === 'doubled') await deliver(body);
    if (mode !== 'reordered') return deliver(body);
    held.unshift(body);
    await wait(REORDER_MS);
    for (const next of held.splice(0)) await deliver(next);
  }

  return {
    mode: 'prompt',
    send(name, object) {
      if (this.mode === 'absent') return;
      const event = {
        id: newId('evt'),
        name,
        account_id: 'acct_sandbox',
        data: { object },
        created_at: timestamp(),
        version: '2026-08-21',
      };
      const first = inBackground(dispatch(JSON.stringify(event), this.mode));
      firstTries.add(first);
      void first.then(() => firstTries.delete(first));
    },
    async tried() {
      await Promise.all(firstTries);
    },
    close: () => closing.abort(),
  };
}
