import type * as Airwallex from '@airwallex/components-sdk';
import type { CardSetup } from '../contract/account';
import type { AppConfig } from '../contract/app-config';

type Sdk = Pick<typeof Airwallex, 'init' | 'createElement'>;
type CardElement = Airwallex.Payment.CardElementType;

export interface CardFormOptions {
  config: AppConfig;
  serverUrl: string;
  container: HTMLElement;
  /** Where a bank's 3-D Secure challenge is drawn. */
  authContainer: HTMLElement;
  dark: boolean;
  onChange: (state: { empty: boolean; complete: boolean; error: string | null }) => void;
}

export interface CardForm {
  /** Saves the card for later charges. Rejects with an Error worded for riders. */
  confirm(setup: Pick<CardSetup, 'intentId' | 'clientSecret'>, holderName?: string): Promise<void>;
  destroy(): void;
}

/** The SDK reports nothing when its scripts or its frame hang. This allows for one bar of signal. */
const LOAD_TIMEOUT_MS = 30_000;

// The SDK remembers a script that failed until the page is loaded again, so a retry is not enough.
const NOT_LOADED = 'The card form could not be loaded. Check your connection, then reopen the app.';
const NOT_SAVED = 'The card could not be saved. Check the details and your connection, then retry.';
const DECLINED = 'Your bank declined this card. Try another card.';
const NOT_CONFIRMED = 'Your bank could not confirm that it is you. Try again, or use another card.';
const WORDING: Record<string, string> = {
  issuer_declined: DECLINED,
  provider_declined: DECLINED,
  processor_declined: DECLINED,
  risk_declined: DECLINED,
  authentication_declined: NOT_CONFIRMED,
  card_brand_not_supported: 'This kind of card is not accepted. Try another card.',
};

/** Importing the SDK already fetches Airwallex's scripts, so it waits until a form is needed. */
function loadSdk({ config, serverUrl }: CardFormOptions): Promise<Sdk> {
  const path = config.modules.cardForm;
  if (path === undefined) return import('@airwallex/components-sdk');
  return import(/* @vite-ignore */ serverUrl + path) as Promise<Sdk>;
}

async function createCard(options: CardFormOptions): Promise<CardElement> {
  const { config, authContainer, dark } = options;
  const sdk = await loadSdk(options);
  await sdk.init({ env: config.airwallexEnvironment, enabledElements: ['payments'], locale: 'en' });
  authContainer.id ||= `card-challenge-${crypto.randomUUID()}`;
  // The frame cannot see the theme's variables. The SDK's type for these styles contradicts itself
  // on pseudo-classes, hence the cast.
  const base = {
    color: dark ? '#f5f5f7' : '#111114',
    fontSize: '17px',
    '::placeholder': { color: dark ? '#a6a6ad' : '#5c5c64' },
  } as unknown as Airwallex.Payment.InputStyle['base'];
  const card = await sdk.createElement('card', {
    authFormContainer: authContainer.id,
    style: { base, invalid: { color: dark ? '#ff8a85' : '#b3121b' } },
  });
  if (!card) throw new Error('The SDK made no card element');
  return card;
}

/** Resolves once the hosted form can be typed in. The card's details never leave its frame. */
export async function mountCardForm(options: CardFormOptions): Promise<CardForm> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timedOut = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('Timed out')), LOAD_TIMEOUT_MS);
  });
  let card: CardElement | undefined;
  try {
    const created = (card = await Promise.race([createCard(options), timedOut]));
    created.mount(options.container);
    created.on('change', ({ detail }) => {
      // The types promise an error on every change, but a sound card has none.
      const error = detail.error as typeof detail.error | undefined;
      const { empty, completed } = detail;
      options.onChange({ empty, complete: completed, error: error?.message ?? null });
    });
    await Promise.race([new Promise((resolve) => created.on('ready', resolve)), timedOut]);
    return toCardForm(created);
  } catch (cause) {
    card?.destroy();
    throw new Error(NOT_LOADED, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function toCardForm(card: CardElement): CardForm {
  return {
    async confirm({ intentId, clientSecret }, holderName) {
      try {
        await card.confirm({
          intent_id: intentId,
          client_secret: clientSecret,
          payment_consent: {
            next_triggered_by: 'merchant',
            merchant_trigger_reason: 'unscheduled',
          },
          ...(holderName && { payment_method: { card: { name: holderName } } }),
        });
      } catch (cause) {
        const code = (cause as { code?: string } | null)?.code ?? '';
        throw new Error(WORDING[code] ?? NOT_SAVED, { cause });
      }
    },
    destroy: () => card.destroy(),
  };
}
