import { useLayoutEffect, useRef, type RefObject } from 'react';

/**
 * For an Ionic overlay that may be unmounted while it is up, as at sign-out. Until it is dismissed
 * the page behind stays hidden from screen readers, and dismissing puts it back in the document.
 */
export function useOverlayRef<
  Overlay extends HTMLElement & { dismiss(): Promise<boolean> },
>(): RefObject<Overlay | null> {
  const overlay = useRef<Overlay>(null);
  useLayoutEffect(() => {
    const element = overlay.current;
    return () => void element?.dismiss().finally(() => element.remove());
  }, []);
  return overlay;
}
