import { useEffect, useState, type SubmitEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { toApiError } from '../lib/api/api-error';
import type { Reading } from '../lib/forms/reading';

interface Options<Values, Input> {
  initial: Values;
  read: (values: Values) => Reading<Input>;
  save: (input: Input) => Promise<unknown>;
  onSaved: () => void;
}

export interface KeptForm<Values extends FieldValues, Input> {
  form: UseFormReturn<Values, unknown, Input>;
  submit: (event: SubmitEvent) => void;
  discard: () => void;
  /** A failed save that no one field explains. */
  failure: string | null;
}

/** A form whose text survives a failed save and a change of tab. */
export function useKeptForm<Values extends FieldValues, Input>({
  initial,
  read,
  save,
  onSaved,
}: Options<Values, Input>): KeptForm<Values, Input> {
  const [failure, setFailure] = useState<string | null>(null);
  const form = useForm<Values, unknown, Input>({
    defaultValues: initial as DefaultValues<Values>,
    resolver(values) {
      const reading = read(values);
      if ('input' in reading) return { values: reading.input, errors: {} };
      const errors = reading.issues.map(({ field, message }) => [field, { type: 'rule', message }]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });

  const { isDirty } = form.formState;
  useEffect(() => {
    if (!isDirty) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [isDirty]);

  function showFailure(error: unknown): void {
    const { issues, message } = toApiError(error);
    const own = issues.filter(({ field }) => field in initial);
    own.forEach(({ field, message }, index) =>
      form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (own.length === 0) setFailure(message);
  }

  function forget(values?: Values): void {
    form.reset(values);
  }

  async function send(input: Input): Promise<void> {
    setFailure(null);
    try {
      await save(input);
    } catch (error) {
      return showFailure(error);
    }
    forget(form.getValues());
    onSaved();
  }

  return {
    form,
    failure,
    discard: () => forget(),
    submit(event) {
      event.preventDefault();
      if (!form.formState.isSubmitting) void form.handleSubmit(send)(event);
    },
  };
}
