import { Eye, EyeOff, Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useProfile } from '../../hooks/requests/use-queries';
import { useVisit } from '../../hooks/navigation/use-visit';
import { formatCalendarDate } from '../../lib/display/time';
import { ActionRow, Fact, Group } from '../../ui/Group';
import { LoadFailure } from '../../ui/LoadFailure';
import { Loading } from '../../ui/Spinner';

const MASK = (
  <span role="img" aria-label="Hidden">
    ••••••••
  </span>
);

export function ProfileSummary({ editable }: { editable: boolean }): ReactNode {
  const { open } = useNavigation();
  const { data: profile, error, isPending, refetch } = useProfile();
  const [revealed, setRevealed] = useState(false);
  useVisit({ onReturn: () => setRevealed(false) });

  return (
    <Group title="Profile">
      {isPending && <Loading>Loading your profile…</Loading>}
      {error && !profile && <LoadFailure what="Your profile" error={error} onRetry={refetch} />}
      {profile && (
        <>
          <Fact label="Name">{profile.fullName}</Fact>
          <Fact label="Date of birth">{formatCalendarDate(profile.birthDate)}</Fact>
          <Fact label="Phone">{profile.phone}</Fact>
          <Fact label="National ID">{revealed ? profile.nationalId : MASK}</Fact>
          <Fact label="Licence number">{revealed ? profile.licenceNumber : MASK}</Fact>
          <Fact label="Licence expiry">{formatCalendarDate(profile.licenceExpiry)}</Fact>
          <ActionRow icon={revealed ? EyeOff : Eye} onClick={() => setRevealed(!revealed)}>
            {revealed ? 'Hide numbers' : 'Show numbers'}
          </ActionRow>
        </>
      )}
      {editable && profile !== undefined && (
        <ActionRow icon={Pencil} onClick={() => open('profile')}>
          {profile ? 'Edit profile' : 'Complete your profile'}
        </ActionRow>
      )}
    </Group>
  );
}
