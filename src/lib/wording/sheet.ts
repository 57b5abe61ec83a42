import type { Vehicle } from '../contract/vehicle';
import { formatRates, quoteOf } from '../display/quote';
import { formatWhen } from '../display/time';
import { problemText } from '../display/words';
import { AUTO_OFF_AFTER_MS } from '../domain/session';
import type { TaxRate } from '../domain/tax';
import { HOUR_MS } from '../domain/time';
import { displayedCover } from '../cover/displayed';
import { maybeOnElsewhere, reasonOf } from './failure';
import type { CoverState } from '../cover/state';
import type { NoticeText } from './notice-text';

/**
 * Why the sheet cannot go on, or did not, and what that means for cover. `obstacle` is a reason
 * that only the sheet knows. Null when there is nothing to say.
 */
export function sheetNotice(
  state: CoverState,
  vehicle: Vehicle,
  nowMs: number,
  obstacle?: string,
): NoticeText | null {
  const shown = displayedCover(state, vehicle, nowMs);
  const subject = shown.state === 'on' ? shown.renewal : shown;
  if (subject?.state !== 'off' && subject?.state !== 'offered') return null;
  const failed = state.failedAttempts[vehicle.id];
  const unknown = failed && maybeOnElsewhere(failed, state);
  if (unknown) return unknown;

  const title =
    (subject.blocker && problemText(subject.blocker)) ??
    obstacle ??
    (failed && reasonOf(failed, state));
  if (!title) return null;
  const about = { tone: 'problem', title, sessionId: failed?.sessionId } as const;
  return shown.state === 'on'
    ? {
        ...about,
        kind: 'renewal_failed',
        body: `Cover is not renewed. It carries on, and ends ${formatWhen(shown.autoOffAtMs, nowMs)}.`,
      }
    : { ...about, kind: 'not_started', body: 'Cover is off, and nothing has been charged.' };
}

/** How the trip on offer is billed. `handoverMs` is when a renewal would begin. */
export function billingNote(handoverMs: number | null, nowMs: number, tax: TaxRate | null): string {
  const start =
    handoverMs === null
      ? ''
      : `A new trip begins ${formatWhen(handoverMs, nowMs)}, as your present one ends, and is billed on its own. `;
  const included = tax ? `The rate includes ${tax.name} at ${tax.percent}%. ` : '';
  return `${start}${included}Each hour or part of one is billed. Cover switches itself off after ${AUTO_OFF_AFTER_MS / HOUR_MS} hours, unless you renew it.`;
}

/** How the present quote differs from what the vehicle's last trip ran under. */
export function quoteChanges(
  { home }: CoverState,
  vehicle: Vehicle,
): NoticeText<'new_rate' | 'new_terms'>[] {
  const quote = quoteOf(vehicle);
  const last = home?.lastQuotes.find(({ vehicleId }) => vehicleId === vehicle.id);
  if (!quote || !last) return [];
  const changes: NoticeText<'new_rate' | 'new_terms'>[] = [];
  if (formatRates(quote) !== formatRates(last)) {
    changes.push({
      kind: 'new_rate',
      tone: 'waiting',
      title: 'The rate has changed since your last trip',
      body: `It was ${formatRates(last)}. It is now ${formatRates(quote)}.`,
    });
  }
  if (quote.termsVersion !== last.termsVersion) {
    changes.push({
      kind: 'new_terms',
      tone: 'waiting',
      title: 'The terms have changed since your last trip',
      body: 'Read them below before you accept.',
    });
  }
  return changes;
}
