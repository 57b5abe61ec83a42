import { expect, test } from 'vitest';
import { tryAgainIn } from './wait';

test.each([
  [1, '1 second'],
  [59, '59 seconds'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [3600, '60 minutes'],
  [7201, '3 hours'],
])('a wait of %i seconds reads as %s', (seconds, words) => {
  expect(tryAgainIn(seconds)).toBe(`Try again in ${words}.`);
});
