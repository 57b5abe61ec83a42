import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  /** Begins a sentence, such as "Your trips". */
  what: string;
  error: Error;
  busy?: boolean;
  onRetry: () => unknown;
}

export function LoadFailure({ what, error, busy, onRetry }: Props): ReactNode {
  return (
    <Notice
      tone="problem"
      title={error.message}
      actions={
        <Button busy={busy} onClick={() => void onRetry()}>
          Try again
        </Button>
      }
    >
      {what} could not be loaded.
    </Notice>
  );
}
