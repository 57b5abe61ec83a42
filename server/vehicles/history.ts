import { isVehicleCovered, vehicleHasSessions } from '../cover/queries';
import type { Db } from '../db/database';
import type { VehicleRow } from '../db/schema/vehicles';
import { discardPhotos } from '../photos/discard';
import { Refusal } from '../refusal';

export async function refuseWhileCovered(tx: Db, vehicleId: string, nowMs: number): Promise<void> {
  if (await isVehicleCovered(tx, vehicleId, nowMs)) throw new Refusal('vehicle_covered');
}

/** Discards the registration photo that a vehicle has given up, unless it evidences a session. */
export async function releaseRegistrationPhoto(tx: Db, row: VehicleRow, now: Date): Promise<void> {
  if (await vehicleHasSessions(tx, row.id, row.registrationPhotoId)) return;
  await discardPhotos(tx, [row.registrationPhotoId], now);
}
