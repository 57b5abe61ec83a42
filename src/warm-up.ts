// Runs while the browser compiles the rest of the app, when the main thread would stand idle.
import { formatWhen } from './lib/display/time';
import { formatMoney, money } from './lib/domain/money';
// Importing it opens IndexedDB.
import './lib/platform/queue-store';
import { secureStore } from './lib/platform/secure-store';
import { hasStoredUser } from './lib/platform/stored-user';

// If either fails, the app meets the same failure itself and says so.
hasStoredUser(secureStore)
  .then((isSignedIn) => (isSignedIn ? import('./pages/launch/SignedIn') : null))
  .catch(() => undefined);

// The first use of Intl loads the locale's data, which takes as long as drawing Home.
formatMoney(money(0, 'USD'));
formatWhen(Date.now(), Date.now());
