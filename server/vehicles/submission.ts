import { isDeepStrictEqual } from 'node:util';
import type { VehicleInput } from '../../src/lib/contract/vehicle-input';
import { money, parseDecimal, toDecimal } from '../../src/lib/domain/money';
import { plateKey } from '../../src/lib/domain/plate';
import { calendarDateAt } from '../../src/lib/domain/time';
import { eligibilityIssues } from '../../src/lib/domain/vehicle';
import type { PolicyRow } from '../db/schema/policy';
import type { VehicleRow } from '../db/schema/vehicles';
import { invalidField, Refusal, refuseIssues } from '../refusal';
import { detailsOf } from './vehicle-view';

export type Submission = Omit<
  VehicleRow,
  | 'id'
  | 'seq'
  | 'userId'
  | 'registrationPhotoId'
  | 'registrationDigest'
  | 'repeatsFrame'
  | 'revision'
  | 'lastApproved'
  | 'deletedAt'
>;

function refuseValue({ currency, thresholdMinor }: PolicyRow): Refusal {
  const example = toDecimal(money(thresholdMinor, currency));
  const message = `Enter the declared value in ${currency}, such as ${example}.`;
  return invalidField('declaredValue', message);
}

/** The columns of an eligible vehicle that awaits the insurer's decision. */
export function toSubmission(input: VehicleInput, policy: PolicyRow, nowMs: number): Submission {
  const { declaredValue: typedValue, ...details } = input;
  const declaredValue = parseDecimal(typedValue, policy.currency);
  if (!declaredValue || declaredValue.minor === 0) throw refuseValue(policy);
  refuseIssues(
    eligibilityIssues(
      { ...details, declaredValue },
      money(policy.thresholdMinor, policy.currency),
      calendarDateAt(nowMs, policy.timeZone),
    ),
  );
  return {
    ...details,
    plateKey: plateKey(details.plate),
    frameKey: `${plateKey(details.make)}/${plateKey(details.vin)}`,
    declaredValueMinor: declaredValue.minor,
    declaredValueCurrency: policy.currency,
    status: 'pending',
    rejectionReason: null,
    hourlyRateMinor: null,
    dailyCapMinor: null,
    currency: policy.currency,
    submittedAt: new Date(nowMs),
  };
}

/** The vehicle as it would be entered after `changes`, so that it is judged as a whole. */
export function withChanges(
  row: VehicleRow,
  changes: Partial<VehicleInput>,
  policy: PolicyRow,
): VehicleInput {
  const { declaredValueCurrency, ...details } = detailsOf(row);
  // A value declared in the insurer's earlier currency means nothing in its present one.
  if (!changes.declaredValue && declaredValueCurrency !== policy.currency)
    throw refuseValue(policy);
  return { ...details, ...changes };
}

export function changesNothing(
  row: VehicleRow,
  submission: Submission,
  photo?: { digest: string },
): boolean {
  const samePhoto = !photo || photo.digest === row.registrationDigest;
  return samePhoto && isDeepStrictEqual(detailsOf(row), detailsOf(submission));
}

/** An approval belongs to one make and frame number. Only a rejection lets the rider correct them. */
export function refuseAnotherVehicle(row: VehicleRow, submission: Submission): void {
  if (row.status === 'rejected' || (row.status === 'pending' && !row.lastApproved)) return;
  const message = 'Another make or frame number is another vehicle. Add it as a new one.';
  refuseIssues(
    (['make', 'vin'] as const)
      .filter((field) => plateKey(row[field]) !== plateKey(submission[field]))
      .map((field) => ({ field, message })),
  );
}
