import { eq } from 'drizzle-orm';
import type { Vehicle } from '../../src/lib/contract/vehicle';
import type { NewVehicle, VehicleEdit } from '../../src/lib/contract/vehicle-input';
import { isEditable, MAX_VEHICLES } from '../../src/lib/domain/vehicle';
import type { Context } from '../context';
import { vehicleHasSessions } from '../cover/queries';
import type { Db } from '../db/database';
import type { PolicyRow } from '../db/schema/policy';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import { recordEvent } from '../events/events';
import { removeDiscarded } from '../photos/discard';
import { savePhotos } from '../photos/save';
import type { UploadedPhoto } from '../photos/spool';
import { readPolicy } from '../policy/policy';
import { lockOpenAccount } from '../db/lock-account';
import { found, Refusal } from '../refusal';
import { findVehicle, heldBy } from './find-vehicle';
import { refuseWhileCovered, releaseRegistrationPhoto } from './history';
import { hasSameDetails, toSubmission, withChanges, type Submission } from './submission';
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
  await recordEvent(ctx, tx, { type: 'vehicle.submitted', subjectId: row.id });
  return toVehicle(row, policy);
}

/** A registration photo that is stored, and is removed again unless `keep` is called. */
interface Document {
  digest: string;
  /** Resolves to the vehicle's columns for it. */
  keep: () => Promise<{ registrationPhotoId: string; registrationDigest: string }>;
}

function withDocument<Result>(
  ctx: Context,
  userId: string,
  photo: UploadedPhoto,
  attach: (tx: Db, document: Document) => Promise<Result>,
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

/** The change has been made by now, so a store that is down only leaves work for the sweep. */
const removeReleasedPhoto = (ctx: Context, userId: string): Promise<void> =>
  removeDiscarded(ctx, userId).catch((err: unknown) =>
    ctx.log.warn({ err }, 'A discarded photo was left for the sweep'),
  );

async function refuseUnlessEditable(ctx: Context, tx: Db, row: VehicleRow): Promise<void> {
  if (!isEditable(row.status)) throw new Refusal('vehicle_not_editable');
  await refuseWhileCovered(tx, row.id, ctx.clock.now());
}

/** The columns that submit `row` again, as its next revision. */
async function revised(tx: Db, row: VehicleRow, submission: Submission, document?: Document) {
  if (document) await releaseRegistrationPhoto(tx, row, submission.submittedAt);
  return {
    ...submission,
    ...(await document?.keep()),
    repeatsFrame: row.repeatsFrame && row.frameKey === submission.frameKey,
    revision: row.revision + 1,
  };
}

/** Sent again with the same `id`, it changes nothing, or edits the vehicle if anything differs. */
export async function addVehicle(
  ctx: Context,
  userId: string,
  { id, ...input }: NewVehicle,
  photo: UploadedPhoto,
): Promise<Vehicle> {
  const policy = await readPolicy(ctx.db);
  const submission = toSubmission(input, policy, ctx.clock.now());

  async function repeat(tx: Db, row: VehicleRow, document: Document): Promise<Vehicle> {
    if (row.userId !== userId || row.deletedAt) {
      throw new Refusal('invalid_input', [{ field: 'id', message: 'This id has been used.' }]);
    }
    if (hasSameDetails(row, submission) && row.registrationDigest === document.digest) {
      return toVehicle(row, policy);
    }
    await refuseUnlessEditable(ctx, tx, row);
    const values = await revised(tx, row, submission, document);
    return submit(
      ctx,
      tx,
      policy,
      tx.update(vehicles).set(values).where(eq(vehicles.id, row.id)).returning(),
    );
  }

  return withDocument(ctx, userId, photo, async (tx, document) => {
    await lockOpenAccount(tx, userId);
    const [earlier] = id ? await tx.select().from(vehicles).where(eq(vehicles.id, id)) : [];
    if (earlier) return repeat(tx, earlier, document);
    if ((await tx.$count(vehicles, heldBy(userId))) >= MAX_VEHICLES) {
      throw new Refusal('vehicle_limit');
    }
    const values = { ...submission, ...(await document.keep()), id, userId };
    return submit(ctx, tx, policy, tx.insert(vehicles).values(values).returning());
  });
}

export async function editVehicle(
  ctx: Context,
  { userId, id }: OwnVehicle,
  { seenStatus, ...changes }: VehicleEdit,
  photo: UploadedPhoto | undefined,
): Promise<Vehicle> {
  async function edit(tx: Db, document?: Document): Promise<Vehicle> {
    await lockOpenAccount(tx, userId);
    const row = await findVehicle(tx, userId, id);
    await refuseUnlessEditable(ctx, tx, row);
    if (seenStatus === 'pending' && row.status === 'rejected')
      throw new Refusal('vehicle_rejected');

    const policy = await readPolicy(tx);
    const submission = toSubmission(withChanges(row, changes, policy), policy, ctx.clock.now());
    const values = await revised(tx, row, submission, document);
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
    // A suspension is kept with its evidence, or adding the vehicle again would wipe it.
    const suspended = row.status === 'suspended';
    if (!suspended) await releaseRegistrationPhoto(tx, row, now);
    if (suspended || (await vehicleHasSessions(tx, id))) {
      await tx.update(vehicles).set({ deletedAt: now }).where(eq(vehicles.id, id));
    } else {
      await tx.delete(vehicles).where(eq(vehicles.id, id));
    }
  });
  await removeReleasedPhoto(ctx, userId);
}
