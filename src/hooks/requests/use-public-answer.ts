import { useEffect, useState } from 'react';
import type { Api } from '../../lib/api/api';
import { SECOND_MS } from '../../lib/domain/time';
import { useServices } from '../use-services';

/** A signal that was lost for a moment is back by then. */
export const RETRY_MS = 5 * SECOND_MS;

/**
 * Asks until there is an answer, for the sign-in screen, which has no query cache. Null before the
 * first try has ended. `ask` must be the same function on every draw.
 */
export function usePublicAnswer<Answer>(
  ask: (api: Api) => Promise<Answer>,
): Answer | 'unanswered' | null {
  const { api } = useServices();
  const [answer, setAnswer] = useState<Answer | 'unanswered' | null>(null);

  useEffect(() => {
    let retry: ReturnType<typeof setTimeout> | undefined;
    let showing = true;
    function attempt(): void {
      ask(api).then(setAnswer, () => {
        setAnswer('unanswered');
        if (showing) retry = setTimeout(attempt, RETRY_MS);
      });
    }
    attempt();
    return () => {
      showing = false;
      clearTimeout(retry);
    };
  }, [api, ask]);

  return answer;
}
