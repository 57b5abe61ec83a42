import { Lock } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode, type SubmitEvent } from 'react';
import { useCardForm, type HostedCardForm } from '../../hooks/cards/use-card-form';
import { Button } from '../../ui/Button';
import { Checkbox, FieldError, Form } from '../../ui/Field';
import { Cell, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Loading } from '../../ui/Spinner';
import styles from './CardEntry.module.css';

interface Props {
  busy: boolean;
  failure: string | null;
  onSave: (form: NonNullable<HostedCardForm['form']>) => void;
  /** Told whether there is typed text to lose. */
  onTyped?: (hasText: boolean) => void;
}

export function CardEntry({ busy, failure, onSave, onTyped }: Props): ReactNode {
  const { attachContainer, attachChallenge, form, loadFailure, ...card } = useCardForm();
  const [agreed, setAgreed] = useState(false);
  const [tried, setTried] = useState(false);
  const fields = useRef<HTMLDivElement>(null);
  // A failure is about the card that was sent. It goes when typing begins after it has been shown.
  const [isRetyped, setRetyped] = useState(false);
  const isPartTyped = !card.empty && !card.complete;
  const [wasPartTyped, setWasPartTyped] = useState(false);
  if (isPartTyped !== wasPartTyped) {
    setWasPartTyped(isPartTyped);
    if (isPartTyped && failure) setRetyped(true);
  }

  useEffect(() => {
    onTyped?.(!card.empty);
    return () => onTyped?.(false);
  }, [card.empty, onTyped]);

  function save(event: SubmitEvent): void {
    // The bank's challenge may bring a form of its own.
    if (event.target !== event.currentTarget) return;
    event.preventDefault();
    setTried(true);
    if (!card.complete) fields.current?.scrollIntoView({ block: 'nearest' });
    if (!form || !card.complete || !agreed) return;
    setRetyped(false);
    onSave(form);
  }

  return (
    <Form onSubmit={save}>
      {loadFailure && (
        <Notice
          tone="problem"
          title={loadFailure.message}
          actions={<Button onClick={card.retry}>Try again</Button>}
        />
      )}
      <Group
        title="Card"
        note="Airwallex holds your card. We see only its brand, its expiry and its last four digits."
      >
        <Cell>
          {!form && !loadFailure && <Loading>Loading the card form…</Loading>}
          <div ref={fields} className={styles.fields}>
            <div ref={attachContainer} className={styles.frame} />
            <FieldError>
              {card.error ?? (tried && !card.complete ? 'Enter all of the card’s details.' : null)}
            </FieldError>
          </div>
        </Cell>
      </Group>
      <Group>
        <Checkbox
          checked={agreed}
          error={tried && !agreed ? 'Tick the box to save this card.' : null}
          onChange={({ target }) => setAgreed(target.checked)}
        >
          I agree to this card being saved and charged after each trip, at the rate that I accept
          when I switch cover on, until I remove it.
        </Checkbox>
      </Group>
      <div ref={attachChallenge} className={styles.challenge} />
      {failure && !isRetyped && <Notice tone="problem" title={failure} />}
      <Button look="filled" icon={Lock} disabled={!form} busy={busy} type="submit">
        Save card
      </Button>
    </Form>
  );
}
