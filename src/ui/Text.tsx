import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import styles from './Text.module.css';

interface Props {
  children: ReactNode;
}

/** The sentence under a screen's title. */
export function Lead({ children }: Props): ReactNode {
  return <p className={styles.lead}>{children}</p>;
}

export function Note({ centred, children }: Props & { centred?: boolean }): ReactNode {
  return <p className={clsx(styles.note, centred && styles.centred)}>{children}</p>;
}

/** Controls that belong together, one above another. */
export function Stack({ children }: Props): ReactNode {
  return <div className={styles.stack}>{children}</div>;
}

/** Side by side for as long as they fit. */
export function Inline({ spread, children }: Props & { spread?: boolean }): ReactNode {
  return <span className={clsx(styles.inline, spread && styles.spread)}>{children}</span>;
}
