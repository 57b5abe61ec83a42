import { useState } from 'react';
import { EXPORT_FILE_NAME } from '../lib/contract/account';
import { shareTextFile } from '../lib/platform/share';
import { deletionReceiptNote } from '../lib/platform/sign-in-notes';
import { useChange, type Change } from './use-change';
import { useConfirmation, type Confirmation } from './use-confirmation';
import { useServices } from './use-services';

export function useSignOutEverywhere(): Change<void> {
  const { signOut } = useServices();
  return useChange({
    invalidates: ['home'],
    async call(api) {
      await api.signOutEverywhere();
      await signOut({ kind: 'everywhere' });
    },
  });
}

export function useRequestDeletion(): Change<void> {
  const { signOut } = useServices();
  return useChange({
    invalidates: ['home'],
    async call(api) {
      const receipt = (await deletionReceiptNote.read()) ?? crypto.randomUUID();
      await deletionReceiptNote.write(receipt);
      await signOut({ kind: 'deletion', request: await api.requestDeletion(receipt) });
    },
  });
}

export function useWithdrawDeletion(): Change<void> {
  return useChange({ call: (api) => api.withdrawDeletion(), invalidates: ['home'] });
}

interface DataExport {
  confirmation: Confirmation;
  /** Its input is whether to include the photos. */
  download: Change<boolean>;
  isDelivered: boolean;
}

export function useDataExport(): DataExport {
  const confirmation = useConfirmation();
  const [isDelivered, setDelivered] = useState(false);
  const download = useChange({
    invalidates: [],
    call: (api, withPhotos: boolean) =>
      confirmation.attempt(async () => {
        setDelivered(false);
        await shareTextFile(EXPORT_FILE_NAME, await api.exportData(withPhotos));
        setDelivered(true);
      }),
  });
  return { confirmation, download, isDelivered };
}
