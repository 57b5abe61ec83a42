import { isNative } from './host';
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
