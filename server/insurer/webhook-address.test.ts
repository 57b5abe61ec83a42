import dns from 'node:dns/promises';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import os from 'node:os';
import { afterEach, expect, test, vi } from 'vitest';
import { useWorld, world } from '../../tests/support/shared-world';
import type { Context } from '../context';
import { events } from '../db/schema/events';
import { listInsurerKeys } from './keys';
import { OwnNetworkError, resolveEndpoint } from './webhook-address';
import { removeEndpoint, setEndpoint } from './webhook-endpoint';
import { deliverEvent } from './webhooks';

useWorld();
afterEach(() => vi.restoreAllMocks());

const resolvesTo = (...addresses: string[]) =>
  vi
    .spyOn(dns, 'lookup')
    .mockResolvedValue(
      addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 })),
    );

/** Judges an address, and connects to nothing. */
const judge = (host: string, webhookNetworks?: string[]) =>
  resolveEndpoint({ mode: 'production', webhookNetworks }, new URL(`https://${host}/`));

test.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.9',
  '192.168.7.7',
  '100.64.0.9',
  '169.254.7.7',
  '::1',
  'fd12::7',
  'fe80::7',
  '::ffff:10.1.2.3',
])('a name that gives %s is refused, also beside a public address', async (address) => {
  resolvesTo('11.22.33.44', address);
  await expect(judge('hooks.example')).rejects.toThrow(OwnNetworkError);
});

test.each(['127.0.0.1', '127.1', '2130706433', '0x7f.1', '[::1]', '[::ffff:127.0.0.1]'])(
  'the address %s is refused',
  (host) => expect(judge(host)).rejects.toThrow(OwnNetworkError),
);

test('a public address passes, unless the server is attached to its network', async () => {
  resolvesTo('11.22.33.44');
  await expect(judge('hooks.example')).resolves.toHaveLength(1);
  vi.spyOn(os, 'networkInterfaces').mockReturnValue({ eth0: [{ cidr: '11.22.33.7/24' }] });
  await expect(judge('hooks.example')).rejects.toThrow(OwnNetworkError);
});

test('the setting allows its own addresses and ranges, and no others', async () => {
  const allowed = ['10.1.0.0/16', 'fd12::7'];
  resolvesTo('10.1.2.3', 'fd12::7');
  await expect(judge('hooks.example', allowed)).resolves.toHaveLength(2);
  resolvesTo('10.2.0.1');
  await expect(judge('hooks.example', allowed)).rejects.toThrow(OwnNetworkError);
});

test('it is checked when it is set, and again whenever it is called', async () => {
  let connections = 0;
  const own = createServer((socket) => {
    connections += 1;
    socket.destroy();
  });
  await once(own.listen(0, '127.0.0.1'), 'listening');
  const url = `https://hooks.example:${(own.address() as AddressInfo).port}/`;
  const production = (webhookNetworks?: string[]): Context => ({
    ...world.ctx,
    config: { ...world.ctx.config, mode: 'production', webhookNetworks },
  });
  const [{ id: keyId }] = await listInsurerKeys(world.ctx.db);
  const event = {
    type: 'rider.held',
    subjectId: (await world.rider()).userId,
    at: new Date(),
  } as const;
  const [{ id: eventId }] = await world.ctx.db.insert(events).values(event).returning();
  const deliver = (ctx: Context) => deliverEvent(ctx, eventId);

  const lookup = resolvesTo('127.0.0.1');
  await expect(setEndpoint(production(), { url }, keyId)).rejects.toMatchObject({
    issues: [{ field: 'url', message: expect.stringContaining('WEBHOOK_NETWORKS') }],
  });
  lookup.mockRejectedValueOnce(new Error('ENOTFOUND'));
  await setEndpoint(production(), { url }, keyId);
  await expect(deliver(production())).rejects.toThrow(OwnNetworkError);
  expect(connections).toBe(0);

  // Only the stub knows the name, so a connection shows that the checked address was the one used.
  await expect(deliver(production(['127.0.0.1']))).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(connections).toBe(1);
  await removeEndpoint(world.ctx, keyId);
  own.close();
});
