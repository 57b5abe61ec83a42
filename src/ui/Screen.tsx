import { IonContent, IonHeader } from '@ionic/react';
import { clsx } from 'clsx';
import { ArrowLeft, ChevronLeft } from 'lucide-react';
import { useState, type ReactNode, type Ref } from 'react';
import styles from './Screen.module.css';

/** About where a large title has scrolled out of sight. */
const TITLE_GONE_PX = 40;

interface Props {
  title: string;
  /** With it, the title sits in the bar. Without, the screen is a first one and its title is large. */
  onBack?: () => void;
  action?: ReactNode;
  refresher?: ReactNode;
  contentRef?: Ref<HTMLIonContentElement>;
  children: ReactNode;
}

/** The bar and the scrolling content of a page. */
export function Screen({
  title,
  onBack,
  action,
  refresher,
  contentRef,
  children,
}: Props): ReactNode {
  const [scrolled, setScrolled] = useState(false);
  return (
    <>
      <IonHeader className={clsx('ion-no-border', scrolled && styles.scrolled)}>
        <div className={styles.bar}>
          <div className={styles.start}>
            {onBack && (
              <button type="button" className={styles.back} aria-label="Back" onClick={onBack}>
                <ChevronLeft className={styles.iosOnly} />
                <ArrowLeft className={styles.mdOnly} />
              </button>
            )}
          </div>
          {onBack ? (
            <h1 className={styles.title}>{title}</h1>
          ) : (
            <span className={clsx(styles.title, styles.echo)} data-title={title} aria-hidden />
          )}
          <div className={styles.end}>{action}</div>
        </div>
      </IonHeader>
      <IonContent
        ref={contentRef}
        scrollEvents
        onIonScroll={({ detail }) => setScrolled(detail.scrollTop > (onBack ? 0 : TITLE_GONE_PX))}
      >
        {refresher}
        <div className={styles.body}>
          {!onBack && <h1 className={styles.large}>{title}</h1>}
          {children}
        </div>
      </IonContent>
    </>
  );
}
