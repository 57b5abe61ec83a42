import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { isAmong, networkOf } from './client-address';

const app = Fastify({ trustProxy: isAmong(['127.0.0.1', '10.0.0.0/8', 'fd00::/8']) });
app.get('/', ({ ip }) => networkOf(ip));

async function networkFor(forwarded: string, remoteAddress = '127.0.0.1'): Promise<string> {
  return (await app.inject({ url: '/', remoteAddress, headers: { 'x-forwarded-for': forwarded } }))
    .body;
}

test.each([
  ['203.0.113.7:50001', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['[::ffff:203.0.113.7]:50001', '203.0.113.7'],
  ['203.0.113.7:50001, 10.1.2.3:443, [fd00::1]:443', '203.0.113.7'],
  ['192.0.2.1, 203.0.113.7:50001', '203.0.113.7'],
  ['[2001:db8:0:1::7]:50001', '2001:db8:0:1::8'],
  ['[2001:db8:0:1::7]', '2001:DB8:0:1:ffff::'],
])('%s is the network of %s', async (forwarded, plain) => {
  expect(await networkFor(forwarded)).toBe(networkOf(plain));
  expect(networkOf(plain)).not.toBe(networkOf('nonsense'));
});

test('neighbours that use the same port are told apart', async () => {
  const clients = ['203.0.113.7', '203.0.113.8', '[2001:db8:0:1::7]', '[2001:db8:0:2::7]'];
  const networks = await Promise.all(clients.map((client) => networkFor(`${client}:50001`)));
  expect(new Set(networks).size).toBe(clients.length);
});

test('only a named proxy is believed, also on a dual-stack socket', async () => {
  expect(await networkFor('203.0.113.7', '::ffff:10.0.0.1')).toBe('203.0.113.7');
  expect(await networkFor('203.0.113.7', '192.0.2.1')).toBe('192.0.2.1');
});
