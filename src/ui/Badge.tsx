import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Badge.module.css';

export interface BadgeProps {
  label: string;
  /** `covered` is for running cover and nothing else. */
  tone: 'neutral' | 'waiting' | 'problem' | 'covered';
  icon: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps): ReactNode {
  return (
    <span className={clsx(styles.badge, styles[tone])}>
      <Icon />
      {label}
    </span>
  );
}
