import { useState } from 'react';
import { hasCode } from '../../lib/api/api-error';
import { useServices } from '../use-services';

type Action = () => Promise<unknown>;

export interface Confirmation {
  /** Runs an action. If the server wants a code first, one is mailed and the action waits for it. */
  attempt: (action: Action) => Promise<void>;
  isAsking: boolean;
  resend: Action;
  /** Checks the code, then runs the action that waited. */
  confirm: (code: string) => Promise<void>;
  cancel: () => void;
}

/** For what the server allows only soon after a sign-in. */
export function useConfirmation(): Confirmation {
  const { api, renewSignIn } = useServices();
  const [waiting, setWaiting] = useState<{ action: Action; attemptId: string } | null>(null);

  return {
    isAsking: waiting !== null,
    async attempt(action) {
      try {
        await action();
      } catch (error) {
        if (!hasCode(error, 'confirmation_required')) throw error;
        await api.requestConfirmationCode();
        setWaiting({ action, attemptId: crypto.randomUUID() });
      }
    },
    resend: () => api.requestConfirmationCode(),
    async confirm(code) {
      if (!waiting) return;
      const { customToken } = await api.verifyConfirmationCode(code, waiting.attemptId);
      await renewSignIn(customToken);
      await waiting.action();
      setWaiting(null);
    },
    cancel: () => setWaiting(null),
  };
}
