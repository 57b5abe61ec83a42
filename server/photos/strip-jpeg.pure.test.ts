import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jpeg, withSegment } from '../../tests/support/photos';
import { decodePhoto, inspectPhoto } from './check';
import { pictureSegments, stripTo } from './strip-jpeg';

const stripJpeg = (bytes) => stripTo(pictureSegments(bytes), bytes);
const picture = stripJpeg(await jpeg({ width: 64, height: 48 }));
const options = { seed: 1, numRuns: 300 };
const bytes = fc.uint8Array({ minLength: 20, maxLength: 200 }).map((array) => Buffer.from(array));
const metadataMarker = fc.oneof(fc.integer({ min: 0xe0, max: 0xef }), fc.constant(0xfe));

test('whatever metadata and trailing data are added, the picture alone remains', () => {
  const added = fc.array(fc.tuple(metadataMarker, bytes));
  const property = fc.property(added, bytes, (segments, trailing) => {
    const tagged = segments.reduce((photo, segment) => withSegment(photo, ...segment), picture);
    expect(stripJpeg(Buffer.concat([tagged, trailing]))).toEqual(picture);
  });
  fc.assert(property, options);
});

test('no shorter part of a JPEG passes for a whole one', () => {
  for (let length = 0; length < picture.length; length += 1) {
    expect(pictureSegments(picture.subarray(0, length))).toBeNull();
  }
});

test('a damaged JPEG is accepted or refused, and never throws', async () => {
  const damage = fc.array(fc.tuple(fc.nat(picture.length - 1), fc.nat(255)), { minLength: 1 });
  const property = fc.asyncProperty(damage, async (changes) => {
    const damaged = Buffer.from(picture);
    for (const [at, value] of changes) damaged[at] = value;
    const inspected = await inspectPhoto(damaged, true);
    const checked = 'problem' in inspected ? inspected : await decodePhoto(inspected);
    expect(Object.keys(checked).join()).toMatch(/^(jpeg|problem)$/);
  });
  await fc.assert(property, options);
});
