import { decide } from '../../src/lib/domain/tour/decide';
import type { Message } from '../../src/lib/domain/tour/record';
import {
  activation,
  billOf,
  casesOf,
  DAY,
  deliver,
  endOf,
  HOUR,
  priceOf,
  RATES,
  usedDaysOf,
  worldOf,
  type World,
} from './world';

/** When a rider acts in one round of trips, all of which start at 0. By the last, cover has run out. */
const TIMES = [23, 71, 95, 150].map((hours) => hours * HOUR);
const ROUNDS_IN_A_YEAR = Math.floor((365 * DAY) / TIMES.at(-1));

export interface Search {
  vehicles: number;
  /** The dates that a back-dated off is given. */
  dates: number[];
  rules?: typeof decide;
}

interface Play {
  world: World;
  /** The honest price of the cover that the rider has had so far. */
  heldMinor: number;
}

const isOpen = ({ status }) => status.state === 'active' || status.state === 'scheduled';

function messagesFor({ record }: World, nowMs: number, dates: number[]): Message[] {
  return record.sessions
    .filter(({ status }) => status.state !== 'failed')
    .flatMap(({ id: sessionId, renewalOf }): Message[] => [
      { kind: 'seen', sessionId },
      { kind: 'abandon', sessionId },
      ...[nowMs, ...dates.filter((dateMs) => dateMs < nowMs)].map(
        (deviceEndedAtMs) => ({ kind: 'off', sessionId, deviceEndedAtMs }) as const,
      ),
      ...(renewalOf || record.sessions.some((each) => each.renewalOf === sessionId)
        ? []
        : [
            {
              kind: 'renewal',
              sessionId,
              renewal: { id: `${sessionId} renewed`, rates: RATES },
            } as const,
          ]),
    ]);
}

/** Which vehicle is which makes no difference. */
function keyOf({ record }: World): string {
  const stateOf = (session) =>
    `${session.status.state} ${endOf(session)} ${session.confirmation} ${session.abandonedAtMs !== null}`;
  const tours = record.sessions
    .filter(({ renewalOf }) => !renewalOf)
    .map((trip) =>
      [trip, ...record.sessions.filter(({ renewalOf }) => renewalOf === trip.id)]
        .map(stateOf)
        .join(),
    );
  return `${tours.sort().join(';')} ${twelfthsUsed({ record, holds: [] })}`;
}

const twelfthsUsed = (world: World) => Math.round(12 * usedDaysOf(world));

/** The most that one round can gain, by how many twelfths of a day of the allowance are then used. */
function gainsOfRound(
  twelfths: number,
  { vehicles, dates, rules = decide }: Search,
): Map<number, number> {
  const trips = Array.from({ length: vehicles }, (_, at) => activation(`trip ${at}`, 0));
  let plays: Play[] = [{ world: worldOf(trips, twelfths / 12), heldMinor: 0 }];
  for (const nowMs of TIMES) {
    const best = new Map<string, Play>();
    const pending: Play[] = [];
    function play(from: Play, message: Message): void {
      const world = deliver(from.world, message, nowMs, rules);
      // An unconfirmed trip's case may yet lapse, so it is judged at the end.
      if (casesOf(world).includes('late_off')) return;
      const heldMinor = from.world.record.sessions
        .filter(
          (was, at) =>
            isOpen(was) && !isOpen(world.record.sessions[at]) && was.period.startedAtMs < nowMs,
        )
        .reduce(
          (sum, { period }) =>
            sum + priceOf(Math.min(nowMs, period.autoOffAtMs) - period.startedAtMs),
          from.heldMinor,
        );
      const key = keyOf(world);
      if (heldMinor <= (best.get(key)?.heldMinor ?? -1)) return;
      best.set(key, { world, heldMinor });
      pending.push({ world, heldMinor });
    }
    for (const each of plays) play(each, { kind: 'deadline' });
    for (const each of pending) {
      for (const message of messagesFor(each.world, nowMs, dates)) play(each, message);
    }
    plays = [...best.values()];
  }
  const gains = new Map<number, number>();
  for (const { world, heldMinor } of plays.filter((each) => casesOf(each.world).length === 0)) {
    const used = twelfthsUsed(world);
    gains.set(used, Math.max(gains.get(used) ?? 0, heldMinor - billOf(world)));
  }
  return gains;
}

/**
 * The most that a rider can save in a year, with any number of messages about several vehicles at
 * once, and leave the insurer no case. A round hands on nothing but the allowance that it has used.
 */
export function largestGainMinor(search: Search): number {
  const rounds = new Map<number, Map<number, number>>();
  let best = new Map([[0, 0]]);
  for (let round = 0; round < ROUNDS_IN_A_YEAR; round += 1) {
    const next = new Map(best);
    for (const [used, soFar] of best) {
      if (!rounds.has(used)) rounds.set(used, gainsOfRound(used, search));
      for (const [then, gain] of rounds.get(used))
        next.set(then, Math.max(next.get(then) ?? 0, soFar + gain));
    }
    best = next;
  }
  return Math.max(...best.values());
}
