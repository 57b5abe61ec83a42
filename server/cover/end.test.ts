import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { sessions, transitions } from '../db/schema/sessions';

const HOUR_S = 3600;

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

async function startTrip(known?) {
  const rider = known?.rider ?? (await world.rider());
  const vehicle = known?.vehicle ?? (await approvedVehicle(world, rider));
  const session = await succeeded(activate(rider, vehicle));
  const { id } = session;
  return {
    rider,
    vehicle,
    ...session,
    after: (seconds) => new Date(Date.parse(session.startedAt) + seconds * 1000).toISOString(),
    read: () => succeeded(rider.get(`/sessions/${id}`)),
    tell: (what) => succeeded(rider.post(`/sessions/${id}/${what}`, {})),
    row: async () => (await world.ctx.db.select().from(sessions).where(eq(sessions.id, id)))[0],
    async moved() {
      await world.advance(0);
      const own = (await world.payments()).filter(({ sessionId }) => sessionId === id);
      return own.map(({ kind, amount }) => `${kind} ${amount}`);
    },
  };
}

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
    expect([(await prompt.row()).late, (await late.row()).late]).toEqual([false, true]);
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

  test('a rider’s off is final: an earlier one sent afterwards is only recorded', async () => {
    const trip = await startTrip();
    await world.advance(2.5 * HOUR_S);
    const { endedAt } = (await end(trip.rider, trip.id)).body;
    for (const seconds of [60, 30]) await end(trip.rider, trip.id, trip.after(seconds));
    await trip.tell('abandon');

    expect(await trip.read()).toMatchObject({ state: 'ended', endedAt });
    expect(await trip.moved()).toEqual(['charge 15.00']);
    const record = await succeeded(world.insurer.get(`/insurer/sessions/${trip.id}`));
    const events = record.transitions.filter(({ subject }) => subject === 'session');
    expect(events.map(({ event }) => event)).toEqual(['started', 'ended', 'earlier_off_received']);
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

describe('abandoning', () => {
  test('a session that no phone showed fails and costs nothing, even after auto-off', async () => {
    const [fresh, forgotten] = [await startTrip(), await startTrip()];
    await fresh.tell('abandon');
    await world.advance(73 * HOUR_S);
    await forgotten.tell('abandon');
    await forgotten.tell('abandon');

    expect(await fresh.tell('end')).toMatchObject({
      state: 'failed',
      amount: '0.00',
      chargeStatus: null,
    });
    expect(await fresh.moved()).toEqual([]);
    expect(await forgotten.moved()).toEqual(['charge 180.00', 'refund 180.00']);
  });

  test('an upload that arrives after its abandon fails, and only for that rider', async () => {
    const [first, second] = [await startTrip(), await startTrip()];
    const ids = [crypto.randomUUID(), crypto.randomUUID()];
    for (const trip of [first, second]) await trip.tell('end');
    for (const id of ids) await succeeded(first.rider.post(`/sessions/${id}/abandon`, {}));

    expect((await activate(first.rider, first.vehicle, { id: ids[0] })).body).toMatchObject({
      state: 'failed',
      startedAt: null,
    });
    expect((await activate(second.rider, second.vehicle, { id: ids[1] })).body.state).toBe(
      'active',
    );
  });

  test('once seen, it is an end at its receipt', async () => {
    const trip = await startTrip();
    await trip.tell('seen');
    await world.advance(1.5 * HOUR_S);
    await trip.tell('abandon');
    expect(await trip.read()).toMatchObject({ state: 'ended', endReason: 'rider' });
    expect(await trip.moved()).toEqual(['charge 10.00']);
  });

  test('the second late one in 30 days suspends the vehicle', async () => {
    let trip = await startTrip();
    const statuses = [];
    for (const [minutesLate, daysToNext] of [
      [16, 31],
      [16, 1],
      [14, 1],
      [16, 0],
    ]) {
      await world.advance(minutesLate * 60);
      await trip.tell('abandon');
      statuses.push((await trip.rider.get(`/vehicles/${trip.vehicleId}`)).body.status);
      await world.advance(daysToNext * 24 * HOUR_S);
      if (daysToNext > 0) trip = await startTrip(trip);
    }
    expect(statuses).toEqual(['approved', 'approved', 'approved', 'suspended']);
  });
});
