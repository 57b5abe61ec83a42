import { useEffect, type ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { useServices } from '../../hooks/use-services';
import { offQuestion } from '../../lib/wording/off';
import { Confirm } from '../../ui/Confirm';

interface Props {
  sessionId: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function OffConfirmation({ sessionId, onConfirm, onClose }: Props): ReactNode {
  const { cover } = useServices();
  const state = useCoverState((current) => current);
  const nowMs = useNow(state.endTokens.find((held) => held.sessionId === sessionId)?.startedAtMs);
  // Brings the phone's idea of the time into step. The answer never waits for it.
  useEffect(() => void cover.refresh(), [cover]);

  const { message, cancelLabel } = offQuestion(state, sessionId, nowMs);
  return (
    <Confirm
      title="Switch cover off?"
      message={message}
      confirmLabel="Switch off"
      cancelLabel={cancelLabel}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
