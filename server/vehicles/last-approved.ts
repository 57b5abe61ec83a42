import type { LastApproved } from '../../src/lib/contract/review';
import { money, toDecimal } from '../../src/lib/domain/money';
import { DETAILS, type Detail } from '../../src/lib/domain/review';
import type { ApprovedVersion, VehicleRow } from '../db/schema/vehicles';
import { photoUrl } from '../photos/url';

type Details = Omit<ApprovedVersion, 'at' | 'hourlyRateMinor' | 'dailyCapMinor' | 'currency'>;

const decimal = (minor: number, currency: string): string => toDecimal(money(minor, currency));

/** The copy to keep of a vehicle that is approved, and so has its rates. */
export function toApprovedVersion(row: VehicleRow, at: string): ApprovedVersion {
  const { type, make, model, year, plate, vin, engineCc, registrationPhotoId } = row;
  const { declaredValueMinor, declaredValueCurrency, hourlyRateMinor, dailyCapMinor, currency } =
    row;
  if (hourlyRateMinor === null || dailyCapMinor === null) throw new Error('It has no rates');
  return {
    ...{ at, type, make, model, year, plate, vin, engineCc, registrationPhotoId },
    ...{ declaredValueMinor, declaredValueCurrency, hourlyRateMinor, dailyCapMinor, currency },
  };
}

function textOf(details: Details, field: Detail): string {
  const { declaredValueMinor: minor, declaredValueCurrency: currency } = details;
  if (field === 'declaredValue') return `${decimal(minor, currency)} ${currency}`;
  if (field === 'registrationPhotoUrl') return photoUrl(details.registrationPhotoId);
  return String(details[field]);
}

/** What was last approved, and how the vehicle differs from it now. */
export function toLastApproved(row: VehicleRow): LastApproved | null {
  const { lastApproved: approved } = row;
  if (!approved) return null;
  const { currency } = approved;
  return {
    at: new Date(approved.at).toISOString(),
    hourlyRate: decimal(approved.hourlyRateMinor, currency),
    dailyCap: decimal(approved.dailyCapMinor, currency),
    currency,
    differences: DETAILS.map((field) => ({
      field,
      was: textOf(approved, field),
      now: textOf(row, field),
    })).filter(({ was, now }) => was !== now),
  };
}
