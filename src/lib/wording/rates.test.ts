import { expect, test } from 'vitest';
import { ratesToShow } from './rates';

const at = (hourlyRate) => ({ hourlyRate, dailyCap: hourlyRate && '60.00', currency: 'USD' });
const on = (rate, renewalRate = null) => ({
  state: 'on',
  session: at(rate),
  renewal: renewalRate && { state: 'booked', session: at(renewalRate) },
});

test.each([
  [null, { state: 'off' }, []],
  ['5.00', { state: 'off' }, ['Rate 5.00']],
  ['5.00', on('5.00', '5.00'), ['Rate 5.00']],
  [null, on('5.00'), ['Rate of this trip 5.00']],
  ['9.00', on('5.00'), ['Rate of this trip 5.00', 'Rate from your next trip 9.00']],
  [
    '9.00',
    { state: 'ending', session: at('5.00') },
    ['Rate of this trip 5.00', 'Rate from your next trip 9.00'],
  ],
  [
    '9.00',
    on('5.00', '7.00'),
    ['Rate of this trip 5.00', 'Rate of its renewal 7.00', 'Rate from your next trip 9.00'],
  ],
])('a vehicle at %s under %j shows %j', (rate, shown, expected) => {
  const rates = ratesToShow(at(rate), shown);
  expect(rates.map(({ title, hourlyRate }) => `${title} ${hourlyRate}`)).toEqual(expected);
});
