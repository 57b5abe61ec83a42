import { isIos, isNative } from './host';
import { unsubscriber } from './subscription';

/** Opens a page in the system browser, and resolves when the rider comes back from it. */
export async function openInBrowser(url: string): Promise<void> {
  if (!isNative) {
    open(url, '_blank', 'noopener');
    return new Promise((resolve) => addEventListener('focus', () => resolve(), { once: true }));
  }
  const { Browser } = await import('@capacitor/browser');
  let stopListening: (() => void) | undefined;
  await new Promise<void>((resolve, reject) => {
    stopListening = unsubscriber(Browser.addListener('browserFinished', () => resolve()));
    Browser.open({ url }).catch(reject);
  }).finally(() => stopListening?.());
}

/**
 * Opens a page where it can be printed or saved as a PDF. An iPhone's in-app browser may do nothing
 * when asked to print, so there it goes to Safari itself, as any new window does in Capacitor.
 */
export async function openToPrint(url: string): Promise<void> {
  if (isIos) open(url, '_blank');
  else await openInBrowser(url);
}
