import { ShieldCheck, ShieldOff, type LucideIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { useSwitchOff } from '../../hooks/cover/use-switch-off';
import { signedOutStatements } from '../../lib/wording/off';
import { Button } from '../../ui/Button';
import { OffConfirmation } from './OffConfirmation';
import { StatementNotice } from './StatementNotice';

const ICONS: Record<string, LucideIcon> = { left_on: ShieldCheck, trip_off: ShieldOff };

/** Offers off wherever Home is out of reach. It needs nobody signed in. */
export function RunningCover(): ReactNode {
  const state = useCoverState((current) => current);
  const nowMs = useNow(state.offKeys[0]?.startedAtMs);
  const switchOff = useSwitchOff();
  const [asking, setAsking] = useState<string>();
  const [lastOff, setLastOff] = useState<string | null>(null);

  return (
    <>
      {signedOutStatements(state, nowMs, lastOff).map((statement) => (
        <StatementNotice
          key={statement.sessionId}
          statement={statement}
          icon={ICONS[statement.kind]}
          actions={
            statement.kind === 'left_on' && (
              <Button onClick={() => setAsking(statement.sessionId)}>Switch cover off</Button>
            )
          }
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
