import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

/** Stands in for notices whose code could not be loaded. Home has two sets, and says it once. */
export function UnavailableNotices({
  urgent,
}: {
  urgent?: boolean;
  vehicleId?: string;
}): ReactNode {
  return (
    !urgent && (
      <Notice tone="waiting" title="There is news of your cover">
        Connect, then reload.
      </Notice>
    )
  );
}
