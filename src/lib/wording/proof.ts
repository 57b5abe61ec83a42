import { formatZonedDateTime } from '../display/time';
import type { DisplayedCover } from '../cover/displayed';
import type { VehicleNotice } from './vehicle';

export interface Proof {
  line: string | null;
  notices: VehicleNotice[];
  /** Empty unless cover is on. */
  times: [label: string, time: string][];
}

export const PROOF_NOTE = 'Cover ends sooner if it is switched off.';

/** What the proof of cover says, given what is said beside the vehicle's switch. */
export function proofOf(shown: DisplayedCover, beside: VehicleNotice[]): Proof {
  if (shown.state === 'on') {
    const next = shown.renewal?.state === 'booked' ? shown.renewal : null;
    const times: Proof['times'] = [['Started', formatZonedDateTime(shown.startedAtMs)]];
    if (next) times.push(['Renews', formatZonedDateTime(next.startedAtMs)]);
    times.push(['Latest end', formatZonedDateTime((next ?? shown).autoOffAtMs)]);
    return {
      line: `Last confirmed ${formatZonedDateTime(shown.confirmedAtMs)}`,
      notices: [],
      times,
    };
  }
  if (shown.state !== 'off') return { line: null, notices: beside, times: [] };
  // Where another phone may have renewed it or switched it on, "off" is more than this one knows.
  const notices = beside.filter(({ kind }) =>
    ['past_deadline', 'maybe_on_elsewhere'].includes(kind),
  );
  const line = notices.length ? null : 'Cover is off for this vehicle. Past trips are in History.';
  return { line, notices, times: [] };
}
