// Runs while the browser compiles the rest of the app, when the main thread would stand idle.
// Importing it opens IndexedDB.
import './lib/platform/queue-store';
import { secureStore } from './lib/platform/secure-store';
import { hasStoredUser } from './lib/platform/stored-user';

// If either fails, the app meets the same failure itself and says so.
hasStoredUser(secureStore)
  .then((isSignedIn) => (isSignedIn ? import('./pages/launch/SignedIn') : null))
  .catch(() => undefined);

new Worker(new URL('./lib/display/load-locale.worker.ts', import.meta.url));
