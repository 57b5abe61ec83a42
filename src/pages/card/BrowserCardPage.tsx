import { CircleCheck, Unlink } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { CardLink } from '../../lib/navigation/card-link';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Lead } from '../../ui/Text';
import { CardEntry } from './CardEntry';

/** Opened by a phone build in the system browser, where nobody is signed in. */
export function BrowserCardPage({ link }: { link: CardLink | null }): ReactNode {
  const [confirmed, setConfirmed] = useState(false);
  return (
    <Screen title="Add payment method">
      {!link ? (
        <EmptyState icon={Unlink} title="This link has expired">
          Close this page, and start again from the app.
        </EmptyState>
      ) : confirmed ? (
        <EmptyState icon={CircleCheck} title="Card confirmed">
          Close this page to finish in the app.
        </EmptyState>
      ) : (
        <>
          <Lead>
            Go on only if you opened this page from your own Pay Per Use Vehicle app. We never send
            links to it.
          </Lead>
          <CardEntry onSave={(form) => form.confirm(link).then(() => setConfirmed(true))} />
        </>
      )}
    </Screen>
  );
}
