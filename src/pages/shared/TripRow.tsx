import { memo, type ReactNode } from 'react';
import { useTripStatus } from '../../hooks/use-trips';
import type { Session } from '../../lib/contract/session';
import { billedEndOf } from '../../lib/display/status';
import { formatDuration, formatShortDateTime } from '../../lib/display/time';
import { formatAmount, vehicleName } from '../../lib/display/words';
import { Badge } from '../../ui/Badge';
import { LinkRow } from '../../ui/Group';
import { TRIP_BADGES } from './badges';
import styles from './TripRow.module.css';

interface Props {
  session: Session;
  onOpen: (id: string) => void;
}

export const TripRow = memo(function TripRow({ session, onOpen }: Props): ReactNode {
  const status = useTripStatus(session);
  const startMs = Date.parse(session.startedAt ?? session.requestedAt);
  const endMs = billedEndOf(session, status);
  return (
    <LinkRow onClick={() => onOpen(session.id)}>
      <span className={styles.line}>
        <bdi className={styles.name}>{vehicleName(session)}</bdi>{' '}
        {endMs !== null && (
          <span className={styles.amount}>{formatAmount(session.amount, session.currency)}</span>
        )}
      </span>{' '}
      <span className={styles.line}>
        <span className={styles.when}>
          <bdi>{formatShortDateTime(startMs)}</bdi>
          {endMs !== null && ` · ${formatDuration(endMs - startMs)}`}
        </span>{' '}
        <Badge {...TRIP_BADGES[status]} />
      </span>
    </LinkRow>
  );
});
