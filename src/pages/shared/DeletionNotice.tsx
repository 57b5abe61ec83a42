import type { ReactNode } from 'react';
import type { DeletionRequest } from '../../lib/contract/account';
import { formatDay } from '../../lib/display/time';
import { Notice } from '../../ui/Notice';

export function DeletionNotice({ request }: { request: DeletionRequest }): ReactNode {
  const progress = {
    received: `Your data will be erased from ${formatDay(Date.parse(request.processAfter))}. Until then, cover cannot be switched on.`,
    processing: 'Your last payments are being settled and your data erased.',
    done: 'Your data has been erased.',
  };
  return (
    <Notice tone="waiting" title={`Deletion request ${request.status}`}>
      {progress[request.status]}
    </Notice>
  );
}
