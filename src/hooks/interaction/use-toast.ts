import { useIonToast } from '@ionic/react';
import { SECOND_MS } from '../../lib/domain/time';

/** Long enough to read it twice. */
const shownMs = (message: string): number => Math.max(3, message.length / 12) * SECOND_MS;

/** For news that needs no action. A toast outlives sign-out, so it names nothing personal. */
export function useToast(): (message: string) => void {
  const [present, dismiss] = useIonToast();
  // Ionic drops a toast that is asked for while the last one is still up.
  return (message) =>
    void dismiss().then(() =>
      present({
        message,
        duration: shownMs(message),
        positionAnchor: document.querySelector('ion-tab-bar') ?? undefined,
      }),
    );
}
