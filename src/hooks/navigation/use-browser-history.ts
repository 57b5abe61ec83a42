import { useLayoutEffect, useRef } from 'react';
import { NavigationType, useLocation, useNavigate, useNavigationType } from 'react-router-dom';
import type { Move } from '../../lib/navigation/navigator';
import { useNavigator } from './use-navigation';

/** A page cannot read the browser's history, so each entry notes the address of the one behind it. */
type EntryState = { behind: string } | null;

/**
 * Writes the navigator's moves into the browser's history, and tells it of the browser's own.
 * `pathFor` gives the path that an address opens.
 */
export function useBrowserHistory(pathFor: (address: string) => string): void {
  const navigator = useNavigator();
  const entry = useLocation();
  const navigate = useNavigate();
  const hasTravelled = useNavigationType() === NavigationType.Pop;
  /** The browser steps back a moment after it is asked. Until then, the latest move waits here. */
  const waiting = useRef<Move>(null);

  useLayoutEffect(() => {
    const state = entry.state as EntryState;
    function record(...move: Move): void {
      const [path, direction] = move;
      if (waiting.current) waiting.current = move;
      else if (direction === 'forward') navigate(path, { state: { behind: entry.pathname } });
      else if (state?.behind !== path) navigate(path, { replace: true, state });
      else {
        waiting.current = move;
        navigate(-1);
      }
    }
    navigator.recordWith(record);
    if (!hasTravelled) return;

    const own = waiting.current;
    waiting.current = null;
    const [path, direction] = own ?? [pathFor(entry.pathname), 'back'];
    if (path !== entry.pathname) record(path, direction);
    if (!own) navigator.follow(path);
  }, [navigator, navigate, entry, hasTravelled, pathFor]);
}
