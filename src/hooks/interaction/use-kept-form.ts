import { useEffect, useEffectEvent, useRef, useState, type SubmitEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormRegisterReturn,
  type UseFormReturn,
} from 'react-hook-form';
import { toApiError, type ApiError } from '../../lib/api/api-error';
import type { Reading } from '../../lib/forms/reading';
import { isUnanswered, type Write } from '../requests/use-write';
import { useCoverState } from '../cover/use-cover';
import { useToast } from './use-toast';

interface Options<Values, Input> {
  /** What the server holds now. Fields that the rider has not changed follow it. */
  saved: Values;
  /** An input of null means that there is nothing to send. */
  read: (values: Values, changed: (keyof Values)[]) => Reading<Input | null>;
  save: Write<Input>;
  /** Also called if the rider has left meanwhile. */
  onSaved: () => void;
  /** Begins the sentence that tells of a failure to a rider who has left: "Your profile". */
  subject: string;
}

/** What leaving now would mean. `unanswered` follows a save that may or may not have been made. */
export type FormStage = 'clean' | 'edited' | 'sending' | 'unanswered';

export interface KeptForm<Values extends FieldValues, Input> {
  form: UseFormReturn<Values, unknown, Input | null>;
  /** The props that tie an input to the form. */
  field: (name: Path<Values>) => UseFormRegisterReturn & { error?: string };
  /** Sends the form once `ready` resolves to true, as it stands then. */
  submit: (event?: SubmitEvent, ready?: Promise<boolean>) => void;
  stage: FormStage;
  /** A failed save that no one field explains. */
  failure: { title: string; body?: string } | null;
}

function describe(error: ApiError, reachable: boolean): { title: string; body?: string } {
  if (!isUnanswered(error)) return { title: error.message };
  return reachable
    ? { title: 'That did not get through', body: 'What you typed is still here. Try again.' }
    : { title: error.message, body: 'It may already have been saved. It is safe to try again.' };
}

/** A form that sends what was changed, keeps its text after a failure, and ends in the true outcome. */
export function useKeptForm<Values extends FieldValues, Input>(
  options: Options<Values, Input>,
): KeptForm<Values, Input> {
  const { saved, read, save, onSaved, subject } = options;
  const toast = useToast();
  const reachable = useCoverState((state) => state.failure === null);
  const [sending, setSending] = useState(false);
  const [failed, setFailed] = useState<{ error: ApiError; input: Input } | null>(null);
  /** Sent with no answer, so they are sent again even if they have been changed back. */
  const [unanswered, setUnanswered] = useState<(keyof Values)[] | null>(null);
  const changedIn = (values: Values) =>
    Object.keys(saved).filter((key) => values[key] !== saved[key] || unanswered?.includes(key));

  const form = useForm<Values, unknown, Input | null>({
    defaultValues: saved as DefaultValues<Values>,
    values: saved,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver(values) {
      const reading = read(values, changedIn(values));
      if ('input' in reading) return { values: reading.input, errors: {} };
      const found = reading.issues.map(({ field, message }) => [field, { type: 'rule', message }]);
      return { values: {}, errors: Object.fromEntries(found) as FieldErrors<Values> };
    },
  });
  const { dirtyFields, errors, isSubmitted } = form.formState;
  const edited = Object.values(dirtyFields).some(Boolean);

  // A rule can hang on several fields, so an edit to any of them may answer any error.
  const onEdit = useEffectEvent(() => {
    setFailed(null);
    if (isSubmitted) void form.trigger();
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && onEdit(),
      }),
    [form],
  );

  const hasLeft = useRef(false);
  useEffect(() => () => void (hasLeft.current = true), []);

  useEffect(() => {
    if (!edited) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [edited]);

  // The connection may come back, and show that it was saved after all.
  const savedAfterAll = failed !== null && isUnanswered(failed.error) && save.wasMade(failed.input);
  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedAfterAll) finish();
  }, [savedAfterAll]);

  function fail(error: ApiError, input: Input): void {
    const outcome = isUnanswered(error) ? 'may not have been saved' : 'was not saved';
    if (hasLeft.current) return toast(`${subject} ${outcome}. ${error.message}`);
    const own = error.issues.filter(({ field }) => field in saved);
    own.forEach(({ field, message }, index) =>
      form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (own.length === 0) setFailed({ error, input });
  }

  async function send(input: Input | null): Promise<void> {
    const sent = changedIn(form.getValues());
    try {
      if (input !== null) await save.mutateAsync(input);
      onSaved();
    } catch (error) {
      if (isUnanswered(error)) setUnanswered(sent);
      if (input !== null) fail(toApiError(error), input);
    }
  }

  async function submit(ready?: Promise<boolean>): Promise<void> {
    setSending(true);
    setFailed(null);
    if ((await ready) !== false) await form.handleSubmit(send)();
    setSending(false);
  }

  return {
    form,
    field: (name) => ({
      ...form.register(name),
      error: errors[name]?.message as string | undefined,
    }),
    stage: sending ? 'sending' : unanswered ? 'unanswered' : edited ? 'edited' : 'clean',
    failure: failed && !savedAfterAll ? describe(failed.error, reachable) : null,
    submit(event, ready) {
      event?.preventDefault();
      if (!sending) void submit(ready);
    },
  };
}
