import type { ReactNode } from 'react';
import { useCoverState, useNow } from '../../hooks/cover/use-cover';
import { useServices } from '../../hooks/use-services';
import { stillOn } from '../../lib/wording/still-on';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface Props {
  onSwitchOff: (sessionId: string) => void;
}

/** For Home and the receipt, since the rider believes that cover is off. */
export function StillOnNotices({ onSwitchOff }: Props): ReactNode {
  const { cover } = useServices();
  const state = useCoverState((current) => current);
  const nowMs = useNow();
  return state.tripUpdates.map((update) => {
    const notice = stillOn(state, update, nowMs);
    return (
      notice && (
        <Notice
          key={update.session.id}
          {...notice}
          actions={
            <>
              <Button onClick={() => onSwitchOff(notice.sessionId ?? '')}>Switch cover off</Button>
              <Button onClick={() => void cover.dismissNotice(update.session.id)}>Dismiss</Button>
            </>
          }
        />
      )
    );
  });
}
