import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  /** Begins a sentence, such as "Your trips". */
  what: string;
  error: Error;
  onRetry: () => unknown;
}

export function LoadFailure({ what, error, onRetry }: Props): ReactNode {
  return (
    <Notice
      tone="problem"
      title={error.message}
      actions={<Button onClick={() => void onRetry()}>Try again</Button>}
    >
      {what} could not be loaded.
    </Notice>
  );
}
