import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'app.payperusevehicle.rider',
  appName: 'Pay Per Use',
  webDir: 'dist/native',
  // A debug build would otherwise print every plugin call, tokens included, to the system log.
  loggingBehavior: 'none',
  // The oldest WebView that the build's syntax and CSS run on. An older one gets the error page.
  android: { minWebViewVersion: 111 },
  // Every plugin but capacitor-native-settings, whose private addresses Apple's review may reject.
  ios: {
    includePlugins: [
      '@aparajita/capacitor-secure-storage',
      '@capacitor/app',
      '@capacitor/browser',
      '@capacitor/camera',
      '@capacitor/filesystem',
      '@capacitor/haptics',
      '@capacitor/keyboard',
      '@capacitor/local-notifications',
      '@capacitor/network',
      '@capacitor/share',
      '@capacitor/status-bar',
      '@capgo/capacitor-is-root',
    ],
  },
  server: { errorPath: 'cannot-start.html' },
  plugins: {
    SystemBars: { insetsHandling: 'css', initialViewportFitValueHint: 'cover' },
    Keyboard: { autoBackdropColor: 'dom' },
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#0058d0' },
  },
};

export default config;
