import type { ReactNode } from 'react';
import { useInsurerHelp } from '../../hooks/account/use-insurer-help';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { CurrentTerms } from './CurrentTerms';
import { HelpContent } from './HelpContent';

// Both are drawn from what the phone has kept, so that they work at the roadside with no signal.

export function HelpPage(): ReactNode {
  const { insurer, terms } = useHome();
  const { back } = useNavigation();
  const current = terms.find(({ version }) => version === insurer.termsVersion);
  return (
    <Screen title="Help" onBack={back}>
      <HelpContent insurer={insurer} terms={current && <CurrentTerms summary={current} />} />
    </Screen>
  );
}

/** Needs no sign-in. */
export function PublicHelpPage({ onBack }: { onBack: () => void }): ReactNode {
  const insurer = useInsurerHelp();
  return (
    <Screen title="Help" onBack={onBack}>
      {insurer === null ? (
        <Loading>Loading Help…</Loading>
      ) : insurer === 'unanswered' ? (
        <Notice tone="waiting" title="Help needs a connection the first time">
          It will show here as soon as there is one. The claims number is also in your policy
          documents. If anyone is hurt, call the emergency services.
        </Notice>
      ) : (
        <HelpContent insurer={insurer} />
      )}
    </Screen>
  );
}
