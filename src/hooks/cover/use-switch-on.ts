import { useState } from 'react';
import type { ApiError } from '../../lib/api/api-error';
import { SECOND_MS } from '../../lib/domain/time';
import { switchFeedback } from '../../lib/platform/haptics';
import { useCoverState } from './use-cover';
import { useServices } from '../use-services';

/** After this long, a rider is told that the app is still trying. */
const PATIENCE_MS = 3 * SECOND_MS;

export interface SwitchOn {
  connecting: boolean;
  /** The answer is slow to come, or why none came. */
  trouble: 'slow' | ApiError | null;
  begin: () => void;
}

/** Reaches the server before any photo is taken, which also makes the quote a fresh one. */
export function useSwitchOn(onReached: () => void): SwitchOn {
  const { cover } = useServices();
  const [wait, setWait] = useState<'short' | 'slow' | null>(null);
  const [failed, setFailed] = useState<{ error: ApiError; asOf?: string } | null>(null);
  // Any later answer from the server makes the message untrue.
  const isCurrent = useCoverState((state) => failed !== null && failed.asOf === state.home?.asOf);

  async function connect(): Promise<void> {
    setFailed(null);
    setWait('short');
    const patience = setTimeout(setWait, PATIENCE_MS, 'slow');
    const error = await cover.refresh();
    clearTimeout(patience);
    setWait(null);
    if (!error) return onReached();
    setFailed({ error, asOf: cover.getState().home?.asOf });
    switchFeedback('refused');
  }

  return {
    connecting: wait !== null,
    trouble: wait === 'slow' ? wait : failed && isCurrent ? failed.error : null,
    begin() {
      if (!wait) void connect();
    },
  };
}
