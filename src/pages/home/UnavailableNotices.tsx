import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function UnavailableNotices(): ReactNode {
  return (
    <Notice tone="waiting" title="There is news of your cover">
      Connect, then reload.
    </Notice>
  );
}
