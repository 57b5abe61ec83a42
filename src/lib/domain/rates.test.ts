import { expect, test } from 'vitest';
import { rateIssues } from './rates';

test.each([
  ['5.00', '60.00', 'USD', []],
  ['5', '5.00', 'USD', []],
  ['100.00', '1200', 'HUF', []],
  ['1.005', '9', 'KWD', []],
  ...['LSL', 'TJS', 'TMT'].map((currency) => ['5.00', '60.00', currency, []]),
  ['60.00', '5.00', 'USD', ['dailyCap']],
  ['99.50', '1200', 'HUF', ['hourlyRate']],
  ['100', '1200.5', 'TWD', ['dailyCap']],
  ['1.5', '0', 'JPY', ['hourlyRate', 'dailyCap']],
  ['5.00', '60.00', 'AFN', ['currency']],
  ['5.00', '60.00', 'DEM', ['currency']],
])('%s an hour, capped at %s %s, is refused for %j', (hourlyRate, dailyCap, currency, fields) => {
  expect(rateIssues({ hourlyRate, dailyCap, currency }).map(({ field }) => field)).toEqual(fields);
});
