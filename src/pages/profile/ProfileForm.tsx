import { useState, type ReactNode, type SubmitEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useHome } from '../../hooks/cover/use-cover';
import type { ProfileFormState } from '../../hooks/account/use-profile-form';
import type { Profile } from '../../lib/contract/account';
import { changesIdentity } from '../../lib/domain/profile';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { IDENTIFIER_KEYBOARD, NAME_KEYBOARD } from '../shared/keyboards';

/** Without a limit, a date field takes six digits for its year. */
const DATE = { type: 'date', max: '9999-12-31' };

interface Props {
  kept: ProfileFormState;
  saved: Profile | null;
  submitLabel: string;
}

export function ProfileForm({ kept, saved, submitLabel }: Props): ReactNode {
  const { form, field, submit, stage, failure } = kept;
  const [asking, setAsking] = useState(false);
  const approved = useHome().vehicles.filter(({ status }) => status === 'approved').length;
  const typed = useWatch({ control: form.control });
  const warning =
    saved && approved > 0 && changesIdentity(saved, typed)
      ? `A new name, date of birth or ID number sends your approved ${approved === 1 ? 'vehicle' : 'vehicles'} back to the insurer for review. Until that is done, you cannot switch cover on or renew it. Cover that is running carries on.`
      : null;

  function askThenSubmit(event: SubmitEvent): void {
    if (!warning || stage === 'sending') return submit(event);
    event.preventDefault();
    void form.handleSubmit(() => setAsking(true))();
  }

  return (
    <Form onSubmit={askThenSubmit}>
      <Group title="About you">
        <Field label="Full name" {...NAME_KEYBOARD} autoComplete="name" {...field('fullName')} />
        <Field label="Date of birth" {...DATE} autoComplete="bday" {...field('birthDate')} />
        <Field label="National ID number" {...IDENTIFIER_KEYBOARD} {...field('nationalId')} />
        <Field label="Phone" type="tel" autoComplete="tel" {...field('phone')} />
      </Group>
      {warning && (
        <Notice tone="waiting" title="This needs a new review">
          {warning}
        </Notice>
      )}
      <Group title="Driving licence" note="Your ID and licence numbers are stored encrypted.">
        <Field label="Licence number" {...IDENTIFIER_KEYBOARD} {...field('licenceNumber')} />
        <Field label="Licence expiry" {...DATE} autoComplete="off" {...field('licenceExpiry')} />
      </Group>
      {failure && <Notice tone="problem" {...failure} />}
      <Button look="filled" type="submit" busy={stage === 'sending'}>
        {submitLabel}
      </Button>
      {asking && warning && (
        <Confirm
          title="Send your vehicles back to review?"
          message={warning}
          confirmLabel="Save anyway"
          cancelLabel="Keep editing"
          onConfirm={() => submit()}
          onClose={() => setAsking(false)}
        />
      )}
    </Form>
  );
}
