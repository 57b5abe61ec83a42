import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { firebaseStandIn } from '../../sandbox/firebase/stand-in';
import { claimsOf, unsignedToken } from '../../sandbox/firebase/tokens';
import { HOUR_MS, SECOND_MS } from '../../src/lib/domain/time';
import { createSignIn } from '../../src/lib/platform/sign-in';

const projectId = 'demo-sign-in';
const directory = mkdtempSync(join(tmpdir(), 'sign-in-'));
const firebase = Fastify({ forceCloseConnections: true });
let serverUrl: string;

let requests: string[];
let outage: { status: number; body: string | object } | undefined;
let held: (() => void)[] | undefined;

beforeAll(async () => {
  firebase.addHook('onRequest', async (request, reply) => {
    requests.push(request.url);
    if (held) await new Promise<void>((release) => held!.push(release));
    if (outage) return reply.code(outage.status).send(outage.body);
  });
  firebaseStandIn(firebase, { projectId, directory });
  serverUrl = await firebase.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(() => void ([requests, outage, held] = [[], undefined, undefined]));
afterEach(() => void vi.useRealTimers());
afterAll(async () => {
  await firebase.close();
  rmSync(directory, { recursive: true });
});

const customToken = (uid: string) =>
  unsignedToken({
    uid,
    aud: 'https://identitytoolkit.googleapis.com/google.identity.identitytoolkit.v1.IdentityToolkit',
    exp: Date.now() / 1000 + 3600,
  });

/** A signed-in phone. Each `launch` has only what the last one stored. */
async function signedInPhone() {
  const uid = crypto.randomUUID();
  const stored = new Map<string, string>();
  const store = {
    get: async (key: string) => stored.get(key) ?? null,
    set: vi.fn(async (key: string, value: string) => void stored.set(key, value)),
    remove: async (key: string) => void stored.delete(key),
    keys: async () => [...stored.keys()],
  };
  const loadConfig = vi.fn(async () => ({
    firebase: { apiKey: 'key', projectId, emulatorUrl: '/' },
    airwallexEnvironment: 'demo' as const,
    modules: {},
  }));
  const launch = () => createSignIn({ store, loadConfig, serverUrl });
  await launch().signIn(customToken(uid));
  requests = [];
  loadConfig.mockClear();
  return { uid, stored, store, loadConfig, launch };
}

function passAnHour() {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  vi.setSystemTime(Date.now() + HOUR_MS);
}

/** Starts a refresh that Firebase answers only once `answer` is called. */
async function slowRefresh(signIn: ReturnType<typeof createSignIn>) {
  const waiting: (() => void)[] = (held = []);
  const token = signIn.idToken(true).catch((error) => error.code);
  await vi.waitUntil(() => waiting.length === 1);
  held = undefined;
  return { token, answer: waiting[0]! };
}

test('a fresh token survives a restart, and is used without Firebase or the network', async () => {
  const { uid, launch, loadConfig } = await signedInPhone();
  const signIn = launch();
  expect(await signIn.restore()).toBe(true);
  expect(claimsOf(await signIn.idToken(false)).sub).toBe(uid);
  expect(requests).toEqual([]);
  expect(loadConfig).not.toHaveBeenCalled();
});

test('an expired token is refreshed by one request for all callers, and stored', async () => {
  const { launch } = await signedInPhone();
  const signIn = launch();
  const expired = await signIn.idToken(false);
  passAnHour();
  const tokens = await Promise.all([false, false, true].map((force) => signIn.idToken(force)));

  expect(new Set([...tokens, await launch().idToken(false)]).size).toBe(1);
  expect(claimsOf(tokens[0]).exp).toBeGreaterThan(claimsOf(expired).exp as number);
  expect(requests).toEqual(['/securetoken.googleapis.com/v1/token?key=key']);
});

test.each([
  ['a 503', 503, { error: { code: 503, message: 'UNAVAILABLE' } }],
  ['a spent quota', 429, { error: { code: 429, message: 'QUOTA_EXCEEDED' } }],
  ['a wrong API key', 400, { error: { code: 400, message: 'API key not valid.' } }],
  ['a captive portal', 200, '<html>Accept our terms</html>'],
  ['a proxy that answers for it', 200, { status: 'ok' }],
])('%s signs nobody out, and the next attempt recovers', async (_name, status, body) => {
  const { uid, stored, launch } = await signedInPhone();
  const before = new Map(stored);
  const signIn = launch();
  outage = { status, body };
  await expect(signIn.idToken(true)).rejects.toMatchObject({ code: 'offline' });
  expect(stored).toEqual(before);

  outage = undefined;
  expect(claimsOf(await signIn.idToken(true)).sub).toBe(uid);
});

test('a request that hangs is given up in seconds, and does not hold up the next', async () => {
  const { uid, launch } = await signedInPhone();
  const signIn = launch();
  passAnHour();
  const { token } = await slowRefresh(signIn);
  await vi.advanceTimersByTimeAsync(6 * SECOND_MS);
  expect(await token).toBe('offline');
  expect(claimsOf(await signIn.idToken(false)).sub).toBe(uid);
});

test('an answer that comes too late for its caller serves the next one', async () => {
  const { launch, store } = await signedInPhone();
  const signIn = launch();
  passAnHour();
  const { token, answer } = await slowRefresh(signIn);
  await vi.advanceTimersByTimeAsync(6 * SECOND_MS);
  expect(await token).toBe('offline');
  answer();
  await vi.waitUntil(() => store.set.mock.calls.length === 2);

  expect(await signIn.idToken(false)).not.toBeNull();
  expect(requests).toHaveLength(1);
});

test.each([
  ['revoked', 'accounts:update', { validSince: 4e9 }],
  ['deleted', 'accounts:delete', {}],
])('a %s user gets no token, and is forgotten', async (_name, call, changes) => {
  const { uid, stored, launch } = await signedInPhone();
  const url = `/identitytoolkit.googleapis.com/v1/projects/${projectId}/${call}`;
  await firebase.inject({ method: 'POST', url, payload: { localId: uid, ...changes } });
  expect(await launch().idToken(true)).toBeNull();
  expect(stored.size).toBe(0);
});

test.each(['this', 'another'])(
  'a refresh that lands after a sign-out in %s tab stores nothing',
  async (tab) => {
    const { stored, launch } = await signedInPhone();
    const signIn = launch();
    const { token, answer } = await slowRefresh(signIn);
    await (tab === 'this' ? signIn : launch()).signOut();
    answer();
    await token;
    expect(stored.size).toBe(0);
    expect(await signIn.idToken(false)).toBeNull();
  },
);

test('a refresh that lands after the next rider signs in neither replaces nor borrows them', async () => {
  const { launch } = await signedInPhone();
  const signIn = launch();
  const { token, answer } = await slowRefresh(signIn);
  await signIn.signOut();
  await signIn.signIn(customToken('next'));
  answer();
  expect(await token).toBeNull();
  expect(claimsOf(await launch().idToken(false)).sub).toBe('next');
});

test('signing in says why it failed, and leaves nobody signed in', async () => {
  const { store, launch } = await signedInPhone();
  const signIn = launch();
  outage = { status: 503, body: '' };
  await signIn.signOut();
  await expect(signIn.signIn(customToken('a'))).rejects.toMatchObject({ code: 'offline' });

  outage = undefined;
  store.set.mockRejectedValueOnce(new Error('Disk full'));
  await expect(signIn.signIn(customToken('a'))).rejects.toMatchObject({ code: 'storage_failed' });
  expect(await signIn.restore()).toBe(false);
});

test.each(['', '{', 'null', '{}'])('a stored user of %j counts as signed out', async (text) => {
  const { stored, launch } = await signedInPhone();
  for (const key of stored.keys()) stored.set(key, text);
  expect(await launch().restore()).toBe(false);
});
