import { isIos, isNative } from './host';

/** The value of UIKit's `openSettingsURLString`. Capacitor hands a new window's address to iOS. */
const IOS_APP_SETTINGS = 'app-settings:';

/** The app's page in the system settings. A web page cannot open its browser's. Call it from a tap. */
export async function openAppSettings(): Promise<void> {
  if (isIos) return void open(IOS_APP_SETTINGS, '_blank');
  if (!isNative) return;
  const { AndroidSettings, NativeSettings } = await import('capacitor-native-settings');
  await NativeSettings.openAndroid({ option: AndroidSettings.ApplicationDetails });
}
