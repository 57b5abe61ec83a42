import { useCallback, useEffect, useState } from 'react';
import { displayedCover } from '../lib/cover/displayed';
import { pathTo } from '../lib/navigation/paths';
import { clearDraft, loadDraft, type PhotoDraft } from '../lib/platform/photo-draft';
import { useServices } from './use-services';

export interface Activating {
  /** The vehicle that the sheet is open for, with any photos that outlived the last launch. */
  draft: PhotoDraft | null;
  open: (vehicleId: string) => void;
  close: () => void;
}

export function useActivating(): Activating {
  const { cover, clock } = useServices();
  const [draft, setDraft] = useState<PhotoDraft | null>(null);

  const openWith = useCallback(
    (wanted: PhotoDraft): boolean => {
      const state = cover.getState();
      const vehicle = state.home?.vehicles.find(({ id }) => id === wanted.vehicleId);
      const shown = vehicle && displayedCover(state, vehicle, clock.now());
      const canOpen =
        shown?.state === 'off' && !shown.blocker && location.pathname === pathTo('home');
      if (canOpen) setDraft((open) => open ?? wanted);
      return canOpen;
    },
    [cover, clock],
  );

  useEffect(() => {
    void loadDraft().then(async (stored) => {
      if (stored && !openWith(stored)) await clearDraft();
    });
  }, [openWith]);

  return {
    draft,
    open: useCallback((vehicleId) => void openWith({ vehicleId }), [openWith]),
    close() {
      setDraft(null);
      void clearDraft();
    },
  };
}
