import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startMailStandIn, type MailStandIn } from '../../sandbox/mail/stand-in';
import { createClient, send } from '../support/client';
import { freshEmail } from '../support/controls';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { freshDatabase, serve } from './serve';

let directory: string;
let mail: MailStandIn;
beforeAll(async () => {
  directory = await temporaryDirectory();
  mail = await startMailStandIn({ directory });
});
afterAll(async () => {
  await mail.close();
  await removeDirectory(directory);
});

const start = async (changes = {}) =>
  serve({ DATABASE_URL: await freshDatabase(), SMTP_URL: mail.smtpUrl, ...changes });
const open = (url: string) => send('GET', url, undefined, { accept: 'text/html' });

test('it serves the app under a strict policy, and no part of the sandbox', async () => {
  const { url } = await start();
  const page = await open(`${url}/`);
  const policy = page.headers.get('content-security-policy')!.split(';');
  const fraudChecks =
    'https://*.online-metrix.net https://cdn-scripts.signifyd.com https://imgs.signifyd.com';
  expect(policy).toContain(`script-src 'self' https://*.airwallex.com ${fraudChecks}`);
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy.find((rule) => rule.startsWith('connect-src'))).toContain('securetoken.google');
  expect(page.headers.get('strict-transport-security')).toContain('max-age=');
  expect(page.headers.get('cache-control')).toBe('no-cache');

  const reloaded = await open(`${url}/history/some-session?from=mail`);
  expect(reloaded.body).toEqual(page.body);
  expect(reloaded.headers.get('content-security-policy')).toBe(policy.join(';'));
  expect((await fetch(`${url}/sw.js`)).headers.get('cache-control')).toBe('no-cache');

  const scriptUrl = url + /src="(\/assets\/[^"]+\.js)"/.exec(page.body.toString())![1];
  const script = await send('GET', scriptUrl, undefined, { 'accept-encoding': 'br, gzip' });
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('content-type')).toContain('javascript');

  for (const path of ['/sandbox/', '/sandbox/info', '/sandbox/modules/camera.js', '/api/v1/none']) {
    expect((await open(url + path)).body.code, path).toBe('not_found');
  }
  expect((await createClient(url).get('/config')).body.modules).toEqual({});
});

test('it e-mails a code, signs a custom token, and refuses an unsigned ID token', async () => {
  const { url } = await start();
  const email = freshEmail();
  await createClient(url).post('/auth/code', { email });
  const [code] = /\d{6}/.exec(mail.list(email)[0]!.text)!;
  const { customToken } = (await createClient(url).post('/auth/verify', { email, code })).body;
  const [header, { uid, claims }] = customToken
    .split('.', 2)
    .map((part: string) => JSON.parse(Buffer.from(part, 'base64url').toString()));
  expect(header.alg).toBe('RS256');

  const iat = Math.floor(Date.now() / 1000);
  const aud = 'demo-production';
  const iss = `https://securetoken.google.com/${aud}`;
  const unsigned = [{ alg: 'none' }, { ...claims, sub: uid, aud, iss, iat, exp: iat + 3600 }]
    .map((part) => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`)
    .join('');
  expect((await createClient(url, unsigned).get('/home')).status).toBe(401);
});

test.each([
  ['the named proxy', '127.0.0.1', 400],
  ['anyone else', '10.0.0.1', 429],
])('a client’s address is taken from %s only if trusted', async (_who, TRUSTED_PROXIES, status) => {
  const { url } = await start({ TRUSTED_PROXIES });
  const email = freshEmail();
  await createClient(url).post('/auth/code', { email });
  const code = mail.list(email)[0]!.text.includes('000000') ? '111111' : '000000';
  const guess = (from: string) =>
    send('POST', `${url}/api/v1/auth/verify`, { email, code }, { 'x-forwarded-for': from });
  for (let tries = 0; tries < 5; tries++) await guess('192.0.2.1');
  expect((await guess('192.0.2.1')).status).toBe(429);
  expect((await guess('192.0.2.2')).status).toBe(status);
});

test('metrics are on their own port alone', async () => {
  const { url, metricsUrl } = await start({ METRICS_PORT: '0' });
  await createClient(url).get('/home');
  const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();
  expect(metrics).toContain('ppuv_oldest_unsettled_charge_age_seconds 0\n');
  expect(metrics).toContain('_count{method="GET",route="/api/v1/home",status="401"} 1\n');
  expect((await fetch(`${url}/metrics`)).status).toBe(404);
});

test('on SIGTERM it turns unready, finishes the request under way, and exits cleanly', async () => {
  const server = await start({ DRAIN_SECONDS: '2' });
  const statusOf = (path: string) =>
    fetch(server.url + path).then(
      ({ status }) => status,
      () => 'closed',
    );
  const slow = request(`${server.url}/api/v1/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  slow.write('{"email":');
  expect(await statusOf('/readyz')).toBe(200);

  const exited = server.stop('SIGTERM');
  await expect.poll(() => statusOf('/readyz')).toBe(503);
  expect(await statusOf('/api/v1/config')).toBe(200);
  await expect.poll(() => statusOf('/healthz'), { timeout: 10_000 }).toBe('closed');

  const [reply] = (await once(slow.end(`"${freshEmail()}"}`), 'response')) as [IncomingMessage];
  expect(reply.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
});
