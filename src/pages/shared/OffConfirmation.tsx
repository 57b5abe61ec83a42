import { useEffect, type ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/use-cover';
import { useServices } from '../../hooks/use-services';
import { meterOf } from '../../lib/display/meter';
import { vehicleName } from '../../lib/display/words';
import { formatMoney } from '../../lib/domain/money';
import { Confirm } from '../../ui/Confirm';

interface Props {
  sessionId: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function OffConfirmation({ sessionId, onConfirm, onClose }: Props): ReactNode {
  const { cover } = useServices();
  // With nobody signed in, the phone knows neither the vehicle nor the rate.
  const session = useCoverState((state) =>
    state.home?.activeSessions.find(({ id }) => id === sessionId),
  );
  const startedAtMs = session?.startedAt ? Date.parse(session.startedAt) : undefined;
  const nowMs = useNow(startedAtMs);
  // Brings the phone's idea of the time into step. The answer never waits for it.
  useEffect(() => void cover.refresh(), [cover]);

  const message =
    session && startedAtMs !== undefined
      ? `${vehicleName(session)} will not be insured. This trip has cost ${formatMoney(meterOf(session, startedAtMs, nowMs).cost)} so far.`
      : 'The vehicle will not be insured, and the trip will be charged.';
  return (
    <Confirm
      title="Switch cover off?"
      message={message}
      confirmLabel="Switch off"
      cancelLabel="Keep cover on"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
