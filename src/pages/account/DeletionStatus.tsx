import type { ReactNode } from 'react';
import { useWithdrawDeletion } from '../../hooks/account/use-account';
import type { DeletionRequest } from '../../lib/contract/account';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { DeletionNotice } from '../shared/DeletionNotice';

/** A request's status for its signed-in rider, who can withdraw it until erasure begins. */
export function DeletionStatus({ request }: { request: DeletionRequest }): ReactNode {
  const withdrawal = useWithdrawDeletion();
  return (
    <>
      <DeletionNotice
        request={request}
        actions={
          request.status === 'received' && (
            <Button busy={withdrawal.isPending} onClick={() => withdrawal.mutate()}>
              Withdraw request
            </Button>
          )
        }
      />
      {withdrawal.error && <Notice tone="problem" title={withdrawal.error.message} />}
    </>
  );
}
