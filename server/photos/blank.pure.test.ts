import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { blankKind, measureLight, MIN_CONTRAST } from '../../src/lib/domain/photo-content';
import { readPixels } from './read-pixels';

const [width, height] = [1440, 1080];
const raw = { width, height, channels: 3 };
/** A small sensor's noise in the dark: up to 10 levels either way. */
const noise = fc.sample(fc.noBias(fc.integer({ min: -10, max: 10 })), { seed: 1, numRuns: 10_007 });

const fill = (colour) => `<rect width="144" height="108" fill="${colour}"/>`;
const glow = (inner, outer) => `
  <radialGradient id="glow"><stop stop-color="${inner}"/><stop offset="1" stop-color="${outer}"/></radialGradient>
  ${fill('url(#glow)')}`;
const bike = (paint, chrome) => `
  <g fill="#030303" stroke="${chrome}"><circle cx="46" cy="78" r="13"/><circle cx="100" cy="78" r="13"/></g>
  <path d="M46 76 58 50H86L92 42 100 76 78 80Z" fill="${paint}"/>`;

const NIGHT_STREET = `${fill('#07080d')}
  <ellipse cx="74" cy="88" rx="60" ry="16" fill="#3a3020"/><circle cx="120" cy="14" r="3" fill="#ffe2a8"/>
  <rect x="12" y="20" width="8" height="10" fill="#6b5a30"/>${bike('#2a1012', '#555')}`;
const DIM_GARAGE = `${fill('#24221f')}
  <rect y="80" width="144" height="28" fill="#33302b"/><rect x="8" y="14" width="26" height="66" fill="#151412"/>
  ${bike('#0c0c0e', '#4a4a4a')}`;
const UNLIT_LANE = `${fill('#050506')}${bike('#101012', '#222')}
  <rect x="34" y="62" width="9" height="6" fill="#8a8460"/><circle cx="40" cy="56" r="3" fill="#d01818"/>
  <ellipse cx="122" cy="86" rx="20" ry="6" fill="#3c3c36"/>`;
const FOG = `${fill('#c9cbcd')}${bike('#8d9094', '#aaa').replace('#030303', '#85888c')}`;

/** What the phone measures on its canvas, and the server on the JPEG that the phone then sends. */
async function asSeenByBoth(drawing) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 144 108">${drawing}</svg>`;
  const clean = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  const data = new Uint8ClampedArray(clean).map((value, at) => value + noise[at % noise.length]);
  const jpeg = await sharp(data, { raw }).jpeg({ quality: 62 }).toBuffer();
  return [{ data, ...raw }, await readPixels(jpeg, width, height)];
}

test.each([
  ['a night street', NIGHT_STREET, 3],
  ['a black bike in a dim garage', DIM_GARAGE, 2.5],
  ['an unlit lane, with only the bike’s own lamps', UNLIT_LANE, 2],
  ['a grey bike in fog', FOG, 3],
])('%s passes, with a margin', async (_, drawing, margin) => {
  for (const pixels of await asSeenByBoth(drawing)) {
    expect(blankKind(pixels)).toBeNull();
    expect(measureLight(pixels).contrast).toBeGreaterThan(margin * MIN_CONTRAST);
  }
});

test.each([
  ['a camera that the system has switched off', fill('black'), 'black'],
  ['a thumb on the lens, indoors', glow('#260605', '#0c0202'), 'black'],
  ['a thumb on the lens, in the sun', glow('#c8281c', '#b01c14'), 'one_colour'],
  ['a camera pointed at a white wall', glow('#f2f2f0', '#e8e8e6'), 'one_colour'],
])('%s is blank', async (_, drawing, kind) => {
  expect((await asSeenByBoth(drawing)).map(blankKind)).toEqual([kind, kind]);
});

test('one colour is blank and two far apart are not, whatever the picture’s shape', () => {
  const side = fc.integer({ min: 2, max: 500 });
  const property = fc.property(side, side, fc.nat(200), (across, down, grey) => {
    const data = new Uint8Array(across * down * 4).fill(grey);
    const pixels = { data, width: across, height: down, channels: 4 };
    expect(blankKind(pixels)).not.toBeNull();
    data.fill(grey + 20, data.length / 2);
    expect(blankKind(pixels)).toBeNull();
  });
  fc.assert(property, { seed: 1 });
});
