import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { compileAtLoad } from './scripts/compile-at-load.ts';
import { nativeBuild } from './scripts/native/vite-plugin.ts';
import { splitIonic } from './scripts/split-ionic.ts';

/** Lets the web app open with no network. A phone build carries its files with it. */
const offlineWebApp = () =>
  VitePWA({
    // The app registers it, once the first screen is up.
    injectRegister: false,
    manifest: {
      name: 'Pay Per Use Vehicle',
      short_name: 'Pay Per Use',
      description: 'Vehicle insurance that you switch on and off.',
      theme_color: '#f2f2f7',
      background_color: '#f2f2f7',
      icons: [
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    workbox: {
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      // The HEIC decoder is 3 MB, and few riders ever need it.
      globIgnores: ['**/heic-to-*.js'],
      // The app's own screens and nothing else: the API, the sandbox and Firebase share its origin.
      navigateFallbackAllowlist: [/^\/(home|vehicles|history|account|help)?([/?]|$)/],
    },
  });

const EVERY_LAUNCH = [
  'src/main.tsx',
  // Plugins whose own lazy halves are needed at once.
  '@capacitor/app/',
  '@capacitor/network/',
  // Signing in shares these, or their imports, with the tabs, and must not have to load those.
  'src/ui/Group.tsx',
  'src/pages/shared/DeletionNotice.tsx',
  'src/pages/shared/InsurerRows.tsx',
  'ion-tab-bar.js',
];

/**
 * Each takes in what its modules import. Left alone, Home comes as two dozen files, which compress
 * worse and are found one round trip after another.
 */
const FIRST_CHUNKS = [
  { name: 'warm-up', priority: 2, test: /src\/warm-up\.ts|capacitor-secure-storage\// },
  { name: 'app', priority: 1, test: (id: string) => EVERY_LAUNCH.some((own) => id.includes(own)) },
  { name: 'tabs', test: /src\/pages\/launch\/SignedIn\.tsx/ },
];

export default defineConfig(({ mode }) => ({
  plugins: [
    react(),
    splitIonic(),
    compileAtLoad(FIRST_CHUNKS.map(({ name }) => name)),
    nativeBuild(),
    mode !== 'native' && offlineWebApp(),
  ],
  // Its usual build carries a Promise for browsers that have none.
  resolve: { alias: { localforage: 'localforage/dist/localforage.nopromises.js' } },
  css: { modules: { generateScopedName: mode === 'development' ? undefined : '[hash:base64:5]' } },
  build: {
    outDir: 'dist/app',
    modulePreload: {
      polyfill: false,
      // Other screens are fetched ahead of need, and listing their files would add to the first.
      resolveDependencies: (file, imports) => (/SignInPage|tabs/.test(file) ? imports : []),
    },
    chunkSizeWarningLimit: 600,
    rolldownOptions: { output: { codeSplitting: { groups: FIRST_CHUNKS } } },
  },
}));
