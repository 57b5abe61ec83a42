import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/use-navigation';
import type { DisplayedCover } from '../../lib/cover/displayed';
import { meterOf } from '../../lib/cover/meter';
import { formatClock, formatWhen } from '../../lib/display/time';
import { formatAmount } from '../../lib/display/words';
import { formatMoney } from '../../lib/domain/money';
import { PanelDetails, PanelLink, PanelMeter } from '../../ui/CoverPanel';
import { LastConfirmed } from '../shared/LastConfirmed';
import { UploadProgress } from '../shared/UploadProgress';

interface Props {
  id: string;
  running: DisplayedCover & { state: 'on' | 'ending' };
  nowMs: number;
  children: ReactNode;
}

export function RunningDetails({ id, running, nowMs, children }: Props): ReactNode {
  const { open } = useNavigation();
  const { session } = running;
  const on = running.state === 'on' ? running : null;
  const frozenAtMs = running.state === 'ending' ? running.endsAtMs : null;
  const { elapsedMs, cost, rise } = meterOf(session, running, frozenAtMs ?? nowMs);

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
        {on && rise && (
          <p>{`Rises to ${formatMoney(rise.cost)} ${formatWhen(rise.atMs, nowMs)}`}</p>
        )}
        {on && !rise && !on.renewal && (
          <p>Switches itself off {formatWhen(on.autoOffAtMs, nowMs)}</p>
        )}
        {on && <LastConfirmed atMs={on.confirmedAtMs} nowMs={nowMs} />}
        {on?.renewal?.state === 'sending' && (
          <UploadProgress fraction={on.renewal.progress} renewing />
        )}
        {children}
      </PanelDetails>
      {on && <PanelLink onClick={() => open('proof', session.vehicleId)}>Proof of cover</PanelLink>}
    </>
  );
}
