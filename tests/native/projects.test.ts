import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import { describe, expect, test } from 'vitest';
import config from '../../capacitor.config';
import { serverOrigin } from '../../scripts/native/vite-plugin';
import { APP_VERSION } from '../../src/lib/domain/app-version';
import { linkedPlugins } from './phone/plugin-headers';

const text = (path: string) => readFileSync(path, 'utf8');
const xml = (path: string) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text(path), 'text/xml');

describe('the Android project', () => {
  const main = 'android/app/src/main';
  const manifest = xml(`${main}/AndroidManifest.xml`);
  const application = manifest.getElementsByTagName('application')[0]!;

  test('asks for these permissions and no others, its plugins included', () => {
    const plugins = [...text('android/capacitor.settings.gradle').matchAll(/'\.\.\/(.+?)'/g)];
    const declared = [
      manifest,
      ...plugins.map(([, at]) => xml(`${at}/src/main/AndroidManifest.xml`)),
    ]
      .flatMap((each) => [...each.getElementsByTagName('uses-permission')])
      .map((each) => ({
        name: each.getAttribute('android:name')!.replace('android.permission.', ''),
        isRemoved: each.getAttribute('tools:node') === 'remove',
      }));
    const merged = declared
      .map(({ name }) => name)
      .filter((name) => !declared.some((other) => other.name === name && other.isRemoved));

    expect(merged.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('allows no cleartext traffic', () => {
    expect(application.getAttribute('android:usesCleartextTraffic')).toBe('false');
    expect(Object.keys(config.server!)).toEqual(['errorPath']);
    expect(config.android?.allowMixedContent).toBeUndefined();
  });

  test('tells a WebView that is too old what to update, without a script', () => {
    const page = text(`public/${config.server!.errorPath}`);
    expect(page).toContain(`version ${config.android!.minWebViewVersion} or newer`);
    expect(page).not.toContain('<script');
  });

  test('carries the version that the app reports, as the iOS project does', () => {
    expect(text('android/app/build.gradle')).toContain(`versionName "${APP_VERSION}"`);
    const ios = text('ios/App/App.xcodeproj/project.pbxproj').match(
      /(?<=MARKETING_VERSION = )[^;]+/g,
    );
    expect(ios).toEqual([APP_VERSION, APP_VERSION]);
  });

  test('keeps its data out of backups and transfers', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
    const rules = application.getAttribute('android:dataExtractionRules')!.slice(1);
    for (const way of ['cloud-backup', 'device-transfer']) {
      const section = xml(`${main}/res/${rules}.xml`).getElementsByTagName(way)[0]!;
      const excluded = [...section.getElementsByTagName('exclude')];
      expect(excluded.map((each) => each.getAttribute('domain'))).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  test('has the configured id and notification icon', () => {
    expect(text('android/app/build.gradle')).toContain(`applicationId "${config.appId}"`);
    const { smallIcon } = config.plugins!.LocalNotifications!;
    expect(xml(`${main}/res/drawable/${smallIcon}.xml`).documentElement!.tagName).toBe('vector');
  });
});

describe('the iOS project', () => {
  const app = 'ios/App/App';
  const info = plist.parse(text(`${app}/Info.plist`));
  const project = text('ios/App/App.xcodeproj/project.pbxproj');

  test('explains each use that the camera plugin links against', () => {
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('links every plugin that Android does, except those with private addresses', () => {
    const hasPrivateAddress = (root: string) =>
      readdirSync(`${root}/ios`, { recursive: true, encoding: 'utf8' }).some(
        (file) => /\.(swift|m)$/.test(file) && /App-prefs:/i.test(text(`${root}/ios/${file}`)),
      );
    expect(linkedPlugins('ios')).toEqual(
      linkedPlugins('android').filter((root) => !hasPrivateAddress(root)),
    );
  });

  test('makes no exception to transport security, and lets the jailbreak check ask', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
    expect(info.LSApplicationQueriesSchemes).toEqual(['cydia']);
  });

  test('ships a privacy manifest that declares file timestamps and no tracking', () => {
    expect(plist.parse(text(`${app}/PrivacyInfo.xcprivacy`))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [{ NSPrivacyAccessedAPITypeReasons: ['C617.1'] }],
    });
    const resources = /Begin PBXResourcesBuildPhase.*End PBXResourcesBuildPhase/s.exec(project)![0];
    expect(resources).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  test('has the configured id, and every image that its catalogue names', () => {
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${config.appId};`);
    for (const set of ['AppIcon.appiconset', 'Splash.imageset']) {
      const folder = `${app}/Assets.xcassets/${set}`;
      for (const { filename } of JSON.parse(text(`${folder}/Contents.json`)).images) {
        expect(existsSync(`${folder}/${filename}`), filename).toBe(true);
      }
    }
  });
});

describe('the server of a phone build', () => {
  test.each([
    undefined,
    '',
    'cover.example.com',
    'http://cover.example.com',
    'https://a.example/v1',
  ])('cannot be %j', (setting) => expect(() => serverOrigin(setting)).toThrow('VITE_SERVER_URL'));

  test('is an https origin', () => {
    expect(serverOrigin('https://cover.example.com:8443/')).toBe('https://cover.example.com:8443');
  });
});
