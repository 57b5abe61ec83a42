import type { Session } from '../../lib/contract/session';
import { switchFeedback } from '../../lib/platform/haptics';
import { useServices } from '../use-services';

/** Resolves to the ended session, or to null while the off is still queued. */
export function useSwitchOff(): (sessionId: string) => Promise<Session | null> {
  const { cover } = useServices();
  return (sessionId) => {
    const ended = cover.switchOff(sessionId);
    switchFeedback('off');
    return ended;
  };
}
