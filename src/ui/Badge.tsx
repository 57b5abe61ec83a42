import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Badge.module.css';
import type { Tone } from './tone';

export interface BadgeProps {
  label: string;
  tone: Tone;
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
