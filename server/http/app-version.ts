import type { onRequestHookHandler } from 'fastify';
import { APP_VERSION_HEADER, isOutdated } from '../../src/lib/domain/app-version';
import type { Config } from '../config';
import { Refusal } from '../refusal';

/** For routes that start cover. An old app keeps the rest, so its off and its proof still work. */
export function refuseOutdatedApp({ minAppVersion }: Config): onRequestHookHandler {
  return ({ headers }, _reply, done) => {
    const version = headers[APP_VERSION_HEADER];
    const outdated = typeof version === 'string' && isOutdated(version, minAppVersion ?? null);
    done(outdated ? new Refusal('app_outdated') : undefined);
  };
}
