import { useEffect, useState } from 'react';
import { hasCode } from '../lib/api/api-error';
import type { DeletionProgress } from '../lib/contract/account';
import { SECOND_MS } from '../lib/domain/time';
import { deletionReceiptNote } from '../lib/platform/sign-in-notes';
import { useServices } from './use-services';

/** A signal that was lost with the request's reply may be back by then. */
const RETRY_MS = 5 * SECOND_MS;

/**
 * What became of the deletion that this phone asked for, read without signing in. Null when it
 * asked for none, or none arrived. That it is done is said on one launch.
 */
export function useDeletionProgress(): DeletionProgress | 'unknown' | null {
  const { api } = useServices();
  const [progress, setProgress] = useState<DeletionProgress | 'unknown' | null>(null);

  useEffect(() => {
    let retry: ReturnType<typeof setTimeout> | undefined;
    let showing = true;
    async function ask(): Promise<void> {
      const receipt = await deletionReceiptNote.read();
      if (!receipt || !showing) return;
      const reply = await api
        .deletionProgress(receipt)
        .catch((error: unknown) => (hasCode(error, 'not_found') ? null : ('unknown' as const)));
      setProgress(reply);
      if (reply === 'unknown') retry = setTimeout(() => void ask(), RETRY_MS);
      else if (reply === null || reply.status === 'done') await deletionReceiptNote.erase();
    }
    void ask();
    return () => {
      showing = false;
      clearTimeout(retry);
    };
  }, [api]);

  return progress;
}
