import { useCallback, useEffect, useState } from 'react';
import { displayedCover } from '../../lib/cover/displayed';
import { pathTo } from '../../lib/navigation/paths';
import {
  clearDraft,
  freshPhotos,
  loadDraft,
  type PhotoDraft,
} from '../../lib/platform/photo-draft';
import { useNavigator } from '../navigation/use-navigation';
import { useServices } from '../use-services';

export type ChangePhotos = (change: (photos: PhotoDraft) => PhotoDraft) => void;

export interface OpenSheet {
  /** What the Activation sheet is open for, if it is. */
  sheet: { photos: PhotoDraft; renewalOf?: string; changePhotos: ChangePhotos } | null;
  open: (vehicleId: string) => void;
  close: () => void;
}

/** Each vehicle's photos outlast its sheet, until they are used or grow too old. */
export function useOpenSheet(): OpenSheet {
  const { cover, clock } = useServices();
  const navigator = useNavigator();
  const [opened, setOpened] = useState<{ vehicleId: string; renewalOf?: string } | null>(null);
  const [kept, setKept] = useState<Record<string, PhotoDraft | undefined>>({});

  const openWith = useCallback(
    (draft: PhotoDraft): boolean => {
      const { vehicleId } = draft;
      const state = cover.getState();
      const vehicle = state.home?.vehicles.find(({ id }) => id === vehicleId);
      const shown = vehicle && displayedCover(state, vehicle, clock.now());
      const wanted = shown?.state === 'on' ? shown.renewal : shown;
      const canOpen = wanted && 'blocker' in wanted && !wanted.blocker;
      if (!canOpen || navigator.getVisits().current?.path !== pathTo('home')) return false;
      const renewalOf = shown?.state === 'on' ? shown.session.id : undefined;
      setKept((all) => ({ ...all, [vehicleId]: freshPhotos(all[vehicleId] ?? draft) }));
      setOpened((already) => already ?? { vehicleId, renewalOf });
      return true;
    },
    [cover, clock, navigator],
  );

  // A stored draft means that the app was killed with the sheet open.
  useEffect(() => {
    void loadDraft().then(async (stored) => {
      if (!stored) return;
      // The app was killed after Confirm, and the sheet would hide the notice of what came of that.
      const hasFailed = cover.getState().failedAttempts[stored.vehicleId];
      if (hasFailed || !openWith(stored)) await clearDraft();
    });
  }, [cover, openWith]);

  const photos = opened && kept[opened.vehicleId];
  return {
    sheet: photos
      ? {
          photos,
          renewalOf: opened.renewalOf,
          changePhotos: (change) =>
            setKept((all) => ({
              ...all,
              [photos.vehicleId]: change(all[photos.vehicleId] ?? photos),
            })),
        }
      : null,
    open: useCallback((vehicleId) => void openWith({ vehicleId }), [openWith]),
    close() {
      setOpened(null);
      void clearDraft();
    },
  };
}
