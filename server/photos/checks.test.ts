import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { PHOTO_MAX_BYTES } from '../../src/lib/domain/photo';
import { succeeded } from '../../tests/support/client';
import { jpeg, plainScene, withSegment } from '../../tests/support/photos';
import { storedPhotos } from '../../tests/support/stored-photos';
import { activate, approvedVehicle, end, submitVehicle } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';

const world = await startWorld();
afterAll(() => world.close());
const rider = await world.rider();
const vehicle = await approvedVehicle(world, rider);

const noise = { type: 'gaussian', mean: 128, sigma: 20 };
const onlyNoise = await sharp({ create: { width: 1280, height: 720, channels: 3, noise } })
  .png({ compressionLevel: 0 })
  .toBuffer();
const oneColour = (background, height = 720) =>
  sharp({ create: { width: 1280, height, channels: 3, background } });
const grain = await plainScene(1280, 720)
  .composite([{ input: onlyNoise, blend: 'hard-light' }])
  .removeAlpha()
  .png({ compressionLevel: 0 })
  .toBuffer();
const whole = await sharp(grain).jpeg().toBuffer();
const progressive = await sharp(grain).jpeg({ progressive: true }).toBuffer();
const END_MARKER = Buffer.from([0xff, 0xd9]);
const cut = (bytes, missing) => Buffer.concat([bytes.subarray(0, -missing), END_MARKER]);
const paddedTo = (size, bytes) => Buffer.concat([bytes], size);
const pixelsOf = (bytes) => sharp(bytes).raw().toBuffer();

/** As some Samsung phones write it: the scan's header gives 0 for its last spectral index. */
function fromSamsung(bytes) {
  const copy = Buffer.from(bytes);
  const scan = copy.lastIndexOf(Buffer.from([0xff, 0xda]));
  copy[scan + copy.readUInt16BE(scan + 2)] = 0;
  return copy;
}

/** Takes a trip with this as its front photo, and resolves to the photo as it was stored. */
async function stored(photoFront) {
  const session = await succeeded(activate(rider, vehicle, { photoFront }));
  await end(rider, session.id);
  return succeeded(rider.get(session.photoFrontUrl));
}

test.each([
  ['text', Buffer.from('not a photo'), 422],
  ['an empty file', Buffer.alloc(0), 422],
  [
    'a PNG',
    await sharp(await jpeg())
      .png()
      .toBuffer(),
    422,
  ],
  ['only markers', Buffer.from([0xff, 0xd8, 0xff, 0xd9]), 422],
  ['half a JPEG', whole.subarray(0, whole.length / 2), 422],
  ['half a JPEG with an end marker', cut(whole, whole.length >> 1), 422],
  ['a JPEG without its last rows', cut(whole, 300), 422],
  ['a progressive JPEG cut short', cut(progressive, 300), 422],
  ['a Samsung JPEG without its last rows', cut(fromSamsung(whole), 300), 422],
  ['a black photo', await oneColour('black').jpeg().toBuffer(), 422],
  ['a white photo of an odd height', await oneColour('white', 723).jpeg().toBuffer(), 422],
  ['a blank in greys', await oneColour('grey').toColourspace('b-w').jpeg().toBuffer(), 422],
  [
    'a red photo on its side',
    await oneColour('red').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    422,
  ],
  ['nothing but noise', await sharp(onlyNoise).jpeg().toBuffer(), 422],
  ['a long side of 1279 px', await jpeg({ width: 1279, height: 1279 }), 422],
  ['over 25 megapixels', await jpeg({ width: 5001, height: 5000 }), 422],
  ['a byte over 2 MiB', paddedTo(PHOTO_MAX_BYTES + 1, whole), 413],
  ['20 MiB', paddedTo(10 * PHOTO_MAX_BYTES, whole), 413],
])('%s is refused by name and leaves nothing', async (_, photoRear, status) => {
  const before = await storedPhotos(world);
  const reply = await activate(rider, vehicle, { photoRear });
  expect(reply).toMatchObject({ status, body: { errors: [{ field: 'photoRear' }] } });
  expect(await storedPhotos(world)).toEqual(before);
});

test.each([
  ['1280 px wide', await jpeg({ width: 1280, height: 720 })],
  ['1280 px high', await jpeg({ width: 720, height: 1280 })],
  ['exactly 2 MiB', paddedTo(PHOTO_MAX_BYTES, await jpeg())],
  ['progressive', progressive],
  ['grey', await sharp(grain).toColourspace('b-w').jpeg().toBuffer()],
  ['CMYK', await sharp(grain).toColourspace('cmyk').jpeg().toBuffer()],
])('a photo that is %s is stored with the same pixels', async (_, photo) => {
  expect((await pixelsOf(await stored(photo))).equals(await pixelsOf(photo))).toBe(true);
});

test('a Samsung phone’s photo is stored mended', async () => {
  await expect(pixelsOf(fromSamsung(whole))).rejects.toThrow('Invalid SOS parameters');
  expect((await stored(fromSamsung(whole))).equals(whole)).toBe(true);
});

test.each([2, 3, 4, 5, 6, 7, 8])('one with orientation %i is turned as EXIF says', async (turn) => {
  const photo = await sharp(grain).withMetadata({ orientation: turn }).jpeg().toBuffer();
  const upright = sharp(photo).autoOrient().keepIccProfile().jpeg({ quality: 85 });
  const expected = await pixelsOf(await upright.toBuffer());
  expect((await pixelsOf(await stored(fromSamsung(photo)))).equals(expected)).toBe(true);
});

test('a photo of exactly 25 megapixels is accepted', async () => {
  const photo = await stored(await jpeg({ width: 5000, height: 5000 }));
  expect(await sharp(photo).metadata()).toMatchObject({ width: 5000, height: 5000 });
});

test('the same bytes are refused for both views, and for a later trip', async () => {
  const photo = await jpeg();
  const both = await activate(rider, vehicle, { photoFront: photo, photoRear: photo });
  expect(both).toMatchObject({ status: 422, body: { errors: [{ field: 'photoRear' }] } });
  await stored(photo);
  const before = await storedPhotos(world);
  expect((await activate(rider, vehicle, { photoRear: photo })).body.code).toBe('photo_reused');
  expect(await storedPhotos(world)).toEqual(before);
});

test.each([1, 6])('orientation %i is stored upright, in colour, without metadata', async (turn) => {
  const corner = { create: { width: 200, height: 200, channels: 3, background: 'white' } };
  let photo = await sharp(await jpeg())
    .composite([{ input: corner, gravity: 'northwest' }])
    .withMetadata({ orientation: turn })
    .withExifMerge({ IFD0: { Artist: 'SECRET' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  photo = withSegment(photo, 0xe1, 'http://ns.adobe.com/xap/1.0/\0<x>SECRET</x>');
  photo = withSegment(photo, 0xe2, 'MPF\0SECRET');
  photo = withSegment(photo, 0xed, 'Photoshop 3.0\0SECRET');
  photo = withSegment(photo, 0xfe, 'SECRET');
  photo = Buffer.concat([photo, withSegment(whole, 0xfe, 'SECRET')]);

  const kept = await stored(photo);
  expect(kept.toString('latin1')).not.toMatch(/SECRET|Exif/);
  const { width, height, icc } = await sharp(kept).metadata();
  expect(icc).toEqual((await sharp(photo).metadata()).icc);
  expect([width, height]).toEqual(turn === 6 ? [1200, 1600] : [1600, 1200]);
  const spot = { left: turn === 6 ? width - 50 : 50, top: 50, width: 1, height: 1 };
  expect(Math.min(...(await sharp(kept).extract(spot).raw().toBuffer()))).toBeGreaterThan(240);
});

test('a registration photo may be small and pale, but is checked like any other', async () => {
  const pale = await oneColour('white').resize(600).jpeg().toBuffer();
  const small = withSegment(pale, 0xfe, 'SECRET');
  const added = await succeeded(submitVehicle(rider, { registrationPhoto: small }));
  expect(String((await rider.get(added.registrationPhotoUrl)).body)).not.toContain('SECRET');
  const { body } = await submitVehicle(rider, { registrationPhoto: cut(whole, 300) });
  expect(body.errors).toMatchObject([{ field: 'registrationPhoto' }]);
});

test('only its owner and the insurer can read a photo', async () => {
  const readers = [rider, world.insurer, await world.signIn(), world.anonymous];
  const replies = await Promise.all(readers.map(({ get }) => get(vehicle.registrationPhotoUrl)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
  expect(replies[0].headers.get('content-type')).toBe('image/jpeg');
  expect(replies[0].headers.get('cache-control')).toBe('no-store');
});
