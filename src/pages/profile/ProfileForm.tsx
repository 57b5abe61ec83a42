import type { ReactNode } from 'react';
import type { ProfileFormState } from '../../hooks/use-profile-form';
import type { ProfileValues } from '../../lib/forms/profile-form';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { IDENTIFIER_KEYBOARD, NAME_KEYBOARD } from '../shared/keyboards';

/** Without a limit, a date field takes six digits for its year. */
const DATE = { type: 'date', max: '9999-12-31' };

interface Props {
  kept: ProfileFormState;
  submitLabel: string;
}

export function ProfileForm({ kept: { form, submit, failure }, submitLabel }: Props): ReactNode {
  const { errors, isSubmitting } = form.formState;
  const field = (name: keyof ProfileValues) => ({
    ...form.register(name),
    error: errors[name]?.message,
  });
  return (
    <Form onSubmit={submit}>
      <Group title="About you">
        <Field label="Full name" {...NAME_KEYBOARD} autoComplete="name" {...field('fullName')} />
        <Field label="Date of birth" {...DATE} autoComplete="bday" {...field('birthDate')} />
        <Field label="National ID number" {...IDENTIFIER_KEYBOARD} {...field('nationalId')} />
        <Field label="Phone" type="tel" autoComplete="tel" {...field('phone')} />
      </Group>
      <Group title="Driving licence" note="Your ID and licence numbers are stored encrypted.">
        <Field label="Licence number" {...IDENTIFIER_KEYBOARD} {...field('licenceNumber')} />
        <Field label="Licence expiry" {...DATE} autoComplete="off" {...field('licenceExpiry')} />
      </Group>
      {failure && <Notice tone="problem" title={failure} />}
      <Button look="filled" type="submit" busy={isSubmitting}>
        {submitLabel}
      </Button>
    </Form>
  );
}
