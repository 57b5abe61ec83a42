import type { BrowserContext } from '@playwright/test';

/** Collects the uncaught errors and Content Security Policy violations of every page and frame. */
export async function watchPageFaults(context: BrowserContext): Promise<string[]> {
  const faults: string[] = [];
  context.on('weberror', (fault) => faults.push(fault.error().stack || fault.error().message));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) => {
      // That is Playwright's tracing, which fetches again any image that it could not record.
      if (effectiveDirective === 'connect-src' && blockedURI === 'blob') return;
      reportError(new Error(`The ${effectiveDirective} policy refused ${blockedURI}`));
    }),
  );
  return faults;
}
