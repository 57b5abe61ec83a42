import type { Insurer } from '../contract/insurer';
import type { Vehicle } from '../contract/vehicle';
import { vehicleInput, type VehicleInput } from '../contract/vehicle-input';
import { formatMoney, fromDecimal, money, toDecimal, type Money } from '../domain/money';
import type { CalendarDate } from '../domain/time';
import { readTypedAmount } from '../domain/typed-amount';
import { eligibilityIssues, type VehicleType } from '../domain/vehicle';
import { reading, type Reading } from './reading';

export type VehicleValues = Record<Exclude<keyof VehicleInput, 'type'>, string> & {
  type: VehicleType;
  registrationPhoto: Blob | null;
};

export type VehicleSubmission = VehicleInput & { registrationPhoto: Blob | null };

export interface VehicleFormContext {
  insurer: Insurer;
  today: CalendarDate;
  locale: string;
  /** An edit may keep the photo that the vehicle already has. */
  hasPhoto: boolean;
}

/** An amount as text that `readTypedAmount` can read in only one way. */
export function typedForm(amount: Money, locale: string): string {
  return new Intl.NumberFormat(locale, {
    useGrouping: false,
    numberingSystem: 'latn',
    maximumFractionDigits: 3,
  }).format(toDecimal(amount) as `${number}`);
}

export function vehicleValues(
  vehicle: Vehicle | null,
  { insurer: { currency }, locale }: VehicleFormContext,
): VehicleValues {
  return {
    type: vehicle?.type ?? 'motorcycle',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: String(vehicle?.year ?? ''),
    engineCc: String(vehicle?.engineCc ?? ''),
    plate: vehicle?.plate ?? '',
    vin: vehicle?.vin ?? '',
    // A value declared in a currency that the insurer has since left must be declared again.
    declaredValue:
      vehicle?.declaredValueCurrency === currency
        ? typedForm(fromDecimal(vehicle.declaredValue, currency), locale)
        : '',
    registrationPhoto: null,
  };
}

export function readVehicle(
  values: VehicleValues,
  { insurer: { currency, threshold }, today, locale, hasPhoto }: VehicleFormContext,
): Reading<VehicleSubmission> {
  const typed = readTypedAmount(values.declaredValue, currency, locale);
  const declaredValue = typed.kind === 'amount' ? typed.amount : money(0, currency);
  const engineCc = vehicleInput.shape.engineCc.safeParse(values.engineCc).data;

  const issues = eligibilityIssues(
    {
      type: values.type,
      // What cannot be read yet is not held against the vehicle.
      year: vehicleInput.shape.year.safeParse(values.year).data ?? 0,
      engineCc: engineCc !== undefined && typed.kind === 'amount' ? engineCc : Infinity,
      declaredValue,
    },
    fromDecimal(threshold, currency),
    today,
  );
  if (typed.kind !== 'amount') {
    const message =
      typed.kind === 'ambiguous'
        ? `Do you mean ${formatMoney(typed.asThousands, locale)}? If not, type it again without the separator.`
        : `Enter the declared value in ${currency}, such as 18500.`;
    issues.push({ field: 'declaredValue', message });
  }
  if (!hasPhoto && !values.registrationPhoto) {
    issues.push({
      field: 'registrationPhoto',
      message: 'Add a photo of the registration document.',
    });
  }

  const read = reading(
    vehicleInput.safeParse({ ...values, declaredValue: toDecimal(declaredValue) }),
    issues,
  );
  return 'input' in read
    ? { input: { ...read.input, registrationPhoto: values.registrationPhoto } }
    : read;
}
