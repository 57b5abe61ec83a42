import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld, type World } from '../../tests/support/world';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const TERMS = { version: 'v7', text: 'One.\n\nTwo.', covered: ['Theft'], notCovered: ['Racing'] };
const configure = (changes) => world.insurer.patch('/insurer/config', changes);
const current = async () => (await world.insurer.get('/insurer/config')).body;

test('the sandbox starts with USD, UTC, 15000.00, a week’s wait and no purge', async () => {
  const defaults = { currency: 'USD', timeZone: 'UTC', threshold: '15000.00' };
  expect(await current()).toMatchObject({ ...defaults, deletionWaitDays: 7, retentionDays: null });
  expect((await configure({})).body).toEqual(await current());
});

test('a change reaches riders, leaves the other settings alone and is audited', async () => {
  const before = await current();
  const changes = { name: 'Test Mutual', claimsPhone: '+44 20 7946 0123', timeZone: 'Asia/Tokyo' };
  expect((await configure({ ...changes, retentionDays: 3650 })).body).toEqual({
    ...before,
    ...changes,
    retentionDays: 3650,
  });
  expect((await (await world.rider()).get('/home')).body.insurer).toMatchObject(changes);
  expect((await world.insurer.get('/insurer/audit')).body.items[0]).toMatchObject({
    action: 'config.changed',
    detail: { changed: 'claimsPhone,name,retentionDays,timeZone', retentionDays: 3650 },
  });
  expect((await configure({ retentionDays: null })).body.retentionDays).toBeNull();
});

test('the tax, the legal text and a pause are read as typed, audited, and cleared by null', async () => {
  const before = await current();
  await configure({
    tax: { name: ' IPT ', percent: '12,5 %' },
    legalText: 'One.\r\nTwo.\n',
    pause: { reason: 'A storm' },
  });
  expect((await world.anonymous.get('/help')).body).toMatchObject({
    tax: { name: 'IPT', percent: '12.5' },
    legalText: 'One.\nTwo.',
    pause: { reason: 'A storm', renewals: false },
  });
  expect((await world.insurer.get('/insurer/audit')).body.items[0].detail).toMatchObject({
    taxPercent: '12.5',
    paused: 'starts',
  });
  expect((await configure({ tax: null, legalText: null, pause: null })).body).toEqual(before);
});

test('a new currency needs a threshold, which is read in that currency', async () => {
  expect((await configure({ currency: 'JPY' })).body.errors[0].field).toBe('threshold');
  const yen = { currency: 'JPY', threshold: '2000000' };
  expect((await configure(yen)).body).toMatchObject(yen);
  expect((await configure({ threshold: '10.50' })).status).toBe(422);
  await configure({ currency: 'USD', threshold: '15000.00' });
});

test('published terms never change, and old versions stay readable', async () => {
  expect((await configure({ terms: TERMS })).body).toMatchObject({
    termsVersion: 'v7',
    terms: TERMS,
  });
  expect((await configure({ terms: TERMS })).status).toBe(200);
  for (const change of [{ text: 'Other.' }, { covered: ['Fire'] }, { notCovered: [] }]) {
    const reply = await configure({ terms: { ...TERMS, ...change } });
    expect([reply.status, reply.body.code]).toEqual([409, 'terms_published']);
  }
  await configure({ terms: { ...TERMS, version: 'v8', text: 'Other.' } });
  expect((await current()).termsVersion).toBe('v8');
  expect((await world.anonymous.get('/terms/v7')).body).toEqual(TERMS);
});

test('bad settings are named, and nothing sent with them is saved', async () => {
  const before = await current();
  const cases = [
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['timeZone', { timeZone: '+01:00' }],
    ['currency', { currency: 'ABC', threshold: '1.00' }],
    ['threshold', { threshold: '15.000' }],
    ['claimsPhone', { claimsPhone: 'javascript:1' }],
    ['deletionWaitDays', { deletionWaitDays: 0 }],
    ['retentionDays', { retentionDays: 1e12 }],
    ['terms.version', { terms: { ...TERMS, version: '../x' } }],
    ['terms.text', { terms: { ...TERMS, text: 'nul\u0000' } }],
    ['terms.covered', { terms: { ...TERMS, covered: [] } }],
    ['tax.percent', { tax: { name: 'IPT', percent: 12 } }],
    ['tax.percent', { tax: { name: 'IPT', percent: '100.01' } }],
    ['tax.percent', { tax: { name: 'IPT', percent: '-1' } }],
    ['tax.name', { tax: { percent: '12' } }],
    ['pause.reason', { pause: { reason: ' ' } }],
    ['pause', { pause: { reason: 'A storm', renewal: true } }],
    ['legalText', { legalText: 'x'.repeat(2001) }],
    ['body', { treshold: '1.00' }],
  ] as const;
  for (const [field, change] of cases) {
    const { status, body } = await configure({
      name: 'Never',
      terms: { ...TERMS, version: 'never' },
      ...change,
    });
    expect([change, status, body.errors?.[0].field]).toEqual([change, 422, field]);
  }
  expect((await configure({ treshold: '1.00' })).body.detail).toContain('treshold');
  expect(await current()).toEqual(before);
  expect((await world.anonymous.get('/terms/never')).status).toBe(404);
});

test('help is public before sign-in, and takes only contacts that can be tapped', async () => {
  const help = {
    supportPhone: '+44 20 7946 0123',
    supportEmail: 'help@example.com',
    accidentSteps: ['Stop <here>', 'Call us'],
    privacyNoticeUrl: 'https://example.com/privacy',
  };
  await world.insurer.patch('/insurer/config', help);
  for (const [field, value] of [
    ['supportPhone', 'call us'],
    ['supportEmail', 'help@example.com?bcc=other@example.com'],
    ['accidentSteps', 'Stop'],
    ['privacyNoticeUrl', 'javascript:void(0)'],
    ['privacyNoticeUrl', 'http://example.com/privacy'],
  ]) {
    const { body } = await world.insurer.patch('/insurer/config', { [field]: value });
    expect([value, body.errors?.[0].field]).toEqual([value, field]);
  }
  expect((await world.anonymous.get('/help')).body).toMatchObject(help);
});
