import { useState } from 'react';
import { ApiError } from '../lib/api/api-error';
import { SECOND_MS } from '../lib/domain/time';
import { switchFeedback } from '../lib/platform/haptics';
import { useCoverState } from './use-cover';
import { useServices } from './use-services';

/** A rider is told after this long. The call goes on, and a slow answer still opens the sheet. */
const PATIENCE_MS = 3 * SECOND_MS;

export interface SwitchOn {
  connecting: boolean;
  failure: ApiError | null;
  begin: () => void;
}

/** Reaches the server before any photo is taken, which also makes the quote a fresh one. */
export function useSwitchOn(onReached: () => void): SwitchOn {
  const { cover } = useServices();
  const [connecting, setConnecting] = useState(false);
  const [failed, setFailed] = useState<{ error: ApiError; asOf?: string } | null>(null);
  // Any later answer from the server makes the message untrue.
  const isCurrent = useCoverState((state) => failed !== null && failed.asOf === state.home?.asOf);

  function fail(error: ApiError): void {
    setFailed({ error, asOf: cover.getState().home?.asOf });
    setConnecting(false);
    switchFeedback('refused');
  }

  async function connect(): Promise<void> {
    setFailed(null);
    setConnecting(true);
    const patience = setTimeout(fail, PATIENCE_MS, new ApiError('offline'));
    const error = await cover.refresh();
    clearTimeout(patience);
    if (error) return fail(error);
    setConnecting(false);
    onReached();
  }

  return {
    connecting,
    failure: failed && isCurrent ? failed.error : null,
    begin() {
      if (!connecting) void connect();
    },
  };
}
