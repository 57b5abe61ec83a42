import fs from 'node:fs/promises';
import { request } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { jpeg } from '../../tests/support/photos';
import { storedPhotos } from '../../tests/support/stored-photos';
import { form, submitVehicle } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { counters } from '../db/schema/sign-in';
import { UPLOADS_PER_RIDER } from './upload';

const realOpen = fs.open;
const open = vi.fn(realOpen);
function openFilesWith(opener) {
  fs.open = opener;
  syncBuiltinESMExports();
}
openFilesWith(open);
afterAll(() => openFilesWith(realOpen));

const world = await startWorld();
afterAll(() => world.close());
const rider = await world.signIn();
const photo = await jpeg();
const NOTHING = { rows: [], files: [] };

async function spooledFiles() {
  const { calls, results } = open.mock;
  const spooled = results.filter((_, n) => String(calls[n][0]).includes('upload-'));
  return Promise.all(spooled.map(({ value }) => value));
}

afterEach(async () => {
  vi.restoreAllMocks();
  await expect.poll(async () => (await spooledFiles()).filter(({ fd }) => fd !== -1)).toEqual([]);
  expect(await storedPhotos(world)).toEqual(NOTHING);
  expect(world.logs.join()).not.toContain('A request failed');
});

const headers = (type) => ({ authorization: `Bearer ${rider.token}`, 'content-type': type });
const MULTIPART = 'multipart/form-data; boundary=b';
const photoPart = Buffer.concat([
  Buffer.from(
    '--b\r\ncontent-disposition: form-data; name="registrationPhoto"; filename="a"\r\n\r\n',
  ),
  photo,
]);

test.each([
  ['a second photo', 'registrationPhoto', new Blob([photo])],
  ['a second value', 'make', 'Norton'],
  ['an unknown file', 'selfie', new Blob([photo])],
  ['a file for a value', 'model', new Blob([photo])],
])('%s is refused by name', async (_, field, value) => {
  const body = form({ make: 'Ducati' }, { registrationPhoto: photo });
  body.append(field, value);
  const reply = await rider.post('/vehicles', body);
  expect(reply).toMatchObject({ status: 422, body: { errors: [{ field }] } });
});

test('a value in place of a photo is refused by name', async () => {
  const { body } = await submitVehicle(rider, { registrationPhoto: 'photo.jpg' });
  expect(body.errors).toMatchObject([{ field: 'registrationPhoto' }]);
});

test.each([
  ['JSON', 'application/json', '{}', 415],
  ['no boundary', 'multipart/form-data', photoPart, 400],
  ['a part that never ends', MULTIPART, photoPart, 400],
  ['a header that never ends', MULTIPART, '--b\r\ncontent-dispo', 400],
  ['no parts', MULTIPART, 'nonsense', 400],
  ['no bytes', MULTIPART, '', 415],
  ['a nameless part', MULTIPART, '--b\r\ncontent-disposition: form-data\r\n\r\n1\r\n--b--', 422],
])('a body with %s is refused', async (_, type, body, status) => {
  const options = { method: 'POST', headers: headers(type), body };
  expect((await fetch(`${world.url}/api/v1/vehicles`, options)).status).toBe(status);
});

test('an upload that is cut off leaves nothing', async () => {
  const before = (await spooledFiles()).length;
  const upload = request(`${world.url}/api/v1/vehicles`, {
    method: 'POST',
    headers: headers(MULTIPART),
  });
  upload.on('error', () => undefined).write(photoPart);
  await expect.poll(async () => (await spooledFiles()).length).toBe(before + 1);
  upload.destroy();
});

test.each([
  ['a photo that fits in memory does not need it', true, 422],
  ['one that does not is told to try again', false, 503],
])('when the temporary directory is full, %s', async (_, statesLength, status) => {
  const full = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' });
  open.mockImplementation(async (...args) =>
    Object.assign(await realOpen(...args), { appendFile: () => Promise.reject(full) }),
  );
  onTestFinished(() => open.mockImplementation(realOpen));
  const whole = new Blob([photoPart, '\r\n--b--']);
  const body = statesLength ? whole : whole.stream();
  const options = { method: 'POST', headers: headers(MULTIPART), body, duplex: 'half' };
  expect((await fetch(`${world.url}/api/v1/vehicles`, options)).status).toBe(status);
  expect(world.logs.join().includes('ENOSPC')).toBe(!statesLength);
});

test('a photo store that fails is a 503, and a write that lands late is swept away', async () => {
  const { photoStore } = world.ctx;
  const put = vi.spyOn(photoStore, 'put').mockRejectedValueOnce(new Error('Timed out'));
  expect((await submitVehicle(rider)).status).toBe(503);
  expect((await rider.get('/vehicles')).body.items).toEqual([]);

  await world.advance(60);
  const [id, bytes] = put.mock.calls[0];
  await photoStore.put(id, bytes);
  expect(await storedPhotos(world)).toEqual({ rows: [id], files: [id] });
  expect((await rider.get(`/photos/${id}`)).status).toBe(404);
  await world.advance(3600);
});

test('a photo that the sweep took is never attached to a vehicle', async () => {
  const { photoStore } = world.ctx;
  const { put } = photoStore;
  vi.spyOn(photoStore, 'put').mockImplementation(async (...args) => {
    await put(...args);
    await world.advance(7200);
  });
  expect((await submitVehicle(rider)).status).toBe(503);
  expect((await rider.get('/vehicles')).body.items).toEqual([]);
});

test('uploads are limited for each rider, until the window has passed', async () => {
  const upload = (client) => client.post('/vehicles', form({ make: 'Ducati' }));
  const other = await world.signIn();
  await upload(rider);
  await world.ctx.db.update(counters).set({ count: UPLOADS_PER_RIDER.max - 1 });
  expect((await upload(rider)).status).toBe(422);
  const limited = await upload(rider);
  expect(limited).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect((await upload(other)).status).toBe(422);
  await world.advance(Number(limited.headers.get('retry-after')));
  expect((await upload(rider)).status).toBe(422);
});
