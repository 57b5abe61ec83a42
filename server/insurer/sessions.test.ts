import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const iso = (ms) => new Date(ms).toISOString();
const coverage = async (plate, at?) =>
  (
    await world.insurer.get(
      `/insurer/coverage?${new URLSearchParams({ plate, ...(at && { at }) })}`,
    )
  ).body;
const listed = async (query) =>
  (await world.insurer.get(`/insurer/sessions?${query}`)).body.items.map(({ id }) => id);

async function startTrip(plate) {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider, { plate });
  const session = (await activate(rider, vehicle)).body;
  return { rider, vehicle, session, startMs: Date.parse(session.startedAt) };
}

test('cover includes its start and excludes its end, however the plate is written', async () => {
  const { rider, session, startMs } = await startTrip('МК-77 ab');
  await world.advance(600);
  const endMs = Date.parse((await end(rider, session.id)).body.endedAt);
  await world.advance(60);

  const yes = {
    covered: true,
    sessionId: session.id,
    matches: [{ sessionId: session.id, plate: 'МК-77 ab', confirmed: true }],
  };
  const no = { covered: false, sessionId: null, matches: [] };
  const moments = [startMs - 1, startMs, endMs - 1, endMs];
  const answers = await Promise.all(moments.map((ms) => coverage('мк 77AB', iso(ms))));
  expect(answers).toEqual([no, yes, yes, no]);
  expect(await coverage('МК-78 ab', iso(startMs))).toEqual(no);

  const inCairo = iso(startMs + 2 * 3_600_000).replace('Z', '+02:00');
  expect(await coverage('МК77AB', inCairo)).toEqual(yes);
  const unescaped = `/insurer/coverage?plate=${encodeURIComponent('МК77AB')}&at=${inCairo}`;
  expect((await world.insurer.get(unescaped)).body).toEqual(yes);
});

test('running cover holds now but promises nothing ahead, and odd moments are no error', async () => {
  const { startMs } = await startTrip('NOW 1');
  expect((await coverage('NOW 1')).covered).toBe(true);
  for (const at of [
    iso(startMs + 3_600_000),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-12:00',
  ]) {
    expect((await coverage('NOW 1', at)).covered).toBe(false);
  }
  for (const at of ['2027-01-05T10:00:00', 'yesterday']) {
    expect((await coverage('NOW 1', at)).errors[0].field).toBe('at');
  }
  expect((await world.insurer.get('/insurer/coverage')).body.errors[0].field).toBe('plate');
});

test('cover stops at 72 hours even before the sweep has ended the session', async () => {
  const { vehicle, session } = await startTrip('OLD 72');
  await world.ctx.clock.advance(73 * 3_600_000);

  expect((await coverage('OLD 72', iso(Date.parse(session.autoOffAt) - 1))).covered).toBe(true);
  expect((await coverage('OLD 72', session.autoOffAt)).covered).toBe(false);
  expect(await listed(`vehicleId=${vehicle.id}&state=active`)).toEqual([]);
  expect(await listed(`vehicleId=${vehicle.id}&state=ended`)).toEqual([session.id]);
});

test('an abandoned session never covered', async () => {
  const { rider, session, startMs } = await startTrip('GONE 1');
  await world.advance(60);
  await rider.post(`/sessions/${session.id}/abandon`, {});
  expect((await coverage('GONE 1', iso(startMs + 1000))).covered).toBe(false);
  expect(await listed('state=failed')).toEqual([session.id]);
});

test('a look-up uses the plate that the session started with', async () => {
  const { rider, vehicle, session } = await startTrip('WAS 1');
  await world.advance(60);
  await end(rider, session.id);
  await world.insurer.post(`/insurer/vehicles/${vehicle.id}/decision`, {
    status: 'rejected',
    reason: 'Plate',
  });
  expect((await rider.patch(`/vehicles/${vehicle.id}`, { plate: 'IS 2' })).status).toBe(200);
  expect((await coverage('WAS 1', session.startedAt)).covered).toBe(true);
  expect((await coverage('IS 2', session.startedAt)).covered).toBe(false);
});

test('a late off shows both times, its flag and its transitions', async () => {
  const { rider, session, startMs } = await startTrip('LATE 1');
  await world.advance(3600);
  await end(rider, session.id, iso(startMs + 60_000));
  await world.advance(0);

  const record = (await world.insurer.get(`/insurer/sessions/${session.id}`)).body;
  expect(record).toMatchObject({
    late: true,
    deviceEndedAt: iso(startMs + 60_000),
    photoFrontUrl: session.photoFrontUrl,
    chargeStatus: 'paid',
    holder: { email: rider.email },
  });
  expect(Date.parse(record.endReceivedAt)).toBeGreaterThanOrEqual(startMs + 3_600_000);
  expect(new Set(record.transitions.map(({ subject }) => subject))).toEqual(
    new Set(['session', 'charge']),
  );
  expect(await listed('late=true')).toEqual([session.id]);
  expect((await world.insurer.get(`/insurer/sessions/${randomUUID()}`)).status).toBe(404);
});

test('sessions are filtered, paged newest first, and never carry an end token', async () => {
  const { rider, vehicle, session: first } = await startTrip('PAGE 1');
  await end(rider, first.id);
  const second = (await activate(rider, vehicle)).body;
  for (const filter of [`vehicleId=${vehicle.id}`, `userId=${rider.userId}`, 'plate=page-1']) {
    expect(await listed(filter)).toEqual([second.id, first.id]);
  }
  const page = (await world.insurer.get('/insurer/sessions?limit=1')).body;
  expect(page).toMatchObject({
    items: [{ id: second.id, state: 'active' }],
    nextCursor: expect.any(String),
  });
  expect(await listed(`limit=1&cursor=${page.nextCursor}`)).toEqual([first.id]);

  const record = (await world.insurer.get(`/insurer/sessions/${second.id}`)).body;
  expect(JSON.stringify([page, record])).not.toContain(second.endToken);
  for (const query of [
    'limit=201',
    'cursor=x',
    'state=on',
    'vehicleId=1',
    'plate=%00',
    'reference=12',
    'chargeStatus=free',
    'form=2030-01-01',
  ]) {
    expect((await world.insurer.get(`/insurer/sessions?${query}`)).status).toBe(422);
  }
});

test('sessions are found by their start, their charge and the reference on a receipt', async () => {
  await world.advance(60);
  const paid = await startTrip('FIND 1');
  await end(paid.rider, paid.session.id);
  await world.advance(60);
  const declined = await startTrip('FIND 2');
  await world.faults({ payments: 'decline' });
  await end(declined.rider, declined.session.id);
  await world.advance(0);
  await world.faults({});

  const [first, second] = [paid.session, declined.session];
  expect(await listed(`from=${first.startedAt}`)).toEqual([second.id, first.id]);
  expect(await listed(`from=${first.startedAt}&to=${second.startedAt}`)).toEqual([first.id]);
  expect(await listed('from=2090-01-01')).toEqual([]);
  expect(await listed('chargeStatus=declined')).toEqual([second.id]);
  expect(await listed(`chargeStatus=paid&from=${first.startedAt}`)).toEqual([first.id]);
  const reference = referenceOf(first.id);
  for (const typed of [reference, ` ${reference.toLowerCase().replace('-', ' ')}`, first.id]) {
    expect(await listed(`reference=${encodeURIComponent(typed)}`)).toEqual([first.id]);
  }
});

test('a period is paged by when cover started, and a tie loses no session', async () => {
  const trips = [await startTrip('PAGE 1'), await startTrip('PAGE 2'), await startTrip('PAGE 3')];
  const [first, second, third] = trips.map(({ session }) => session.id);
  await world.ctx.db.execute(`update sessions set started_at = case id
    when '${first}' then '2001-01-02T00:00Z'::timestamptz else '2001-01-01T00:00Z' end
    where id in ('${first}', '${second}', '${third}')`);

  const period = '/insurer/sessions?from=2001-01-01&to=2001-02-01&limit=1';
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await world.insurer.get(`${period}&cursor=${cursor}`);
    paged.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  expect(paged).toEqual([first, third, second]);
  expect((await world.insurer.get(`${period}&cursor=999999999`)).status).toBe(422);
});

test('Cyrillic and Greek letters are read as the Latin ones that they look like', async () => {
  const { session } = await startTrip('ВС 4821 КА');
  for (const typed of ['BC4821KA', 'bc-4821-ka', 'ΒC 4821 ΚΑ']) {
    expect((await coverage(typed)).sessionId).toBe(session.id);
  }
});

test('plates that split a run differently differ, and a look-up never picks between them', async () => {
  const munich = await startTrip('M-AB 123');
  expect((await coverage('MA-B 123')).covered).toBe(false);
  expect((await coverage('MAB123')).sessionId).toBe(munich.session.id);

  const mannheim = await startTrip('MA-B 123');
  expect((await coverage('ma b123')).sessionId).toBe(mannheim.session.id);
  expect((await coverage('M AB 123')).sessionId).toBe(munich.session.id);
  expect(await listed('plate=M-AB123')).toEqual([munich.session.id]);
  expect(await coverage('MAB123')).toMatchObject({ status: 409, code: 'plate_ambiguous' });

  await end(mannheim.rider, mannheim.session.id);
  expect((await coverage('MAB 123')).detail).toContain('M-AB 123, MA-B 123');
  await end(munich.rider, munich.session.id);
  expect((await coverage('MAB123')).covered).toBe(false);
});

test('one plate that two riders cover has two matches', async () => {
  const [one, other] = [await startTrip('TWO 22'), await startTrip('TWO22')];
  const { matches } = await coverage('two 22');
  expect(matches.map(({ sessionId }) => sessionId)).toEqual([other.session.id, one.session.id]);
});
