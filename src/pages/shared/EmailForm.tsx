import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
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
  onSubmit: (email: string) => Promise<void>;
  /** Told whether there is typed text to lose. */
  onTyped?: (hasText: boolean) => void;
}

/** Asks for an address to send a code to. */
export function EmailForm({ label, note, initial, onSubmit, onTyped }: Props): ReactNode {
  const { register, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initial },
    resolver: standardSchemaResolver(codeRequest),
  });
  const { errors, isSubmitting } = formState;

  const submit = handleSubmit(async ({ email }) => {
    try {
      await onSubmit(email);
    } catch (error) {
      const { issues, message } = toApiError(error);
      setError(issues[0] ? 'email' : 'root', { message: issues[0]?.message ?? message });
    }
  });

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
