/** Airwallex's published test numbers. Any other valid number behaves as `succeeds` does. */
export const TEST_CARDS = {
  succeeds: '4035501000000008',
  refusedAtOnce: '4646464646464644',
  /** Airwallex declines it for a few amounts. Here it is saved, then declines every charge. */
  declinesCharges: '5307837360544518',
  challenged: '4012000300000088',
  failsAuthentication: '4012000300000013',
  failsAfterChallenge: '4012000300000070',
};

export const CHALLENGE_CODE = '1234';

export function isCardNumber(digits: string): boolean {
  const luhn = Array.from(digits, Number)
    .reverse()
    .map((digit, place) => (place % 2 === 0 ? digit : digit * 2 - (digit > 4 ? 9 : 0)));
  return /^\d{13,19}$/.test(digits) && luhn.reduce((sum, digit) => sum + digit, 0) % 10 === 0;
}
