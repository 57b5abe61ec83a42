import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import type { DisplayedCover } from '../../lib/cover/displayed';
import { meterOf } from '../../lib/cover/meter';
import { outlookOf } from '../../lib/wording/progress';
import { formatClock } from '../../lib/display/time';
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
  const { elapsedMs, cost } = meterOf(session, running, frozenAtMs ?? nowMs);
  // A renewal that this phone has not heard of would be billed on top.
  const billed = running.state === 'ending' && running.pastDeadline ? 'This trip' : 'To be billed';
  const outlook = on && outlookOf(on, nowMs);

  return (
    <>
      <PanelMeter
        clock={formatClock(elapsedMs)}
        figures={[
          [frozenAtMs === null ? 'Cost so far' : billed, formatMoney(cost)],
          ['Hourly rate', formatAmount(session.hourlyRate, session.currency)],
        ]}
      />
      <PanelDetails id={id}>
        {outlook && <p>{outlook}</p>}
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
