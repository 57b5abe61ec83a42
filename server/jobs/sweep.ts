import type { Logger } from 'pino';

/** Periodic work that finds what is due in our own tables. Every instance runs it, maybe at once. */
export interface Sweep {
  name: string;
  everyMs: number;
  /** Does one batch, and resolves to true when more is waiting. */
  run(): Promise<boolean>;
}

export interface RunningSweep {
  runNow(): Promise<void>;
  stop(): Promise<void>;
}

export function startSweep(sweep: Sweep, log: Logger): RunningSweep {
  let stopped = false;
  let passes = 0;
  let last = Promise.resolve();

  async function pass(): Promise<void> {
    try {
      for (let more = true; more && !stopped;) more = await sweep.run();
    } catch (err) {
      log.error({ err, sweep: sweep.name }, 'A sweep failed');
    }
    passes -= 1;
  }
  function runNow(): Promise<void> {
    passes += 1;
    return (last = last.then(pass));
  }

  const timer = setInterval(() => {
    if (passes === 0) void runNow();
  }, sweep.everyMs);
  void runNow();

  return {
    runNow,
    stop() {
      stopped = true;
      clearInterval(timer);
      return last;
    },
  };
}
