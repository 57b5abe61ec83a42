import { APP_VERSION, isOutdated } from '../../lib/domain/app-version';
import { updateWebApp } from '../../lib/platform/web-update';
import { useHome } from '../cover/use-cover';

/** Null unless this app is too old to switch cover on. Only a web app can update itself. */
export function useAppUpdate(): { update: (() => void) | null } | null {
  return isOutdated(APP_VERSION, useHome().minAppVersion) ? { update: updateWebApp } : null;
}
