import { and, eq, sql } from 'drizzle-orm';
import { hasRunOut } from '../../src/lib/domain/session';
import type { Db } from '../db/database';
import { sessions } from '../db/schema/sessions';
import type { VehicleRow } from '../db/schema/vehicles';
import { discardPhotos } from '../photos/discard';
import { Refusal } from '../refusal';

/** Cover that has run out does not count, even before the sweep has closed its session. */
export async function refuseWhileCovered(tx: Db, vehicleId: string, nowMs: number): Promise<void> {
  const [open] = await tx
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(and(eq(sessions.vehicleId, vehicleId), sql`${sessions.state} = 'active'`));
  if (open?.startedAt && !hasRunOut(open.startedAt.getTime(), nowMs)) {
    throw new Refusal('vehicle_covered');
  }
}

/** Whether the vehicle has had a session: any, or one begun with this registration photo. */
export async function hasHistory(tx: Db, vehicleId: string, photoId?: string): Promise<boolean> {
  const withPhoto = photoId === undefined ? undefined : eq(sessions.registrationPhotoId, photoId);
  const rows = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.vehicleId, vehicleId), withPhoto))
    .limit(1);
  return rows.length > 0;
}

/** Discards the registration photo that a vehicle has given up, unless it evidences a session. */
export async function releaseRegistrationPhoto(tx: Db, row: VehicleRow, now: Date): Promise<void> {
  if (await hasHistory(tx, row.id, row.registrationPhotoId)) return;
  await discardPhotos(tx, [row.registrationPhotoId], now);
}
