import type { Vehicle } from '../../src/lib/contract/vehicle';
import { money, toDecimal } from '../../src/lib/domain/money';
import type { PolicyRow } from '../db/schema/policy';
import type { VehicleRow } from '../db/schema/vehicles';
import { photoUrl } from '../photos/url';

export function toVehicle(row: VehicleRow, policy: PolicyRow): Vehicle {
  const rate = (minor: number | null): string | null =>
    minor === null ? null : toDecimal(money(minor, row.currency));
  return {
    id: row.id,
    userId: row.userId,
    type: row.type,
    make: row.make,
    model: row.model,
    year: row.year,
    plate: row.plate,
    vin: row.vin,
    engineCc: row.engineCc,
    declaredValue: toDecimal(money(row.declaredValueMinor, row.declaredValueCurrency)),
    declaredValueCurrency: row.declaredValueCurrency,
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
