import type { ReactNode } from 'react';
import { useCoverState } from '../../hooks/cover/use-cover';
import { formatWhen } from '../../lib/display/time';
import { MINUTE_MS } from '../../lib/domain/time';

/** Home is fetched several times a minute, so an older word means that a call is hanging. */
const RECENT_MS = MINUTE_MS;

export function LastConfirmed({ atMs, nowMs }: { atMs: number; nowMs: number }): ReactNode {
  const inTouch = useCoverState((state) => state.fresh && !state.failure);
  if (inTouch && nowMs - atMs < RECENT_MS) return null;
  return (
    <p>
      <strong>Last confirmed {formatWhen(atMs, nowMs)}</strong>
    </p>
  );
}
