import type { ApiError } from '../api/api-error';
import type { Vehicle } from '../contract/vehicle';
import { formatRates } from '../display/quote';
import { formatWhen } from '../display/time';
import { problemText } from '../display/words';
import type { ActivationBlocker } from '../domain/activation';
import { formatMoney } from '../domain/money';
import { displayedCover, type DisplayedCover } from './displayed';
import { meterOf } from './meter';
import type { CoverState, FailedAttempt } from './state';
import type { Statement } from './statement';
import type { Ending } from './trips';

export type VehicleStatement = Statement<
  | ActivationBlocker
  | 'not_started'
  | 'maybe_on_elsewhere'
  | 'past_deadline'
  | 'interrupted'
  | 'keep_or_cancel'
  | 'clock_changed'
  | 'off_unsaved'
  | 'off_waiting'
  | 'renewal_offered'
  | 'renewal_failed'
  | 'renewal_interrupted'
  | 'renewal_booked'
  | 'renewal_cancelling'
>;

const ONCE_PASSED: Record<string, string | undefined> = {
  offline: 'The connection was lost',
  unavailable: 'The service did not answer',
  already_covered: 'Earlier cover was still open',
  already_renewed: 'An earlier renewal was still open',
};

/** Why an attempt failed, in words that stay true. The server's "already on" never does. */
export function reasonOf(
  { error, behindAbandon }: FailedAttempt,
  state: CoverState,
): string | undefined {
  if (!error) return undefined;
  if (behindAbandon && error.code.startsWith('already'))
    return 'Your last try was still being cancelled';
  if (error.code === state.failure?.code) return error.message;
  return ONCE_PASSED[error.code] ?? error.issues[0]?.message ?? error.message;
}

/** The server found other cover on the vehicle, and this phone has not been able to look at it. */
export function maybeOnElsewhere(
  failed: FailedAttempt,
  state: CoverState,
): VehicleStatement | null {
  const isUnchecked = Date.parse(state.home?.asOf ?? '') < failed.atMs;
  if (failed.error?.code !== 'already_covered' || failed.behindAbandon || !isUnchecked) return null;
  return {
    kind: 'maybe_on_elsewhere',
    tone: 'waiting',
    title: 'Another phone may have switched cover on',
    body: 'Do not rely on it until this phone shows Covered. This try costs nothing.',
  };
}

/** What a rider needs to know about an off that the server has not confirmed. */
export function endingStatement(
  { saved, endsAtMs, failure }: Ending,
  nowMs: number,
): VehicleStatement {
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
      : `Cover and billing stopped ${formatWhen(endsAtMs, nowMs)}.`;
  return {
    kind: 'off_waiting',
    tone: 'waiting',
    title: failure ? 'Switch-off not sent yet' : 'Sending your switch-off',
    body: failure
      ? `${stop} It is saved on this phone, and is sent when the app next has a connection.`
      : stop,
  };
}

function blocked(kind: ActivationBlocker, body?: string): VehicleStatement {
  const isWait = kind === 'vehicle_pending' || kind === 'deletion_requested';
  return { kind, tone: isWait ? 'waiting' : 'problem', title: problemText(kind), body };
}

type Shown<State> = DisplayedCover & { state: State };

function whileOff(
  state: CoverState,
  vehicle: Vehicle,
  off: Shown<'off'>,
  nowMs: number,
): VehicleStatement[] {
  const said = off.blocker ? [blocked(off.blocker)] : [];
  const failed = state.failedAttempts[vehicle.id];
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

function whileChecking(shown: Shown<'checking'>, nowMs: number): VehicleStatement {
  const about = { tone: 'waiting', sessionId: shown.sessionId } as const;
  if (shown.why === 'choice') {
    const cost = formatMoney(meterOf(shown.session, shown, nowMs).cost);
    return {
      ...about,
      kind: 'keep_or_cancel',
      title: `Cover started ${formatWhen(shown.startedAtMs, nowMs)}, while the app was closed`,
      body: `Keep it, and it is billed from then: ${cost} so far. Cancel it, and nothing is charged, but you were not insured.`,
    };
  }
  return shown.why === 'clock'
    ? {
        ...about,
        kind: 'clock_changed',
        title: 'This phone’s clock was changed',
        body: 'It cannot tell whether your cover has run out. Connect to find out.',
      }
    : {
        ...about,
        kind: 'interrupted',
        title: 'Do not rely on cover yet',
        body: 'Switching on was interrupted, and we are asking whether it went through. Cancel it, and nothing is charged unless another phone has shown it as on.',
      };
}

function whileOn(
  state: CoverState,
  vehicle: Vehicle,
  on: Shown<'on'>,
  nowMs: number,
): VehicleStatement[] {
  const { renewal } = on;
  if (!renewal || renewal.state === 'sending') return [];
  const handover = formatWhen(on.autoOffAtMs, nowMs);
  const ends = `Your present cover ends ${handover}.`;
  const say = (kind: VehicleStatement['kind'], title: string, body: string, sessionId?: string) => [
    {
      kind,
      tone: kind === 'renewal_booked' ? 'neutral' : 'waiting',
      title,
      body,
      sessionId,
    } as const,
  ];
  if (renewal.state === 'booked') {
    return say(
      'renewal_booked',
      'Renewed, with no gap',
      `A new trip begins ${handover}, billed on its own at ${formatRates(renewal.session)}. Until then, cancelling it is free.`,
      renewal.session.id,
    );
  }
  if (renewal.state === 'checking') {
    return say(
      'renewal_interrupted',
      'Do not rely on the renewal yet',
      `We are asking whether it went through. ${ends}`,
      renewal.sessionId,
    );
  }
  if (renewal.state === 'cancelling') {
    const how = renewal.saved
      ? 'This is sent when the app has a connection.'
      : 'This phone could not save that, so keep the app open until it is sent.';
    return say('renewal_cancelling', 'Cancelling the renewal', `${how} ${ends}`);
  }
  if (renewal.blocker)
    return [blocked(renewal.blocker, `${ends} It cannot be renewed as things stand.`)];
  const failed = state.failedAttempts[vehicle.id];
  if (failed?.renewalOf !== on.session.id) {
    return say(
      'renewal_offered',
      `Cover ends ${handover}`,
      'To ride on with no gap, renew it with two new photos.',
      on.session.id,
    );
  }
  const reason = reasonOf(failed, state)?.replace(/\.?$/, '. ') ?? '';
  return say('renewal_failed', 'Cover was not renewed', `${reason}${ends}`, failed.sessionId);
}

/** A tap to switch on or renew that is slow to reach the server, or has not. */
export function connectionStatement(
  shown: DisplayedCover,
  trouble: 'slow' | ApiError,
): Statement | null {
  if (shown.state !== 'off' && (shown.state !== 'on' || shown.renewal?.state !== 'offered'))
    return null;
  if (trouble === 'slow') return { kind: 'connecting', tone: 'waiting', title: 'Still connecting' };
  const outcome = shown.state === 'off' ? 'Cover stays off.' : 'Cover is not renewed.';
  const advice = trouble.code === 'offline' ? ' Try again where there is a signal.' : '';
  return { kind: 'not_reached', tone: 'problem', title: trouble.message, body: outcome + advice };
}

/** All that is said beside a vehicle's switch. */
export function vehicleStatements(
  state: CoverState,
  vehicle: Vehicle,
  nowMs: number,
): VehicleStatement[] {
  const shown = displayedCover(state, vehicle, nowMs);
  switch (shown.state) {
    case 'off':
      return whileOff(state, vehicle, shown, nowMs);
    case 'checking':
      return [whileChecking(shown, nowMs)];
    case 'on':
      return whileOn(state, vehicle, shown, nowMs);
    case 'ending':
      return [{ ...endingStatement(shown, nowMs), sessionId: shown.session.id }];
    case 'activating':
      return [];
  }
}
