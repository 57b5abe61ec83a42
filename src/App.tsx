import { IonApp, IonPage } from '@ionic/react';
import { useState, type ReactNode } from 'react';
import { useExitOnBack } from './hooks/use-back-button';
import { useCoverState } from './hooks/use-cover';
import { CARD_PAGE_PATH, readCardLink, type CardLink } from './lib/navigation/card-link';
import { CrashPage } from './pages/launch/CrashPage';
import { LaunchPage } from './pages/launch/LaunchPage';
import { BrowserCardPage, SignInPage } from './pages/screens';
import { CoverProvider } from './providers/CoverProvider';
import { RiderProvider } from './providers/RiderProvider';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { onDemand } from './ui/on-demand';

function Crash(): ReactNode {
  return (
    <IonPage>
      <CrashPage />
    </IonPage>
  );
}

// Signing in needs neither the router nor the tabs, and a signed-in rider needs no form.
const SignedIn = onDemand(async () => (await import('./pages/launch/SignedIn')).SignedIn, Crash);

/** Undefined on every other page. The link's secret is taken out of the browser's history at once. */
function takeCardLink(): CardLink | null | undefined {
  if (location.pathname !== CARD_PAGE_PATH) return undefined;
  const link = readCardLink(location.hash);
  history.replaceState(null, '', CARD_PAGE_PATH);
  return link;
}

function Root(): ReactNode {
  const [cardLink] = useState(takeCardLink);
  const phase = useCoverState((state) => state.phase);
  const userId = useCoverState((state) => state.home?.user.id);
  useExitOnBack();

  if (cardLink !== undefined) {
    return (
      <IonPage>
        <BrowserCardPage link={cardLink} />
      </IonPage>
    );
  }
  if (phase === 'starting') return null;
  if (phase === 'signed_out') {
    return (
      <IonPage>
        <SignInPage />
      </IonPage>
    );
  }
  if (!userId) {
    return (
      <IonPage>
        <LaunchPage />
      </IonPage>
    );
  }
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
