import { isNative } from './host';

async function loadNewest(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update().catch(() => undefined);
  const newer = registration?.installing ?? registration?.waiting;
  if (!newer) return location.reload();
  // A reload alone would be served by the old worker, which stays until every tab has closed.
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  newer.postMessage({ type: 'SKIP_WAITING' });
}

/** Null on a phone, where updates come from the store. */
export const updateWebApp: (() => void) | null = isNative ? null : () => void loadNewest();
