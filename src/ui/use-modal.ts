import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';

/** Ionic hides the page from screen readers until a modal is dismissed while in the document. */
async function dismissUnseen(modal: HTMLIonModalElement): Promise<void> {
  modal.style.display = 'none';
  modal.animated = false;
  document.body.append(modal);
  await modal.dismiss();
  modal.remove();
}

/**
 * The `ref` of an Ionic modal that opens once, and may be unmounted at any moment, as at sign-out.
 * Ionic's own `isOpen` presents a little later, and throws if the modal has been unmounted by then.
 */
export function useModal(isOpen: boolean): RefObject<HTMLIonModalElement | null> {
  const modal = useRef<HTMLIonModalElement>(null);
  const hasOpened = useRef(false);

  useEffect(() => {
    if (!isOpen) return void modal.current?.dismiss();
    // In a frame of its own, so that no render comes between this call and Ionic's first step.
    const frame = requestAnimationFrame(() => {
      if (!hasOpened.current) void modal.current?.present();
      hasOpened.current = true;
    });
    return () => cancelAnimationFrame(frame);
  }, [isOpen]);

  useLayoutEffect(() => {
    const element = modal.current;
    return () => queueMicrotask(() => void (element && dismissUnseen(element)));
  }, []);

  return modal;
}
