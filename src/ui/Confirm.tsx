import type { BackButtonEvent } from '@ionic/react';
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import styles from './Confirm.module.css';

/** Above the 100 at which an Ionic sheet takes Android's back button. */
const BACK_BUTTON_PRIORITY = 101;

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called on the tap itself. */
  onConfirm: () => void;
}

interface Props extends Question {
  /** Called once it has gone, whatever the answer. */
  onClose: () => void;
}

/**
 * A question before something that cannot be undone. It is asked for as long as it is mounted.
 * Switching off needs it at once, and Ionic's alert would add 12 kB to the first screen.
 */
export function Confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: Props): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  const id = useId();
  const close = (): void => dialog.current?.close();

  useLayoutEffect(() => {
    const element = dialog.current;
    const takeBackButton = (event: Event): void =>
      (event as BackButtonEvent).detail.register(BACK_BUTTON_PRIORITY, () => element?.close());
    element?.showModal();
    document.addEventListener('ionBackButton', takeBackButton);
    return () => document.removeEventListener('ionBackButton', takeBackButton);
  }, []);

  function confirm(): void {
    if (!dialog.current?.open) return;
    close();
    onConfirm();
  }

  // Outside its page, which could be hidden under it and leave the whole app inert.
  return createPortal(
    <dialog
      ref={dialog}
      role="alertdialog"
      className={styles.dialog}
      aria-labelledby={`${id}-title`}
      aria-describedby={`${id}-message`}
      onClose={onClose}
      // Escape would otherwise close a sheet beneath it too.
      onKeyDown={(event) => event.stopPropagation()}
      onClick={({ target, currentTarget }) => target === currentTarget && close()}
    >
      <div className={styles.words}>
        <h2 id={`${id}-title`}>{title}</h2>
        <p id={`${id}-message`}>{message}</p>
      </div>
      <div className={styles.answers}>
        <button type="button" onClick={close}>
          {cancelLabel}
        </button>
        <button type="button" className={styles.destructive} onClick={confirm}>
          {confirmLabel}
        </button>
      </div>
    </dialog>,
    document.body,
  );
}
