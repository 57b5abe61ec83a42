import { useEffect } from 'react';
import { isNative } from '../../lib/platform/host';
import { useNavigator } from './use-navigation';

/** Each notification asks for something that is done on Home, so a tap on one opens it. */
export function useHomeOnReminderTap(): void {
  const navigator = useNavigator();
  useEffect(() => {
    if (!isNative) return;
    const listening = import('../../lib/platform/reminders').then(({ onReminderTap }) =>
      onReminderTap(() => navigator.openHome()),
    );
    return () => void listening.then((stop) => stop());
  }, [navigator]);
}
