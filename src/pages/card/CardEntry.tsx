import { Lock } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useCardForm, type HostedCardForm } from '../../hooks/use-card-form';
import { Button } from '../../ui/Button';
import { Checkbox, FieldError } from '../../ui/Field';
import { Cell, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Loading } from '../../ui/Spinner';
import styles from './CardEntry.module.css';

interface Props {
  busy: boolean;
  failure: string | null;
  onSave: (form: NonNullable<HostedCardForm['form']>) => void;
}

export function CardEntry({ busy, failure, onSave }: Props): ReactNode {
  const { attachContainer, attachChallenge, form, loadFailure, ...card } = useCardForm();
  const [agreed, setAgreed] = useState(false);
  const [tried, setTried] = useState(false);

  function save(): void {
    setTried(true);
    if (form && card.complete && agreed) onSave(form);
  }

  return (
    <>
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
          <div ref={attachContainer} className={styles.frame} />
          <FieldError>
            {card.error ?? (tried && !card.complete ? 'Enter all of the card’s details.' : null)}
          </FieldError>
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
      {failure && <Notice tone="problem" title={failure} />}
      <Button look="filled" icon={Lock} disabled={!form} busy={busy} onClick={save}>
        Save card
      </Button>
    </>
  );
}
