import { useEffect, useEffectEvent } from 'react';
import { onResume } from '../../lib/platform/lifecycle';

/** Called when the rider comes back from another app. */
export function useOnResume(listener: () => void): void {
  const resumed = useEffectEvent(listener);
  useEffect(() => onResume(() => resumed()), []);
}
