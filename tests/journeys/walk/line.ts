import type { Page } from '@playwright/test';

/** Long enough for a rider to tap something else meanwhile. */
const SLOW_MS = 1500;

/** The phone's connection. It plays with replies, so the server has always acted. */
export async function lineOf(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const line = {
    /** For the reply to the next write. */
    next: null as 'lose' | 'slow' | null,
    isDown: false,
    slowReplies: 0,
    /** Each thing that the page has fetched, opened or saved. */
    asked: [] as string[],
    mend: () => Object.assign(line, { next: null, isDown: false }),
  };

  async function pass(requestId: string, method: string): Promise<void> {
    const fate = line.isDown ? 'lose' : method === 'GET' ? null : line.next;
    if (method !== 'GET') line.next = null;
    if (fate === 'slow') {
      line.slowReplies += 1;
      await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      line.slowReplies -= 1;
    }
    await (fate === 'lose'
      ? devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : devtools.send('Fetch.continueRequest', { requestId }));
  }

  // A request is gone if the page has reloaded meanwhile.
  devtools.on('Fetch.requestPaused', ({ requestId, request }) => {
    pass(requestId, request.method).catch(() => undefined);
  });
  await devtools.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/v1/*', requestStage: 'Response' }],
  });
  page.on('request', (request) => line.asked.push(request.url()));
  page.on('download', (download) => line.asked.push(download.url()));
  await page.exposeFunction('noteOpening', (url: string) => void line.asked.push(url));
  await page.addInitScript(`open = (url) => void noteOpening(String(url));
    print = () => void noteOpening('print');`);
  return line;
}
