import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { openRelease } from './release';
import { trips } from './second-release/sandbox.json';

let world: Awaited<ReturnType<typeof openRelease>>;
beforeAll(async () => void (world = await openRelease('second-release')));
afterAll(() => world.close());

const read = ({ id }) => succeeded(world.insurer.get(`/insurer/sessions/${id}`));

test('a stored trip takes its vehicle’s value only if that cannot have changed since', async () => {
  expect(await read(trips.unchanged)).toMatchObject({
    declaredValue: '24000.00',
    declaredValueCurrency: 'USD',
    year: 2022,
    engineCc: 1103,
    tax: null,
  });
  expect(await read(trips.revalued)).toMatchObject({
    declaredValue: null,
    declaredValueCurrency: null,
    year: null,
    engineCc: null,
  });
});
