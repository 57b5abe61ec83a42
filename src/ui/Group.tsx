import { clsx } from 'clsx';
import { ChevronRight, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import styles from './Group.module.css';

interface GroupProps {
  title?: string;
  note?: ReactNode;
  children: ReactNode;
}

/** An inset group of rows. */
export function Group({ title, note, children }: GroupProps): ReactNode {
  return (
    <section>
      {title && <h2 className={styles.title}>{title}</h2>}
      <div className={styles.rows}>{children}</div>
      {note && <p className={styles.note}>{note}</p>}
    </section>
  );
}

/** Some of a group's rows, which look no different for being held together. */
export function Run(div: ComponentProps<'div'>): ReactNode {
  return <div className={styles.run} {...div} />;
}

/** A row for anything that the others do not fit. */
export function Cell({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.cell}>{children}</div>;
}

interface FactProps {
  label: string;
  strong?: boolean;
  /** Part of a sum: it stays in the column of amounts, even below a long label. */
  inSum?: boolean;
  children: ReactNode;
}

export function Fact({ label, strong, inSum, children }: FactProps): ReactNode {
  return (
    <dl className={clsx(styles.row, styles.fact, strong && styles.strong)}>
      <dt>{label}</dt>
      <dd className={clsx(inSum && styles.inSum)}>
        <bdi>{children}</bdi>
      </dd>
    </dl>
  );
}

interface RowProps {
  onClick: () => void;
  children: ReactNode;
}

/** Opens another screen. */
export function LinkRow({ onClick, children }: RowProps): ReactNode {
  return (
    <button type="button" className={styles.row} onClick={onClick}>
      <span className={styles.content}>{children}</span>
      <ChevronRight className={styles.chevron} />
    </button>
  );
}

export function ActionRow({
  icon: Icon,
  destructive,
  onClick,
  children,
}: RowProps & { icon?: LucideIcon; destructive?: boolean }): ReactNode {
  return (
    <button
      type="button"
      className={clsx(styles.row, destructive ? styles.destructive : styles.action)}
      onClick={onClick}
    >
      {Icon && <Icon />}
      {children}
    </button>
  );
}
