import { useIonRouter } from '@ionic/react';
import { useEffect, useEffectEvent } from 'react';
import { pathTo } from '../lib/navigation/paths';
import { isNative } from '../lib/platform/host';

/** Each notification asks for something that is done on Home, so a tap on one opens it. */
export function useHomeOnReminderTap(): void {
  const router = useIonRouter();
  const openHome = useEffectEvent(() => {
    if (location.pathname !== pathTo('home')) router.push(pathTo('home'), 'none');
  });
  useEffect(() => {
    if (!isNative) return;
    const listening = import('../lib/platform/reminders').then(({ onReminderTap }) =>
      onReminderTap(() => openHome()),
    );
    return () => void listening.then((stop) => stop());
  }, []);
}
