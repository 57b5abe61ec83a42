import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, or a browser on PATH. Undefined means Playwright's own. */
export const chromiumPath: string | undefined =
  process.env.CHROMIUM_PATH ||
  NAMES.flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((directory) => join(directory, name)),
  ).find((path) => existsSync(path));

const DISABLED_FEATURES = [
  // The address bar's pop-ups are pages of their own, and took a second of CPU in every test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last such list, so the rest are what Playwright disables on its own.
  // These would call Google at launch:
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // And these get in the way of driving a page:
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export const launchOptions = {
  executablePath: chromiumPath,
  args: [
    // A 1920 by 1080 test pattern, behind the usual camera permission.
    '--use-fake-device-for-media-stream',
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
};
