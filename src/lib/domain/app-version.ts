import { version } from '../../../package.json';

/** The release that this code was built from. */
export const APP_VERSION: string = version;

/** The app names its release in this header of every request. */
export const APP_VERSION_HEADER = 'app-version';

/** Whether `version` comes before the operator's minimum. Both are written as 2.10.0 is. */
export function isOutdated(version: string, minimum: string | null): boolean {
  return minimum !== null && version.localeCompare(minimum, 'en', { numeric: true }) < 0;
}
