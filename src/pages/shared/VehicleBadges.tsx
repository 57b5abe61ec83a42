import { Check, CirclePause, CircleX, Clock, ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSwitchState } from '../../hooks/cover/use-cover';
import type { Vehicle } from '../../lib/contract/vehicle';
import { Badge, type BadgeProps } from '../../ui/Badge';

const VEHICLE_BADGES: Record<Vehicle['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'waiting', icon: Clock },
  approved: { label: 'Approved', tone: 'neutral', icon: Check },
  rejected: { label: 'Rejected', tone: 'problem', icon: CircleX },
  suspended: { label: 'Suspended', tone: 'problem', icon: CirclePause },
};

const COVER_BADGES = {
  on: { label: 'Covered', tone: 'covered', icon: ShieldCheck },
  activating: { label: 'Activating', tone: 'waiting', icon: Clock },
  checking: { label: 'Checking cover', tone: 'waiting', icon: Clock },
  ending: { label: 'Ending', tone: 'waiting', icon: Clock },
} satisfies Record<string, BadgeProps>;

/** The insurer's decision, and what the vehicle's switch shows unless that is off. */
export function VehicleBadges({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const state = useSwitchState(vehicle);
  return (
    <>
      <Badge {...VEHICLE_BADGES[vehicle.status]} />{' '}
      {state !== 'off' && <Badge {...COVER_BADGES[state]} />}
    </>
  );
}
