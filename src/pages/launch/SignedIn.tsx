import { IonPage } from '@ionic/react';
import { useState, type ReactNode } from 'react';
import { useCoverState } from '../../hooks/cover/use-cover';
import { useFinishOpenCardSetup } from '../../hooks/cards/use-open-card-setup';
import { onboardingStep } from '../../lib/navigation/onboarding';
import { pathTo } from '../../lib/navigation/paths';
import { AddCardStep, ProfileStep } from '../screens';
import { Tabs } from './Tabs';

/** Onboarding, if any is left, and then the tabs. Once they are up, it never takes them away. */
export function SignedIn(): ReactNode {
  useFinishOpenCardSetup();
  const step = useCoverState(({ home }) => home && onboardingStep(home));
  const needsVehicle = useCoverState(
    ({ home }) => home?.vehicles.length === 0 && !home.deletionRequest,
  );
  const [startAt, setStartAt] = useState(step ? null : location.pathname);
  if (!step && !startAt) setStartAt(pathTo(needsVehicle ? 'vehicles' : 'home'));

  if (startAt) return <Tabs startAt={startAt} />;
  const Step = step === 'profile' ? ProfileStep : AddCardStep;
  return (
    <IonPage key={step}>
      <Step onSkip={() => setStartAt(location.pathname)} />
    </IonPage>
  );
}
