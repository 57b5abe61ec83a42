import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function Rejection({ title, reason }: { title: string; reason: string }): ReactNode {
  return (
    <Notice tone="problem" title={title}>
      <bdi>{reason}</bdi>
    </Notice>
  );
}
