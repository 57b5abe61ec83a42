import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import lockfile from 'proper-lockfile';
import type { Files } from './files';

/** Android's origin. Chromium cannot load iOS's, capacitor://localhost, so it serves for both. */
export const APP_ORIGIN = 'https://localhost';

/** A phone build insists on https, and the sandbox has none, so this is swapped as it is served. */
const BUILT_FOR = 'https://server.invalid';
const FILE_PREFIX = '/_capacitor_file_';
const TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
};

let isBuilt = false;

/** Vite runs one build of a project at a time, so the first worker builds and the rest wait. */
export async function buildPhoneApp(outDir: string) {
  if (isBuilt) return;
  mkdirSync(outDir, { recursive: true });
  const release = await lockfile.lock(outDir, {
    retries: { retries: 240, minTimeout: 500, maxTimeout: 500 },
    // The default throws when a refresh that was under way finds the lock let go.
    onCompromised: () => undefined,
  });
  try {
    if (!existsSync(join(outDir, 'index.html'))) {
      await promisify(execFile)('npx', ['vite', 'build', '--mode', 'native', '--outDir', outDir], {
        env: { ...process.env, NODE_ENV: 'production', VITE_SERVER_URL: BUILT_FOR },
      });
    }
    isBuilt = true;
  } finally {
    await release();
  }
}

/** Does what Capacitor's local server does: the app's files, and the phone's under a prefix. */
export async function serveApp(
  page: Page,
  { build, serverUrl, files }: { build: string; serverUrl: string; files: Files },
) {
  await page.route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    if (pathname.startsWith(FILE_PREFIX)) {
      const body = files.byPath.get(pathname.slice(FILE_PREFIX.length));
      return route.fulfill({ status: body ? 200 : 404, contentType: 'image/jpeg', body });
    }
    const path = join(build, extname(pathname) ? pathname : 'index.html');
    const contentType = TYPES[extname(path)];
    if (!contentType) return route.fulfill({ path });
    const body = readFileSync(path, 'utf8').replaceAll(BUILT_FOR, serverUrl);
    return route.fulfill({ contentType, body });
  });
}
