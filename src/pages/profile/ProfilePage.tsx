import type { ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useProfileForm } from '../../hooks/account/use-profile-form';
import { useProfile } from '../../hooks/requests/use-queries';
import { useFinish } from '../../hooks/navigation/use-finish';
import type { Profile } from '../../lib/contract/account';
import { LoadStatus } from '../../ui/LoadStatus';
import { Screen } from '../../ui/Screen';
import { Lead } from '../../ui/Text';
import { DeletionNotice } from '../shared/DeletionNotice';
import { FormScreen } from '../shared/FormScreen';
import { OnboardingScreen } from '../shared/OnboardingScreen';
import { ProfileForm } from './ProfileForm';

const TITLE = 'Edit profile';

/** Onboarding moves on by itself once Home shows the profile. */
export function ProfileStep({ onSkip }: { onSkip: () => void }): ReactNode {
  const kept = useProfileForm(null, () => undefined);
  return (
    <OnboardingScreen title="Profile setup" onSkip={onSkip}>
      <Lead>Step 1 of 2. The insurer needs to know who it is covering.</Lead>
      <ProfileForm kept={kept} saved={null} submitLabel="Save and continue" />
    </OnboardingScreen>
  );
}

function EditProfile({ profile }: { profile: Profile | null }): ReactNode {
  const finish = useFinish();
  const kept = useProfileForm(profile, () => finish('Profile saved'));
  return (
    <FormScreen title={TITLE} stage={kept.stage}>
      <ProfileForm kept={kept} saved={profile} submitLabel="Save" />
    </FormScreen>
  );
}

export function ProfilePage(): ReactNode {
  const { back } = useNavigation();
  const query = useProfile();
  const { deletionRequest } = useHome();
  if (query.data !== undefined && !deletionRequest) return <EditProfile profile={query.data} />;
  return (
    <Screen title={TITLE} onBack={back}>
      {deletionRequest ? (
        <DeletionNotice request={deletionRequest} />
      ) : (
        <LoadStatus what="Your profile" query={query} />
      )}
    </Screen>
  );
}
