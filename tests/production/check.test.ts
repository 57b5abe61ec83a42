import { randomBytes, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { checkServices, findingLines } from '../../cli/check/check';
import { openDatabase } from '../../server/db/open';
import { createLog } from '../../server/log';
import { listenOnLoopback } from '../contract/program';
import { createPostgresDatabase, query } from '../support/database';
import { startWorld } from '../support/world';
import { command, freshDatabase } from './serve';

const world = await startWorld();
await world.rider();

/** A bucket that holds files, and refuses as S3 does whatever `denied` names. */
const files = new Map<string, Buffer>();
let denied = ['unsigned'];
const bucket = createServer(async (request, response) => {
  const { method, url, headers } = request;
  const body = await buffer(request);
  const isMissing = method === 'GET' && !files.has(url);
  const asks = [method, !headers.authorization && 'unsigned', isMissing && 'list'];
  if (asks.some((ask) => denied.includes(ask))) return response.writeHead(403).end();
  if (!url.startsWith('/photos/')) return response.writeHead(404).end('NoSuchBucket');
  if (isMissing) return response.writeHead(404).end('NoSuchKey');
  if (method === 'PUT') files.set(url, body);
  if (method === 'DELETE') files.delete(url);
  response.end(method === 'GET' ? files.get(url) : '');
});
const bucketHost = `127.0.0.1:${await listenOnLoopback(bucket)}`;
/** Something that listens, and hangs up on every caller. */
const broken = createServer().on('connection', (socket) => socket.destroy());
const brokenHost = `127.0.0.1:${await listenOnLoopback(broken)}`;

const photos = {
  bucketUrl: `http://${bucketHost}/photos`,
  region: 'us-east-1',
  accessKeyId: 'photos',
  secretAccessKey: 'secret',
};
const healthy = { ...world.ctx.config, photos };
const { airwallex, firebase, mail } = healthy;

afterEach(async () => {
  denied = ['unsigned'];
  await world.faults({});
});
afterAll(async () => {
  bucket.close();
  broken.close();
  await world.close();
});

/** What the command prints about the services that fail. */
async function failures(changes = {}): Promise<string> {
  const findings = await checkServices({ ...healthy, ...changes });
  return findings
    .filter(({ ok }) => !ok)
    .map((finding) => findingLines(finding).join(' ').replace(/\s+/g, ' '))
    .join('\n');
}

function databaseWith(change: (url: URL) => unknown) {
  const url = new URL(healthy.database.url);
  change(url);
  return { database: { url: url.href } };
}

test('healthy services pass, and are left with one e-mail and nothing else', async () => {
  const findings = await checkServices(healthy, 'operator@example.com');
  expect(findings.map(({ service, ok }) => [service, ok])).toEqual(
    ['Database', 'Bucket', 'Mail', 'Firebase', 'Airwallex'].map((service) => [service, true]),
  );
  expect(await world.mail('operator@example.com')).toHaveLength(1);
  expect(await world.payments()).toEqual([]);
  expect(files.size).toBe(0);
});

test('an empty database passes, and stays empty', async () => {
  const url = await freshDatabase();
  expect(await failures({ database: { url } })).toBe('');
  expect(await query(url, `select to_regclass('users') as users`)).toEqual([{ users: null }]);
});

test.each([
  ['Database', 'is away', databaseWith((url) => (url.host = brokenHost)), 'host, port'],
  ['Database', 'is misnamed', databaseWith((url) => (url.pathname = 'none')), 'Create that'],
  ['Database', 'has no such user', databaseWith((url) => (url.username = 'none')), 'the user'],
  ['Database', 'is a sandbox’s', { mode: 'production' }, 'sandbox database'],
  ['Database', 'needs a lost key', { dataKeys: [randomBytes(32)] }, 'Add that key to DATA_KEYS'],
  [
    'Bucket',
    'is away',
    { photos: { ...photos, bucketUrl: `http://${brokenHost}/photos` } },
    'is up',
  ],
  [
    'Bucket',
    'is misnamed',
    { photos: { ...photos, bucketUrl: `http://${bucketHost}/none` } },
    'Create',
  ],
  ['Mail', 'is away', { mail: { ...mail, smtpUrl: `smtp://${brokenHost}` } }, 'SMTP_URL'],
  [
    'Firebase',
    'is away',
    { firebase: { ...firebase, access: { emulatorHost: brokenHost } } },
    'googleapis',
  ],
  [
    'Firebase',
    'has no such project',
    { firebase: { ...firebase, projectId: 'demo-none' } },
    'FIREBASE_PROJECT_ID',
  ],
  [
    'Airwallex',
    'refuses the key',
    { airwallex: { ...airwallex, apiKey: 'wrong' } },
    'AIRWALLEX_API_KEY',
  ],
  [
    'Airwallex',
    'is away',
    { airwallex: { ...airwallex, url: `http://${brokenHost}` } },
    brokenHost,
  ],
])('%s alone fails when it %s', async (service, _how, changes, mend) => {
  const said = await failures(changes);
  expect(said).toMatch(new RegExp(`^FAILED ${service} [^\\n]+$`));
  expect(said).toContain(mend);
});

test('a database that takes no writes, or no new tables, fails', async () => {
  const { url, drop } = await createPostgresDatabase();
  const [role, name] = [`test_${randomUUID().slice(0, 8)}`, new URL(url).pathname.slice(1)];
  await query(url, `create role ${role} login password 'reader'`);
  onTestFinished(() => drop().finally(() => query(healthy.database.url, `drop role ${role}`)));
  const asReader = Object.assign(new URL(url), { username: role, password: 'reader' }).href;
  expect(await failures({ database: { url: asReader } })).toContain('may not create tables');
  await query(url, `alter database ${name} set default_transaction_read_only = on`);
  expect(await failures({ database: { url } })).toContain('primary');
});

test.each([
  [['unsigned', 'PUT'], 's3:PutObject'],
  [['unsigned', 'GET'], 's3:GetObject'],
  [['unsigned', 'DELETE'], 's3:DeleteObject'],
  [['unsigned', 'list'], 's3:ListBucket'],
  [[], 'Anyone can read'],
])('a bucket that denies %j is reported with %j', async (denials, words) => {
  denied = denials;
  expect(await failures()).toMatch(new RegExp(`^FAILED Bucket .*${words}.*$`));
});

test('an API key that Firebase refuses is named', async () => {
  const message = 'API key not valid. Please pass a valid API key.';
  const google = createServer(({ url }, response) => {
    const isKeyed = url.includes('?key=');
    response.writeHead(isKeyed ? 400 : 200, { 'content-type': 'application/json' });
    response.end(JSON.stringify(isKeyed ? { error: { code: 400, message } } : {}));
  });
  onTestFinished(() => void google.close());
  const access = { emulatorHost: `127.0.0.1:${await listenOnLoopback(google)}` };
  expect(await failures({ firebase: { ...firebase, access } })).toMatch(
    /^FAILED Firebase API key not valid.*FIREBASE_API_KEY.*$/,
  );
});

test('a relay that turns the sender away is quoted', async () => {
  await world.faults({ mailDown: true });
  expect(await failures()).toMatch(/^FAILED Mail .*451 4\.3\.2.*$/);
});

test('the command names wrong settings before it tries anything', async () => {
  const run = command(['check'], { SMTP_URL: 'mail.example.com', MIN_APP_VERSION: '999.0.0' });
  expect(await run.exited).toBe(1);
  expect(run.output().match(/(?<=^ {2})\w+/gm)).toEqual(['SMTP_URL', 'MIN_APP_VERSION']);
});

test('a database that a newer release has migrated is reported', async () => {
  const url = await freshDatabase();
  await (
    await openDatabase({ database: { url }, mode: healthy.mode }, createLog('silent'))
  ).close();
  await query(
    url,
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9e12)`,
  );
  expect(await failures({ database: { url } })).toMatch(/^FAILED Database A newer release/);
});
