import type { ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { useServices } from '../../hooks/use-services';
import { stillOn } from '../../lib/wording/still-on';
import { Button } from '../../ui/Button';
import { StatementNotice } from './StatementNotice';

interface Props {
  onSwitchOff: (sessionId: string) => void;
}

/** Unlike Home's other notices it loads with Home, as the rider believes that cover is off. */
export function StillOnNotices({ onSwitchOff }: Props): ReactNode {
  const { cover } = useServices();
  const state = useCoverState((current) => current);
  const nowMs = useNow();
  return state.news.map((news) => {
    const statement = stillOn(state, news, nowMs);
    return (
      statement && (
        <StatementNotice
          key={news.session.id}
          statement={statement}
          actions={
            <>
              <Button onClick={() => onSwitchOff(statement.sessionId ?? '')}>
                Switch cover off
              </Button>
              <Button onClick={() => cover.dismissNews(news.session.id)}>Dismiss</Button>
            </>
          }
        />
      )
    );
  });
}
