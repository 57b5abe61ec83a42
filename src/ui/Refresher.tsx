import { IonRefresher, IonRefresherContent } from '@ionic/react';
import type { ReactNode } from 'react';

export function Refresher({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactNode {
  return (
    <IonRefresher
      slot="fixed"
      onIonRefresh={({ detail }) => void onRefresh().finally(() => detail.complete())}
    >
      <IonRefresherContent />
    </IonRefresher>
  );
}
