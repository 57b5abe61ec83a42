import type { Insurer } from '../contract/insurer';
import type { Vehicle } from '../contract/vehicle';
import { vehicleInput, type VehicleInput } from '../contract/vehicle-input';
import { formatMoney, fromDecimal, money, toDecimal, type Money } from '../domain/money';
import type { CalendarDate } from '../domain/time';
import { readTypedAmount } from '../domain/typed-amount';
import { eligibilityIssues, type VehicleType } from '../domain/vehicle';
import { hasAll, pick, reading, type Reading } from './reading';

export type VehicleValues = Record<Exclude<keyof VehicleInput, 'type'>, string> & {
  type: VehicleType;
  registrationPhoto: Blob | null;
};

type Details = VehicleInput & { registrationPhoto: Blob };

export type VehicleSubmission =
  { kind: 'add'; details: Details } | { kind: 'edit'; details: Partial<Details>; before: Vehicle };

export interface VehicleFormContext {
  insurer: Insurer;
  today: CalendarDate;
  locale: string;
  /** The one being edited. */
  vehicle: Vehicle | null;
}

/** An amount as text that `readTypedAmount` can read in only one way. */
export function typedForm(amount: Money, locale: string): string {
  return new Intl.NumberFormat(locale, {
    useGrouping: false,
    numberingSystem: 'latn',
    maximumFractionDigits: 3,
  }).format(toDecimal(amount) as `${number}`);
}

export function vehicleValues({
  vehicle,
  insurer: { currency },
  locale,
}: VehicleFormContext): VehicleValues {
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

/** An edit holds only what was `changed`. A rejected vehicle may be submitted again as it is. */
export function readVehicle(
  values: VehicleValues,
  { insurer: { currency, threshold }, today, locale, vehicle }: VehicleFormContext,
  changed: string[],
): Reading<VehicleSubmission | null> {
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
  if (!vehicle && !values.registrationPhoto) {
    issues.push({
      field: 'registrationPhoto',
      message: 'Add a photo of the registration document.',
    });
  }

  const read = reading(
    vehicleInput.safeParse({ ...values, declaredValue: toDecimal(declaredValue) }),
    issues,
  );
  if (!('input' in read)) return read;
  const { registrationPhoto } = values;
  if (!vehicle) {
    return {
      input: registrationPhoto && { kind: 'add', details: { ...read.input, registrationPhoto } },
    };
  }
  if (changed.length === 0 && vehicle.status === 'pending') return { input: null };
  const details = { ...pick(read.input, changed), ...(registrationPhoto && { registrationPhoto }) };
  return { input: { kind: 'edit', details, before: vehicle } };
}

/** Whether an edit comes to the details that the vehicle has, however they were typed. */
export function changesNothing(submission: VehicleSubmission): boolean {
  return submission.kind === 'edit' && hasAll(submission.before, submission.details);
}

/** Whether the vehicle, as the server now has it, is what this submission would have made it. */
export function showsSubmission(held: Vehicle | undefined, submission: VehicleSubmission): boolean {
  const { registrationPhoto, ...fields } = submission.details;
  if (!held || !hasAll(held, fields)) return false;
  if (submission.kind === 'add') return true;
  const { revision, registrationPhotoUrl } = submission.before;
  const hasPhoto = !registrationPhoto || held.registrationPhotoUrl !== registrationPhotoUrl;
  return hasPhoto && held.revision > revision;
}
