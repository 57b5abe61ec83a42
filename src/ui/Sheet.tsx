import { IonContent, IonModal } from '@ionic/react';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Button } from './Button';
import styles from './Sheet.module.css';
import { useModal } from './use-modal';

const BREAKPOINTS = [0, 1];
/** Longer than the sheet takes to slide away. */
const CLOSING_MS = 800;

interface Props {
  title: string;
  isOpen: boolean;
  closeLabel: string;
  footer: ReactNode;
  /** Called once it has gone, however it was closed. */
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, isOpen, closeLabel, footer, onClose, children }: Props): ReactNode {
  const modal = useModal(isOpen);

  // Ionic reports no dismissal for a sheet that was closed before it had opened.
  const closed = useEffectEvent(onClose);
  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => closed(), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <IonModal
      ref={modal}
      className={styles.sheet}
      aria-label={title}
      breakpoints={BREAKPOINTS}
      initialBreakpoint={1}
      expandToScroll={false}
      handle={false}
      // One that was taken down as it opened is dismissed afterwards, and the rider has not closed it.
      onDidDismiss={() => modal.current && onClose()}
    >
      <div className={styles.bar}>
        <h1 className={styles.title}>{title}</h1>
        <Button onClick={() => void modal.current?.dismiss()}>{closeLabel}</Button>
      </div>
      <IonContent role="region" aria-label={title}>
        <div className={styles.body}>{children}</div>
      </IonContent>
      <div className={styles.footer}>{footer}</div>
    </IonModal>
  );
}
