import { describe, expect, test } from 'vitest';
import { storedHome } from '../../../tests/support/phone-storage';
import { displayedCover } from '../cover/displayed';
import { createStore } from '../cover/state';
import { homeNotices } from './home';
import { offQuestion } from './off';
import { vehicleNotices } from './vehicle';

const REASON = 'A storm is forecast.';

/** One vehicle in its last day with no renewal, one just switched on, and one that is off. */
function phoneWith(change) {
  const home = { ...storedHome(), holds: [], renewals: [], autoOffNotices: [], endedByInsurer: [] };
  change(home);
  const [state, nowMs] = [{ ...createStore().get(), home }, Date.parse(home.asOf)];
  const [lastDay, on, off] = home.vehicles.map((vehicle) => {
    const shown = displayedCover(state, vehicle, nowMs);
    return {
      shown,
      beside: vehicleNotices(state, vehicle, nowMs),
      question: shown.session && offQuestion(state, shown.session.id, nowMs).message,
    };
  });
  return { lastDay, on, off, notices: homeNotices(state, nowMs) };
}

const hold = (reason, sessionId = null) => ({ cause: 'insurer', reason, sessionId });
const pause = (renewals) => (home) => (home.insurer.pause = { reason: REASON, renewals });
const status = (to) => (home) => home.vehicles.forEach((vehicle) => (vehicle.status = to));

describe('before an off that cannot be undone', () => {
  test.for([
    ['suspended', status('suspended')],
    ['awaiting approval', status('pending')],
    ['on hold', (home) => home.holds.push(hold('Checks.'))],
    ['paused', pause(false)],
    ['unpaid', (home) => home.debts.push({ retrying: false })],
    ['no valid card', (home) => (home.paymentMethods[0].status = 'failed')],
    ['no valid card', (home) => (home.paymentMethods[0].expiresOn = '2020-01-31')],
    ['licence has expired', (home) => (home.holder.licenceExpiry = '2020-01-01')],
  ])('Home and the question warn, and cover stays on: %s', ([cause, change]) => {
    const { lastDay, on } = phoneWith(change);
    const warning = new RegExp(`you cannot switch on again, because [^.]*${cause}`);
    for (const { shown, beside, question } of [lastDay, on]) {
      expect(shown.state).toBe('on');
      expect(beside[0].body).toMatch(warning);
      expect(question).toMatch(warning);
    }
  });

  test('there is no warning when nothing stands in the way', () => {
    const { on } = phoneWith(() => undefined);
    expect(on.beside).toEqual([]);
    expect(on.question).not.toContain('cannot');
  });
});

test('a pause gives its reason beside the switch, and stops renewals only if it says so', () => {
  const { off, lastDay } = phoneWith(pause(false));
  expect(off.shown.blocker).toBe('cover_paused');
  expect(off.beside[0].body).toContain(REASON);
  expect(lastDay.beside.map(({ kind }) => kind)).toEqual(['cover_paused', 'renewal_offered']);

  const stopped = phoneWith(pause(true)).lastDay;
  expect(stopped.shown.renewal.blocker).toBe('cover_paused');
  expect(stopped.beside).toMatchObject([{ body: expect.stringContaining('cannot be renewed') }]);
});

test('each hold says why, and for which trip', () => {
  const tripId = 'cd35a928-0b02-42b8-b935-830a3f3f8cae';
  const { notices } = phoneWith((home) =>
    home.holds.push(hold('Licence revoked.'), hold('A payment was taken back.', tripId)),
  );
  expect(notices).toMatchObject([
    { title: 'Your account is on hold (1 of 2)', body: expect.stringContaining('revoked') },
    { sessionId: tripId, body: expect.stringMatching(/trip CD35A928-0B02\..*taken back/) },
  ]);
});

test('a deletion that can still be withdrawn is not said to be under way', () => {
  const { off } = phoneWith((home) => (home.deletionRequest = { status: 'received' }));
  expect(off.beside[0].title).toBe('You have asked to delete your account');
});
