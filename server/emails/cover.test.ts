import { expect, test } from 'vitest';
import { resolveCase } from '../../tests/support/back-office';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startTrip } from '../../tests/support/started-trip';
import { applyMessage } from '../cover/apply-message';
import { emailHandlers } from './catalogue';
import { COVER_EMAILS } from './cover';

useWorld();

test('the start is given in the insurer’s zone, with the plate and the claims number', async () => {
  const claimsPhone = '+1 202 555 0199';
  await world.insurer.patch('/insurer/config', { timeZone: 'Asia/Kolkata', claimsPhone });
  const trip = await startTrip({ plate: '123456' });
  const [{ subject, text }] = await trip.emails();
  expect(subject).toBe('Your cover is on');
  for (const part of [
    `${trip.after(5.5 * HOUR_S).slice(11, 16)} GMT+5:30`,
    '(123456)',
    claimsPhone,
  ]) {
    expect(text).toContain(part);
  }
});

test('each new day and the auto-off are warned of in good time, once', async () => {
  const trip = await startTrip();
  const arrivals = [];
  for (let hour = 0, read = 1; hour < 73; hour += 1) {
    await world.advance(HOUR_S);
    const fresh = (await trip.emails()).slice(read);
    read += fresh.length;
    const own = fresh.filter(({ subject }) => subject !== 'Your receipt');
    arrivals.push(...own.map(({ text }) => [hour + 1, text]));
  }
  expect(arrivals).toEqual([
    [22, expect.stringMatching(/25th hour.*from US\$60\.00 to US\$120\.00/)],
    [46, expect.stringMatching(/49th hour.*from US\$120\.00 to US\$180\.00/)],
    [69, expect.stringContaining('Keep cover on')],
    [72, expect.stringContaining('The vehicle is not insured')],
  ]);
});

test('a warning whose moment has passed, or that a renewal has answered, is not sent', async () => {
  const trip = await startTrip();
  await trip.emails();
  await world.advance(60 * HOUR_S);
  await renewTrip(trip);
  await world.advance(11 * HOUR_S);
  expect(await trip.subjects()).toEqual(['Your cover is on']);
});

test('a late off that changes the end but not the amount is written about, once', async () => {
  const trip = await startTrip();
  await world.advance(73 * HOUR_S);
  const before = (await trip.emails()).length;
  for (let tries = 0; tries < 2; tries += 1) await trip.off(65 * HOUR_S);
  expect((await trip.subjects()).slice(before)).toEqual(['Your trip’s end time is corrected']);
});

test('an auto-off is announced during a payment outage', async () => {
  const trip = await startTrip();
  await world.faults({ payments: 'unreachable' });
  await world.advance(72 * HOUR_S);
  expect(await trip.subjects()).toContain('Your cover has switched off');
  await world.faults({});
});

test('a job that runs late says nothing that is no longer true, and nothing to an erased rider', async () => {
  const [ended, ranOut] = [await startTrip(), await startTrip()];
  const sendAll = async ({ id, rider }) => {
    for (const kind of Object.keys(COVER_EMAILS).filter((kind) => kind !== 'end_corrected'))
      await emailHandlers(world.ctx).email({ kind, userId: rider.userId, subjectId: id });
  };
  await ended.off();
  const sent = await ended.subjects();
  await sendAll(ended);
  expect(await ended.subjects()).toEqual(sent);

  await world.advance(73 * HOUR_S);
  await ranOut.rider.post('/deletion-requests', {});
  await world.advance(7 * 24 * HOUR_S);
  const before = await ranOut.subjects();
  await sendAll(ranOut);
  expect(await ranOut.subjects()).toEqual(before);
});

test('a corrected end gives no bill for a renewal that is not billed yet', async () => {
  const trip = await startTrip();
  await world.advance(70 * HOUR_S);
  const renewal = await renewTrip(trip, false);
  await world.advance(75 * HOUR_S);
  await trip.off(80 * HOUR_S);
  const { subject, text } = (await renewal.emails()).at(-1);
  expect(subject).toBe('Your trip’s end time is corrected');
  expect(text).toContain('not being billed for now');
  expect(text).not.toContain('0.00');
});

test('after a restore, a trip that a phone had shown is not said to be unconfirmed', async () => {
  const trip = await startTrip();
  await world.ctx.db.transaction((tx) =>
    applyMessage(world.ctx, tx, trip.userId, { kind: 'time_lost' }),
  );
  await world.advance(73 * HOUR_S);
  const { subject, text } = (await trip.emails()).at(-1);
  expect(subject).toBe('Your cover has switched off');
  expect(text).toContain('not being billed for now');
  expect(text).not.toContain('No phone has confirmed');
});

test.each([
  ['accept', 'accepted', 'Your switch-off is accepted'],
  ['refuse', 'refused', 'Your switch-off was not accepted'],
])(
  'a late off after a refused abandon gets its own outcome: %s',
  async (outcome, status, subject) => {
    const trip = await startTrip({ seen: false });
    await world.advance(31 * 24 * HOUR_S);
    await trip.tell('abandon');
    await resolveCase(trip, 'unconfirmed_cover', 'bill');
    await trip.off(60);
    await resolveCase(trip, 'late_off', outcome);
    expect(await trip.subjects()).toContain(subject);
    expect((await trip.read()).review).toEqual({ of: 'off', status });
  },
);
