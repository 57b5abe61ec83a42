import { eq } from 'drizzle-orm';
import type { Vehicle } from '../../src/lib/contract/vehicle';
import type { VehicleInput } from '../../src/lib/contract/vehicle-input';
import { isEditable, MAX_VEHICLES } from '../../src/lib/domain/vehicle';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { PolicyRow } from '../db/schema/policy';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import { removeDiscarded } from '../photos/discard';
import { savePhotos } from '../photos/save';
import type { UploadedPhoto } from '../photos/spool';
import { readPolicy } from '../policy/policy';
import { lockOpenAccount } from '../profile/lock-account';
import { found, Refusal } from '../refusal';
import { findVehicle, heldBy } from './find-vehicle';
import { hasHistory, refuseWhileCovered, releaseRegistrationPhoto } from './history';
import { toSubmission, withChanges } from './submission';
import { toVehicle } from './vehicle-view';

interface OwnVehicle {
  userId: string;
  id: string;
}

function refuseDuplicate(error: Error): never {
  const { constraint } = (error.cause ?? {}) as { constraint?: string };
  if (constraint !== 'vehicles_frame_per_rider') throw error;
  const message = 'You already have a vehicle of this make with this frame number.';
  throw new Refusal('vehicle_duplicate', [{ field: 'vin', message }]);
}

/** Runs the insert or update, and tells the insurer that there is something to review. */
async function submit(
  ctx: Context,
  tx: Db,
  policy: PolicyRow,
  write: Promise<VehicleRow[]>,
): Promise<Vehicle> {
  const row = found((await write.catch(refuseDuplicate))[0]);
  await ctx.jobs.enqueue(tx, 'insurer-webhook', {
    type: 'vehicle.submitted',
    subjectId: row.id,
    at: row.submittedAt.toISOString(),
  });
  return toVehicle(row, policy);
}

function withDocument<Result>(
  ctx: Context,
  userId: string,
  photo: UploadedPhoto,
  attach: (tx: Db, photoId: string) => Promise<Result>,
): Promise<Result> {
  return savePhotos(ctx, userId, [{ ...photo, isDocument: true }], async (tx, stored) => {
    const result = await attach(tx, found(stored.ids[0]));
    await stored.keep();
    return result;
  });
}

/** The change has been made by now, so a store that is down only leaves work for the sweep. */
const removeReleasedPhoto = (ctx: Context, userId: string): Promise<void> =>
  removeDiscarded(ctx, userId).catch((err: unknown) =>
    ctx.log.warn({ err }, 'A discarded photo was left for the sweep'),
  );

export async function addVehicle(
  ctx: Context,
  userId: string,
  input: VehicleInput,
  photo: UploadedPhoto,
): Promise<Vehicle> {
  const policy = await readPolicy(ctx.db);
  const submission = toSubmission(input, policy, ctx.clock.now());
  return withDocument(ctx, userId, photo, async (tx, registrationPhotoId) => {
    await lockOpenAccount(tx, userId);
    if ((await tx.$count(vehicles, heldBy(userId))) >= MAX_VEHICLES) {
      throw new Refusal('vehicle_limit');
    }
    const values = { ...submission, userId, registrationPhotoId };
    return submit(ctx, tx, policy, tx.insert(vehicles).values(values).returning());
  });
}

export async function editVehicle(
  ctx: Context,
  { userId, id }: OwnVehicle,
  changes: Partial<VehicleInput>,
  photo: UploadedPhoto | undefined,
): Promise<Vehicle> {
  async function edit(tx: Db, registrationPhotoId?: string): Promise<Vehicle> {
    await lockOpenAccount(tx, userId);
    const nowMs = ctx.clock.now();
    const row = await findVehicle(tx, userId, id);
    if (!isEditable(row.status)) throw new Refusal('vehicle_not_editable');
    await refuseWhileCovered(tx, id, nowMs);

    const policy = await readPolicy(tx);
    const submission = toSubmission(withChanges(row, changes, policy), policy, nowMs);
    if (registrationPhotoId) await releaseRegistrationPhoto(tx, row, new Date(nowMs));
    const values = { ...submission, registrationPhotoId, revision: row.revision + 1 };
    const update = tx.update(vehicles).set(values).where(eq(vehicles.id, id)).returning();
    return submit(ctx, tx, policy, update);
  }

  if (!photo) return ctx.db.transaction((tx) => edit(tx));
  const vehicle = await withDocument(ctx, userId, photo, edit);
  await removeReleasedPhoto(ctx, userId);
  return vehicle;
}

export async function deleteVehicle(ctx: Context, { userId, id }: OwnVehicle): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    await lockOpenAccount(tx, userId);
    const now = new Date(ctx.clock.now());
    const row = await findVehicle(tx, userId, id);
    await refuseWhileCovered(tx, id, now.getTime());
    await releaseRegistrationPhoto(tx, row, now);
    if (await hasHistory(tx, id)) {
      await tx.update(vehicles).set({ deletedAt: now }).where(eq(vehicles.id, id));
    } else {
      await tx.delete(vehicles).where(eq(vehicles.id, id));
    }
  });
  await removeReleasedPhoto(ctx, userId);
}
