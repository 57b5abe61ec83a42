import { useState, type ReactNode } from 'react';
import { useSignOutEverywhere } from '../../hooks/account/use-account';
import { isUnanswered } from '../../hooks/requests/use-write';
import { useCoverState, useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useServices } from '../../hooks/use-services';
import { signOutWarning } from '../../lib/wording/sign-out';
import { Confirm, type Question } from '../../ui/Confirm';
import { ActionRow, Fact, Group, LinkRow } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Loading } from '../../ui/Spinner';

const EVERYWHERE =
  'Every phone and browser is signed out, this one too. Signing in again takes a new code. A lost phone can still switch cover off, but not on.';

export function SignInGroup(): ReactNode {
  const { clock, signOut } = useServices();
  const { user } = useHome();
  const { open } = useNavigation();
  const everywhere = useSignOutEverywhere();
  const warning = useCoverState((state) => signOutWarning(state, clock.now()));
  const [asked, setAsked] = useState<Question | null>(null);
  const leave = () => void signOut({ kind: 'chosen' });
  const askHere = (message: string) =>
    setAsked({ title: 'Sign out?', message, confirmLabel: 'Sign out anyway', onConfirm: leave });
  const askEverywhere = () =>
    setAsked({
      title: 'Sign out everywhere?',
      message: warning ? `${EVERYWHERE} ${warning}` : EVERYWHERE,
      confirmLabel: 'Sign out everywhere',
      onConfirm: () => everywhere.mutate(),
    });

  return (
    <>
      <Group title="Sign-in">
        <Fact label="E-mail">{user.email}</Fact>
        <LinkRow onClick={() => open('email')}>Change e-mail</LinkRow>
        <ActionRow onClick={warning ? () => askHere(warning) : leave}>Sign out</ActionRow>
        {everywhere.isPending ? (
          <Loading>Signing out everywhere…</Loading>
        ) : (
          <ActionRow onClick={askEverywhere}>Sign out everywhere</ActionRow>
        )}
      </Group>
      {everywhere.error && (
        <Notice tone="problem" title={everywhere.error.message}>
          {isUnanswered(everywhere.error) &&
            'Your other devices may still be signed in. Try again.'}
        </Notice>
      )}
      {asked && <Confirm {...asked} cancelLabel="Stay signed in" onClose={() => setAsked(null)} />}
    </>
  );
}
