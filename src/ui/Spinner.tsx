import type { ReactNode } from 'react';
import styles from './Spinner.module.css';

export function Spinner(): ReactNode {
  return <span className={styles.spinner} aria-hidden />;
}

export function Loading({ children }: { children: string }): ReactNode {
  return (
    <p className={styles.loading} role="status">
      <Spinner />
      {children}
    </p>
  );
}
