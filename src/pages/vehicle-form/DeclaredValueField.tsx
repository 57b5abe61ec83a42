import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { formatMoney } from '../../lib/domain/money';
import { readTypedAmount } from '../../lib/domain/typed-amount';
import {
  typedForm,
  type VehicleSubmission,
  type VehicleValues,
} from '../../lib/forms/vehicle-form';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';

interface Props {
  form: UseFormReturn<VehicleValues, unknown, VehicleSubmission | null>;
  currency: string;
  locale: string;
}

/** Shows how the amount was read, and asks when it could be read in two ways. */
export function DeclaredValueField({ form, currency, locale }: Props): ReactNode {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'declaredValue',
  });
  const typed = readTypedAmount(field.value, currency, locale);
  return (
    <Field
      label={`Declared value (${currency})`}
      inputMode="decimal"
      autoComplete="off"
      hint={
        typed.kind === 'amount'
          ? `Read as ${formatMoney(typed.amount, locale)}`
          : 'What it would cost to replace today.'
      }
      error={fieldState.error?.message}
      {...field}
    >
      {typed.kind === 'ambiguous' && (
        <Button onClick={() => field.onChange(typedForm(typed.asThousands, locale))}>
          I mean {formatMoney(typed.asThousands, locale)}
        </Button>
      )}
    </Field>
  );
}
