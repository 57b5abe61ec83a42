import { useEffect, useState } from 'react';
import { mountCardForm, type CardForm } from '../../lib/platform/card-form';
import { serverUrl } from '../../lib/platform/server-url';
import { RETRY_MS } from '../requests/use-public-answer';
import { useServices } from '../use-services';

export interface HostedCardForm {
  attachContainer: (element: HTMLElement | null) => void;
  attachChallenge: (element: HTMLElement | null) => void;
  /** Null until it can be typed in. */
  form: CardForm | null;
  loadFailure: Error | null;
  retry: () => void;
  empty: boolean;
  complete: boolean;
  error: string | null;
}

export function useCardForm(): HostedCardForm {
  const { loadConfig } = useServices();
  const [container, attachContainer] = useState<HTMLElement | null>(null);
  const [authContainer, attachChallenge] = useState<HTMLElement | null>(null);
  const [form, setForm] = useState<CardForm | null>(null);
  const [loadFailure, setLoadFailure] = useState<Error | null>(null);
  const [tries, setTries] = useState(0);
  const [typed, onChange] = useState({
    empty: true,
    complete: false,
    error: null as string | null,
  });

  useEffect(() => {
    if (!container || !authContainer) return;
    const dark = matchMedia('(prefers-color-scheme: dark)').matches;
    const mounted = loadConfig().then((config) =>
      mountCardForm({ config, serverUrl, container, authContainer, dark, onChange }),
    );
    let retry: ReturnType<typeof setTimeout> | undefined;
    mounted.then(
      (card) => {
        setForm(card);
        setLoadFailure(null);
      },
      (error: Error) => {
        setLoadFailure(error);
        retry = setTimeout(setTries, RETRY_MS, tries + 1);
      },
    );
    return () =>
      void mounted.then(
        (card) => card.destroy(),
        () => clearTimeout(retry),
      );
  }, [container, authContainer, loadConfig, tries]);

  return {
    attachContainer,
    attachChallenge,
    form,
    loadFailure,
    ...typed,
    retry() {
      setLoadFailure(null);
      setTries(tries + 1);
    },
  };
}
