import { formatWhen } from '../display/time';
import { vehicleWithPlate } from '../display/words';
import { formatMoney } from '../domain/money';
import { displayedCover } from '../cover/displayed';
import { meterOf } from '../cover/meter';
import type { CoverState } from '../cover/state';
import { noRestartWarning } from './blockers';
import { missingTripNotices } from './missing-trip';
import type { NoticeText } from './notice-text';
import {
  heldSession,
  isOpen,
  needsRidersChoice,
  signedOutCover,
  type Ending,
} from '../cover/trips';

export interface OffQuestion {
  kind: 'running' | 'unknown';
  message: string;
  cancelLabel: string;
}

/** What "Switch cover off?" says. It follows the vehicle across a handover or a deadline. */
export function offQuestion(state: CoverState, sessionId: string, nowMs: number): OffQuestion {
  const vehicleId = heldSession(state, sessionId)?.vehicleId;
  const vehicle = state.home?.vehicles.find(({ id }) => id === vehicleId);
  const shown = vehicle && displayedCover(state, vehicle, nowMs);
  if (shown?.state !== 'on') {
    const name = vehicle ? vehicleWithPlate(vehicle) : 'The vehicle';
    const message = `If this trip or a renewal of it is still running, it ends now and is charged. ${name} will not be insured by it.`;
    return { kind: 'unknown', message, cancelLabel: 'Cancel' };
  }
  const cost = formatMoney(meterOf(shown.session, shown, nowMs).cost);
  const renewal = shown.renewal?.state === 'booked' ? ' Its renewal is cancelled for free.' : '';
  const warning = shown.restartBlocker ? `${noRestartWarning(shown.restartBlocker)} ` : '';
  return {
    kind: 'running',
    message: `${warning}${vehicleWithPlate(shown.session)} will not be insured. This trip has cost ${cost} so far.${renewal}`,
    // Near the deadline those words are the name of renewing, which this answer does not do.
    cancelLabel: shown.renewal ? 'Not now' : 'Keep cover on',
  };
}

export const CANCEL_RENEWAL_QUESTION =
  'It costs nothing. Your present cover carries on, and then ends by itself.';

/** What a rider needs to know about an off that the server has not confirmed. */
export function endingNotice(
  { saved, endsAtMs, pastDeadline, failure }: Ending,
  nowMs: number,
): NoticeText<'off_unsaved' | 'off_waiting'> {
  if (!saved) {
    return {
      kind: 'off_unsaved',
      tone: 'problem',
      title: 'This phone could not save your switch-off',
      body: 'Keep the app open until it has been sent. If the app closes first, the cost keeps rising.',
    };
  }
  const stop =
    endsAtMs === null
      ? 'This phone’s clock was changed, so billing stops when your switch-off reaches us.'
      : pastDeadline
        ? `This trip ran out ${formatWhen(endsAtMs, nowMs)}. If another phone renewed it, the renewal is billed too, up to your switch-off.`
        : `Cover and billing stopped ${formatWhen(endsAtMs, nowMs)}.`;
  const when =
    failure?.code === 'unauthorized' ? 'you next sign in' : 'the app next has a connection';
  return {
    kind: 'off_waiting',
    tone: 'waiting',
    title: failure ? 'Switch-off not sent yet' : 'Sending your switch-off',
    body: failure
      ? `${stop} Your switch-off is saved on this phone, and is sent when ${when}. If it arrives very late, the insurer decides whether its time counts.`
      : stop,
  };
}

/** What is said where Home is out of reach. `lastOffId` is what was last switched off there. */
export function signedOutNotices(
  state: CoverState,
  nowMs: number,
  lastOffId: string | null = null,
): NoticeText[] {
  const running = signedOutCover(state, nowMs).map((entry): NoticeText => {
    const { sessionId } = entry;
    if (entry.state === 'ending') return { ...endingNotice(entry, nowMs), sessionId };
    const session = heldSession(state, sessionId);
    const isSure = session && isOpen(session, nowMs) && !needsRidersChoice(state, session, nowMs);
    return {
      kind: 'left_on',
      tone: 'waiting',
      sessionId,
      title: session
        ? `Cover ${isSure ? 'is' : 'may be'} on for ${vehicleWithPlate(session)}`
        : 'Cover was left on',
      body: `It started ${formatWhen(entry.startedAtMs, nowMs)}. Unless it has been ended elsewhere, it is billed until it is switched off.`,
    };
  });
  const said = [...missingTripNotices(state), ...running];
  if (!lastOffId || said.length > 0) return said;
  return [
    {
      kind: 'trip_off',
      tone: 'neutral',
      sessionId: lastOffId,
      title: 'That trip is switched off',
      body: state.home
        ? 'Its receipt is in History.'
        : 'Sign in to see its receipt, and any cover that another phone has switched on.',
    },
  ];
}
