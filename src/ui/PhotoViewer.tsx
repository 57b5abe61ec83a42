import { IonModal } from '@ionic/react';
import { clsx } from 'clsx';
import { ZoomIn, ZoomOut } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Photo } from './Photo';
import styles from './PhotoViewer.module.css';
import { useModal } from './use-modal';

interface Props {
  jpeg: Blob;
  title: string;
  onClose: () => void;
}

/** A photo on the whole screen, which can be enlarged until its small print reads. */
export function PhotoViewer({ jpeg, title, onClose }: Props): ReactNode {
  const modal = useModal(true);
  const [zoomed, setZoomed] = useState(false);
  return (
    <IonModal ref={modal} aria-label={title} onDidDismiss={onClose}>
      <div className={styles.bar}>
        <Button icon={zoomed ? ZoomOut : ZoomIn} onClick={() => setZoomed(!zoomed)}>
          {zoomed ? 'Zoom out' : 'Zoom in'}
        </Button>
        <Button onClick={() => void modal.current?.dismiss()}>Close</Button>
      </div>
      <div className={styles.frame} role="region" aria-label={title} tabIndex={0}>
        <Photo jpeg={jpeg} alt={title} className={clsx(styles.photo, zoomed && styles.zoomed)} />
      </div>
    </IonModal>
  );
}
