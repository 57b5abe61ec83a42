import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/use-navigation';
import type { DisplayedCover } from '../../lib/cover/displayed';
import { meterOf } from '../../lib/display/meter';
import { formatClock, formatWhen } from '../../lib/display/time';
import { formatAmount } from '../../lib/display/words';
import { formatMoney } from '../../lib/domain/money';
import { AUTO_OFF_AFTER_MS } from '../../lib/domain/session';
import { PanelDetails, PanelLink, PanelMeter } from '../../ui/CoverPanel';
import { EndingNotice } from '../shared/EndingNotice';
import { LastConfirmed } from '../shared/LastConfirmed';

interface Props {
  id: string;
  running: DisplayedCover & { state: 'on' | 'ending' };
  nowMs: number;
}

export function RunningDetails({ id, running, nowMs }: Props): ReactNode {
  const { open } = useNavigation();
  const { session, startedAtMs } = running;
  const frozenAtMs = running.state === 'ending' ? running.endsAtMs : null;
  const { elapsedMs, cost, rise } = meterOf(session, startedAtMs, frozenAtMs ?? nowMs);

  return (
    <>
      <PanelMeter
        clock={formatClock(elapsedMs)}
        figures={[
          [frozenAtMs === null ? 'Cost so far' : 'To be billed', formatMoney(cost)],
          ['Hourly rate', formatAmount(session.hourlyRate, session.currency)],
        ]}
      />
      <PanelDetails id={id}>
        {running.state === 'ending' ? (
          <EndingNotice ending={running} nowMs={nowMs} />
        ) : (
          <>
            <p>
              {rise
                ? `Rises to ${formatMoney(rise.cost)} ${formatWhen(rise.atMs, nowMs)}`
                : `Switches itself off ${formatWhen(startedAtMs + AUTO_OFF_AFTER_MS, nowMs)}`}
            </p>
            <LastConfirmed atMs={running.confirmedAtMs} nowMs={nowMs} />
          </>
        )}
      </PanelDetails>
      {running.state === 'on' && (
        <PanelLink onClick={() => open('proof', session.vehicleId)}>Proof of cover</PanelLink>
      )}
    </>
  );
}
