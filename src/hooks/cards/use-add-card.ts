import { useEffect, useEffectEvent, useState } from 'react';
import { hasCode, toApiError } from '../../lib/api/api-error';
import type { CardSetup } from '../../lib/contract/account';
import { cardPageUrl } from '../../lib/navigation/card-link';
import { openInBrowser } from '../../lib/platform/browser';
import type { CardForm } from '../../lib/platform/card-form';
import { isNative } from '../../lib/platform/host';
import { forgetCardSetup, rememberCardSetup } from '../../lib/platform/open-card-setup';
import { serverUrl } from '../../lib/platform/server-url';
import { useHome } from '../cover/use-cover';
import { useServices } from '../use-services';

/** Answers that settle it: the card was not saved. */
const REFUSALS = [
  'card_not_verified',
  'card_expired',
  'card_limit',
  'deletion_requested',
  'not_found',
] as const;

export interface AddCard {
  /** Airwallex's frame is unproven inside a phone app, so there the system browser shows it. */
  inBrowser: boolean;
  /** `unknown`: the card may have been saved, so no other is taken until the server has said. */
  outcome: 'saved' | 'unknown' | null;
  busy: boolean;
  /** Worded for riders. */
  failure: string | null;
  saveFromForm: (form: CardForm) => void;
  openBrowser: () => void;
  checkAgain: () => void;
}

interface Options {
  paysDebts: boolean;
  onSaved?: () => void;
}

export function useAddCard({ paysDebts, onSaved }: Options): AddCard {
  const { api, cover } = useServices();
  const { holder, paymentMethods } = useHome();
  const [setupId, setSetupId] = useState<string | null>(null);
  const [answer, setAnswer] = useState<AddCard['outcome']>(null);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // A webhook can save the card first. It takes its set-up's id.
  const outcome = paymentMethods.some(({ id }) => id === setupId) ? 'saved' : answer;

  const announce = useEffectEvent(() => {
    if (setupId) forgetCardSetup(setupId);
    onSaved?.();
  });
  useEffect(() => {
    if (outcome === 'saved') announce();
  }, [outcome]);

  /** Only the server can say whether a card was saved, even when the form has reported a failure. */
  async function askServer(id: string, formFailure?: Error): Promise<void> {
    const error = await api.completeCardSetup(id).then(() => null, toApiError);
    const refused = hasCode(error, ...REFUSALS);
    if (refused) setFailure((formFailure ?? error).message);
    else await cover.refresh();
    setAnswer(refused ? null : error ? 'unknown' : 'saved');
  }

  async function add(enterCard: (setup: CardSetup) => Promise<void>): Promise<void> {
    const setup = await api.startCardSetup({ paysDebts });
    rememberCardSetup(setup.id);
    setSetupId(setup.id);
    const formFailure = await enterCard(setup).catch((error: Error) => error);
    await askServer(setup.id, formFailure ?? undefined);
  }

  function run(work: () => Promise<void>): void {
    setBusy(true);
    setFailure(null);
    work()
      .catch((error: unknown) => setFailure(toApiError(error).message))
      .finally(() => setBusy(false));
  }

  async function enterInBrowser(setup: CardSetup): Promise<void> {
    // Android does not always say that its browser has closed, so the button must work meanwhile.
    setBusy(false);
    await openInBrowser(cardPageUrl(serverUrl, { ...setup, holderName: holder?.fullName }));
    setBusy(true);
  }

  return {
    inBrowser: isNative,
    outcome,
    busy,
    failure,
    saveFromForm: (form) => run(() => add((setup) => form.confirm(setup, holder?.fullName))),
    openBrowser: () => run(() => add(enterInBrowser)),
    checkAgain: () => run(() => askServer(setupId ?? '')),
  };
}
