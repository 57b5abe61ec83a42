import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './EmptyState.module.css';
import { Garage } from './VehicleDrawing';

interface Props {
  /** Without one, the two vehicles are drawn. */
  icon?: LucideIcon;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({ icon: Icon, title, action, children }: Props): ReactNode {
  return (
    <div className={styles.empty}>
      {Icon ? <Icon className={styles.icon} strokeWidth={1.25} /> : <Garage />}
      <h2 className={styles.title}>{title}</h2>
      {children && <p className={styles.body}>{children}</p>}
      {action && <div className={styles.action}>{action}</div>}
    </div>
  );
}
