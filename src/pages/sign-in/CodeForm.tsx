import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { MailCheck } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSignIn } from '../../hooks/use-sign-in';
import { hasCode, toApiError } from '../../lib/api/api-error';
import { verifyRequest } from '../../lib/contract/auth';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Lead, Stack } from '../../ui/Text';
import styles from './SignInPage.module.css';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: Props): ReactNode {
  const { requestCode, verify } = useSignIn();
  const [resend, setResend] = useState<'sending' | 'sent' | null>(null);
  const { register, handleSubmit, setError, setFocus, reset, formState } = useForm({
    defaultValues: { email, code: '' },
    resolver: standardSchemaResolver(verifyRequest),
  });
  const { errors, isSubmitting } = formState;
  useEffect(() => setFocus('code'), [setFocus]);

  function show(error: unknown): void {
    setResend(null);
    const field = hasCode(error, 'code_invalid', 'code_locked') ? 'code' : 'root';
    setError(field, { message: toApiError(error).message }, { shouldFocus: true });
  }

  function sendAgain(): void {
    setResend('sending');
    requestCode(email).then(() => {
      reset();
      setResend('sent');
    }, show);
  }

  const submit = handleSubmit(({ code }) => verify(email, code).catch(show));

  return (
    <Form onSubmit={(event) => void submit(event)}>
      <Lead>
        We sent six digits to <bdi>{email}</bdi>. They work for ten minutes.
      </Lead>
      <Group>
        <Field
          label="Code"
          className={styles.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
          error={errors.code?.message}
          {...register('code')}
        />
      </Group>
      {errors.root?.message && <Notice tone="problem" title={errors.root.message} />}
      {resend === 'sent' && <Notice icon={MailCheck} title="A new code is on its way" />}
      <Stack>
        <Button look="filled" type="submit" busy={isSubmitting}>
          Sign in
        </Button>
        <Button busy={resend === 'sending'} onClick={sendAgain}>
          Send a new code
        </Button>
        <Button onClick={onChangeEmail}>Use another address</Button>
      </Stack>
    </Form>
  );
}
