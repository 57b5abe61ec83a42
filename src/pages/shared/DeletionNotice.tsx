import type { ReactNode } from 'react';
import type { DeletionProgress } from '../../lib/contract/account';
import { formatDay } from '../../lib/display/time';
import { Notice } from '../../ui/Notice';

interface Props {
  request: DeletionProgress;
  actions?: ReactNode;
}

export function DeletionNotice({ request, actions }: Props): ReactNode {
  const progress = {
    received: `Your data will be erased from ${formatDay(Date.parse(request.processAfter))}, and cover cannot be switched on. Until then you can withdraw the request in Account.`,
    processing:
      'Your last payments are being settled and your data erased. We will e-mail you when that is done.',
    done: 'Your data has been erased, but for what the law requires of any cover that you had. Your address can start afresh.',
  };
  return (
    <Notice
      tone={request.status === 'done' ? 'neutral' : 'waiting'}
      title={`Deletion request ${request.status}`}
      actions={actions}
    >
      {progress[request.status]}
    </Notice>
  );
}
