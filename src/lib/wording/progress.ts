import { formatWhen } from '../display/time';
import { formatMoney } from '../domain/money';
import type { DisplayedCover } from '../cover/displayed';
import { meterOf } from '../cover/meter';

/** What running cover does next if it is left on. Near the deadline, the renewal's notice says it. */
export function outlookOf(on: DisplayedCover & { state: 'on' }, nowMs: number): string | null {
  const { rise } = meterOf(on.session, on, nowMs);
  if (rise) return `Rises to ${formatMoney(rise.cost)} ${formatWhen(rise.atMs, nowMs)}`;
  return on.renewal ? null : `Switches itself off ${formatWhen(on.autoOffAtMs, nowMs)}`;
}

export function uploadNote(fraction: number, renewing?: boolean): string {
  const stage =
    fraction < 1 ? `Sending your photos: ${Math.round(fraction * 100)}%.` : 'Confirming.';
  return `${stage} Cover has not ${renewing ? 'been renewed' : 'started'} yet.`;
}
