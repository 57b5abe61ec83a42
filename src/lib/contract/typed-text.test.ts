import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesIdentity } from '../domain/profile';
import { tidy } from '../domain/text';
import { codeRequest } from './auth';
import { profileInput } from './profile-input';

const { phone, fullName } = profileInput.shape;

test.each([
  ['+44\ufe0d 7700 900123', '+447700900123'],
  ['\u202a+44 (0)7700\u200d 900123\u202c', '+447700900123'],
  ['090ー1234ー5678', '09012345678'],
  ['０９０ｰ１２３４−５６７８', '09012345678'],
  ['090ー\ufe0f1234-5678', '09012345678'],
])('the phone %j is %s', (typed, stored) => {
  expect(phone.parse(typed)).toBe(stored);
});

test.each(['+44 1234', '+1 202 555 012', '+999 123 456 789', '12345'])(
  '%j is no phone',
  (typed) => {
    expect(phone.safeParse(typed).success).toBe(false);
  },
);

test.each(['.', '-', '42', '\u200d', '\u3164', '\u2800', '\ufe0f', '\u115f\u1160'])(
  '%j is no name',
  (typed) => {
    expect(fullName.safeParse(typed).success).toBe(false);
  },
);

test.each(['O', 'علی\u200cرضا', 'അവന്\u200d', '葛\u{e0100}城', 'ᠮᠣᠩᠭ\u180bᠣᠯ', 'สมชาย', 'J. R.'])(
  'the name %j is kept as it is written',
  (typed) => {
    expect(fullName.parse(typed)).toBe(typed);
  },
);

test('no invisible character, anywhere, changes a name, a phone or an address', () => {
  const invisible = fc.constantFrom(
    ...'\u00ad\u034f\u061c\u180e\u200b\u200c\u200d\u2060\u2064\u3164\ufe0d\ufe0f\ufeff\u{e0020}',
  );
  fc.assert(
    fc.property(invisible, fc.nat(20), (mark, at) => {
      const pasted = (text) => text.slice(0, at) + mark + text.slice(at);
      expect(tidy(pasted('Zoë Ольга Rider'))).toBe('Zoë Ольга Rider');
      expect(phone.parse(pasted('+44 7700 900123'))).toBe('+447700900123');
      expect(codeRequest.parse({ email: pasted('moto@example.com') }).email).toBe(
        'moto@example.com',
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['Ayşe İnce Groß', 'AYŞE  ince GROSS', false],
  ['Van der Berg', 'vanderberg', false],
  ['Ali Kırmızı', 'ALI KIRMIZI', false],
  ['Anna Berg', 'Anne Berg', true],
  ['Anna Berg', 'Berg Anna', true],
])('from %j to %j is another identity: %s', (before, after, expected) => {
  const saved = { fullName: before, birthDate: '1985-06-15', nationalId: 'N1' };
  expect(changesIdentity(saved, { fullName: after })).toBe(expected);
});
