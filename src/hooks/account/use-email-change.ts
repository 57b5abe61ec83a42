import { useEffect, useState } from 'react';
import { hasCode, toApiError, type ApiError } from '../../lib/api/api-error';
import { fetchPhoneToken } from '../../lib/platform/phone-tokens';
import { newAddressCodeNote } from '../../lib/platform/sign-in-notes';
import { useHome } from '../cover/use-cover';
import { useConfirmation, type Confirmation } from '../interaction/use-confirmation';
import { useServices } from '../use-services';
import { useAwaitedCode } from './use-awaited-code';

export interface EmailChange {
  confirmation: Confirmation;
  /** The address that was last asked for, and whether its code is awaited. */
  address: string;
  isSent: boolean;
  /** Why that address could not be used. It belongs where the address can be corrected. */
  refusal: ApiError | null;
  changedTo: string | null;
  requestCode: (email: string) => Promise<void>;
  verify: (code: string) => Promise<void>;
  startOver: () => void;
}

export function useEmailChange(): EmailChange {
  const { api, cover } = useServices();
  const { user } = useHome();
  const confirmation = useConfirmation();
  const { awaited, startWaiting, stopWaiting } = useAwaitedCode(newAddressCodeNote);
  const [oldEmail] = useState(user.email);
  const [lastTried, setLastTried] = useState('');
  const [refusal, setRefusal] = useState<ApiError | null>(null);
  const [isConfirmed, setConfirmed] = useState(false);
  const address = awaited?.email ?? lastTried;

  // Home can show the new address before the reply does, when the reply is lost, or after a restart.
  const isOnHome = user.email !== oldEmail || user.email === awaited?.email;
  const changedTo = isOnHome ? user.email : isConfirmed ? address : null;
  useEffect(() => {
    if (!changedTo) return;
    void newAddressCodeNote.erase();
    void fetchPhoneToken(api);
  }, [api, changedTo]);

  function startOver(why: unknown): void {
    setLastTried(address);
    setRefusal(why ? toApiError(why) : null);
    stopWaiting();
  }

  return {
    confirmation,
    address,
    isSent: awaited !== null,
    refusal,
    changedTo,
    requestCode(email) {
      setLastTried(email);
      setRefusal(null);
      return confirmation.attempt(async () => {
        try {
          await api.requestNewAddressCode(email);
          await startWaiting(email);
        } catch (error) {
          if (awaited || hasCode(error, 'confirmation_required')) throw error;
          setRefusal(toApiError(error));
        }
      });
    },
    async verify(code) {
      try {
        // A call with no reply may still have been made.
        await api.verifyNewAddress(address, code).finally(() => cover.refresh());
        setConfirmed(true);
      } catch (error) {
        if (!hasCode(error, 'email_taken')) throw error;
        startOver(error);
      }
    },
    startOver: () => startOver(null),
  };
}
