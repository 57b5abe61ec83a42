import { useState, type ReactNode, type SubmitEvent } from 'react';
import { useHome, useToday } from '../../hooks/cover/use-cover';
import { useDocumentPhoto } from '../../hooks/vehicles/use-document-photo';
import { useKeptForm } from '../../hooks/interaction/use-kept-form';
import { useFinish } from '../../hooks/navigation/use-finish';
import { useSubmitVehicle } from '../../hooks/vehicles/use-vehicle-writes';
import { useVisit } from '../../hooks/navigation/use-visit';
import type { Vehicle } from '../../lib/contract/vehicle';
import { riderLocale } from '../../lib/display/locale';
import { problemText } from '../../lib/display/words';
import {
  changesNothing,
  readVehicle,
  vehicleValues,
  type VehicleSubmission,
} from '../../lib/forms/vehicle-form';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { FormScreen } from '../shared/FormScreen';
import { IDENTIFIER_KEYBOARD, NAME_KEYBOARD } from '../shared/keyboards';
import { DeclaredValueField } from './DeclaredValueField';
import { RegistrationField } from './RegistrationField';
import { Rejection } from './Rejection';
import { TypeField } from './TypeField';

interface Props {
  title: string;
  id: string;
  /** Null for a new one. */
  vehicle: Vehicle | null;
  /** The vehicle was approved when the form opened. */
  isRequest: boolean;
}

const REVIEW_WARNING =
  'You cannot switch its cover on until the insurer has approved the change, and its rate may change. It keeps its trips.';
const FIXED = { readOnly: true, hint: 'This cannot change. Add another vehicle instead.' };

export function VehicleForm({ title, id, vehicle, isRequest }: Props): ReactNode {
  const { insurer } = useHome();
  const { showing } = useVisit();
  const finish = useFinish();
  const locale = riderLocale();
  const context = { insurer, today: useToday(), locale, vehicle };
  const { form, field, submit, stage, failure } = useKeptForm({
    saved: vehicleValues(context),
    read: (values, changed) => readVehicle(values, context, changed),
    save: useSubmitVehicle(id),
    onSaved: () => finish('Submitted for approval'),
    subject: 'Your vehicle',
  });
  const { isSubmitted } = form.formState;
  const photo = useDocumentPhoto((jpeg) =>
    form.setValue('registrationPhoto', jpeg, { shouldDirty: true, shouldValidate: isSubmitted }),
  );
  const reason = vehicle?.status === 'rejected' ? vehicle.rejectionReason : null;
  const [reasonAtOpening] = useState(reason);
  const fixed = isRequest ? FIXED : {};

  const isApproved = vehicle?.status === 'approved';
  const [asking, setAsking] = useState(false);
  if (asking && !(showing && isApproved)) setAsking(false);

  function askUnlessUnchanged(submission: VehicleSubmission | null): void {
    // After no answer, the server may hold other details than the phone does.
    if (stage === 'unanswered' || (submission && !changesNothing(submission)))
      return setAsking(true);
    finish('Nothing was changed');
  }

  function onSubmit(event: SubmitEvent): void {
    if (!isApproved || stage === 'sending') return submit(event, photo.ready());
    event.preventDefault();
    void photo
      .ready()
      .then((isReady) => (isReady ? form.handleSubmit(askUnlessUnchanged)() : undefined));
  }

  return (
    <FormScreen title={title} stage={stage === 'clean' && photo.preparing ? 'edited' : stage}>
      {reason && reason === reasonAtOpening && (
        <Rejection title={problemText('vehicle_rejected')} reason={reason} />
      )}
      {isApproved && <Notice title="A change needs a new approval">{REVIEW_WARNING}</Notice>}
      <Form onSubmit={onSubmit}>
        <TypeField {...form.register('type')} />
        <Group>
          <Field label="Make" {...NAME_KEYBOARD} autoComplete="off" {...field('make')} {...fixed} />
          <Field label="Model" {...NAME_KEYBOARD} autoComplete="off" {...field('model')} />
          <Field label="Year" inputMode="numeric" autoComplete="off" {...field('year')} />
          <Field
            label="Engine size (cc)"
            hint="Enter 0 if it is electric."
            inputMode="numeric"
            autoComplete="off"
            {...field('engineCc')}
          />
          <DeclaredValueField form={form} currency={insurer.currency} locale={locale} />
        </Group>
        <Group>
          <Field label="Plate" {...IDENTIFIER_KEYBOARD} {...field('plate')} />
          <Field
            label="VIN or frame number"
            {...IDENTIFIER_KEYBOARD}
            {...field('vin')}
            {...fixed}
          />
        </Group>
        <RegistrationField
          control={form.control}
          photo={photo}
          storedUrl={vehicle?.registrationPhotoUrl}
        />
        {reason && reason !== reasonAtOpening && (
          <Rejection title="Rejected while this form was open" reason={reason} />
        )}
        {failure && <Notice tone="problem" {...failure} />}
        <Button look="filled" type="submit" busy={stage === 'sending'}>
          Submit for approval
        </Button>
      </Form>
      {asking && (
        <Confirm
          title="Send this vehicle back to review?"
          message={REVIEW_WARNING}
          confirmLabel="Send the change"
          cancelLabel="Keep editing"
          onConfirm={() => submit()}
          onClose={() => setAsking(false)}
        />
      )}
    </FormScreen>
  );
}
