import { ExternalLink } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAddCard } from '../../hooks/use-add-card';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { useToast } from '../../hooks/use-toast';
import { useVisit } from '../../hooks/use-visit';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Lead, Note } from '../../ui/Text';
import { CardEntry } from './CardEntry';

const TITLE = 'Add payment method';

function AddCard({ onAdded }: { onAdded: () => void }): ReactNode {
  const card = useAddCard(onAdded);
  if (!card.inBrowser) return <CardEntry onSave={card.save} />;
  return (
    <>
      {card.browserFailure && <Notice tone="problem" title={card.browserFailure} />}
      <Button look="filled" icon={ExternalLink} busy={card.browserBusy} onClick={card.openBrowser}>
        Add card in browser
      </Button>
      <Note centred>
        A secure page opens for your card and your bank’s check. Close it when you have finished.
      </Note>
    </>
  );
}

/** Onboarding moves on by itself once Home shows the card. */
export function AddCardStep({ onSkip }: { onSkip: () => void }): ReactNode {
  return (
    <Screen title={TITLE} action={<Button onClick={onSkip}>Later</Button>}>
      <Lead>Step 2 of 2. Nothing is charged now: you pay for each trip when it ends.</Lead>
      <AddCard onAdded={() => undefined} />
    </Screen>
  );
}

export function AddCardPage(): ReactNode {
  const { back } = useNavigation();
  const { debts } = useHome();
  const { finish } = useVisit();
  const toast = useToast();
  return (
    <Screen title={TITLE} onBack={back}>
      <Lead>
        {debts.length > 0
          ? 'This card becomes your default, and what you owe is charged to it at once.'
          : 'Nothing is charged now: you pay for each trip when it ends.'}
      </Lead>
      <AddCard
        onAdded={() => {
          toast('Card saved');
          finish();
        }}
      />
    </Screen>
  );
}
