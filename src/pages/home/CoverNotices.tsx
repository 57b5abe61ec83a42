import { ReceiptText, ShieldOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useServices } from '../../hooks/use-services';
import { heldSession } from '../../lib/cover/trips';
import { homeNotices, type HomeNotice } from '../../lib/wording/home';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ContactInsurer } from '../shared/ContactInsurer';

const ICONS: Partial<Record<HomeNotice['kind'], LucideIcon>> = {
  off_received: ReceiptText,
  auto_off: ShieldOff,
  ended_elsewhere: ShieldOff,
};

/** The rider may believe that they are insured, so these go above even running cover. */
const URGENT: HomeNotice['kind'][] = ['no_record', 'ended_by_insurer', 'voided'];
const FROM_INSURER: HomeNotice['kind'][] = [
  'no_record',
  'ended_by_insurer',
  'on_hold',
  'review_refused',
];

interface Props {
  urgent: boolean;
  awaitedReceiptId: string | null;
  onSwitchOff: (sessionId: string) => void;
}

/** What has become of cover, but for what `StillOnNotices` says. */
export function CoverNotices({ urgent, awaitedReceiptId, onSwitchOff }: Props): ReactNode {
  const { cover } = useServices();
  const state = useCoverState((current) => current);
  const { open } = useNavigation();
  const notices = homeNotices(state, useNow());

  function actionsFor({ kind, sessionId = '' }: HomeNotice): ReactNode {
    const contact = FROM_INSURER.includes(kind) && <ContactInsurer />;
    if (kind === 'on_hold') {
      return (
        <>
          {sessionId && <Button onClick={() => open('receipt', sessionId)}>View trip</Button>}
          {contact}
        </>
      );
    }
    const dismiss = () => void cover.dismissNotice(sessionId);
    function openReceipt(): void {
      open('receipt', sessionId);
      dismiss();
    }
    const sessionState = heldSession(state, sessionId)?.state;
    return (
      <>
        {sessionState === 'active' && (
          <Button onClick={() => onSwitchOff(sessionId)}>Switch cover off</Button>
        )}
        {sessionState === 'ended' && <Button onClick={openReceipt}>View receipt</Button>}
        {contact}
        <Button onClick={dismiss}>Dismiss</Button>
      </>
    );
  }

  return notices
    .filter(({ kind }) => kind !== 'still_on' && URGENT.includes(kind) === urgent)
    .filter(({ sessionId }) => sessionId !== awaitedReceiptId)
    .map((notice) => (
      <Notice
        key={`${notice.title} ${notice.sessionId}`}
        {...notice}
        icon={ICONS[notice.kind]}
        actions={actionsFor(notice)}
      />
    ));
}
