import { useState, type ReactNode } from 'react';
import type { FormStage } from '../../hooks/interaction/use-kept-form';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useVisit } from '../../hooks/navigation/use-visit';
import { Confirm } from '../../ui/Confirm';
import { Screen } from '../../ui/Screen';

const QUESTIONS = {
  edited: {
    title: 'Discard your changes?',
    message: 'What you have typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  sending: {
    title: 'Leave while this is being sent?',
    message: 'Sending cannot be taken back. It goes on, and you will be told how it ends.',
    confirmLabel: 'Leave',
    cancelLabel: 'Wait',
  },
  unanswered: {
    title: 'Leave without trying again?',
    message: 'No answer came, so what you sent may have been saved. Anything else is discarded.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep editing',
  },
};

interface Props {
  title: string;
  stage: FormStage;
  children: ReactNode;
}

/** A screen that asks before Back throws typed text away. */
export function FormScreen({ title, stage, children }: Props): ReactNode {
  const { back } = useNavigation();
  // A question is about one stage, and goes with it.
  const [askedAt, setAskedAt] = useState<keyof typeof QUESTIONS | null>(null);
  const askToLeave = stage === 'clean' ? null : () => setAskedAt(stage);
  const { showing } = useVisit({ askToLeave });
  if (askedAt && (askedAt !== stage || !showing)) setAskedAt(null);
  return (
    <Screen title={title} onBack={askToLeave ?? back}>
      {children}
      {askedAt && (
        <Confirm {...QUESTIONS[askedAt]} onConfirm={back} onClose={() => setAskedAt(null)} />
      )}
    </Screen>
  );
}
