import type { PluginListenerHandle } from '@capacitor/core';

/** Plugins attach listeners asynchronously, and React wants to detach them at once. */
export function unsubscriber(attached: Promise<PluginListenerHandle>): () => void {
  return () => void attached.then((handle) => handle.remove());
}
