import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { storedHome } from '../../../tests/support/phone-storage';
import { home } from '../contract/home';
import { displayedCover } from '../cover/displayed';
import { createStore } from '../cover/state';
import { tripStatus } from '../wording/trip';
import { parseReply } from './unknown-values';

function enumsIn(node) {
  if (typeof node !== 'object' || node === null) return [];
  return [...(node.enum ? [node.enum] : []), ...Object.values(node).flatMap(enumsIn)];
}

test('every list of values in Home can gain one', () => {
  const lists = enumsIn(z.toJSONSchema(home));
  expect(lists.length).toBeGreaterThan(9);
  for (const values of lists) {
    const reply = z.object({ value: z.nullable(z.enum(values)) });
    expect(() => parseReply(reply, { value: 'new' }), String(values)).not.toThrow();
  }
});

test('a session in an unknown state is not shown as on, nor an unknown vehicle as ready', () => {
  const reply = storedHome();
  const [session] = reply.activeSessions;
  session.state = 'paused';
  reply.vehicles[2].status = 'impounded';
  expect(home.safeParse(reply).success).toBe(false);

  const state = { ...createStore().get(), home: parseReply(home, reply) };
  const nowMs = Date.parse(reply.asOf);
  const covered = state.home.vehicles.find(({ id }) => id === session.vehicleId);
  expect(displayedCover(state, covered, nowMs)).toMatchObject({ state: 'checking' });
  expect(tripStatus(state.home.activeSessions[0], state, nowMs)).toBe('checking');
  expect(state.home.vehicles[2].status).toBe('pending');
});

test('a value that is missing, or is not text, is still a bad reply', () => {
  for (const status of [undefined, 7]) {
    const reply = storedHome();
    reply.vehicles[0].status = status;
    expect(() => parseReply(home, reply)).toThrow();
  }
});
