import type { ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { ActionRow, Group, LinkRow } from '../../ui/Group';
import { Screen } from '../../ui/Screen';
import { Note } from '../../ui/Text';
import { DebtNotice } from '../shared/DebtNotice';
import { PrivacyNoticeRow } from '../shared/InsurerRows';
import { Cards } from './Cards';
import { DeletionStatus } from './DeletionStatus';
import { ProfileSummary } from './ProfileSummary';
import { SignInGroup } from './SignInGroup';

export function AccountPage(): ReactNode {
  const { insurer, deletionRequest } = useHome();
  const { open } = useNavigation();

  return (
    <Screen title="Account">
      {deletionRequest && <DeletionStatus request={deletionRequest} />}
      <DebtNotice />
      <Group>
        <LinkRow onClick={() => open('help')}>Help</LinkRow>
      </Group>
      <ProfileSummary editable={!deletionRequest} />
      <Cards editable={!deletionRequest} />
      <SignInGroup />
      <Group title="Privacy">
        <PrivacyNoticeRow insurer={insurer} />
        <LinkRow onClick={() => open('export')}>Download my data</LinkRow>
        {!deletionRequest && (
          <ActionRow destructive onClick={() => open('delete')}>
            Request data deletion
          </ActionRow>
        )}
      </Group>
      {insurer.name && <Note centred>Cover is underwritten by {insurer.name}.</Note>}
    </Screen>
  );
}
