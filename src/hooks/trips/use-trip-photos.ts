import { useEffect, useEffectEvent, useState } from 'react';
import { PHOTO_VIEWS, type PhotoView } from '../../lib/domain/photo';
import { SECOND_MS } from '../../lib/domain/time';
import { isFresh, saveDraft, type PhotoDraft } from '../../lib/platform/photo-draft';
import type { ChangePhotos } from '../cover/use-open-sheet';

export interface TripPhotos {
  photos: PhotoDraft;
  /** A photo was dropped for its age since the last one was taken. */
  expired: boolean;
  keep: (view: PhotoView, jpeg: Blob) => void;
  drop: (views: readonly PhotoView[]) => void;
  /** Returns whether any photo had grown too old. */
  dropExpired: () => boolean;
}

export function useTripPhotos(photos: PhotoDraft, setPhotos: ChangePhotos): TripPhotos {
  const [expired, setExpired] = useState(false);

  function drop(views: readonly PhotoView[]): void {
    const none = Object.fromEntries(views.map((view) => [view, undefined]));
    setPhotos((current) => ({ ...current, ...none }));
  }

  function dropExpired(): boolean {
    const old = PHOTO_VIEWS.filter((view) => photos[view] && !isFresh(photos[view].takenAtMs));
    if (old.length === 0) return false;
    drop(old);
    setExpired(true);
    return true;
  }

  useEffect(() => void saveDraft(photos), [photos]);

  // Polled, since one long timer would stand still while the phone sleeps.
  const check = useEffectEvent(dropExpired);
  useEffect(() => {
    const timer = setInterval(() => check(), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    photos,
    expired,
    drop,
    dropExpired,
    keep(view, jpeg) {
      const photo = { jpeg, takenAtMs: Date.now() };
      setPhotos((current) => ({ ...current, [view]: photo }));
      setExpired(false);
    },
  };
}
