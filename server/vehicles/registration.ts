import type { Context } from '../context';
import { vehicleHasSessions } from '../cover/queries';
import type { Db } from '../db/database';
import type { VehicleRow } from '../db/schema/vehicles';
import { discardPhotos, removeDiscarded } from '../photos/discard';
import { savePhotos } from '../photos/save';
import type { UploadedPhoto } from '../photos/spool';
import { found } from '../refusal';

/** A registration photo that is stored, and is removed again unless `keep` is called. */
export interface Registration {
  digest: string;
  /** Resolves to the vehicle's columns for it. */
  keep: () => Promise<{ registrationPhotoId: string; registrationDigest: string }>;
}

export function withRegistration<Result>(
  ctx: Context,
  userId: string,
  photo: UploadedPhoto,
  attach: (tx: Db, registration: Registration) => Promise<Result>,
): Promise<Result> {
  return savePhotos(ctx, userId, [{ ...photo, isDocument: true }], (tx, stored) =>
    attach(tx, {
      digest: photo.sha256,
      async keep() {
        await stored.keep();
        return { registrationPhotoId: found(stored.ids[0]), registrationDigest: photo.sha256 };
      },
    }),
  );
}

/** Discards the registration photo that a vehicle has given up, unless it evidences a session. */
export async function releaseRegistrationPhoto(tx: Db, row: VehicleRow, now: Date): Promise<void> {
  if (await vehicleHasSessions(tx, row.id, row.registrationPhotoId)) return;
  await discardPhotos(tx, [row.registrationPhotoId], now);
}

/** The change has been made by now, so a store that is down only leaves work for the sweep. */
export const removeReleasedPhoto = (ctx: Context, userId: string): Promise<void> =>
  removeDiscarded(ctx, userId).catch((err: unknown) =>
    ctx.log.warn({ err }, 'A discarded photo was left for the sweep'),
  );
