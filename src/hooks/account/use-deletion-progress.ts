import type { Api } from '../../lib/api/api';
import { nullIfNotFound } from '../../lib/api/api-error';
import type { DeletionProgress } from '../../lib/contract/account';
import { MINUTE_MS } from '../../lib/domain/time';
import { deletionReceiptNote } from '../../lib/platform/sign-in-notes';
import { usePublicAnswer } from '../requests/use-public-answer';

/** The request can be withdrawn on another phone, or carried out, while this screen is showing. */
const ASK_AGAIN_MS = MINUTE_MS;

async function readProgress(api: Api): Promise<DeletionProgress | null> {
  const receipt = await deletionReceiptNote.read();
  if (!receipt) return null;
  const progress = await api.deletionProgress(receipt).catch(nullIfNotFound);
  if (progress === null || progress.status === 'done') await deletionReceiptNote.erase();
  return progress;
}

/**
 * What became of the deletion that this phone asked for, read without signing in. Null when it
 * asked for none, or none arrived. That it is done is said once.
 */
export function useDeletionProgress(): DeletionProgress | 'unanswered' | null {
  return usePublicAnswer(readProgress, ASK_AGAIN_MS);
}
