import { formatWhen } from '../display/time';
import { vehicleWithPlate } from '../display/words';
import { displayedCover } from '../cover/displayed';
import type { CoverState, TripUpdate } from '../cover/state';
import type { NoticeText } from './notice-text';

/** An off that ended one trip, while another on the same vehicle runs on. */
export function stillOn(
  state: CoverState,
  { cause, session: ended }: TripUpdate,
  nowMs: number,
): NoticeText<'still_on'> | null {
  const vehicle = state.home?.vehicles.find(({ id }) => id === ended.vehicleId);
  const shown = cause === 'off' && vehicle && displayedCover(state, vehicle, nowMs);
  if (!shown || shown.state !== 'on') return null;
  if ([ended.id, ended.renewalOf, ended.renewal?.id].includes(shown.session.id)) return null;
  return {
    kind: 'still_on',
    tone: 'problem',
    sessionId: shown.session.id,
    title: `Cover is still on for ${vehicleWithPlate(shown.session)}`,
    body: `Your switch-off was for an earlier trip. Another began ${formatWhen(shown.startedAtMs, nowMs)}, and is billed until it is switched off.`,
  };
}
