import { CircleCheck, CreditCard, ExternalLink } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useAddCard, type AddCard } from '../../hooks/cards/use-add-card';
import { useHome, useToday } from '../../hooks/cover/use-cover';
import { useFinish } from '../../hooks/navigation/use-finish';
import { newCardText } from '../../lib/wording/debt';
import { MAX_CARDS } from '../../lib/domain/card';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Lead, Note } from '../../ui/Text';
import { Cards } from '../account/Cards';
import { FormScreen } from '../shared/FormScreen';
import { OnboardingScreen } from '../shared/OnboardingScreen';
import { CardEntry } from './CardEntry';

const TITLE = 'Add payment method';

interface NewCardProps {
  adding: AddCard;
  onTyped?: (hasText: boolean) => void;
}

function NewCard({ adding, onTyped }: NewCardProps): ReactNode {
  const { busy, failure } = adding;
  if (adding.outcome === 'unknown') {
    return (
      <Notice
        tone="waiting"
        title="We have not heard whether your card was saved"
        actions={
          <Button busy={busy} onClick={adding.checkAgain}>
            Check again
          </Button>
        }
      >
        If your bank accepted it, it will appear in Account by itself. Check your connection before
        you enter a card again.
      </Notice>
    );
  }
  if (!adding.inBrowser) {
    return (
      <CardEntry busy={busy} failure={failure} onSave={adding.saveFromForm} onTyped={onTyped} />
    );
  }
  return (
    <>
      {failure && <Notice tone="problem" title={failure} />}
      <Button look="filled" icon={ExternalLink} busy={busy} onClick={adding.openBrowser}>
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
  const { kind, text } = newCardText(useHome(), useToday());
  const adding = useAddCard({ paysDebts: kind !== 'nothing_charged' });
  if (adding.outcome === 'saved') {
    return (
      <Screen title={TITLE}>
        <EmptyState icon={CircleCheck} title="Card saved">
          It will show in Account as soon as the app can reach us again.
        </EmptyState>
        <Button look="filled" onClick={onSkip}>
          Continue
        </Button>
      </Screen>
    );
  }
  return (
    <OnboardingScreen title={TITLE} onSkip={onSkip}>
      <Lead>Step 2 of 2. {text}</Lead>
      <NewCard adding={adding} />
    </OnboardingScreen>
  );
}

export function AddCardPage(): ReactNode {
  const [hasText, setHasText] = useState(false);
  const home = useHome();
  const finish = useFinish();
  const { kind, text } = newCardText(home, useToday());
  const adding = useAddCard({
    paysDebts: kind !== 'nothing_charged',
    onSaved: () => finish('Card saved'),
  });
  const isFull = home.paymentMethods.length >= MAX_CARDS && adding.outcome !== 'saved';
  const isUnsent = hasText && !adding.busy && adding.outcome === null;
  return (
    <FormScreen title={TITLE} stage={isUnsent ? 'edited' : 'clean'}>
      {isFull ? (
        <>
          <Notice icon={CreditCard} title={`You can keep ${MAX_CARDS} cards`}>
            Remove one, and you can enter another here.
          </Notice>
          <Cards editable={false} />
        </>
      ) : (
        <>
          <Lead>{text}</Lead>
          <NewCard adding={adding} onTyped={setHasText} />
        </>
      )}
    </FormScreen>
  );
}
