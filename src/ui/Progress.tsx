import type { ReactNode } from 'react';
import styles from './Progress.module.css';

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <div className={styles.track} role="progressbar" aria-label={label} aria-valuenow={percent}>
      <div className={styles.bar} style={{ width: `${percent}%` }} />
    </div>
  );
}
