import { useState, type ReactNode } from 'react';
import { useCoverState, useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import type { CoverState } from '../../lib/cover/state';
import { Confirm } from '../../ui/Confirm';
import { ActionRow, Fact, Group } from '../../ui/Group';
import { Screen } from '../../ui/Screen';
import { Note } from '../../ui/Text';
import { DebtNotice } from '../shared/DebtNotice';
import { DeletionNotice } from '../shared/DeletionNotice';
import { Cards } from './Cards';
import { ProfileSummary } from './ProfileSummary';

/** What signing out would leave unfinished, or null. */
function signOutWarning({ home, queue }: CoverState): string | null {
  const own = queue.filter(({ userId }) => userId === home?.user.id);
  const isEnding = (id: string) => own.some((sent) => sent.kind === 'off' && sent.sessionId === id);
  if (own.some(({ kind }) => kind === 'attempt' || kind === 'abandon')) {
    return 'An activation is still being settled. If you sign out, that waits until you next sign in on this phone.';
  }
  if (home?.activeSessions.some(({ id }) => !isEnding(id))) {
    return 'Cover is still on. It keeps running, and being billed, until you sign in again and switch it off.';
  }
  return own.some(({ kind }) => kind === 'off')
    ? 'Your switch-off has not been sent yet. It will still be sent, when the app is next open with a connection.'
    : null;
}

export function AccountPage(): ReactNode {
  const { signOut } = useServices();
  const { user, insurer, deletionRequest } = useHome();
  const { open } = useNavigation();
  const warning = useCoverState(signOutWarning);
  const [asked, setAsked] = useState<string | null>(null);
  const leave = () => void signOut({ kind: 'chosen' });

  return (
    <Screen title="Account">
      {deletionRequest && <DeletionNotice request={deletionRequest} />}
      <DebtNotice />
      <ProfileSummary editable={!deletionRequest} />
      <Cards editable={!deletionRequest} />
      <Group title="Sign-in">
        <Fact label="E-mail">{user.email}</Fact>
        <ActionRow onClick={warning ? () => setAsked(warning) : leave}>Sign out</ActionRow>
      </Group>
      {!deletionRequest && (
        <Group>
          <ActionRow destructive onClick={() => open('delete')}>
            Request data deletion
          </ActionRow>
        </Group>
      )}
      {insurer.name && <Note centred>Cover is underwritten by {insurer.name}.</Note>}
      {asked && (
        <Confirm
          title="Sign out?"
          message={asked}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={leave}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
