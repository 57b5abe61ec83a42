import type { ReactNode } from 'react';
import { useCoverState } from '../../hooks/cover/use-cover';
import { useDeletionProgress } from '../../hooks/account/use-deletion-progress';
import { useServices } from '../../hooks/use-services';
import { Notice } from '../../ui/Notice';
import { DeletionNotice } from '../shared/DeletionNotice';

export function WhySignedOut(): ReactNode {
  // A refused poll can sign the rider out just before the reply to their own request arrives.
  const reason = useCoverState(useServices().signOutReason);
  const progress = useDeletionProgress();

  if (progress && progress !== 'unanswered') return <DeletionNotice request={progress} />;
  if (progress === 'unanswered') {
    return (
      <Notice tone="waiting" title="Checking your deletion request">
        Its status will show here when there is a connection. If it arrived, an e-mail confirms it.
      </Notice>
    );
  }
  if (reason?.kind === 'everywhere') return <Notice title="You are signed out on every device" />;
  return reason?.kind === 'forced' && <Notice title="You have been signed out" />;
}
