import type { ReactNode } from 'react';
import { useSaveVehicle } from '../../hooks/use-changes';
import { useHome, useToday } from '../../hooks/use-cover';
import { useKeptForm } from '../../hooks/use-kept-form';
import { useNavigation } from '../../hooks/use-navigation';
import { useToast } from '../../hooks/use-toast';
import { useVisit } from '../../hooks/use-visit';
import type { Vehicle } from '../../lib/contract/vehicle';
import { readVehicle, vehicleValues, type VehicleValues } from '../../lib/forms/vehicle-form';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { FormScreen } from '../shared/FormScreen';
import { IDENTIFIER_KEYBOARD, NAME_KEYBOARD } from '../shared/keyboards';
import { DeclaredValueField } from './DeclaredValueField';
import { RegistrationField } from './RegistrationField';
import { TypeField } from './TypeField';

export function VehicleForm({ vehicle }: { vehicle: Vehicle | null }): ReactNode {
  const { insurer } = useHome();
  const { back } = useNavigation();
  const { finish } = useVisit();
  const toast = useToast();
  const locale = navigator.language;
  const context = { insurer, today: useToday(), locale, hasPhoto: vehicle !== null };
  const { form, submit, discard, failure } = useKeptForm({
    initial: vehicleValues(vehicle, context),
    read: (values) => readVehicle(values, context),
    save: useSaveVehicle(vehicle?.id).mutateAsync,
    onSaved() {
      toast('Submitted for approval');
      finish();
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  // Eligibility hangs on several fields, so a change to one can answer another's error.
  const rechecked = { deps: ['year', 'engineCc'] satisfies (keyof VehicleValues)[] };
  const field = (name: keyof VehicleValues) => ({
    ...form.register(name),
    error: errors[name]?.message,
  });

  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'Add vehicle'}
      dirty={isDirty}
      onDiscard={discard}
      onBack={back}
    >
      <Form onSubmit={submit}>
        <TypeField {...form.register('type', rechecked)} />
        <Group>
          <Field label="Make" {...NAME_KEYBOARD} autoComplete="off" {...field('make')} />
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
          <Field label="VIN or frame number" {...IDENTIFIER_KEYBOARD} {...field('vin')} />
        </Group>
        <RegistrationField control={form.control} storedUrl={vehicle?.registrationPhotoUrl} />
        {failure && <Notice tone="problem" title={failure} />}
        <Button look="filled" type="submit" busy={isSubmitting}>
          Submit for approval
        </Button>
      </Form>
    </FormScreen>
  );
}
