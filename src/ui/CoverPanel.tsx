import { clsx } from 'clsx';
import { ChevronRight, Clock, ShieldCheck, ShieldOff } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import styles from './CoverPanel.module.css';

const STATES = {
  on: ['Covered', ShieldCheck],
  off: ['Not insured', ShieldOff],
  activating: ['Activating', Clock],
  checking: ['Checking cover', Clock],
  ending: ['Ending', Clock],
} as const;

interface Props {
  state: keyof typeof STATES;
  label: string;
  heading: ReactNode;
  control?: ReactNode;
  children?: ReactNode;
}

/** A vehicle and its state of cover, to be read at arm's length. */
export function CoverPanel({ state, label, heading, control, children }: Props): ReactNode {
  const [word, Icon] = STATES[state];
  return (
    <article className={clsx(styles.panel, styles[state])} aria-label={label}>
      {heading}
      <div className={styles.stateRow}>
        <p className={styles.state} aria-live="polite">
          <Icon />
          {word}
        </p>
        {control}
      </div>
      {children}
    </article>
  );
}

interface MeterProps {
  clock: string;
  figures: [label: string, value: string][];
}

export function PanelMeter({ clock, figures }: MeterProps): ReactNode {
  return (
    <div>
      <p className={styles.clock} role="timer" aria-label="Time covered">
        {clock}
      </p>
      <dl className={styles.figures}>
        {figures.map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}

export function PanelDetails(div: ComponentProps<'div'>): ReactNode {
  return <div className={styles.details} {...div} />;
}

export function PanelLink({ children, ...button }: ComponentProps<'button'>): ReactNode {
  return (
    <button type="button" className={styles.link} {...button}>
      {children}
      <ChevronRight />
    </button>
  );
}
