import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import { openRelease } from './release';
import { trips } from './second-release/sandbox.json';

const { billedByCase, chargedBack, doubted0, heldByRule0, offOnPhone } = trips;

/** What 2.0.0 would have stored after events that the fixture's riders did not go through. */
const ROWS = `
  -- The insurer's own hold replaced that of a sixth doubt, and a chargeback added none.
  UPDATE public.holds SET cause = 'insurer', reason = 'Your licence was revoked.'
    WHERE user_id = '${heldByRule0.userId}';
  INSERT INTO public.cases (id, kind, user_id, session_id, about, status, opened_at, evidence)
    SELECT gen_random_uuid(), kind, '${heldByRule0.userId}', '${heldByRule0.id}', again, status, opened_at, evidence
    FROM public.cases, unnest(array['dst_taken 1', 'dst_inquiry 0']) again
    WHERE kind = 'chargeback' AND user_id = '${chargedBack.userId}';

  -- A restore cleared the time at which a running trip was seen.
  UPDATE public.sessions SET seen_at = NULL, restored_at = seen_at WHERE id = '${offOnPhone.id}';

  -- A phone showed a trip after the insurer had billed it.
  UPDATE public.sessions SET seen_at = ended_at + interval '1 hour' WHERE id = '${billedByCase.id}';

  -- The insurer accepted a late off of a rider with earlier doubts.
  INSERT INTO public.cases (id, kind, user_id, session_id, about, status, opened_at, evidence, outcome, resolved_at)
    SELECT gen_random_uuid(), 'late_off', user_id, session_id, session_id, 'resolved', at, '{}', 'accept', at + interval '1 hour'
    FROM public.doubts WHERE session_id = '${doubted0.id}';`;

let world: Awaited<ReturnType<typeof openRelease>>;
beforeAll(async () => void (world = await openRelease('second-release', ROWS)));
afterAll(() => world.close());

const riderOf = ({ userId }) => succeeded(world.insurer.get(`/insurer/riders/${userId}`));

test('each cause that was folded into one hold gets its own, and is lifted on its own', async () => {
  const causes = async () => (await riderOf(heldByRule0)).holds.map(({ cause }) => cause);
  const left = [await causes()];
  for (const { id, kind } of (await riderOf(heldByRule0)).openCases) {
    const outcome = kind === 'doubts' ? 'dismiss' : 'release';
    await succeeded(
      world.insurer.post(`/insurer/cases/${id}/resolution`, { outcome, note: 'Done' }),
    );
    left.push(await causes());
  }
  expect(left).toEqual([
    ['insurer', 'doubts', 'chargeback'],
    ['insurer', 'chargeback'],
    ['insurer'],
    ['insurer'],
  ]);
});

test('a trip that was seen before a restore cannot be abandoned, and is billed once shown', async () => {
  const rider = await world.rider(offOnPhone.email);
  const tell = async (what: string) =>
    (await succeeded(rider.post(`/sessions/${offOnPhone.id}/${what}`, {}))).session;
  expect(await tell('abandon')).toMatchObject({
    state: 'active',
    confirmed: false,
    everConfirmed: true,
  });
  expect(await tell('seen')).toMatchObject({ state: 'active', confirmed: true });
});

test('a late off does not undo the insurer’s bill for a trip that was shown afterwards', async () => {
  const rider = await world.rider(billedByCase.email);
  const { startedAt } = await succeeded(rider.get(`/sessions/${billedByCase.id}`));
  expect(await succeeded(end(rider, billedByCase.id, startedAt))).toMatchObject({
    amount: '180.00',
    review: { of: 'off', status: 'open' },
  });
});

test('doubts from before a decision for the rider take nothing from the allowance', async () => {
  expect((await riderOf(doubted0)).doubts).toMatchObject(Array(3).fill({ counted: false }));
});
