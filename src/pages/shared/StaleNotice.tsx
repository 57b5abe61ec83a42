import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { formatWhen } from '../../lib/display/time';
import { Notice } from '../../ui/Notice';

/** Says that a screen drawn from the stored Home may be out of date. */
export function StaleNotice(): ReactNode {
  const failure = useCoverState((state) => state.failure?.code);
  const asOf = useCoverState((state) => state.failure && state.home?.asOf);
  const nowMs = useNow();
  return (
    asOf && (
      <Notice
        tone="waiting"
        icon={WifiOff}
        title={`${failure === 'offline' ? 'No connection' : 'The service is not answering'}. Updated ${formatWhen(Date.parse(asOf), nowMs)}.`}
      />
    )
  );
}
