import type { IncomingHttpHeaders } from 'node:http';
import type { onRequestHookHandler } from 'fastify';
import { APP_VERSION_HEADER, isOutdated } from '../../src/lib/contract/app-version';
import type { Config } from '../config';
import { Refusal } from '../refusal';
import { APP_ORIGINS } from './cross-origin';

/** The one release whose phone app does not name itself. */
const UNNAMED_RELEASE = '1.0.0';

export function isFromFirstRelease(headers: IncomingHttpHeaders): boolean {
  return APP_ORIGINS.includes(headers.origin ?? '') && !headers[APP_VERSION_HEADER];
}

/** For routes that start cover. An old app keeps the rest, so its off and its proof still work. */
export function refuseOutdatedApp({ minAppVersion }: Config): onRequestHookHandler {
  return ({ headers }, _reply, done) => {
    const version = isFromFirstRelease(headers) ? UNNAMED_RELEASE : headers[APP_VERSION_HEADER];
    const outdated = typeof version === 'string' && isOutdated(version, minAppVersion ?? null);
    done(outdated ? new Refusal('app_outdated') : undefined);
  };
}
