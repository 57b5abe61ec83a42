import { IonApp, IonPage } from '@ionic/react';
import { useEffect, useState, type ReactNode } from 'react';
import { useExitOnBack } from './hooks/navigation/use-back-button';
import { useCoverState } from './hooks/cover/use-cover';
import { CARD_PAGE_PATH, readCardLink, type CardLink } from './lib/navigation/card-link';
import { isReplacedTab } from './lib/platform/only-tab';
import { secureStore } from './lib/platform/secure-store';
import { isSiteDataBlocked } from './lib/platform/site-data';
import { hasStoredUser } from './lib/platform/stored-user';
import { CrashPage } from './pages/launch/CrashPage';
import { LaunchPage } from './pages/launch/LaunchPage';
import { BrowserCardPage, preloadScreens, ReplacedPage, SignInPage } from './pages/screens';
import { CoverProvider } from './providers/CoverProvider';
import { RiderProvider } from './providers/RiderProvider';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { onDemand } from './ui/on-demand';

const asPage = (screen: ReactNode): ReactNode => <IonPage>{screen}</IonPage>;

const Crash = (): ReactNode => asPage(<CrashPage />);

const SiteDataPage = onDemand(
  async () => (await import('./pages/launch/SiteDataPage')).SiteDataPage,
  Crash,
);

// Signing in needs neither the router nor the tabs, and a signed-in rider needs no form.
const SignedIn = onDemand(async () => (await import('./pages/launch/SignedIn')).SignedIn, Crash);

// Ready by the time that storage has been read, so that Home is drawn in one go.
hasStoredUser(secureStore)
  .then((isSignedIn) => (isSignedIn ? SignedIn.preload() : null))
  .catch(() => undefined);

/** Undefined on every other page. The link's secret is taken out of the browser's history at once. */
function takeCardLink(): CardLink | null | undefined {
  if (location.pathname !== CARD_PAGE_PATH) return undefined;
  const link = readCardLink(location.hash);
  history.replaceState(null, '', CARD_PAGE_PATH);
  return link;
}

/** The rest of the app is fetched this long after its first screen, so as not to slow that. */
const REST_AFTER_MS = 1000;

function fetchTheRest(): void {
  void SignedIn.preload().then(preloadScreens);
  if (import.meta.env.MODE === 'production' && 'serviceWorker' in navigator) {
    // Without it the app still works, but cannot be opened offline.
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  }
}

function Root(): ReactNode {
  const [cardLink] = useState(takeCardLink);
  const phase = useCoverState((state) => state.phase);
  const userId = useCoverState((state) => state.home?.user.id);
  useExitOnBack();

  useEffect(() => {
    if (phase === 'starting') return;
    const first = phase === 'signed_in' ? SignedIn : SignInPage;
    void first.preload().then(() => setTimeout(fetchTheRest, REST_AFTER_MS));
  }, [phase]);

  if (cardLink !== undefined) return asPage(<BrowserCardPage link={cardLink} />);
  if (isSiteDataBlocked) return asPage(<SiteDataPage />);
  if (isReplacedTab) return asPage(<ReplacedPage />);
  if (phase === 'starting') return null;
  if (phase === 'signed_out') return asPage(<SignInPage />);
  if (!userId) return asPage(<LaunchPage />);
  return (
    <RiderProvider key={userId}>
      <SignedIn />
    </RiderProvider>
  );
}

export function App(): ReactNode {
  return (
    <CoverProvider>
      <IonApp>
        <ErrorBoundary fallback={<Crash />}>
          <Root />
        </ErrorBoundary>
      </IonApp>
    </CoverProvider>
  );
}
