import { IonPage } from '@ionic/react';
import { useState, type ReactNode } from 'react';
import { useCoverState } from '../../hooks/cover/use-cover';
import { useFinishOpenCardSetup } from '../../hooks/cards/use-open-card-setup';
import { onboardingStep } from '../../lib/navigation/onboarding';
import { tabOf, type Tab } from '../../lib/navigation/paths';
import { AddCardStep, ProfileStep } from '../screens';
import { Tabs } from './Tabs';

/** Onboarding, if any is left, and then the tabs. Once they are up, it never takes them away. */
export function SignedIn(): ReactNode {
  useFinishOpenCardSetup();
  const step = useCoverState(({ home }) => home && onboardingStep(home));
  const needsVehicle = useCoverState(
    ({ home }) => home?.vehicles.length === 0 && !home.deletionRequest,
  );
  const asAddressed = (): { startAt: Tab | null } => ({
    startAt: tabOf(location.pathname) ? null : 'home',
  });
  const [tabs, setTabs] = useState(step ? null : asAddressed);
  if (!step && !tabs) setTabs({ startAt: needsVehicle ? 'vehicles' : 'home' });

  if (tabs) return <Tabs startAt={tabs.startAt} />;
  const Step = step === 'profile' ? ProfileStep : AddCardStep;
  return (
    <IonPage key={step}>
      <Step onSkip={() => setTabs(asAddressed())} />
    </IonPage>
  );
}
