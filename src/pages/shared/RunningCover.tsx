import { ShieldCheck, ShieldOff, type LucideIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { useSwitchOff } from '../../hooks/cover/use-switch-off';
import { useServices } from '../../hooks/use-services';
import type { NoticeText } from '../../lib/wording/notice-text';
import { signedOutNotices } from '../../lib/wording/off';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OffConfirmation } from './OffConfirmation';

const ICONS: Record<string, LucideIcon> = { left_on: ShieldCheck, trip_off: ShieldOff };

/** Offers off wherever Home is out of reach. It needs nobody signed in. */
export function RunningCover(): ReactNode {
  const { cover } = useServices();
  const state = useCoverState((current) => current);
  const nowMs = useNow(state.endTokens[0]?.startedAtMs);
  const switchOff = useSwitchOff();
  const [asking, setAsking] = useState<string>();
  const [lastOff, setLastOff] = useState<string | null>(null);

  function actionFor({ kind, sessionId = '' }: NoticeText): ReactNode {
    if (kind === 'left_on')
      return <Button onClick={() => setAsking(sessionId)}>Switch cover off</Button>;
    function dismiss(): void {
      setLastOff(null);
      void cover.dismissNotice(sessionId);
    }
    return kind === 'no_record' && <Button onClick={dismiss}>Dismiss</Button>;
  }

  return (
    <>
      {signedOutNotices(state, nowMs, lastOff).map((notice) => (
        <Notice
          key={notice.sessionId}
          {...notice}
          icon={ICONS[notice.kind]}
          actions={actionFor(notice)}
        />
      ))}
      {asking && (
        <OffConfirmation
          key={asking}
          sessionId={asking}
          onConfirm={() => {
            void switchOff(asking);
            setLastOff(asking);
          }}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
