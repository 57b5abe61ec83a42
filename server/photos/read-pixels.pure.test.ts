import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPixels } from './read-pixels';

const SIDE = 400;
const raw = { width: SIDE, height: SIDE, channels: 3 };
const grain = Buffer.from(fc.sample(fc.noBias(fc.nat(255)), { seed: 1, numRuns: SIDE * SIDE * 3 }));

const side = fc.oneof(
  fc.integer({ min: 1, max: SIDE }),
  fc.integer({ min: 1, max: SIDE / 8 }).map((blocks) => blocks * 8),
);
const photo = fc.record({
  width: side,
  height: side,
  chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4'),
  progressive: fc.boolean(),
  missingBytes: fc.constantFrom(0, 1, 2, 30, 300),
});

async function draw({ width, height, missingBytes, ...encoding }) {
  const picture = sharp(grain, { raw }).extract({ left: 0, top: 0, width, height });
  const whole = await picture.jpeg(encoding).toBuffer();
  return Buffer.concat([whole.subarray(0, -2 - missingBytes), whole.subarray(-2)]);
}

const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

test('photos that are read at once are each judged as a full decode judges them', async () => {
  const verdicts = new Set();
  const property = fc.asyncProperty(fc.array(photo, { maxLength: 6 }), async (shapes) => {
    const jpegs = await Promise.all(shapes.map(draw));
    const expected = await Promise.all(jpegs.map((jpeg) => succeeds(sharp(jpeg).raw().toBuffer())));
    const judged = shapes.map(({ width, height }, at) => readPixels(jpegs[at], width, height));
    expect(await Promise.all(judged.map(succeeds))).toEqual(expected);
    for (const verdict of expected) verdicts.add(verdict);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
  expect(verdicts.size).toBe(2);
});
