import { useState, type ReactNode, type SubmitEvent } from 'react';
import { useRequestDeletion } from '../../hooks/account/use-account';
import { isUnanswered } from '../../hooks/requests/use-write';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { formatAmount, problemText } from '../../lib/display/words';
import { comparisonKey } from '../../lib/domain/text';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Cell, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { IDENTIFIER_KEYBOARD } from '../shared/keyboards';
import { RunningCover } from '../shared/RunningCover';
import { WhatIsErased } from '../shared/WhatIsErased';
import { DeletionStatus } from './DeletionStatus';

const WORD = 'DELETE';

export function DeletionPage(): ReactNode {
  const { activeSessions, renewals, debts, insurer, deletionRequest } = useHome();
  const { back, open } = useNavigation();
  const deletion = useRequestDeletion();
  const [typed, setTyped] = useState('');
  const covered = activeSessions.length + renewals.length > 0;
  const owed = debts.map(({ amount, currency }) => formatAmount(amount, currency)).join(' + ');
  const ready = !covered && comparisonKey(typed) === WORD;

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    if (ready && !deletion.isPending) deletion.mutate();
  }

  return (
    <Screen title="Delete your data" onBack={back}>
      {covered && (
        <Notice tone="problem" title={problemText('cover_running')}>
          Your data cannot be deleted while a vehicle is insured or a renewal is waiting.
        </Notice>
      )}
      <RunningCover />
      {owed && (
        <Notice
          tone="problem"
          title={`You owe ${owed}`}
          actions={
            !deletionRequest && (
              <Button onClick={() => open('add-card')}>Pay with another card</Button>
            )
          }
        >
          Deletion does not cancel a debt. The insurer keeps it, with who you are, and can still ask
          you to pay.
        </Notice>
      )}
      <Group title="What happens">
        <Cell>You are signed out everywhere, and cover can no longer be switched on.</Cell>
        <WhatIsErased waitDays={insurer.deletionWaitDays} />
      </Group>
      {deletionRequest ? (
        <DeletionStatus request={deletionRequest} />
      ) : (
        <Form onSubmit={submit}>
          {/* A translated label would ask for a word that is not accepted. */}
          <div translate="no">
            <Group>
              <Field
                label={`Type ${WORD} to confirm`}
                {...IDENTIFIER_KEYBOARD}
                value={typed}
                onChange={({ target }) => setTyped(target.value)}
              />
            </Group>
          </div>
          {deletion.error && (
            <Notice tone="problem" title={deletion.error.message}>
              {isUnanswered(deletion.error) &&
                'The request may have arrived. If it did, you will be signed out once there is a connection. Sending it again is safe.'}
            </Notice>
          )}
          <Button look="destructive" type="submit" disabled={!ready} busy={deletion.isPending}>
            Delete my data
          </Button>
        </Form>
      )}
    </Screen>
  );
}
