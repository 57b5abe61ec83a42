import { expect, test } from 'vitest';
import * as z from 'zod';
import { putOnHold } from '../support/back-office';
import { succeeded } from '../support/client';
import { HOUR_S, useWorld, world } from '../support/shared-world';
import { renewTrip, startAgain, startTrip } from '../support/started-trip';
import { end } from '../support/trips';
import captured from './second-release/app-replies.schema.json';

// The JSON Schema of the Home and the session that the 2.0.0 app reads. That app refuses a whole
// reply for one missing field or unknown value, and could then neither switch on nor off.
const readBy2 = z.fromJSONSchema(captured);

useWorld();

async function expectReadable({ rider, home }, ...replies) {
  const { items } = await succeeded(rider.get('/sessions'));
  const read = readBy2.safeParse({ home: await home(), sessions: [...items, ...replies] });
  expect(read.error?.issues).toBeUndefined();
}

test('the 2.0.0 app can read Home, History and an off, whatever has become of a trip', async () => {
  const first = await startTrip();
  await expectReadable(first, first);
  await expect(expectReadable(first, { ...first, state: 'paused' })).rejects.toThrow();
  const { endToken } = await first.read();
  await expectReadable(first, await succeeded(end(world.client(endToken), first.id)));

  await world.advance(0);
  await succeeded(first.credit('2.00'));
  const second = await startAgain(first);
  await succeeded(world.insurer.post(`/insurer/sessions/${second.id}/end`, { reason: 'Stolen.' }));
  await expectReadable(second, await second.off());

  const tour = await startAgain(first);
  await world.advance(50 * HOUR_S);
  await renewTrip(tour);
  await putOnHold(tour);
  const pause = { reason: 'A storm.', renewals: false };
  await succeeded(world.insurer.patch('/insurer/config', { pause }));
  await expectReadable(tour);

  await world.advance(31 * 24 * HOUR_S);
  await expectReadable(tour, await tour.off(60));
});
