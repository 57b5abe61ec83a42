import type { ReactNode } from 'react';
import { useAppUpdate } from '../../hooks/device/use-app-update';
import { useHome, useToday } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { formatCalendarDate } from '../../lib/display/time';
import { licenceExpiresSoon } from '../../lib/domain/profile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { DeletionNotice } from '../shared/DeletionNotice';

/** What stands in the way of switching on, now or soon. It can wait below running cover. */
export function AccountNotices({ rooted }: { rooted: boolean }): ReactNode {
  const { holder, deletionRequest } = useHome();
  const outdated = useAppUpdate();
  const today = useToday();
  const { open } = useNavigation();
  return (
    <>
      {outdated && (
        <Notice
          tone="problem"
          title="Update the app"
          actions={outdated.update && <Button onClick={outdated.update}>Update now</Button>}
        >
          {`This version can no longer switch cover on or renew it. Switching off and proof of cover still work.${outdated.update ? '' : ' Get the new one from your app store.'}`}
        </Notice>
      )}
      {rooted && (
        <Notice tone="problem" title="This phone is rooted or jailbroken">
          Its photos cannot be trusted, so cover cannot be switched on from it. You can still switch
          off.
        </Notice>
      )}
      {deletionRequest && <DeletionNotice request={deletionRequest} />}
      {holder && licenceExpiresSoon(holder.licenceExpiry, today) && (
        <Notice
          tone="waiting"
          title={`Your licence expires on ${formatCalendarDate(holder.licenceExpiry)}`}
          actions={<Button onClick={() => open('profile')}>Edit profile</Button>}
        >
          After that day, cover cannot be switched on until you enter your new licence.
        </Notice>
      )}
    </>
  );
}
