import { useState, type ReactNode } from 'react';
import { usePublicHelp } from '../../hooks/account/use-public-help';
import { useHome } from '../../hooks/cover/use-cover';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { ActionRow, Group, LinkRow } from '../../ui/Group';
import { Screen } from '../../ui/Screen';
import { Note } from '../../ui/Text';
import { WithHelp } from './WithHelp';

interface Props {
  title: string;
  onSkip: () => void;
  children: ReactNode;
}

/** It names the account, since a rider who signs in with the wrong address lands here. */
export function OnboardingScreen({ title, onSkip, children }: Props): ReactNode {
  const { user } = useHome();
  const { signOut } = useServices();
  const help = usePublicHelp();
  const [isAsking, setAsking] = useState(false);
  return (
    <WithHelp help={help}>
      <Screen title={title} action={<Button onClick={onSkip}>Later</Button>}>
        <Note>
          Signed in as <bdi>{user.email}</bdi>
        </Note>
        {children}
        <Group>
          <LinkRow onClick={help.open}>Help</LinkRow>
          <ActionRow onClick={() => setAsking(true)}>Use another address</ActionRow>
        </Group>
        {isAsking && (
          <Confirm
            title="Sign out?"
            message="You can then sign in with another address. Anything typed here is discarded."
            confirmLabel="Sign out"
            cancelLabel="Stay signed in"
            onConfirm={() => void signOut({ kind: 'chosen' })}
            onClose={() => setAsking(false)}
          />
        )}
      </Screen>
    </WithHelp>
  );
}
