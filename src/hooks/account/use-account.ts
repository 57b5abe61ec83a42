import { useState } from 'react';
import { hasCode } from '../../lib/api/api-error';
import { EXPORT_FILE_NAME } from '../../lib/contract/account';
import { shareTextFile } from '../../lib/platform/share';
import { deletionReceiptNote } from '../../lib/platform/sign-in-notes';
import { useWrite, type Write } from '../requests/use-write';
import { useConfirmation, type Confirmation } from '../interaction/use-confirmation';
import { useServices } from '../use-services';

export function useSignOutEverywhere(): Write<void> {
  const { signOut } = useServices();
  return useWrite({
    invalidates: ['home'],
    async call(api) {
      await api.signOutEverywhere();
      await signOut({ kind: 'everywhere' });
    },
  });
}

export function useRequestDeletion(): Write<void> {
  const { signOut } = useServices();
  return useWrite({
    invalidates: ['home'],
    async call(api) {
      const receipt = (await deletionReceiptNote.read()) ?? crypto.randomUUID();
      await deletionReceiptNote.write(receipt);
      await api.requestDeletion(receipt).catch(async (error: unknown) => {
        if (hasCode(error, 'cover_running')) await deletionReceiptNote.erase();
        throw error;
      });
      await signOut({ kind: 'chosen' });
    },
  });
}

export function useWithdrawDeletion(): Write<void> {
  return useWrite({
    call: (api) => api.withdrawDeletion(),
    invalidates: ['home'],
    wasMade: (home) => home.deletionRequest === null,
  });
}

interface DataExport {
  confirmation: Confirmation;
  /** Its input is whether to include the photos. */
  download: Write<boolean>;
  isDelivered: boolean;
}

export function useDataExport(): DataExport {
  const confirmation = useConfirmation();
  const [isDelivered, setDelivered] = useState(false);
  const download = useWrite({
    invalidates: [],
    call: (api, withPhotos: boolean) =>
      confirmation.attempt(async () => {
        setDelivered(false);
        await shareTextFile(
          EXPORT_FILE_NAME,
          await api.exportData(withPhotos ? 'included' : 'listed'),
        );
        setDelivered(true);
      }),
  });
  return { confirmation, download, isDelivered };
}
