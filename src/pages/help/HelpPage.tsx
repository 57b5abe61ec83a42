import type { ReactNode } from 'react';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { CallButton } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { Screen } from '../../ui/Screen';
import { TermsList } from '../../ui/TermsList';

export function HelpPage(): ReactNode {
  const { insurer, terms } = useHome();
  const { back } = useNavigation();
  const current = terms.find(({ version }) => version === insurer.termsVersion);
  return (
    <Screen title="Help" onBack={back}>
      {insurer.claimsPhone && <CallButton phone={insurer.claimsPhone}>Call claims</CallButton>}
      {current && (
        <Group title="Terms">
          <TermsList {...current} />
        </Group>
      )}
    </Screen>
  );
}
