import { useState, type ReactNode, type SubmitEvent } from 'react';
import { useRequestDeletion } from '../../hooks/use-changes';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { count, problemText } from '../../lib/display/words';
import { comparisonKey } from '../../lib/domain/text';
import { Button } from '../../ui/Button';
import { Field, Form } from '../../ui/Field';
import { Cell, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { DeletionNotice } from '../shared/DeletionNotice';
import { IDENTIFIER_KEYBOARD } from '../shared/keyboards';
import { RunningCover } from '../shared/RunningCover';

const WORD = 'DELETE';

export function DeletionPage(): ReactNode {
  const { activeSessions, insurer, deletionRequest } = useHome();
  const { back } = useNavigation();
  const deletion = useRequestDeletion();
  const [typed, setTyped] = useState('');
  const covered = activeSessions.length > 0;
  const ready = !covered && comparisonKey(typed) === WORD;

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    if (ready && !deletion.isPending) deletion.mutate();
  }

  return (
    <Screen title="Delete your data" onBack={back}>
      {covered && (
        <Notice tone="problem" title={problemText('cover_running')}>
          Your data cannot be deleted while a vehicle is insured.
        </Notice>
      )}
      <RunningCover />
      <Group title="What happens">
        <Cell>You are signed out everywhere, and cover can no longer be switched on.</Cell>
        <Cell>
          After {count(insurer.deletionWaitDays, 'day')}, your profile, cards, vehicles and photos
          are erased. This cannot be undone.
        </Cell>
        <Cell>
          If you have had cover, the insurer keeps what the law requires: your trips, charges and
          debts, and the identity, vehicles and photos that prove them.
        </Cell>
      </Group>
      {deletionRequest ? (
        <DeletionNotice request={deletionRequest} />
      ) : (
        <Form onSubmit={submit}>
          <Group>
            <Field
              label={`Type ${WORD} to confirm`}
              {...IDENTIFIER_KEYBOARD}
              value={typed}
              onChange={({ target }) => setTyped(target.value)}
            />
          </Group>
          {deletion.error && <Notice tone="problem" title={deletion.error.message} />}
          <Button look="destructive" type="submit" disabled={!ready} busy={deletion.isPending}>
            Delete my data
          </Button>
        </Form>
      )}
    </Screen>
  );
}
