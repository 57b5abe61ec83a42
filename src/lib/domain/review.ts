// What an underwriter is told about a vehicle, in the command and in the sandbox's console.

export const FLAG_TEXTS = {
  frame_held_by_another_rider: 'Another rider still holds this make and frame number.',
  frame_was_suspended: 'A vehicle with this make and frame number was suspended.',
  plate_held_by_another_vehicle: 'Another vehicle, this rider’s or someone else’s, has this plate.',
  national_id_held_by_another_rider: 'Another account has this national ID.',
  national_id_matches_debt: 'This national ID matches an unpaid debt.',
  national_id_matches_hold: 'This national ID matches an account that is on hold.',
  national_id_matches_doubt:
    'This national ID matches an account with a late switch-off, a late cancellation or an unconfirmed trip.',
  identity_changed: 'The rider has changed their name, birth date or national ID.',
  rates_in_another_currency:
    'Its rates are not in the currency that the insurer keeps its books in.',
} as const;
export type Flag = keyof typeof FLAG_TEXTS;
export const FLAGS = Object.keys(FLAG_TEXTS) as Flag[];

const DETAIL_NAMES = {
  type: 'Type',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  plate: 'Plate',
  vin: 'Frame number',
  engineCc: 'Engine size',
  declaredValue: 'Declared value',
  registrationPhotoUrl: 'Registration photo',
} as const;
export type Detail = keyof typeof DETAIL_NAMES;
export const DETAILS = Object.keys(DETAIL_NAMES) as Detail[];

export function differenceText(difference: { field: Detail; was: string; now: string }): string {
  const { field, was, now } = difference;
  const change = field === 'registrationPhotoUrl' ? 'is a new one' : `was ${was}, now ${now}`;
  return `${DETAIL_NAMES[field]} ${change}`;
}
