import type { ReactNode } from 'react';
import type { Confirmation } from '../../hooks/interaction/use-confirmation';
import { useHome } from '../../hooks/cover/use-cover';
import { Notice } from '../../ui/Notice';
import { CodeForm } from '../shared/CodeForm';

export function ConfirmationForm({ confirmation }: { confirmation: Confirmation }): ReactNode {
  const { user } = useHome();
  return (
    <>
      <Notice title="Confirm that it is you">
        This keeps your account safe if someone else has your phone.
      </Notice>
      <CodeForm
        email={user.email}
        submitLabel="Continue"
        cancelLabel="Cancel"
        onSubmit={confirmation.confirm}
        onResend={confirmation.resend}
        onCancel={confirmation.cancel}
      />
    </>
  );
}
