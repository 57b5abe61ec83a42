import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { activate, end } from '../../tests/support/trips';
import { transitions } from '../db/schema/sessions';

useWorld();

describe('switching off', () => {
  test('a queued off is billed to its own time, and flagged when over 15 minutes late', async () => {
    const [prompt, late] = [await startTrip(), await startTrip()];
    await world.advance(2 * HOUR_S + 600);
    const { body } = await end(prompt.rider, prompt.id, prompt.after(2 * HOUR_S));
    await end(late.rider, late.id, late.after(HOUR_S));

    expect(body).toMatchObject({
      endedAt: prompt.after(2 * HOUR_S),
      billedHours: 2,
      endToken: null,
    });
    expect([await prompt.moved(), await late.moved()]).toEqual([['charge 10.00'], ['charge 5.00']]);
    expect([(await prompt.record()).late, (await late.record()).late]).toEqual([false, true]);
  });

  test('a time before the start bills the minimum, and no time at all means now', async () => {
    const [early, untimed] = [await startTrip(), await startTrip()];
    await world.advance(1.5 * HOUR_S);
    expect((await end(early.rider, early.id, '1970-01-01T02:00:00+01:00')).body).toMatchObject({
      endedAt: early.startedAt,
      amount: '5.00',
    });
    expect((await untimed.tell('end')).billedHours).toBe(2);
  });

  test.each([
    ['0001-01-01T00:00:00Z', 1],
    ['9999-12-31T23:59:59-05:00', 2],
  ])('a phone that says %s still switches off', async (time, billedHours) => {
    const trip = await startTrip();
    await world.advance(1.5 * HOUR_S);
    expect((await end(trip.rider, trip.id, time)).body).toMatchObject({
      state: 'ended',
      billedHours,
    });
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'an empty %s body switches off',
    async (type) => {
      const trip = await startTrip();
      const headers = { authorization: `Bearer ${trip.endToken}`, 'content-type': type };
      await fetch(`${world.url}/api/v1/sessions/${trip.id}/end`, {
        method: 'POST',
        headers,
        body: '',
      });
      expect((await trip.read()).state).toBe('ended');
    },
  );

  test('a time that cannot be read is refused by name, and ends nothing', async () => {
    const trip = await startTrip();
    const { status, body } = await end(trip.rider, trip.id, 'yesterday');
    expect([status, body.errors[0].field]).toEqual([422, 'deviceEndedAt']);
    expect((await trip.read()).state).toBe('active');
  });

  test('an earlier off from another phone stands, and a later one changes nothing', async () => {
    const trip = await startTrip();
    await world.advance(8.5 * HOUR_S);
    await trip.off();
    expect(await trip.moved()).toEqual(['charge 45.00']);
    for (const seconds of [1800, 1800, 2 * HOUR_S]) await trip.off(seconds);
    await trip.tell('abandon');

    expect(await trip.read()).toMatchObject({ endedAt: trip.after(1800), amount: '5.00' });
    expect(await trip.moved()).toEqual(['charge 45.00', 'refund 40.00']);
    const events = (await trip.record()).transitions.filter(({ subject }) => subject === 'session');
    expect(events.map(({ event }) => event)).toEqual(['started', 'seen', 'ended', 'rebilled']);
  });

  test('an off after cover has ended changes nothing, and is in the timeline once', async () => {
    const trip = await startTrip();
    await world.advance(74 * HOUR_S);
    for (const hours of [73, 73.5]) await trip.off(hours * HOUR_S);
    const { transitions, endedAt, deviceEndedAt } = await trip.record();
    expect([endedAt, deviceEndedAt]).toEqual([trip.autoOffAt, trip.after(73 * HOUR_S)]);
    expect(transitions.filter(({ event }) => event === 'off_received')).toMatchObject([
      { detail: { deviceEndedAt } },
    ]);
  });

  test('an end token’s reply holds nothing personal, and still has every field', async () => {
    const trip = await startTrip({ plate: 'SECRET 1' });
    await trip.off();
    await succeeded(trip.rider.post('/deletion-requests', {}));
    await world.advance(72 * HOUR_S);
    const { body } = await end(world.client(trip.endToken), trip.id);

    expect(Object.keys(body)).toEqual(expect.arrayContaining(['holderName', 'plate', 'vin']));
    expect(body).toMatchObject({ state: 'ended', amount: '5.00' });
    expect(body.paid).toMatchObject({ amount: '5.00', card: null });
    const { holderName, plate, vin, make, model, photoFrontUrl } = trip;
    for (const personal of [holderName, plate, vin, make, model, photoFrontUrl]) {
      expect(JSON.stringify(body)).not.toContain(personal);
    }
  });

  test('an end token ends its own session, repeatedly, and does nothing else', async () => {
    const trip = await startTrip();
    const other = await startTrip({ rider: trip.rider });
    const holder = world.client(trip.endToken);
    const refused = [
      await end(holder, other.id),
      await holder.get(`/sessions/${trip.id}`),
      await holder.post(`/sessions/${trip.id}/abandon`, {}),
    ];
    expect(refused.map(({ status }) => status)).toEqual([401, 401, 401]);
    expect((await end(holder, trip.id)).body.state).toBe('ended');
    expect((await end(holder, trip.id)).status).toBe(200);
  });

  test('the record of transitions cannot be rewritten', async () => {
    const own = eq(transitions.sessionId, (await startTrip()).id);
    const { db } = world.ctx;
    for (const change of [db.update(transitions).set({ event: 'x' }), db.delete(transitions)]) {
      await expect(change.where(own)).rejects.toMatchObject({
        cause: { message: 'transitions is append-only' },
      });
    }
  });
});

describe('auto-off', () => {
  test('it ends at exactly 72 hours for every reader, before any job has run', async () => {
    const trip = await startTrip();
    await world.ctx.clock.advance(80 * HOUR_S * 1000);
    const ended = {
      state: 'ended',
      endReason: 'auto_off',
      endedAt: trip.autoOffAt,
      amount: '180.00',
    };
    expect(await trip.read()).toMatchObject(ended);
    expect((await trip.rider.get('/home')).body).toMatchObject({
      activeSessions: [],
      autoOffNotices: [ended],
    });
    expect((await activate(trip.rider, trip.vehicle)).status).toBe(201);
    expect(await trip.moved()).toEqual(['charge 180.00']);
  });

  test('its notice is given until it has been read, and never again', async () => {
    const trip = await startTrip();
    await world.ctx.clock.advance(72 * HOUR_S * 1000);
    await trip.tell('auto-off-notice');
    await world.advance(60);
    expect((await trip.rider.get('/home')).body.autoOffNotices).toEqual([]);
  });

  test('an off that arrives after it has charged stands, and the difference is refunded', async () => {
    const trip = await startTrip();
    await world.advance(73 * HOUR_S);
    await end(trip.rider, trip.id, trip.after(3 * HOUR_S));

    expect(await trip.moved()).toEqual(['charge 180.00', 'refund 165.00']);
    expect(await trip.read()).toMatchObject({
      endReason: 'rider',
      amount: '15.00',
      chargeStatus: 'paid',
      refund: { amount: '165.00' },
    });
    expect((await trip.rider.get('/home')).body.autoOffNotices).toEqual([]);
  });
});
