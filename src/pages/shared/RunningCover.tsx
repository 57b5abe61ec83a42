import { ShieldCheck, ShieldOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/use-cover';
import { useSwitchOff } from '../../hooks/use-switch-off';
import { signedOutCover } from '../../lib/cover/displayed';
import { formatWhen } from '../../lib/display/time';
import { vehicleName } from '../../lib/display/words';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { EndingNotice } from './EndingNotice';
import { OffConfirmation } from './OffConfirmation';

/** Offers off wherever Home is out of reach. It needs nobody signed in. */
export function RunningCover(): ReactNode {
  const state = useCoverState((current) => current);
  const nowMs = useNow(state.offKeys[0]?.startedAtMs);
  const switchOff = useSwitchOff();
  const [asking, setAsking] = useState<string | null>(null);
  const [lastOff, setLastOff] = useState<string | null>(null);
  const running = signedOutCover(state, nowMs);

  return (
    <>
      {running.map((entry) => {
        const { sessionId } = entry;
        const session = state.home?.activeSessions.find(({ id }) => id === sessionId);
        return entry.state === 'on' ? (
          <Notice
            key={sessionId}
            tone="waiting"
            icon={ShieldCheck}
            title={session ? `Cover is on for ${vehicleName(session)}` : 'Cover was left on'}
            actions={<Button onClick={() => setAsking(sessionId)}>Switch cover off</Button>}
          >
            It started {formatWhen(entry.startedAtMs, nowMs)}, and is billed until it is switched
            off.
          </Notice>
        ) : (
          <EndingNotice key={sessionId} ending={entry} nowMs={nowMs} />
        );
      })}
      {lastOff && running.length === 0 && (
        <Notice icon={ShieldOff} title="Cover is off">
          Your receipt will arrive by e-mail.
        </Notice>
      )}
      {asking && (
        <OffConfirmation
          key={asking}
          sessionId={asking}
          onConfirm={() => {
            void switchOff(asking);
            setLastOff(asking);
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
