import { useRef, useState } from 'react';
import { hasCode, toApiError } from '../lib/api/api-error';
import type { CardSetup } from '../lib/contract/account';
import { cardPageUrl } from '../lib/navigation/card-link';
import { openInBrowser } from '../lib/platform/browser';
import type { CardForm } from '../lib/platform/card-form';
import { isNative } from '../lib/platform/host';
import { serverUrl } from '../lib/platform/server-url';
import { useHome } from './use-cover';
import { useServices } from './use-services';
import { useOnResume } from './use-view';

export interface AddCard {
  /** Airwallex's frame is unproven inside a phone app, so there the system browser shows it. */
  inBrowser: boolean;
  /** With the form in this page. Rejects with an Error worded for riders. */
  save: (form: CardForm) => Promise<void>;
  openBrowser: () => void;
  browserBusy: boolean;
  browserFailure: string | null;
}

export function useAddCard(onAdded: () => void): AddCard {
  const { api, cover } = useServices();
  const holderName = useHome().holder?.fullName;
  const [browserBusy, setBrowserBusy] = useState(false);
  const [browserFailure, setBrowserFailure] = useState<string | null>(null);
  /** A set-up that the bank may have accepted. Trying again must not save the card twice. */
  const unfinished = useRef<string>(null);

  async function finish(setupId: string): Promise<void> {
    await api.completeCardSetup(setupId);
    if (unfinished.current !== setupId) return;
    unfinished.current = null;
    await cover.refresh();
    onAdded();
  }

  async function add(confirm: (setup: CardSetup) => Promise<void>): Promise<void> {
    try {
      if (unfinished.current) return await finish(unfinished.current);
    } catch (error) {
      if (!hasCode(error, 'card_not_verified')) throw error;
    }
    const setup = await api.startCardSetup();
    unfinished.current = setup.id;
    await confirm(setup);
    await finish(setup.id);
  }

  // Android does not always say that its browser has closed. Coming back early is no failure.
  useOnResume(() => {
    if (isNative && unfinished.current) finish(unfinished.current).catch(() => undefined);
  });

  return {
    inBrowser: isNative,
    save: (form) => add((setup) => form.confirm(setup, holderName)),
    browserBusy,
    browserFailure,
    openBrowser() {
      setBrowserBusy(true);
      setBrowserFailure(null);
      add(async (setup) => {
        setBrowserBusy(false);
        await openInBrowser(cardPageUrl(serverUrl, setup));
        setBrowserBusy(true);
      })
        .catch((error: unknown) => setBrowserFailure(toApiError(error).message))
        .finally(() => setBrowserBusy(false));
    },
  };
}
