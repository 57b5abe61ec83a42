import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'app.payperusevehicle.rider',
  appName: 'Pay Per Use',
  webDir: 'dist/native',
  // A debug build would otherwise print every plugin call, tokens included, to the system log.
  loggingBehavior: 'none',
  plugins: {
    SystemBars: { insetsHandling: 'css', initialViewportFitValueHint: 'cover' },
    Keyboard: { autoBackdropColor: 'dom' },
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#0058d0' },
  },
};

export default config;
