import { decide } from '../../src/lib/domain/tour/decide';
import type { Message } from '../../src/lib/domain/tour/record';
import { dueMinorOf, openCasesOf } from '../../src/lib/domain/tour/tour';
import { brokenBy, historyAfter, NO_HISTORY, orderMayMatter, type History } from './promises';
import { activation, DAY, deliver, endOf, HOUR, MINUTE, RATES, worldOf, type World } from './world';

const around = (boundaryMs: number) => [boundaryMs, boundaryMs + 1];
const HANDOVER = 72 * HOUR;

/** Each side of every moment at which a rule changes, for a trip that starts at 0 and its renewal. */
const TIMES = [
  ...around(5 * MINUTE),
  ...around(48 * HOUR - 1),
  ...around(HANDOVER - 1),
  ...around(HANDOVER + 5 * MINUTE),
  ...around(2 * HANDOVER - 1),
  ...around(30 * DAY),
  ...around(HANDOVER + 30 * DAY),
];
/** Days of the allowance used on other trips: none, too many for a whole trip, and all. */
const USED_DAYS = [0, 4, 6];

/** All that two phones and the insurer can send. The server cannot tell one phone from the other. */
function messagesFor({ record }: World, nowMs: number): Message[] {
  const dates = [
    nowMs,
    nowMs - 15 * MINUTE,
    nowMs - 15 * MINUTE - 1,
    MINUTE,
    ...around(HANDOVER - 1),
  ];
  const messages = record.sessions.flatMap((session): Message[] => {
    const sessionId = session.id;
    const outcomes = openCasesOf(session).flatMap((kind) =>
      kind === 'late_off' ? (['accept', 'refuse'] as const) : (['bill', 'waive'] as const),
    );
    return [
      { kind: 'seen', sessionId },
      { kind: 'abandon', sessionId },
      { kind: 'insurer_end', sessionId, reason: 'Stolen' },
      ...outcomes.map((outcome) => ({ kind: 'outcome', sessionId, outcome }) as const),
      ...dates
        .filter((dateMs) => dateMs <= nowMs)
        .map((deviceEndedAtMs) => ({ kind: 'off', sessionId, deviceEndedAtMs }) as const),
    ];
  });
  const [trip, renewal] = record.sessions;
  if (!renewal && trip.status.state === 'active' && nowMs >= 48 * HOUR) {
    messages.push({
      kind: 'renewal',
      sessionId: trip.id,
      renewal: { id: 'renewal', rates: RATES },
    });
  }
  return [...messages, { kind: 'time_lost' }];
}

/** What the rider and the insurer can see of it. */
function resultOf({ record, holds }: World): string {
  const live = record.sessions.filter(({ status }) => status.state !== 'failed');
  return `${live.map((each) => [each.id, endOf(each), dueMinorOf(each), openCasesOf(each)])} ${holds}`;
}

/** All that can bear on what follows. Every doubt here is less than a year old. */
function keyOf({ record, holds }: World, history: History): string {
  const sessions = record.sessions.map((each) => {
    if (each.status.state === 'failed') return '';
    const {
      status,
      confirmation,
      verdict,
      abandonedAtMs,
      restoredAtMs,
      lateOffAtMs,
      refusedOffAtMs,
    } = each;
    const abandon = abandonedAtMs && abandonedAtMs - each.period.startedAtMs > 30 * DAY;
    const said = Object.values(history)
      .map((ids) => Number(ids.includes(each.id)))
      .join('');
    return [
      status.state,
      endOf(each),
      confirmation,
      verdict,
      abandon,
      restoredAtMs !== null,
      lateOffAtMs,
      refusedOffAtMs,
      said,
    ];
  });
  const worths = { late_off: 0, late_abandon: 0, unconfirmed: 0 };
  for (const { kind, worth, counted } of record.doubts) worths[kind] += counted ? worth : 0;
  return `${sessions.join(';')} ${Object.values(worths)} ${holds}`;
}

interface Node {
  world: World;
  history: History;
  /** How many sequences of each length lead here. */
  sequences: number[];
  /** The shortest of them. */
  path: { last: object; earlier: Node['path'] } | null;
  length: number;
}

class Violation extends Error {
  constructor(what: string, path: Node['path'], ...more: object[]) {
    for (let at = path; at; at = at.earlier) more.unshift(at.last);
    super([what, ...more.map((step) => JSON.stringify(step))].join('\n'));
  }
}

/**
 * Checks every sequence of up to `longest` messages, at any rising choice of `TIMES`. Sequences that
 * reach one state have one future, so each state is checked once. Throws the first violation.
 */
export function explore(longest: number, rules = decide): { sequences: number; states: number } {
  let nodes: Node[] = USED_DAYS.map((usedDays) => ({
    world: worldOf([activation('trip', 0)], usedDays),
    history: NO_HISTORY,
    sequences: [1, ...Array(longest).fill(0)],
    path: { last: { usedDays }, earlier: null },
    length: 0,
  }));
  const total = { sequences: 0, states: 0 };

  for (const [at, nowMs] of TIMES.entries()) {
    const known = new Map<string, Node>();
    const send = (world: World, message: Message, whenMs = nowMs) =>
      deliver(world, message, whenMs, rules);

    function step(from: Node, message: Message): { world: World; history: History } {
      const history = historyAfter(from.history, from.world, message);
      const world = send(from.world, message);
      const broken = brokenBy({ before: from.world, after: world, message, nowMs, history });
      if (broken) throw new Violation(broken, from.path, { nowMs, ...message });
      return { world, history };
    }

    function reach(
      from: Node,
      message: Message,
      to: Pick<Node, 'world' | 'history'>,
      length: number,
    ): Node {
      const key = keyOf(to.world, to.history);
      const node = known.get(key) ?? {
        ...to,
        sequences: Array(longest + 1).fill(0),
        path: null,
        length: Infinity,
      };
      if (length < node.length) {
        const path =
          message.kind === 'deadline'
            ? from.path
            : { last: { nowMs, ...message }, earlier: from.path };
        Object.assign(node, { length, path });
      }
      known.set(key, node);
      return node;
    }

    function checkRepeat(from: Node, message: Message, world: World): void {
      const laterMs = message.kind === 'outcome' ? nowMs : (TIMES[at + 1] ?? nowMs);
      for (const whenMs of world === from.world || message.kind === 'time_lost'
        ? [nowMs]
        : [nowMs, laterMs]) {
        const waited = send(world, { kind: 'deadline' }, whenMs);
        if (send(waited, message, whenMs) === waited) continue;
        throw new Violation('a repeat changed something', from.path, { nowMs, whenMs, ...message });
      }
    }

    function checkOrder(from: Node, sent: { message: Message; world: World }[]): void {
      for (const [index, one] of sent.entries()) {
        for (const other of sent.slice(index + 1)) {
          if (one.world === from.world && other.world === from.world) continue;
          const results = [send(one.world, other.message), send(other.world, one.message)];
          if (resultOf(results[0]) === resultOf(results[1])) continue;
          if (orderMayMatter(one.message, other.message, from.world, results)) continue;
          throw new Violation(
            'the order mattered',
            from.path,
            { nowMs },
            one.message,
            other.message,
            results.map(resultOf),
          );
        }
      }
    }

    for (const node of nodes) {
      const deadline = { kind: 'deadline' } as const;
      const waited = reach(node, deadline, step(node, deadline), node.length);
      node.sequences.forEach((count, length) => (waited.sequences[length] += count));
    }

    const edges = new Map<Node, Node[]>();
    for (let length = 0; length < longest; length += 1) {
      for (const node of [...known.values()].filter(({ sequences }) => sequences[length] > 0)) {
        if (!edges.has(node)) {
          const sent = messagesFor(node.world, nowMs).map((message) => ({
            message,
            ...step(node, message),
          }));
          for (const { message, world } of sent) checkRepeat(node, message, world);
          if (length + 2 <= longest) checkOrder(node, sent);
          edges.set(
            node,
            sent.map(({ message, world, history }) =>
              reach(node, message, { world, history }, length + 1),
            ),
          );
        }
        for (const next of edges.get(node)) next.sequences[length + 1] += node.sequences[length];
        total.sequences += node.sequences[length] * edges.get(node).length;
      }
    }
    total.states += known.size;
    nodes = [...known.values()];
  }
  return total;
}
