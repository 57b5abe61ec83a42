import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Disclosure.module.css';

/** A row of a group that opens to show long text. */
export function Disclosure({ label, children }: { label: string; children: string }): ReactNode {
  return (
    <details className={styles.disclosure}>
      <summary>
        {label}
        <ChevronDown />
      </summary>
      <p dir="auto">{children}</p>
    </details>
  );
}
