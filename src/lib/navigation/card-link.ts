import type { CardSetup } from '../contract/account';

export const CARD_PAGE_PATH = '/card';

export type CardLink = Pick<CardSetup, 'intentId' | 'clientSecret'> & { holderName?: string };

/** The secret and the name travel in the fragment, which browsers send to no server. */
export function cardPageUrl(
  serverUrl: string,
  { intentId, clientSecret, holderName = '' }: CardLink,
): string {
  const fragment = new URLSearchParams({ intentId, clientSecret, holderName });
  return `${serverUrl}${CARD_PAGE_PATH}#${fragment.toString()}`;
}

export function readCardLink(hash: string): CardLink | null {
  const fragment = new URLSearchParams(hash.slice(1));
  const intentId = fragment.get('intentId');
  const clientSecret = fragment.get('clientSecret');
  const holderName = fragment.get('holderName') ?? undefined;
  return intentId && clientSecret ? { intentId, clientSecret, holderName } : null;
}
