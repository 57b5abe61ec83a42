import { isNative } from './host';

/** The app's page in the system settings. A web page cannot open its browser's. */
export async function openAppSettings(): Promise<void> {
  if (!isNative) return;
  const { AndroidSettings, IOSSettings, NativeSettings } =
    await import('capacitor-native-settings');
  await NativeSettings.open({
    optionAndroid: AndroidSettings.ApplicationDetails,
    optionIOS: IOSSettings.App,
  });
}
