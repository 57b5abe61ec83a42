import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { money } from '../domain/money';
import { readTypedAmount } from '../domain/typed-amount';
import { profileValues, readProfile } from './profile-form';
import { readVehicle, typedForm, vehicleValues } from './vehicle-form';

const today = '2027-01-05';
const context = {
  insurer: { currency: 'USD', threshold: '15000.00' },
  today,
  locale: 'en-US',
  vehicle: null,
};
const bike = {
  ...vehicleValues(context),
  make: 'Ducati',
  model: 'Monster',
  year: '2020',
  engineCc: '400',
  plate: 'AB 12',
  vin: 'ZDM1',
  declaredValue: '15,000.01',
  registrationPhoto: new Blob(),
};
const messagesFor = (reading, field) =>
  reading.issues.filter((issue) => issue.field === field).map(({ message }) => message);

describe('the profile form', () => {
  it('gives the age rule while other fields are still empty', () => {
    const reading = readProfile({ ...profileValues(null), birthDate: '2010-01-05' }, today);
    expect(messagesFor(reading, 'birthDate')).toEqual(['You must be 18 or older.']);
  });

  it('judges and sends only what was changed', () => {
    const values = {
      ...profileValues(null),
      licenceExpiry: '2020-01-01',
      phone: '+44 7700 900123',
    };
    expect(readProfile(values, today, ['phone'])).toEqual({
      input: { kind: 'changes', details: { phone: '+447700900123' } },
    });
  });

  it('asks for a missing date rather than judging it', () => {
    const reading = readProfile(profileValues(null), today);
    expect(messagesFor(reading, 'licenceExpiry')).toEqual(['Enter a real date.']);
  });
});

describe('the vehicle form', () => {
  it('sends the declared value as the API writes it', () => {
    expect(readVehicle(bike, context).input.details).toMatchObject({ declaredValue: '15000.01' });
  });

  it('gives the classic rule while other fields are still empty', () => {
    const car = { ...vehicleValues(context), type: 'classic_car', year: '2017' };
    expect(messagesFor(readVehicle(car, context), 'year')[0]).toContain('at least 30 years old');
  });

  it('asks about an ambiguous value, and does not hold it against a small engine', () => {
    const { issues } = readVehicle({ ...bike, declaredValue: '20.000' }, context);
    expect(issues).toEqual([
      { field: 'declaredValue', message: expect.stringContaining('Do you mean $20,000.00?') },
    ]);
  });

  it('needs a photo for a new vehicle', () => {
    const { issues } = readVehicle({ ...bike, registrationPhoto: null }, context);
    expect(issues.map(({ field }) => field)).toEqual(['registrationPhoto']);
  });

  it('reads back the value that it fills in, in any locale and currency', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-KW');
    const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
    fc.assert(
      fc.property(fc.nat(2_000_000), currencies, locales, (minor, currency, locale) => {
        const amount = money(minor, currency);
        const typed = typedForm(amount, locale);
        expect(readTypedAmount(typed, currency, locale)).toEqual({ kind: 'amount', amount });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
