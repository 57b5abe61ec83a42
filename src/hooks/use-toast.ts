import { useIonToast } from '@ionic/react';
import { SECOND_MS } from '../lib/domain/time';

/** Long enough to read a short sentence twice. */
const SHOWN_MS = 3 * SECOND_MS;

/** For news that needs no action. A toast outlives sign-out, so it names nothing personal. */
export function useToast(): (message: string) => void {
  const [present] = useIonToast();
  return (message) =>
    void present({
      message,
      duration: SHOWN_MS,
      positionAnchor: document.querySelector('ion-tab-bar') ?? undefined,
    });
}
