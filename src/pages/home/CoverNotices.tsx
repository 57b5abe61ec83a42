import { ReceiptText, ShieldOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useServices } from '../../hooks/use-services';
import { homeNotices, type HomeNotice } from '../../lib/wording/home';
import { heldSession } from '../../lib/cover/trips';
import { Button } from '../../ui/Button';
import { ContactInsurer } from '../shared/ContactInsurer';
import { WordedNotice } from '../shared/WordedNotice';

const ICONS: Partial<Record<HomeNotice['kind'], LucideIcon>> = {
  off_received: ReceiptText,
  auto_off: ShieldOff,
  ended_elsewhere: ShieldOff,
};

interface Props {
  awaitedReceiptId: string | null;
  onSwitchOff: (sessionId: string) => void;
}

/** What has become of cover, but for what `StillOnNotices` says. */
export function CoverNotices({ awaitedReceiptId, onSwitchOff }: Props): ReactNode {
  const { cover } = useServices();
  const state = useCoverState((current) => current);
  const { open } = useNavigation();
  const notices = homeNotices(state, useNow());

  function actionsFor({ kind, sessionId, updateId }: HomeNotice): ReactNode {
    if (!sessionId) return <ContactInsurer />;
    function putAway(id: string): void {
      if (updateId) cover.dismissUpdate(updateId);
      else void cover.acknowledgeEnd(id);
    }
    function openReceipt(id: string): void {
      open('receipt', id);
      putAway(id);
    }
    const sessionState = heldSession(state, sessionId)?.state;
    return (
      <>
        {sessionState === 'active' && (
          <Button onClick={() => onSwitchOff(sessionId)}>Switch cover off</Button>
        )}
        {sessionState === 'ended' && (
          <Button onClick={() => openReceipt(sessionId)}>View receipt</Button>
        )}
        {kind === 'ended_by_insurer' && <ContactInsurer />}
        <Button onClick={() => putAway(sessionId)}>Dismiss</Button>
      </>
    );
  }

  return notices
    .filter(({ kind, sessionId }) => kind !== 'still_on' && sessionId !== awaitedReceiptId)
    .map((notice) => (
      <WordedNotice
        key={notice.updateId ?? notice.sessionId ?? notice.kind}
        notice={notice}
        icon={ICONS[notice.kind]}
        actions={actionsFor(notice)}
      />
    ));
}
