import { Capacitor } from '@capacitor/core';

export const isNative: boolean = Capacitor.isNativePlatform();
export const isIos: boolean = Capacitor.getPlatform() === 'ios';

/** The code that a plugin's native side rejected with. */
export function pluginErrorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}
