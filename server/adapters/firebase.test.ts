import { generateKeyPairSync, sign } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { claimsOf } from '../../sandbox/firebase/tokens';
import { listenOnLoopback } from '../../tests/contract/program';
import { createFirebaseIdentity } from './firebase';

const keyPair = () =>
  generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
const [google, ours] = [keyPair(), keyPair()];
const projectId = 'production-project';
const access = { clientEmail: 'server@example.com', privateKey: ours.privateKey };

let [identity, paths, keysStatus] = [];
const keyServer = http.createServer((request, response) => {
  paths.push(request.url);
  const headers = { 'content-type': 'application/json', 'cache-control': 'max-age=3600' };
  response.writeHead(keysStatus, headers).end(JSON.stringify({ current: google.publicKey }));
});
const port = await listenOnLoopback(keyServer);
afterAll(() => keyServer.close());

beforeEach(() => {
  [paths, keysStatus] = [[], 200];
  vi.stubEnv('FIREBASE_AUTH_EMULATOR_HOST', undefined);
  // Whatever the SDK would send to Google goes to the listener above instead.
  vi.spyOn(https, 'request').mockImplementation(({ method, path }, onResponse) =>
    http.request({ host: '127.0.0.1', port, method, path }, onResponse),
  );
  identity = createFirebaseIdentity({ projectId, access });
});
afterEach(() => identity.close());

const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

function idToken({ header = { alg: 'RS256', kid: 'current' }, key = google, ...changes } = {}) {
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: 'rider',
    exp: Math.floor(Date.now() / 1000) + 3600,
    tokenGeneration: 2,
    ...changes,
  };
  const text = `${encode(header)}.${encode(claims)}`;
  return `${text}.${key ? sign('sha256', text, key.privateKey).toString('base64url') : ''}`;
}

test('production verifies signed tokens with one fetch of the keys and no other call', async () => {
  for (const sub of ['one', 'two']) {
    const verified = await identity.verifyIdToken(idToken({ sub }));
    expect(verified).toMatchObject({ authId: sub, tokenGeneration: 2 });
  }
  expect(paths).toEqual([expect.stringContaining('/x509/securetoken@')]);
});

test.each([
  ['is unsigned', { header: { alg: 'none', typ: 'JWT' }, key: null }],
  ['is unsigned but names a key', { header: { alg: 'none', kid: 'current' }, key: null }],
  ['has lost its signature', { key: null }],
  ['is signed with another key', { key: ours }],
  ['names an unknown key', { header: { alg: 'RS256', kid: 'retired' } }],
  ['has expired', { exp: 1 }],
  ['is for another project', { aud: 'another' }],
])('production rejects a token that %s', async (_, options) => {
  expect(await identity.verifyIdToken(idToken(options))).toBeNull();
});

test('production rejects a custom token, and text that is no token', async () => {
  const customToken = await identity.mintCustomToken({ authId: 'rider', tokenGeneration: 2 });
  expect(claimsOf(customToken)).toMatchObject({ uid: 'rider', claims: { tokenGeneration: 2 } });
  const header = encode({ alg: 'none', typ: 'JWT' });
  for (const text of [customToken, 'nonsense', `${header}.bm8.`, `${header}.${encode(null)}.`]) {
    expect(await identity.verifyIdToken(text)).toBeNull();
  }
  expect(paths).toEqual([]);
});

test('failing to get the keys is an outage, not a bad token', async () => {
  keysStatus = 500;
  await expect(identity.verifyIdToken(idToken())).rejects.toThrow('Error fetching public keys');
});

test('production refuses to start where the SDK would accept unsigned tokens', () => {
  vi.stubEnv('FIREBASE_AUTH_EMULATOR_HOST', `127.0.0.1:${port}`);
  expect(() => createFirebaseIdentity({ projectId, access })).toThrow('unsigned');
});
