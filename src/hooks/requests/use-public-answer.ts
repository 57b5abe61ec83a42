import { useEffect, useState } from 'react';
import type { Api } from '../../lib/api/api';
import { SECOND_MS } from '../../lib/domain/time';
import { onResume } from '../../lib/platform/lifecycle';
import { useServices } from '../use-services';

/** A signal that was lost for a moment is back by then. */
export const RETRY_MS = 5 * SECOND_MS;

/**
 * Asks until there is an answer, and again on resume, for the screens that have no query cache. Null
 * before the first try has ended. `ask` must be the same function on every draw.
 */
export function usePublicAnswer<Answer>(
  ask: (api: Api) => Promise<Answer>,
  askAgainMs?: number,
): Answer | 'unanswered' | null {
  const { api } = useServices();
  const [answer, setAnswer] = useState<Answer | 'unanswered' | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let showing = true;
    function settle(outcome: Answer | 'unanswered', waitMs?: number): void {
      clearTimeout(timer);
      setAnswer(outcome);
      if (showing && waitMs) timer = setTimeout(attempt, waitMs);
    }
    function attempt(): void {
      ask(api).then(
        (given) => settle(given, askAgainMs),
        () => settle('unanswered', RETRY_MS),
      );
    }
    attempt();
    const stopListening = onResume(attempt);
    return () => {
      showing = false;
      clearTimeout(timer);
      stopListening();
    };
  }, [api, ask, askAgainMs]);

  return answer;
}
