import { isNative } from './host';
import { isSiteDataBlocked } from './site-data';

const REPLACED = 'replaced-by-another-tab';

/** This page is what is left of a tab that another took over from. A reload takes over again. */
export const isReplacedTab = !isSiteDataBlocked && sessionStorage.getItem(REPLACED) !== null;
if (isReplacedTab) sessionStorage.removeItem(REPLACED);

/**
 * A browser's tabs share storage but not memory, so two would disagree on the queue and on who is
 * signed in. The newest runs the app, and the one before it unloads.
 */
export function becomeOnlyTab(): void {
  if (isNative) return;
  navigator.locks
    .request('app', { steal: true }, () => new Promise(() => undefined))
    .catch((error: unknown) => {
      if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
      sessionStorage.setItem(REPLACED, '');
      // A form's question about leaving would keep this tab alive until it was answered.
      addEventListener('beforeunload', (event) => event.stopImmediatePropagation(), true);
      location.reload();
    });
}
