import { clsx } from 'clsx';
import { Clock, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Notice.module.css';

const ICONS = { neutral: Info, waiting: Clock, problem: TriangleAlert };

interface Props {
  tone?: keyof typeof ICONS;
  icon?: LucideIcon;
  title: string;
  /** In place of children, so that a notice's words can be spread in as they are. */
  body?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', icon, title, actions, ...text }: Props): ReactNode {
  const Icon = icon ?? ICONS[tone];
  const words = text.children ?? text.body;
  return (
    <div className={clsx(styles.notice, styles[tone])}>
      <Icon />
      <div className={styles.words}>
        <div role={tone === 'problem' ? 'alert' : 'status'}>
          <p className={styles.title}>{title}</p>
          {words && <p className={styles.body}>{words}</p>}
        </div>
        {actions && <div className={styles.actions}>{actions}</div>}
      </div>
    </div>
  );
}
