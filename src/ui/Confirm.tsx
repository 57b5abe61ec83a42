import { IonAlert } from '@ionic/react';
import { useRef, type ReactNode } from 'react';
import './Confirm.css';
import { useOverlayRef } from './use-overlay-ref';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called on the tap itself, before the dialog has faded. */
  onConfirm: () => void;
  /** Called once it has gone, whatever the answer. */
  onClose: () => void;
}

/** A question before something that cannot be undone. It is asked for as long as it is mounted. */
export function Confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: Props): ReactNode {
  const alert = useOverlayRef<HTMLIonAlertElement>();
  const answered = useRef(false);

  function confirm(): void {
    if (!answered.current) onConfirm();
    answered.current = true;
  }

  return (
    <IonAlert
      ref={alert}
      isOpen
      header={title}
      message={message}
      buttons={[
        { text: cancelLabel, role: 'cancel' },
        { text: confirmLabel, role: 'destructive', handler: confirm },
      ]}
      onDidDismiss={onClose}
    />
  );
}
