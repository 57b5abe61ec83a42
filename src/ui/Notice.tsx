import { clsx } from 'clsx';
import { Clock, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Notice.module.css';
import type { Tone } from './tone';

const ICONS = { neutral: Info, waiting: Clock, problem: TriangleAlert };

interface Props {
  tone?: Exclude<Tone, 'covered'>;
  icon?: LucideIcon;
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', icon, title, actions, children }: Props): ReactNode {
  const Icon = icon ?? ICONS[tone];
  return (
    <div className={clsx(styles.notice, styles[tone])}>
      <Icon />
      <div className={styles.words}>
        <div role={tone === 'problem' ? 'alert' : 'status'}>
          <p className={styles.title}>{title}</p>
          {children && <p className={styles.body}>{children}</p>}
        </div>
        {actions && <div className={styles.actions}>{actions}</div>}
      </div>
    </div>
  );
}
