import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'app.payperusevehicle.rider',
  appName: 'Pay Per Use',
  webDir: 'dist/native',
  // A debug build would otherwise print every plugin call, tokens included, to the system log.
  loggingBehavior: 'none',
  // The oldest WebView that the build's syntax and CSS run on. An older one gets the error page.
  android: { minWebViewVersion: 111 },
  server: { errorPath: 'cannot-start.html' },
  plugins: {
    SystemBars: { insetsHandling: 'css', initialViewportFitValueHint: 'cover' },
    Keyboard: { autoBackdropColor: 'dom' },
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#0058d0' },
  },
};

export default config;
