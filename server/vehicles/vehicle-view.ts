import type { Vehicle } from '../../src/lib/contract/vehicle';
import { money, toDecimal } from '../../src/lib/domain/money';
import type { PolicyRow } from '../db/schema/policy';
import type { VehicleRow } from '../db/schema/vehicles';
import { photoUrl } from '../photos/url';

type Typed = 'type' | 'make' | 'model' | 'year' | 'plate' | 'vin' | 'engineCc';
type StoredDetails = Pick<VehicleRow, Typed | 'declaredValueMinor' | 'declaredValueCurrency'>;

/** What the rider entered, apart from the photo. */
export function detailsOf(
  row: StoredDetails,
): Pick<Vehicle, Typed | 'declaredValue' | 'declaredValueCurrency'> {
  const { type, make, model, year, plate, vin, engineCc, declaredValueCurrency } = row;
  const declaredValue = toDecimal(money(row.declaredValueMinor, declaredValueCurrency));
  return { type, make, model, year, plate, vin, engineCc, declaredValue, declaredValueCurrency };
}

export function toVehicle(row: VehicleRow, policy: PolicyRow): Vehicle {
  const rate = (minor: number | null): string | null =>
    minor === null ? null : toDecimal(money(minor, row.currency));
  return {
    id: row.id,
    userId: row.userId,
    ...detailsOf(row),
    registrationPhotoUrl: photoUrl(row.registrationPhotoId),
    status: row.status,
    rejectionReason: row.rejectionReason,
    hourlyRate: rate(row.hourlyRateMinor),
    dailyCap: rate(row.dailyCapMinor),
    currency: row.currency,
    termsVersion: row.status === 'approved' ? policy.termsVersion : null,
    revision: row.revision,
  };
}
