import { useEffect, useRef, type RefObject } from 'react';
import { useVisits } from '../navigation/use-navigation';

/** For a switch on Home. Brings it into view when the rider has come for it from its vehicle's page. */
export function useSoughtSwitch(vehicleId: string): RefObject<HTMLButtonElement | null> {
  const element = useRef<HTMLButtonElement>(null);
  const isSought = useVisits(({ soughtVehicleId }) => soughtVehicleId === vehicleId);
  useEffect(() => {
    if (!isSought) return;
    // Home comes into view with the next frame, and may then scroll to its top.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => {
        element.current?.scrollIntoView({ block: 'center' });
        element.current?.focus({ preventScroll: true });
      });
    });
    return () => cancelAnimationFrame(frame);
  }, [isSought]);
  return element;
}
