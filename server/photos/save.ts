import { randomUUID } from 'node:crypto';
import { and, inArray, isNotNull, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { FieldIssue } from '../../src/lib/domain/field-issue';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { photos } from '../db/schema/photos';
import { refuseOutage } from '../outage';
import { Refusal, refuseIssues } from '../refusal';
import { decodePhoto, inspectPhoto, type Refused, type Undecoded } from './check';
import { removePhotos, UNCLAIMED_LIFETIME_MS } from './discard';
import type { UploadedPhoto } from './spool';

/** A document has no smallest size, since the app has shrunk it. */
type PhotoToSave = UploadedPhoto & { isDocument?: boolean };

type Inspected = { field: string } & (Undecoded | Refused);

interface StoredPhotos {
  /** In the order that the photos were given. */
  ids: string[];
  keep(): Promise<void>;
}

/** Only this many uploads are being checked and stored at once. */
const ordinaryLane = pLimit(12);
/** One costly photo can take 300 MB and a second. They go singly, and hold up no other upload. */
const costlyLane = pLimit(1);

async function inspect(upload: PhotoToSave, all: PhotoToSave[]): Promise<Inspected> {
  const { field, isDocument = false } = upload;
  if (all.find(({ sha256 }) => sha256 === upload.sha256) !== upload) {
    return { field, problem: 'Take a different photo for each view.' };
  }
  return { field, ...(await inspectPhoto(await upload.read(), isDocument)) };
}

async function decodeAll(inspected: Inspected[]): Promise<Buffer[]> {
  const issues: FieldIssue[] = [];
  const jpegs: Buffer[] = [];
  for (const photo of inspected) {
    const checked = 'problem' in photo ? photo : await decodePhoto(photo);
    if ('jpeg' in checked) jpegs.push(checked.jpeg);
    else issues.push({ field: photo.field, message: checked.problem });
  }
  refuseIssues(issues);
  return jpegs;
}

const insertUnclaimed = prepared(
  (db, { ids, ...shared }: Placeholders<{ ids: string[]; userId: string; discardAt: Date }>) =>
    db.insert(photos).values({ id: sql`unnest(${ids}::uuid[])`, ...shared }),
);

const keepUnexpired = prepared((db, { ids, now }: Placeholders<{ ids: string[]; now: Date }>) =>
  db
    .update(photos)
    .set({ discardAt: null })
    .where(sql`${photos.id} = any(${ids}::uuid[]) and ${photos.discardAt} > ${now}`)
    .returning({ id: photos.id }),
);

async function store(ctx: Context, userId: string, inspected: Inspected[]): Promise<string[]> {
  const files = (await decodeAll(inspected)).map((jpeg) => ({ id: randomUUID(), jpeg }));
  const discardAt = new Date(ctx.clock.now() + UNCLAIMED_LIFETIME_MS);
  const ids = files.map(({ id }) => id);
  await insertUnclaimed(ctx.db, { ids, userId, discardAt });
  // A write that timed out may yet land, so after a failure the rows wait for the sweep.
  const writes = files.map(({ id, jpeg }) => ctx.photoStore.put(id, jpeg));
  await Promise.all(writes).catch(refuseOutage(ctx, 'photo store'));
  return ids;
}

async function storeInTurn(
  ctx: Context,
  userId: string,
  uploads: PhotoToSave[],
): Promise<string[]> {
  const inspectAll = (): Promise<Inspected[]> =>
    Promise.all(uploads.map((upload) => inspect(upload, uploads)));
  const ids = await ordinaryLane(async () => {
    const inspected = await inspectAll();
    const isCostly = inspected.some((photo) => 'isCostly' in photo && photo.isCostly);
    return isCostly ? null : store(ctx, userId, inspected);
  });
  // Read again, so that no copy is held during the wait.
  return ids ?? costlyLane(async () => store(ctx, userId, await inspectAll()));
}

/**
 * Checks and stores photos, then runs `attach` in a transaction. They are removed again unless
 * `attach` called `keep` and its transaction committed.
 */
export async function savePhotos<Result>(
  ctx: Context,
  userId: string,
  uploads: PhotoToSave[],
  attach: (tx: Db, stored: StoredPhotos) => Promise<Result>,
): Promise<Result> {
  const ids = await storeInTurn(ctx, userId, uploads);
  let kept = false;

  async function keep(tx: Db): Promise<void> {
    const claimed = await keepUnexpired(tx, { ids, now: new Date(ctx.clock.now()) });
    if (claimed.length < ids.length) throw new Refusal('unavailable');
    kept = true;
  }

  try {
    return await ctx.db.transaction((tx) => attach(tx, { ids, keep: () => keep(tx) }));
  } catch (error) {
    kept = false;
    throw error;
  } finally {
    // The rows decide, because a commit whose reply was lost has still kept its photos.
    if (!kept) {
      await removePhotos(ctx, and(inArray(photos.id, ids), isNotNull(photos.discardAt))).catch(
        (err: unknown) => ctx.log.warn({ err }, 'Unused photos were left for the sweep'),
      );
    }
  }
}
