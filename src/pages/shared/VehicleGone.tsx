import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';

export function VehicleGone(): ReactNode {
  return (
    <EmptyState title="This vehicle is not on your account">
      Any trips that it made are still in History.
    </EmptyState>
  );
}
