import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSignIn } from '../../hooks/use-sign-in';
import { toApiError } from '../../lib/api/api-error';
import { codeRequest } from '../../lib/contract/auth';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';

interface Props {
  initial: string;
  onSent: (email: string) => void;
}

export function EmailForm({ initial, onSent }: Props): ReactNode {
  const { requestCode } = useSignIn();
  const { register, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initial },
    resolver: standardSchemaResolver(codeRequest),
  });
  const { errors, isSubmitting } = formState;

  const submit = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      onSent(email);
    } catch (error) {
      const { issues, message } = toApiError(error);
      setError(issues[0] ? 'email' : 'root', { message: issues[0]?.message ?? message });
    }
  });

  return (
    <Form onSubmit={(event) => void submit(event)}>
      <Group note="New here? The same code creates your account.">
        {/* Not type="email", with which browsers rewrite or refuse addresses in other scripts. */}
        <Field
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="send"
          error={errors.email?.message}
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
