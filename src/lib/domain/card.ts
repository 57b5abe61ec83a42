import { DAY_MS, type CalendarDate } from './time';

export const MAX_CARDS = 5;
const CARD_WARNING_DAYS = 30;

interface Dated {
  /** The card's last good day. Null while it has not been read from the processor. */
  expiresOn: CalendarDate | null;
}

const dateOf = (timeMs: number): CalendarDate => new Date(timeMs).toISOString().slice(0, 10);

/** A card works through the last day of the month printed on it, given here as `YYYY-MM`. */
export function lastDayOf(month: string): CalendarDate {
  return dateOf(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0));
}

export function warningDayOf(expiresOn: CalendarDate): CalendarDate {
  return dateOf(Date.parse(expiresOn) - CARD_WARNING_DAYS * DAY_MS);
}

export function isCardExpired({ expiresOn }: Dated, today: CalendarDate): boolean {
  return expiresOn !== null && expiresOn < today;
}

export function isCardExpiring({ expiresOn }: Dated, today: CalendarDate): boolean {
  return expiresOn !== null && warningDayOf(expiresOn) <= today && today <= expiresOn;
}

/** Whether a trip can be charged to it. `today` is the date in the insurer's time zone. */
export function isCardUsable(card: Dated & { status: string }, today: CalendarDate): boolean {
  return card.status === 'valid' && !isCardExpired(card, today);
}

export function hasUsableDefault(
  cards: readonly (Dated & { status: string; isDefault: boolean })[],
  today: CalendarDate,
): boolean {
  return cards.some((card) => card.isDefault && isCardUsable(card, today));
}

const BRAND_NAMES: Record<string, string> = {
  amex: 'American Express',
  'american express': 'American Express',
  jcb: 'JCB',
  unionpay: 'UnionPay',
};

export function cardName({ brand, last4 }: { brand: string; last4: string }): string {
  const name = BRAND_NAMES[brand.toLowerCase()] ?? brand.charAt(0).toUpperCase() + brand.slice(1);
  return `${name} ending ${last4}`;
}
