import { Network } from '@capacitor/network';
import { unsubscriber } from './subscription';

function onStatus(connected: boolean, listener: () => void): () => void {
  return unsubscriber(
    Network.addListener('networkStatusChange', (status) => {
      if (status.connected === connected) listener();
    }),
  );
}

/** A hint only: a phone can be connected to a network that reaches nothing. */
export function onReconnect(listener: () => void): () => void {
  return onStatus(true, listener);
}

export function onDisconnect(listener: () => void): () => void {
  return onStatus(false, listener);
}
