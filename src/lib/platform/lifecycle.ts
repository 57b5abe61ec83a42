import { App } from '@capacitor/app';
import { isIos, isNative } from './host';
import { unsubscriber } from './subscription';

export function onResume(listener: () => void): () => void {
  return unsubscriber(App.addListener('resume', listener));
}

/** For Android's back button on a first screen. Nothing else lets an app close itself. */
export function exitApp(): void {
  if (isNative && !isIos) void App.exitApp();
}
