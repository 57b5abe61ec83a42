import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';

/** Stops a presentation that was already waiting its turn, and would throw outside the document. */
const NEVER_ATTACHES = {
  attachViewToDom: () => new Promise<HTMLElement>(() => undefined),
  removeViewFromDom: () => Promise.resolve(),
};

/** The `ref` and `isOpen` of an Ionic modal that may be unmounted at any moment, as at sign-out. */
export function useModal(wantsOpen: boolean): [RefObject<HTMLIonModalElement | null>, boolean] {
  const modal = useRef<HTMLIonModalElement>(null);

  // Mounted open, a modal presents itself a frame later, and throws if it has been unmounted by then.
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setLoaded(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  // Until it is dismissed the page behind stays hidden from screen readers, and dismissing puts it
  // back in the document.
  useLayoutEffect(() => {
    const element = modal.current;
    return () => {
      if (!element) return;
      element.delegate = NEVER_ATTACHES;
      void element.dismiss().finally(() => element.remove());
    };
  }, []);

  return [modal, wantsOpen && isLoaded];
}
