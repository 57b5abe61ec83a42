import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import group from './Group.module.css';
import styles from './OutsideRow.module.css';

interface Props {
  href: string;
  icon: LucideIcon;
  /** The number or address, for a device that cannot follow the link. */
  detail?: string;
  children: ReactNode;
}

/** A row of a group that leads out of the app: to the dialler, the mail app or a web page. */
export function OutsideRow({ href, icon: Icon, detail, children }: Props): ReactNode {
  return (
    <a
      className={clsx(group.row, group.action, styles.link)}
      href={href}
      target={href.startsWith('http') ? '_blank' : undefined}
      rel="noreferrer"
    >
      <Icon />
      <span className={styles.words}>
        {children}
        {detail && (
          <bdi className={styles.detail} dir="ltr" translate="no">
            {detail}
          </bdi>
        )}
      </span>
    </a>
  );
}
