import { useState } from 'react';
import { useConfirmation, type Confirmation } from '../interaction/use-confirmation';
import { useServices } from '../use-services';

export interface EmailChange {
  confirmation: Confirmation;
  /** The address that was last asked for, and whether its code is awaited. */
  address: string;
  isSent: boolean;
  requestCode: (email: string) => Promise<void>;
  verify: (code: string) => Promise<void>;
  startOver: () => void;
}

export function useEmailChange(): EmailChange {
  const { api, cover } = useServices();
  const confirmation = useConfirmation();
  const [address, setAddress] = useState('');
  const [isSent, setSent] = useState(false);

  return {
    confirmation,
    address,
    isSent,
    requestCode(email) {
      setAddress(email);
      return confirmation.attempt(async () => {
        await api.requestNewAddressCode(email);
        setSent(true);
      });
    },
    async verify(code) {
      // A call with no reply may still have been made.
      await api.verifyNewAddress(address, code).finally(() => cover.refresh());
    },
    startOver: () => setSent(false),
  };
}
