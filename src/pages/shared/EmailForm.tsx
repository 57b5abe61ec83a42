import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { toApiError } from '../../lib/api/api-error';
import { codeRequest } from '../../lib/contract/auth';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';

interface Props {
  label: string;
  note: string;
  initial: string;
  /** Why `initial` could not be used. */
  refusal?: unknown;
  onSubmit: (email: string) => Promise<void>;
  /** Told whether there is typed text to lose. */
  onTyped?: (hasText: boolean) => void;
}

/** Asks for an address to send a code to. */
export function EmailForm({ label, note, initial, refusal, onSubmit, onTyped }: Props): ReactNode {
  const { register, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initial },
    resolver: standardSchemaResolver(codeRequest),
  });
  const { errors, isSubmitting } = formState;

  function show(error: unknown): void {
    const { code, issues, message } = toApiError(error);
    const field = issues[0] || code === 'email_taken' ? 'email' : 'root';
    setError(field, { message: issues[0]?.message ?? message });
  }
  const showRefusal = useEffectEvent(show);
  useEffect(() => {
    if (refusal) showRefusal(refusal);
  }, [refusal]);

  const submit = handleSubmit(({ email }) => onSubmit(email).catch(show));

  return (
    <Form onSubmit={(event) => void submit(event)}>
      <Group note={note}>
        {/* Not type="email", with which browsers rewrite or refuse addresses in other scripts. */}
        <Field
          label={label}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="send"
          error={errors.email?.message}
          onInput={({ currentTarget }) => onTyped?.(currentTarget.value !== '')}
          {...register('email')}
        />
      </Group>
      {errors.root?.message && <Notice tone="problem" title={errors.root.message} />}
      <Button look="filled" type="submit" busy={isSubmitting}>
        Send code
      </Button>
    </Form>
  );
}
