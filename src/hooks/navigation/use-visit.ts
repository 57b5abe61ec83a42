import { use, useEffect, useEffectEvent, useRef } from 'react';
import { VisitContext } from '../../providers/RiderProvider';
import { useNavigator, useVisits } from './use-navigation';
import { useOnResume } from '../device/use-resume';

export { VisitContext };

interface Options {
  /** Called when the rider comes back to this screen, from another one or from another app. */
  onReturn?: () => void;
  /** Given while there is typed text to lose. It is called in place of going back. */
  askToLeave?: (() => void) | null;
}

/**
 * The visit that this component belongs to. Its state lasts as long as that does, and no longer. It
 * is not `showing` under another screen, on a tab that is not in view, or once it has ended.
 */
export function useVisit({ onReturn, askToLeave }: Options = {}): { showing: boolean } {
  const navigator = useNavigator();
  const visit = use(VisitContext);
  const showing = useVisits(({ current }) => current === visit);

  const wasShowing = useRef(showing);
  const returned = useEffectEvent(() => onReturn?.());
  useEffect(() => {
    if (showing && !wasShowing.current) returned();
    wasShowing.current = showing;
  }, [showing]);
  useOnResume(() => {
    if (showing) onReturn?.();
  });

  const ask = useEffectEvent(() => askToLeave?.());
  const asks = Boolean(askToLeave);
  useEffect(() => {
    if (!asks || !visit) return;
    navigator.setAskToLeave(visit, () => ask());
    return () => navigator.setAskToLeave(visit, null);
  }, [asks, visit, navigator]);

  return { showing };
}
