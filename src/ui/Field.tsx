import { clsx } from 'clsx';
import { ChevronDown, CircleAlert } from 'lucide-react';
import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './Field.module.css';

export function FieldError({ id, children }: { id?: string; children?: string | null }): ReactNode {
  return (
    children && (
      <p id={id} className={styles.error} role="alert">
        <CircleAlert />
        {children}
      </p>
    )
  );
}

interface FieldProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shown under the message, such as an answer to it. */
  children?: ReactNode;
}

/** A labelled input, as a row of a group. */
export function Field({ label, hint, error, children, ...input }: FieldProps): ReactNode {
  const id = useId();
  return (
    <div className={clsx(styles.field, error && styles.invalid)}>
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        dir={input.type ? undefined : 'auto'}
        aria-invalid={Boolean(error)}
        aria-describedby={(error ?? hint) && `${id}-note`}
        {...input}
      />
      <FieldError id={`${id}-note`}>{error}</FieldError>
      {!error && hint && (
        <p id={`${id}-note`} className={styles.hint}>
          {hint}
        </p>
      )}
      {children}
    </div>
  );
}

interface CheckboxProps extends ComponentProps<'input'> {
  /** Outside a group, with no inset of its own. */
  bare?: boolean;
  error?: string | null;
}

export function Checkbox({ bare, error, children, ...input }: CheckboxProps): ReactNode {
  const id = useId();
  return (
    <div className={clsx(styles.check, bare && styles.bare)}>
      <label>
        <input
          type="checkbox"
          aria-invalid={Boolean(error)}
          aria-describedby={error ? id : undefined}
          {...input}
        />
        <span>{children}</span>
      </label>
      <FieldError id={id}>{error}</FieldError>
    </div>
  );
}

export function Select({
  label,
  ...select
}: ComponentProps<'select'> & { label: string }): ReactNode {
  const id = useId();
  return (
    <div className={styles.select}>
      <label htmlFor={id}>{label}</label>
      <select id={id} {...select} />
      <ChevronDown />
    </div>
  );
}

/** Its children are laid out as the screen's own are. */
export function Form(form: ComponentProps<'form'>): ReactNode {
  return <form className={styles.form} noValidate {...form} />;
}
