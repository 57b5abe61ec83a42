import type { Page } from '@playwright/test';
import { webStorage } from '../../support/web-storage';
import { Bridge } from './bridge';
import { Camera } from './camera';
import { Files } from './files';
import { Keystore } from './keystore';
import { Notifications } from './notifications';
import type { Os } from './plugin';
import { APP_ORIGIN, serveApp } from './web-view';

const done = () => undefined;

/** Everything outside the WebView. It lives in the test, so it outlasts a kill of the app. */
export class Phone {
  isRooted = false;
  readonly keystore = new Keystore();
  readonly files: Files;
  readonly camera: Camera;
  readonly notifications: Notifications;
  readonly bridge: Bridge;

  constructor(
    private readonly page: Page,
    readonly os: Os,
  ) {
    this.files = new Files(os);
    this.camera = new Camera(os, this.files, APP_ORIGIN);
    this.notifications = new Notifications(os);
    this.bridge = new Bridge(page, {
      App: { exitApp: done },
      Browser: { open: done },
      Camera: this.camera.plugin,
      Filesystem: this.files.plugin,
      // Ionic's own components make the selection calls.
      Haptics: {
        impact: done,
        notification: done,
        selectionStart: done,
        selectionChanged: done,
        selectionEnd: done,
      },
      IsRoot: { isRooted: () => ({ result: this.isRooted }) },
      Keyboard: { setAccessoryBarVisible: done, getResizeMode: () => ({ mode: 'native' }) },
      LocalNotifications: this.notifications.plugin,
      NativeSettings: { openAndroid: () => ({ status: true }) },
      SecureStorage: this.keystore.plugin,
      Share: { canShare: () => ({ value: true }), share: () => ({}) },
      StatusBar: { setStyle: done },
    });
  }

  async install(build: string, serverUrl: string) {
    await serveApp(this.page, { build, serverUrl, files: this.files });
    await this.bridge.install(this.os, APP_ORIGIN);
  }

  /** Starts the app afresh, killing it first if it is running. */
  async launch() {
    await this.page.goto(APP_ORIGIN);
  }

  /** Removes the app's container and its WebView's storage. The Keychain is not part of either. */
  async uninstall() {
    await this.evictWebStorage();
    this.files.byPath.clear();
    if (this.os === 'android') this.keystore.items.clear();
  }

  async evictWebStorage() {
    await this.page.goto('about:blank');
    const devtools = await this.page.context().newCDPSession(this.page);
    await devtools.send('Storage.clearDataForOrigin', { origin: APP_ORIGIN, storageTypes: 'all' });
  }

  async leaveAndReturn(meanwhile: () => unknown = done) {
    await this.bridge.emit('App', 'pause');
    await meanwhile();
    await this.bridge.emit('App', 'resume');
  }

  async setConnected(connected: boolean) {
    await this.page.context().setOffline(!connected);
    const connectionType = connected ? 'cellular' : 'none';
    await this.bridge.emit('Network', 'networkStatusChange', { connected, connectionType });
  }

  /** The App plugin tells the page only if something listens, and otherwise goes back itself. */
  async pressBack() {
    if (await this.bridge.emit('App', 'backButton', { canGoBack: true })) {
      await this.page.evaluate(`Capacitor.triggerEvent('backbutton', 'document')`);
    } else {
      await this.page.goBack();
    }
  }

  webStorage() {
    return webStorage(this.page);
  }
}
