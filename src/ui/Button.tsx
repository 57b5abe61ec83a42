import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { dialUrl } from '../lib/display/dial';
import styles from './Button.module.css';
import { Spinner } from './Spinner';

interface Props extends ComponentProps<'button'> {
  /** One `filled` to a screen. `plain` and `destructive` are text alone. */
  look?: 'filled' | 'tinted' | 'plain' | 'destructive';
  icon?: LucideIcon;
  /** It keeps focus and its label, and ignores taps. */
  busy?: boolean;
}

export function Button({
  look = 'plain',
  icon: Icon,
  busy = false,
  className,
  children,
  onClick,
  ...rest
}: Props): ReactNode {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[look], className)}
      aria-disabled={busy || undefined}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {busy ? <Spinner /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function CallClaims({ phone, icon: Icon }: { phone: string; icon?: LucideIcon }): ReactNode {
  return (
    <a className={clsx(styles.button, styles.filled)} href={dialUrl(phone)}>
      {Icon && <Icon />}
      <span>
        Call claims: <bdi dir="ltr">{phone}</bdi>
      </span>
    </a>
  );
}
