import { daysBetween, type CalendarDate } from './time';

export const MAX_CARDS = 5;
export const CARD_WARNING_DAYS = 30;

interface Dated {
  /** The card's last good day. Null while it has not been read from the processor. */
  expiresOn: CalendarDate | null;
}

/** A card works through the last day of the month printed on it. */
export function lastDayOf({ month, year }: { month: number; year: number }): CalendarDate {
  return new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);
}

export function isCardExpired({ expiresOn }: Dated, today: CalendarDate): boolean {
  return expiresOn !== null && expiresOn < today;
}

export function isCardExpiring({ expiresOn }: Dated, today: CalendarDate): boolean {
  if (expiresOn === null || expiresOn < today) return false;
  return daysBetween(today, expiresOn) <= CARD_WARNING_DAYS;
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
