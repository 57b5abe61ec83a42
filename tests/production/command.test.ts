import { expect, onTestFinished, test } from 'vitest';
import { createClient, succeeded } from '../support/client';
import { runSandbox, type Run } from '../support/command';
import { query } from '../support/database';
import { PRODUCTION_ENVIRONMENT, randomKey } from '../support/production-environment';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { command, freshDatabase, serve } from './serve';

const ending = async (run: Run) => [await run.exited, run.output().trim()];

async function json(args: string[], env: Record<string, string>) {
  const run = command([...args, '--json'], env);
  expect(await run.exited, run.output()).toBe(0);
  return JSON.parse(run.output());
}

test('serve names every wrong setting and starts nothing', async () => {
  const run = command(['serve'], {
    DATABASE_URL: undefined,
    PUBLIC_URL: 'http://cover.example.com',
    FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9',
    TRUSTED_PROXIES: undefined,
  });
  expect(await run.exited).toBe(1);
  expect(run.output().match(/(?<=^ {2})\w+/gm)).toEqual([
    'PUBLIC_URL',
    'DATABASE_URL',
    'FIREBASE_AUTH_EMULATOR_HOST',
    'TLS_CERT_FILE',
  ]);
});

test('serve says in one line that the database is away', async () => {
  expect(await ending(command(['serve'], {}))).toEqual([1, 'connect ECONNREFUSED 127.0.0.1:9']);
});

test('serve and sandbox refuse each other’s databases', async () => {
  const DATA_DIR = await temporaryDirectory();
  onTestFinished(() => removeDirectory(DATA_DIR));
  const [live, play] = [await freshDatabase(), await freshDatabase()];
  await (await serve({ DATABASE_URL: live })).stop();
  await (await runSandbox({ DATA_DIR, DATABASE_URL: play })).stop();

  expect(await ending(command(['serve'], { DATABASE_URL: play }))).toEqual([
    1,
    'This is a sandbox database, so it cannot be used for production.',
  ]);
  expect(await ending(command(['sandbox'], { DATA_DIR, DATABASE_URL: live }))).toEqual([
    1,
    'This is a production database, so it cannot be used for sandbox.',
  ]);
});

test('four instances can meet an empty database at once', async () => {
  const DATABASE_URL = await freshDatabase();
  const servers = await Promise.all(Array.from({ length: 4 }, () => serve({ DATABASE_URL })));
  for (const { url } of servers) expect((await fetch(`${url}/readyz`)).status).toBe(200);
  expect(await query(DATABASE_URL, 'select mode from installation')).toEqual([
    { mode: 'production' },
  ]);
});

test('an insurer key works from its creation until it is revoked', async () => {
  const env = { DATABASE_URL: await freshDatabase() };
  const { id, key } = await json(['keys', 'create', 'Claims desk'], env);
  const insurer = createClient((await serve(env)).url, key);
  expect((await insurer.get('/insurer/config')).status).toBe(200);

  await json(['keys', 'revoke', id], env);

  expect((await insurer.get('/insurer/config')).status).toBe(401);
  expect((await json(['keys', 'list'], env)).items).toEqual([
    {
      id,
      name: 'Claims desk',
      scopes: ['read', 'underwrite', 'administer'],
      createdAt: expect.any(String),
      revokedAt: expect.any(String),
    },
  ]);
  expect(await command(['keys', 'revoke', id], env).exited).toBe(1);
});

test('a review code is shown once, signs in as printed, and is revoked', async () => {
  const env = { DATABASE_URL: await freshDatabase() };
  const app = createClient((await serve(env)).url);
  const email = 'review@example.com';
  await query(
    env.DATABASE_URL,
    `insert into users (email, auth_id, created_at) values ('${email}', 'review', now())`,
  );
  const { code } = await json(['review-code', 'create', 'Review@example.com'], env);
  expect(code).toMatch(/^(\d{4} ){5}\d{4}$/);
  await succeeded(app.post('/auth/verify', { email, code }));
  expect(await json(['review-code', 'status'], env)).toMatchObject({ account: { email } });
  expect(await json(['review-code', 'revoke'], env)).toEqual({ revoked: true });
  expect((await app.post('/auth/verify', { email, code })).status).toBe(400);
});

test('after resealing, the old data key is no longer needed', async () => {
  const DATABASE_URL = await freshDatabase();
  const { key } = await json(['keys', 'create', 'Rotation'], { DATABASE_URL });
  const insurer = createClient((await serve({ DATABASE_URL })).url, key);
  await succeeded(insurer.put('/insurer/webhook', { url: 'https://insurer.example/events' }));

  const newKey = randomKey();
  const reseal = ['data-keys', 'reseal'];
  const newAlone = { DATABASE_URL, DATA_KEYS: newKey };
  expect(await ending(command(reseal, newAlone))).toEqual([1, expect.stringMatching(/^Data key/)]);
  const both = { DATABASE_URL, DATA_KEYS: `${newKey},${PRODUCTION_ENVIRONMENT.DATA_KEYS}` };
  expect(await json(reseal, both)).toEqual({ profiles: 0, webhookSecrets: 1 });
  expect(await json(reseal, newAlone)).toEqual({ profiles: 0, webhookSecrets: 0 });
});
