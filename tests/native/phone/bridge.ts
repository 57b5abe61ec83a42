import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { Rejection, type FakePlugin, type Os } from './plugin';
import { pluginHeaders } from './plugin-headers';

interface Call {
  callbackId: string;
  pluginId: string;
  methodName: string;
  options: Record<string, unknown>;
}

const CAPACITORS_OWN_SCRIPT = {
  android: 'node_modules/@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: 'node_modules/@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};

/**
 * iOS answers the script's two start-up questions, about cookies and HTTP, through `prompt`. It
 * hands a new window's address to the system, and opens one only straight after a tap.
 */
const MESSAGE_PORT = {
  android: `window.androidBridge = { postMessage: (json) => toPhone(json) };`,
  ios: `window.webkit = { messageHandlers: { bridge: { postMessage: (call) => toPhone(JSON.stringify(call)) } } };
    window.prompt = () => 'false';
    window.open = (url) => (navigator.userActivation.isActive && toSystem(url), null);`,
};

/** Capacitor's own bridge script runs in the page, and only the native end of it is fake. */
export class Bridge {
  readonly calls: Call[] = [];
  /** Calls that no fake answers. A test that makes one fails. */
  readonly unanswered: string[] = [];
  /** The addresses that iOS was asked to open outside the app. */
  readonly openedOutside: string[] = [];
  private listeners: Call[] = [];

  constructor(
    private readonly page: Page,
    private readonly plugins: Record<string, FakePlugin>,
  ) {}

  async install(os: Os, origin: string) {
    const headers = pluginHeaders(os);
    await this.page.exposeFunction('toPhone', (json: string) => this.receive(JSON.parse(json)));
    await this.page.exposeFunction('toSystem', (url: string) => this.openedOutside.push(url));
    await this.page.addInitScript(`if (location.origin === '${origin}') {
      window.WEBVIEW_SERVER_URL = '${origin}';
      window.Capacitor = { DEBUG: false, isLoggingEnabled: false, Plugins: {} };
      ${MESSAGE_PORT[os]}
      ${readFileSync(CAPACITORS_OWN_SCRIPT[os], 'utf8')}
      Capacitor.PluginHeaders = ${JSON.stringify(headers)};
      for (const { name, methods } of Capacitor.PluginHeaders) {
        const plugin = (Capacitor.Plugins[name] = {});
        for (const method of methods) {
          plugin[method.name] = (options) => Capacitor.nativePromise(name, method.name, options);
        }
        plugin.addListener = (event, callback) => Capacitor.addListener(name, event, callback);
      }
    }`);
    this.page.on('request', (request) => {
      if (request.isNavigationRequest()) this.listeners = [];
    });
  }

  /** The options of each call so far to a method, such as `Camera.takePhoto`. */
  callsTo(method: string) {
    return this.calls
      .filter(({ pluginId, methodName }) => `${pluginId}.${methodName}` === method)
      .map(({ options }) => options);
  }

  /** Resolves to whether anything was listening. */
  async emit(pluginId: string, eventName: string, data: object = {}) {
    const listening = this.listeners.filter(
      (each) => each.pluginId === pluginId && each.options.eventName === eventName,
    );
    for (const call of listening) await this.reply(call, { success: true, data, save: true });
    return listening.length > 0;
  }

  private async receive(call: Call) {
    const { pluginId, methodName, options } = call;
    this.calls.push(call);
    if (methodName === 'addListener') return void this.listeners.push(call);
    if (methodName === 'removeListener') {
      this.listeners = this.listeners.filter((each) => each.callbackId !== options.callbackId);
      return;
    }
    const method = this.plugins[pluginId]?.[methodName];
    if (!method) return void this.unanswered.push(`${pluginId}.${methodName}`);
    try {
      await this.reply(call, { success: true, data: await method(options) });
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      await this.reply(call, {
        success: false,
        error: { message: error.message, code: error.code },
      });
    }
  }

  private async reply({ callbackId, pluginId, methodName }: Call, result: object) {
    const json = JSON.stringify({ callbackId, pluginId, methodName, ...result });
    // An app that has been killed meanwhile hears nothing.
    await this.page.evaluate(`Capacitor.fromNative(${json})`).catch(() => undefined);
  }
}
