import * as z from 'zod/mini';
import type { ClockSampler } from '../api/ports';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import type { DeviceClock, KeyValueStore } from './ports';
import { readJson, writeJson } from './stored';
import { upgradeClock } from './stored-format';

const KEY = 'clock';
/** Less than this between the two device clocks is rounding, not someone setting the time. */
const JITTER_MS = SECOND_MS;
/** A phone corrects its own clock by seconds. Minutes mean that it was wound back. */
const WOUND_BACK_MS = 2 * MINUTE_MS;

const storedClock = z.object({
  offsetMs: z.number(),
  lastMs: z.number(),
  trusted: z.boolean(),
  leapMs: z.number(),
  setBackMs: z.number(),
});

/** The server's time as this phone best knows it, whatever the phone's own clock says. */
export interface ServerClock extends ClockSampler {
  now(): number;
  /** False from losing track of the time until the server next answers. */
  isTrusted(): boolean;
  /** How far ahead `now` is if the phone's clock was set back to put it right, and not to cheat. */
  setBackMs(): number;
  load(): Promise<void>;
  save(): Promise<unknown>;
}

/** It is saved to each of `stores`, and read from the first that has it. */
export function createServerClock(device: DeviceClock, ...stores: KeyValueStore[]): ServerClock {
  let last = { wallMs: device.wallMs(), monotonicMs: device.monotonicMs() };
  let woundBackMs = 0;
  let offsetMs = 0;
  let trusted = true;
  let sampled = false;
  /** The last time that passed unseen: the phone slept, or its clock jumped ahead. */
  let leapMs = 0;
  let setBackMs = 0;

  /** Takes note of the wall clock's move, and returns how much of it to make up for. */
  function noteMove(aheadMs: number): number {
    if (aheadMs >= WOUND_BACK_MS) leapMs = aheadMs;
    if (aheadMs > -WOUND_BACK_MS) return Math.max(0, -aheadMs);
    // Going back by just what it leapt, the clock is most likely right again.
    if (leapMs > 0 && Math.abs(leapMs + aheadMs) < WOUND_BACK_MS) {
      [leapMs, trusted] = [0, false];
      return 0;
    }
    setBackMs -= aheadMs;
    return -aheadMs;
  }

  /** The wall clock, which counts sleep, less any winding back that the monotonic clock has seen. */
  function steadyMs(): number {
    const next = { wallMs: device.wallMs(), monotonicMs: device.monotonicMs() };
    const lostMs = next.monotonicMs - last.monotonicMs - (next.wallMs - last.wallMs);
    if (Math.abs(lostMs) > JITTER_MS) woundBackMs += noteMove(-Math.round(lostMs));
    last = next;
    return next.wallMs + woundBackMs;
  }
  const now = (): number => steadyMs() + offsetMs;

  return {
    now,
    isTrusted() {
      steadyMs();
      return trusted;
    },
    setBackMs() {
      steadyMs();
      return setBackMs;
    },
    startSample() {
      const sentMs = steadyMs();
      return (serverTimeMs) => {
        // The reply was stamped at some point in the round trip, so a slow one proves little.
        const roundTripMs = steadyMs() - sentMs;
        const aheadMs = sentMs + roundTripMs + offsetMs - serverTimeMs;
        offsetMs += Math.min(Math.max(aheadMs, 0), roundTripMs) - aheadMs;
        if (roundTripMs < WOUND_BACK_MS) [trusted, leapMs, setBackMs] = [true, 0, 0];
        sampled = true;
      };
    },
    async load() {
      const copies = await Promise.all(
        stores.map((store) => readJson(store, KEY, storedClock, upgradeClock)),
      );
      const stored = copies.find((copy) => copy !== null);
      if (!stored || sampled) return;
      ({ offsetMs, leapMs, setBackMs } = stored);
      const aheadMs = now() - stored.lastMs;
      offsetMs += noteMove(aheadMs);
      trusted = stored.trusted && aheadMs > -WOUND_BACK_MS;
    },
    save() {
      const lastMs = now();
      const stored = { offsetMs: lastMs - last.wallMs, lastMs, trusted, leapMs, setBackMs };
      return Promise.all(stores.map((store) => writeJson(store, KEY, stored)));
    },
  };
}
