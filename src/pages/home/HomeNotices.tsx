import { ReceiptText, ShieldOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCoverState, useHome, useToday } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import type { Session } from '../../lib/contract/session';
import { autoOffNotices } from '../../lib/cover/displayed';
import { formatCalendarDate, formatShortDateTime } from '../../lib/display/time';
import { AUTO_OFF_HOURS, formatAmount, vehicleName } from '../../lib/display/words';
import { licenceExpiresSoon } from '../../lib/domain/profile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { DebtNotice } from '../shared/DebtNotice';
import { DeletionNotice } from '../shared/DeletionNotice';
import { StaleNotice } from '../shared/StaleNotice';

function summary(session: Session): string {
  const ended = session.endedAt ? ` on ${formatShortDateTime(Date.parse(session.endedAt))}` : '';
  return `Cover for ${vehicleName(session)} ended${ended}. The trip cost ${formatAmount(session.amount, session.currency)}.`;
}

interface Props {
  rooted: boolean;
  awaitedReceiptId: string | null;
}

export function HomeNotices({ rooted, awaitedReceiptId }: Props): ReactNode {
  const { cover } = useServices();
  const state = useCoverState((current) => current);
  const { holder, deletionRequest } = useHome();
  const today = useToday();
  const { open } = useNavigation();

  const actions = (id: string, onRead: () => void): ReactNode => (
    <>
      <Button
        onClick={() => {
          open('receipt', id);
          onRead();
        }}
      >
        View receipt
      </Button>
      <Button onClick={onRead}>Dismiss</Button>
    </>
  );
  const ranOut = autoOffNotices(state);
  const receipts = state.receipts.filter(
    ({ id, state }) =>
      state === 'ended' && id !== awaitedReceiptId && !ranOut.some((other) => other.id === id),
  );

  return (
    <>
      <StaleNotice />
      {rooted && (
        <Notice tone="problem" title="This phone is rooted or jailbroken">
          Its photos cannot be trusted, so cover cannot be switched on from it. You can still switch
          off.
        </Notice>
      )}
      {deletionRequest && <DeletionNotice request={deletionRequest} />}
      {ranOut.map((session) => (
        <Notice
          key={session.id}
          tone="waiting"
          icon={ShieldOff}
          title={`Switched off automatically after ${AUTO_OFF_HOURS} hours`}
          actions={actions(session.id, () => void cover.acknowledgeAutoOff(session.id))}
        >
          {summary(session)}
        </Notice>
      ))}
      {receipts.map((session) => (
        <Notice
          key={session.id}
          icon={ReceiptText}
          title="Your switch-off was received"
          actions={actions(session.id, () => cover.dismissReceipt(session.id))}
        >
          {summary(session)}
        </Notice>
      ))}
      <DebtNotice />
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
