import { eq } from 'drizzle-orm';
import type { Vehicle } from '../../src/lib/contract/vehicle';
import type { NewVehicle, VehicleEdit } from '../../src/lib/contract/vehicle-input';
import { isEditable, MAX_VEHICLES } from '../../src/lib/domain/vehicle';
import type { Context } from '../context';
import { isVehicleCovered, vehicleHasSessions } from '../cover/queries';
import type { Db } from '../db/database';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import { recordEvent } from '../events/events';
import type { UploadedPhoto } from '../photos/spool';
import { readPolicy } from '../policy/policy';
import { lockOpenAccount } from '../db/lock-account';
import { found, invalidField, Refusal } from '../refusal';
import { findVehicle, heldBy } from './find-vehicle';
import {
  releaseRegistrationPhoto,
  removeReleasedPhoto,
  withRegistration,
  type Registration,
} from './registration';
import {
  changesNothing,
  refuseAnotherVehicle,
  toSubmission,
  withChanges,
  type Submission,
} from './submission';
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

async function refuseWhileCovered(ctx: Context, tx: Db, vehicleId: string): Promise<void> {
  if (await isVehicleCovered(tx, vehicleId, ctx.clock.now())) throw new Refusal('vehicle_covered');
}

/** Runs the insert or update, and tells the insurer that there is something to review. */
async function submit(ctx: Context, tx: Db, write: Promise<VehicleRow[]>): Promise<VehicleRow> {
  const row = found((await write.catch(refuseDuplicate))[0]);
  await recordEvent(ctx, tx, { type: 'vehicle.submitted', subjectId: row.id });
  return row;
}

/** Submits `row` again, as its next revision. */
async function resubmit(
  ctx: Context,
  tx: Db,
  row: VehicleRow,
  submission: Submission,
  registration?: Registration,
): Promise<VehicleRow> {
  await refuseWhileCovered(ctx, tx, row.id);
  refuseAnotherVehicle(row, submission);
  if (registration) await releaseRegistrationPhoto(tx, row, submission.submittedAt);
  const values = {
    ...submission,
    ...(await registration?.keep()),
    repeatsFrame: row.repeatsFrame && row.frameKey === submission.frameKey,
    revision: row.revision + 1,
  };
  return submit(
    ctx,
    tx,
    tx.update(vehicles).set(values).where(eq(vehicles.id, row.id)).returning(),
  );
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

  async function repeat(tx: Db, row: VehicleRow, registration: Registration): Promise<VehicleRow> {
    if (row.userId !== userId || row.deletedAt) {
      throw invalidField('id', 'This id has been used.');
    }
    if (changesNothing(row, submission, registration)) return row;
    if (!isEditable(row.status)) throw new Refusal('vehicle_not_editable');
    return resubmit(ctx, tx, row, submission, registration);
  }

  const added = await withRegistration(ctx, userId, photo, async (tx, registration) => {
    await lockOpenAccount(tx, userId);
    const [earlier] = id ? await tx.select().from(vehicles).where(eq(vehicles.id, id)) : [];
    if (earlier) return repeat(tx, earlier, registration);
    if ((await tx.$count(vehicles, heldBy(userId))) >= MAX_VEHICLES) {
      throw new Refusal('vehicle_limit');
    }
    const values = { ...submission, ...(await registration.keep()), id, userId };
    return submit(ctx, tx, tx.insert(vehicles).values(values).returning());
  });
  return toVehicle(added, policy);
}

/**
 * Sends a vehicle to the insurer with new details. An `edit` is refused once it is approved. A
 * `request` gives that approval up, and does nothing if the vehicle has those details already.
 */
export async function changeVehicle(
  ctx: Context,
  { userId, id, by }: OwnVehicle & { by: 'edit' | 'request' },
  { seenStatus, ...changes }: VehicleEdit,
  photo: UploadedPhoto | undefined,
): Promise<Vehicle> {
  async function change(tx: Db, registration?: Registration): Promise<Vehicle> {
    await lockOpenAccount(tx, userId);
    const row = await findVehicle(tx, userId, id);
    if (by === 'edit' && !isEditable(row.status)) throw new Refusal('vehicle_not_editable');
    if (row.status === 'suspended') throw new Refusal('vehicle_suspended');
    if (row.status === 'rejected' && (seenStatus ?? 'rejected') !== 'rejected') {
      throw new Refusal('vehicle_rejected');
    }

    const policy = await readPolicy(tx);
    const submission = toSubmission(withChanges(row, changes, policy), policy, ctx.clock.now());
    const isRepeat = by === 'request' && changesNothing(row, submission, registration);
    return toVehicle(
      isRepeat ? row : await resubmit(ctx, tx, row, submission, registration),
      policy,
    );
  }

  if (!photo) return ctx.db.transaction((tx) => change(tx));
  const vehicle = await withRegistration(ctx, userId, photo, change);
  await removeReleasedPhoto(ctx, userId);
  return vehicle;
}

export async function deleteVehicle(ctx: Context, { userId, id }: OwnVehicle): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    await lockOpenAccount(tx, userId);
    const now = new Date(ctx.clock.now());
    const row = await findVehicle(tx, userId, id);
    await refuseWhileCovered(ctx, tx, id);
    // A suspension is kept with its evidence, or adding the vehicle again would wipe it.
    const suspended = row.status === 'suspended';
    if (!suspended) await releaseRegistrationPhoto(tx, row, now);
    if (suspended || (await vehicleHasSessions(tx, id))) {
      await tx.update(vehicles).set({ deletedAt: now }).where(eq(vehicles.id, id));
    } else {
      await tx.delete(vehicles).where(eq(vehicles.id, id));
    }
    await recordEvent(ctx, tx, { type: 'vehicle.deleted', subjectId: id });
  });
  await removeReleasedPhoto(ctx, userId);
}
