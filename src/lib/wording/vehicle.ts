import type { Vehicle } from '../contract/vehicle';
import { formatRates } from '../display/quote';
import { formatWhen } from '../display/time';
import type { ActivationBlocker } from '../domain/activation';
import { formatMoney } from '../domain/money';
import { displayedCover, type DisplayedCover } from '../cover/displayed';
import { blockerNotice, noRestartWarning } from './blockers';
import { maybeOnElsewhere, reasonOf } from './failure';
import { meterOf } from '../cover/meter';
import { endingNotice } from './off';
import type { CoverState, FailedAttempt } from '../cover/state';
import type { NoticeText } from './notice-text';

export type VehicleNotice = NoticeText<
  | ActivationBlocker
  | 'not_started'
  | 'maybe_on_elsewhere'
  | 'past_deadline'
  | 'interrupted'
  | 'keep_or_cancel'
  | 'clock_changed'
  | 'unknown_state'
  | 'off_unsaved'
  | 'off_waiting'
  | 'renewal_offered'
  | 'renewal_failed'
  | 'renewal_interrupted'
  | 'renewal_booked'
  | 'renewal_cancelling'
>;

/** What the notices beside one switch are worked out from. */
interface Situation<State extends DisplayedCover['state']> {
  state: CoverState;
  shown: DisplayedCover & { state: State };
  failed: FailedAttempt | undefined;
  nowMs: number;
}

function whileOff({ state, shown: off, failed, nowMs }: Situation<'off'>): VehicleNotice[] {
  const said: VehicleNotice[] = off.blocker ? [blockerNotice(off.blocker, state.home)] : [];
  if (failed) {
    const what = failed.renewalOf ? 'The renewal' : 'Cover';
    said.push(
      maybeOnElsewhere(failed, state) ?? {
        kind: failed.renewalOf ? 'renewal_failed' : 'not_started',
        tone: 'waiting',
        title: `${what} did not start, and nothing was charged.`,
        body: reasonOf(failed, state),
        sessionId: failed.sessionId,
      },
    );
  }
  if (off.ranOut) {
    said.push({
      kind: 'past_deadline',
      tone: 'waiting',
      title: 'Cover is past its latest end',
      body: `That was ${formatWhen(off.ranOut.autoOffAtMs, nowMs)}. We have not heard since whether another phone ended it sooner, or renewed it.`,
      sessionId: off.ranOut.session.id,
    });
  }
  return said;
}

const WHY_CHECKING = {
  unknown_state: {
    kind: 'unknown_state',
    title: 'Do not rely on cover yet',
    body: 'Update the app to see where this trip stands. It may be billed until it is switched off.',
  },
  clock: {
    kind: 'clock_changed',
    title: 'This phone’s clock was changed',
    body: 'It cannot tell whether your cover has run out. Connect to find out.',
  },
  interrupted: {
    kind: 'interrupted',
    title: 'Do not rely on cover yet',
    body: 'Switching on was interrupted, and we are asking whether it went through. Cancel it, and nothing is charged unless another phone has shown it as on.',
  },
} as const;

function whileChecking({ shown, nowMs }: Situation<'checking'>): VehicleNotice {
  const about = { tone: 'waiting', sessionId: shown.sessionId } as const;
  if (shown.why !== 'choice') return { ...about, ...WHY_CHECKING[shown.why] };
  const cost = formatMoney(meterOf(shown.session, shown, nowMs).cost);
  return {
    ...about,
    kind: 'keep_or_cancel',
    title: `Keep or cancel the cover that started ${formatWhen(shown.startedAtMs, nowMs)}?`,
    body: `You may not have seen it start. If you keep it, you pay from its start: ${cost} so far. If you cancel it, that time is not insured and is free, unless the insurer refuses the cancellation as too late.`,
  };
}

function aboutRenewal({ state, shown: on, failed, nowMs }: Situation<'on'>): VehicleNotice | null {
  const { renewal } = on;
  if (!renewal || renewal.state === 'sending') return null;
  const handover = formatWhen(on.autoOffAtMs, nowMs);
  const ends = `Your present cover ends ${handover}.`;
  const say = (kind: VehicleNotice['kind'], title: string, body: string, sessionId?: string) =>
    ({ kind, tone: 'waiting', title, body, sessionId }) as const;

  if (renewal.state === 'booked') {
    const { session } = renewal;
    const body = `A new trip begins ${handover}, billed on its own at ${formatRates(session)}. Until then, cancelling it is free.`;
    return { ...say('renewal_booked', 'Renewed, with no gap', body, session.id), tone: 'neutral' };
  }
  if (renewal.state === 'checking') {
    const body = `We are asking whether it went through. ${ends}`;
    return say('renewal_interrupted', 'Do not rely on the renewal yet', body, renewal.sessionId);
  }
  if (renewal.state === 'cancelling') {
    const how = renewal.saved
      ? 'This is sent when the app has a connection.'
      : 'This phone could not save that, so keep the app open until it is sent.';
    return say('renewal_cancelling', 'Cancelling the renewal', `${how} ${ends}`);
  }
  if (renewal.blocker) {
    const more = `${ends} It cannot be renewed as things stand.`;
    return blockerNotice(renewal.blocker, state.home, more);
  }
  if (failed?.renewalOf !== on.session.id) {
    const body = 'To ride on with no gap, renew it with two new photos.';
    return say('renewal_offered', `Cover ends ${handover}`, body, on.session.id);
  }
  const reason = reasonOf(failed, state)?.replace(/\.?$/, '. ') ?? '';
  return say('renewal_failed', 'Cover was not renewed', `${reason}${ends}`, failed.sessionId);
}

/** Before the rider stops and switches off, they must know if they could not ride on. */
function whileOn(situation: Situation<'on'>): VehicleNotice[] {
  const { state, shown: on, nowMs } = situation;
  const renewal = [aboutRenewal(situation) ?? []].flat();
  const kind = on.restartBlocker;
  if (!kind) return renewal;
  const isUnrenewable = renewal[0]?.kind === kind;
  const ends = `This cover ends ${formatWhen(on.autoOffAtMs, nowMs)}, and cannot be renewed.`;
  const more = `${noRestartWarning(kind)} ${isUnrenewable ? ends : 'This cover carries on.'}`;
  const warning = { ...blockerNotice(kind, state.home, more), title: 'Before you switch off' };
  return [warning, ...(isUnrenewable ? [] : renewal)];
}

/** All that is said beside a vehicle's switch. */
export function vehicleNotices(
  state: CoverState,
  vehicle: Vehicle,
  nowMs: number,
  shown = displayedCover(state, vehicle, nowMs),
): VehicleNotice[] {
  const known = { state, failed: state.failedAttempts[vehicle.id], nowMs };
  switch (shown.state) {
    case 'off':
      return whileOff({ ...known, shown });
    case 'checking':
      return [whileChecking({ ...known, shown })];
    case 'on':
      return whileOn({ ...known, shown });
    case 'ending':
      return [{ ...endingNotice(shown, nowMs), sessionId: shown.session.id }];
    case 'activating':
      return [];
  }
}
