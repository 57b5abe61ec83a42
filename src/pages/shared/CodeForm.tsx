import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { MailCheck } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { hasCode, toApiError } from '../../lib/api/api-error';
import { confirmationRequest } from '../../lib/contract/auth';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Lead, Stack } from '../../ui/Text';
import styles from './CodeForm.module.css';

interface Props {
  email: string;
  submitLabel: string;
  cancelLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onCancel: () => void;
}

/** Asks for the code that was mailed to `email`, and shows why a call was refused. */
export function CodeForm({
  email,
  submitLabel,
  cancelLabel,
  onSubmit,
  onResend,
  onCancel,
}: Props): ReactNode {
  const [resend, setResend] = useState<'sending' | 'sent' | null>(null);
  const { register, handleSubmit, setError, clearErrors, setFocus, formState } = useForm({
    defaultValues: { code: '' },
    resolver: standardSchemaResolver(confirmationRequest),
  });
  const { errors, isSubmitting } = formState;
  useEffect(() => setFocus('code'), [setFocus]);

  function show(error: unknown): void {
    setResend(null);
    const field = hasCode(error, 'code_invalid', 'code_locked') ? 'code' : 'root';
    const { issues, message } = toApiError(error);
    setError(field, { message: issues[0]?.message ?? message }, { shouldFocus: true });
  }

  function sendAgain(): void {
    clearErrors();
    setResend('sending');
    onResend().then(() => setResend('sent'), show);
  }

  const submit = handleSubmit(({ code }) => onSubmit(code).catch(show));

  return (
    <Form onSubmit={(event) => void submit(event)}>
      <Lead>
        We sent six digits to <bdi>{email}</bdi>. They work for ten minutes from the time of the
        e-mail.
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
      {resend === 'sent' && (
        <Notice icon={MailCheck} title="Check your inbox and spam folder">
          We send a new code every five minutes at most. Until then, the last one works.
        </Notice>
      )}
      <Stack>
        <Button look="filled" type="submit" busy={isSubmitting}>
          {submitLabel}
        </Button>
        <Button busy={resend === 'sending'} onClick={sendAgain}>
          Send another e-mail
        </Button>
        <Button onClick={onCancel}>{cancelLabel}</Button>
      </Stack>
    </Form>
  );
}
