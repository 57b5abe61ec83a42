import { memo, type ReactNode } from 'react';
import { useTripSummary } from '../../hooks/trips/use-trips';
import type { Session } from '../../lib/contract/session';
import { formatShortDateTime } from '../../lib/display/time';
import { vehicleName } from '../../lib/display/words';
import { formatDuration } from '../../lib/domain/time';
import { LinkRow } from '../../ui/Group';
import { Plate } from '../../ui/VehicleHeading';
import { TripBadge } from './TripBadge';
import styles from './TripRow.module.css';

interface Props {
  session: Session;
  onOpen: (id: string) => void;
}

export const TripRow = memo(function TripRow({ session, onOpen }: Props): ReactNode {
  const { kind, startMs, endMs, listed } = useTripSummary(session);
  return (
    <LinkRow onClick={() => onOpen(session.id)}>
      <span className={styles.line}>
        <bdi className={styles.name}>{vehicleName(session)}</bdi>{' '}
        {listed.cost && <span className={styles.amount}>{listed.cost}</span>}
      </span>{' '}
      <span className={styles.line}>
        <Plate>{session.plate}</Plate>{' '}
        <span className={styles.detail}>
          <bdi>{formatShortDateTime(startMs)}</bdi>
          {endMs !== null && ` · ${formatDuration(endMs - startMs)}`}
        </span>
      </span>{' '}
      <span className={styles.line}>
        <span className={styles.brief}>{listed.brief}</span>{' '}
        <TripBadge kind={kind} label={listed.label} />
      </span>
    </LinkRow>
  );
});
