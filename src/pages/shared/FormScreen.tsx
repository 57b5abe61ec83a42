import { useState, type ReactNode } from 'react';
import { useBackButton } from '../../hooks/use-back-button';
import { useVisit } from '../../hooks/use-visit';
import { Confirm } from '../../ui/Confirm';
import { Screen } from '../../ui/Screen';

interface Props {
  title: string;
  dirty: boolean;
  onDiscard: () => void;
  onBack: () => void;
  children: ReactNode;
}

/** A screen that asks before Back throws typed text away. */
export function FormScreen({ title, dirty, onDiscard, onBack, children }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const leave = dirty ? () => setAsking(true) : onBack;
  useBackButton('screen', useVisit().showing ? leave : null);
  return (
    <Screen title={title} onBack={leave}>
      {children}
      {asking && (
        <Confirm
          title="Discard your changes?"
          message="What you have typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => {
            onDiscard();
            onBack();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
