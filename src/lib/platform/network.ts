import { Network } from '@capacitor/network';
import { unsubscriber } from './subscription';

/** A hint only: a phone can be connected to a network that reaches nothing. */
export function onNetworkChange(listener: () => void): () => void {
  return unsubscriber(Network.addListener('networkStatusChange', listener));
}
