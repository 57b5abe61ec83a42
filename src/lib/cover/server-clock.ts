import * as z from 'zod/mini';
import type { ClockSampler } from '../api/ports';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import type { DeviceClock, KeyValueStore } from './ports';
import { readJson, writeJson } from './stored';

const KEY = 'clock';
/** Less than this between the two device clocks is rounding, not someone setting the time. */
const JITTER_MS = SECOND_MS;
/** A phone corrects its own clock by seconds. Minutes mean that it was wound back. */
const WOUND_BACK_MS = 2 * MINUTE_MS;

const storedClock = z.object({ offsetMs: z.number(), lastMs: z.number(), trusted: z.boolean() });

/** The server's time as this phone best knows it, whatever the phone's own clock says. */
export interface ServerClock extends ClockSampler {
  now(): number;
  /** False from finding the clock wound back across a restart until the server next answers. */
  isTrusted(): boolean;
  load(): Promise<void>;
  save(): Promise<unknown>;
}

export function createServerClock(device: DeviceClock, store: KeyValueStore): ServerClock {
  let last = { wallMs: device.wallMs(), monotonicMs: device.monotonicMs() };
  let woundBackMs = 0;
  let offsetMs = 0;
  let trusted = true;
  let sampled = false;

  /** The wall clock, which counts sleep, less any winding back that the monotonic clock has seen. */
  function steadyMs(): number {
    const next = { wallMs: device.wallMs(), monotonicMs: device.monotonicMs() };
    const lostMs = next.monotonicMs - last.monotonicMs - (next.wallMs - last.wallMs);
    if (lostMs > JITTER_MS) woundBackMs += Math.round(lostMs);
    last = next;
    return next.wallMs + woundBackMs;
  }
  const now = (): number => steadyMs() + offsetMs;

  return {
    now,
    isTrusted: () => trusted,
    startSample() {
      const sentMs = steadyMs();
      return (serverTimeMs) => {
        // The reply was stamped at some point in the round trip, so a slow one proves little.
        const roundTripMs = steadyMs() - sentMs;
        const aheadMs = sentMs + roundTripMs + offsetMs - serverTimeMs;
        offsetMs += Math.min(Math.max(aheadMs, 0), roundTripMs) - aheadMs;
        if (roundTripMs < WOUND_BACK_MS) trusted = true;
        sampled = true;
      };
    },
    async load() {
      const stored = await readJson(store, KEY, storedClock);
      if (!stored || sampled) return;
      offsetMs = stored.offsetMs;
      const behindMs = Math.max(0, stored.lastMs - now());
      offsetMs += behindMs;
      trusted = stored.trusted && behindMs < WOUND_BACK_MS;
    },
    save() {
      const lastMs = now();
      return writeJson(store, KEY, { offsetMs: lastMs - last.wallMs, lastMs, trusted });
    },
  };
}
