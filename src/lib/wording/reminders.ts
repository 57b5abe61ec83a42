import { formatWhen } from '../display/time';
import { warningsFor, type Warning } from '../domain/period';
import { HOUR_MS } from '../domain/time';
import type { CoverState, HeldEndToken } from '../cover/state';
import { isStartUnsettled, phaseOf } from '../cover/trips';

const STILL_RIDING_AFTER_MS = 3 * HOUR_MS;

/**
 * A notification. These show on the lock screen, so they name no person or vehicle. Nor do they
 * promise cover, which another phone may have ended or renewed while this app was closed.
 */
export interface Reminder {
  kind: Warning['kind'] | 'still_riding' | 'ran_out' | 'unsent_off';
  sessionId: string;
  /** On the server's scale. Null for one that repeats from now on. */
  atMs: number | null;
  title: string;
  body: string;
}

function warningOf({ kind, warnAtMs: atMs, happensAtMs }: Warning): Omit<Reminder, 'sessionId'> {
  const when = formatWhen(happensAtMs, atMs);
  return kind === 'auto_off'
    ? {
        kind,
        atMs,
        title: 'Cover is about to run out',
        body: `Cover left on switches off ${when}. To ride on, open the app and choose Keep cover on.`,
      }
    : {
        kind,
        atMs,
        title: 'Another day of cover is about to start',
        body: `Cover left on starts its ${kind.replace('_', ' ')} ${when}, which costs up to another daily cap. If you have finished, switch it off.`,
      };
}

function tripReminders(held: HeldEndToken, isRenewed: boolean): Reminder[] {
  const all: Omit<Reminder, 'sessionId'>[] = [
    {
      kind: 'still_riding',
      atMs: held.startedAtMs + STILL_RIDING_AFTER_MS,
      title: 'Still on your trip?',
      body: 'If you have finished, check that your cover is off.',
    },
    ...warningsFor(held).map(warningOf),
    {
      kind: 'ran_out',
      atMs: held.autoOffAtMs,
      title: 'Check your cover',
      body: 'Cover left on has now run out, unless another phone renewed it. Open the app before you set off.',
    },
  ];
  return all
    .filter(({ kind }) => !isRenewed || (kind !== 'auto_off' && kind !== 'ran_out'))
    .map((reminder) => ({ ...reminder, sessionId: held.sessionId }));
}

/** Every notification that should be waiting or showing. Any other is cancelled or taken back. */
export function remindersFor(state: CoverState, nowMs: number): Reminder[] {
  const phased = state.endTokens.map((held) => ({
    ...held,
    phase: phaseOf(state, held, nowMs).state,
  }));
  const live = phased.filter(
    ({ sessionId, phase }) =>
      !isStartUnsettled(state, sessionId) && phase !== 'ending' && phase !== 'cancelling',
  );
  const trips = live.flatMap((held) =>
    tripReminders(
      held,
      live.some(({ renewalOf }) => renewalOf === held.sessionId),
    )
      // Android delivers late, so running out must not cancel the notification that says so.
      .filter(({ kind }) => held.phase !== 'over' || kind === 'ran_out'),
  );
  const offs = state.queue.filter(({ kind }) => kind === 'off');
  const ending = offs.find(
    (off) => phased.find(({ sessionId }) => sessionId === off.sessionId)?.phase !== 'cancelling',
  );
  const off = ending ?? offs[0];
  if (!off) return trips;
  return [
    ...trips,
    {
      kind: 'unsent_off',
      sessionId: off.sessionId,
      atMs: null,
      title: ending ? 'Your switch-off has not been sent' : 'Your renewal is not cancelled yet',
      body: `Open the app where there is a signal. Until ${ending ? 'it arrives, we may charge you for cover that you switched off' : 'then, we may charge you for it'}.`,
    },
  ];
}
