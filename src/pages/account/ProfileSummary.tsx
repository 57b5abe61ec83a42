import { Eye, EyeOff, Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useProfile } from '../../hooks/requests/use-queries';
import { useVisit } from '../../hooks/navigation/use-visit';
import { formatCalendarDate } from '../../lib/display/time';
import { ActionRow, Fact, Group } from '../../ui/Group';
import { LoadStatus } from '../../ui/LoadStatus';

const MASK = (
  <span role="img" aria-label="Hidden">
    ••••••••
  </span>
);

export function ProfileSummary({ editable }: { editable: boolean }): ReactNode {
  const { open } = useNavigation();
  const query = useProfile();
  const profile = query.data;
  const [revealed, setRevealed] = useState(false);
  useVisit({ onReturn: () => setRevealed(false) });

  return (
    <Group title="Profile">
      {!profile && <LoadStatus what="Your profile" query={query} />}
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
