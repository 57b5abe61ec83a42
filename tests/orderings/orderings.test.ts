import { expect, test } from 'vitest';
import { decide } from '../../src/lib/domain/tour/decide';
import { applyChange } from '../../src/lib/domain/tour/record';
import { largestGainMinor } from './cheapest-year';
import { explore } from './explore';
import { HOUR, MINUTE } from './world';

/** Set by `npm run check:orderings`, which takes some minutes. */
const IS_FULL = process.env.ORDERINGS === 'full';
const TIMEOUT_MS = IS_FULL ? 60 * MINUTE : 2 * MINUTE;

test(
  'no ordering of messages breaks a promise, and a repeat changes nothing',
  () => {
    const longest = IS_FULL ? 6 : 3;
    const { sequences, states } = explore(longest);
    if (IS_FULL)
      console.log(`${sequences} sequences of up to ${longest} messages, through ${states} states`);
    expect(sequences).toBeGreaterThan(1_000_000);
  },
  TIMEOUT_MS,
);

const withSessions = (record, change) => ({ ...record, sessions: record.sessions.map(change) });

const BUGS: Record<string, [typeof decide, string]> = {
  'an off confirms the renewal that it ends': [
    (record, message, nowMs) => {
      const isRenewed = message.kind === 'off' && record.sessions[1]?.status.state === 'active';
      const seen = isRenewed ? decide(record, { kind: 'seen', sessionId: 'renewal' }, nowMs) : [];
      return [...seen, ...decide(seen.reduce(applyChange, record), message, nowMs)];
    },
    'cover that nobody confirmed was billed',
  ],
  'an abandon undoes the insurer’s bill': [
    (record, message, nowMs) => {
      const forgetting = withSessions(record, (each) => ({ ...each, verdict: null }));
      const isBilled = message.kind === 'abandon' && record.sessions[0].verdict === 'billed';
      return decide(isBilled ? forgetting : record, message, nowMs);
    },
    'the outcome of a case was undone',
  ],
  'cover that goes uncharged past the allowance brings no hold': [
    (record, message, nowMs) =>
      decide(record, message, nowMs).filter(({ kind }) => kind !== 'hold_placed'),
    'neither counted nor held',
  ],
  'a restore lets cover that was seen be abandoned': [
    (record, message, nowMs) => {
      const forget = (each) =>
        each.restoredAtMs && each.confirmation === 'provisional'
          ? { ...each, confirmation: 'none' }
          : each;
      return decide(
        message.kind === 'abandon' ? withSessions(record, forget) : record,
        message,
        nowMs,
      );
    },
    'an abandon undid cover that was in use',
  ],
};

test.each(Object.keys(BUGS))('the check catches a planted bug: %s', (name) => {
  const [rules, broken] = BUGS[name];
  expect(() => explore(3, rules)).toThrow(broken);
});

const SEARCH = IS_FULL
  ? { vehicles: 3, dates: [MINUTE, 23 * HOUR, 71 * HOUR] }
  : { vehicles: 2, dates: [23 * HOUR, 71 * HOUR] };

test(
  'the cheapest year of cover saves the allowance, six daily caps, and no more',
  () => expect(largestGainMinor(SEARCH)).toBe(6 * 6000),
  TIMEOUT_MS,
);

test('the search finds the free cover that an uncounted abandon would give', () => {
  const rules: typeof decide = (record, message, nowMs) =>
    decide(record, message, nowMs).filter(
      ({ kind }) => message.kind !== 'abandon' || kind !== 'doubt_raised',
    );
  expect(largestGainMinor({ vehicles: 1, dates: [], rules })).toBeGreaterThan(100 * 6000);
});
