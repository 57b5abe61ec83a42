import { clsx } from 'clsx';
import { Check } from 'lucide-react';
import type { ReactNode, Ref } from 'react';
import styles from './CoverSwitch.module.css';
import { Spinner } from './Spinner';

interface Props {
  label: string;
  on: boolean;
  disabled: boolean;
  busy: boolean;
  describedBy: string;
  onPress: () => void;
  ref?: Ref<HTMLButtonElement>;
}

/** It holds no state of its own: a press asks for a change, and only `on` moves it. */
export function CoverSwitch({
  label,
  on,
  disabled,
  busy,
  describedBy,
  onPress,
  ref,
}: Props): ReactNode {
  return (
    <button
      ref={ref}
      type="button"
      role="switch"
      className={clsx(styles.track, on && styles.on)}
      aria-label={label}
      aria-checked={on}
      aria-describedby={describedBy}
      disabled={disabled}
      onClick={onPress}
    >
      <span className={styles.thumb}>{busy ? <Spinner /> : on && <Check strokeWidth={3} />}</span>
    </button>
  );
}
