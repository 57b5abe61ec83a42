import { mkdir } from 'node:fs/promises';
import { lock } from 'proper-lockfile';

/** A killed process stops refreshing its lock, which is then free after this long. */
const STALE_MS = 10_000;
const REFRESH_MS = 1000;
const RETRY_MS = 250;

/** Creates the directory and keeps other processes out of it. Resolves to what lets it go. */
export async function lockDirectory(directory: string): Promise<() => Promise<void>> {
  await mkdir(directory, { recursive: true });
  let isHeld = true;
  const release = await lock(directory, {
    stale: STALE_MS,
    update: REFRESH_MS,
    retries: { retries: (STALE_MS + 2 * REFRESH_MS) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
    // The library also calls this when a refresh that was under way finds the lock let go.
    onCompromised(error) {
      if (isHeld) throw error;
    },
  }).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'ELOCKED') throw cause;
    throw new Error(`Another process is using ${directory}.`, { cause });
  });
  return () => {
    isHeld = false;
    return release();
  };
}
