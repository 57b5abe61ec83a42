import { Drivers, Storage } from '@ionic/storage';
import { PHOTO_MAX_AGE_MS, PHOTO_VIEWS, type PhotoView } from '../domain/photo';
import { isNative } from './host';
import { createTurns } from './in-turn';

const KEY = 'draft';

/** `takenAtMs` is on the phone's own clock. */
type Draft<Jpeg> = { vehicleId: string } & Partial<
  Record<PhotoView, { jpeg: Jpeg; takenAtMs: number }>
>;
export type PhotoDraft = Draft<Blob>;

const inTurn = createTurns();
let opened: Promise<Storage> | undefined;
// Photos left in its fallback, localStorage, would never be deleted by a healthy launch.
const storage = () =>
  (opened ??= new Storage({ name: 'photos', driverOrder: [Drivers.IndexedDB] }).create());

/** A photo from the future means that the clock was changed, so its age is unknown. */
export function isFresh(takenAtMs: number): boolean {
  const ageMs = Date.now() - takenAtMs;
  return ageMs >= 0 && ageMs <= PHOTO_MAX_AGE_MS;
}

export function freshPhotos<Jpeg>(draft: Draft<Jpeg>): Draft<Jpeg> {
  const fresh: Draft<Jpeg> = { vehicleId: draft.vehicleId };
  for (const view of PHOTO_VIEWS) {
    if (draft[view] && isFresh(draft[view].takenAtMs)) fresh[view] = draft[view];
  }
  return fresh;
}

async function write(draft: PhotoDraft): Promise<void> {
  // Bytes, since a stored Blob is a file of its own that WebViews delete late and sometimes lose.
  const stored: Draft<ArrayBuffer> = { vehicleId: draft.vehicleId };
  for (const view of PHOTO_VIEWS) {
    const photo = draft[view];
    if (photo) stored[view] = { jpeg: await photo.jpeg.arrayBuffer(), takenAtMs: photo.takenAtMs };
  }
  await (await storage()).set(KEY, stored);
}

async function read(): Promise<PhotoDraft | null> {
  const stored = (await (await storage()).get(KEY)) as Draft<ArrayBuffer> | null;
  if (!stored) return null;
  const draft: PhotoDraft = { vehicleId: stored.vehicleId };
  for (const view of PHOTO_VIEWS) {
    const photo = freshPhotos(stored)[view];
    if (photo) draft[view] = { ...photo, jpeg: new Blob([photo.jpeg], { type: 'image/jpeg' }) };
  }
  const hasPhoto = PHOTO_VIEWS.some((view) => draft[view]);
  await (hasPhoto ? write(draft) : erase());
  return hasPhoto ? draft : null;
}

async function erase(): Promise<void> {
  await (await storage()).remove(KEY);
}

/**
 * Android may kill the app while its camera is open, so the photos so far are kept. A draft is a
 * convenience: a phone too full to hold one can still switch on.
 */
export function saveDraft(draft: PhotoDraft): Promise<void> {
  return inTurn(() => write(draft)).catch(() => undefined);
}

/** The photos that are still fresh, if any. Older ones are deleted. */
export function loadDraft(): Promise<PhotoDraft | null> {
  if (isNative) void import('./camera').then((camera) => camera.deleteUncollectedPhotos());
  return inTurn(read).catch(() => null);
}

export function clearDraft(): Promise<void> {
  return inTurn(erase).catch(() => undefined);
}
