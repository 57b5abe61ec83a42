import { CircleCheck, Unlink } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { CardLink } from '../../lib/navigation/card-link';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Lead } from '../../ui/Text';
import { CardEntry } from './CardEntry';

/** Opened by a phone build in the system browser, where nobody is signed in. */
export function BrowserCardPage({ link }: { link: CardLink | null }): ReactNode {
  const [step, setStep] = useState<'typing' | 'saving' | 'confirmed'>('typing');
  const [failure, setFailure] = useState<string | null>(null);

  function follow(confirmation: Promise<void>): void {
    setStep('saving');
    setFailure(null);
    confirmation.then(
      () => setStep('confirmed'),
      ({ message }: Error) => {
        setStep('typing');
        setFailure(message);
      },
    );
  }

  return (
    <Screen title="Add payment method">
      {!link ? (
        <EmptyState icon={Unlink} title="This link has expired">
          Close this page, and start again from the app.
        </EmptyState>
      ) : step === 'confirmed' ? (
        <EmptyState icon={CircleCheck} title="Card confirmed">
          Close this page to finish in the app.
        </EmptyState>
      ) : (
        <>
          <Lead>
            Go on only if you opened this page from your own Pay Per Use Vehicle app. We never send
            links to it.
          </Lead>
          <CardEntry
            busy={step === 'saving'}
            failure={failure}
            onSave={(form) => follow(form.confirm(link, link.holderName))}
          />
        </>
      )}
    </Screen>
  );
}
