import { Check, CirclePause, CircleX, Clock } from 'lucide-react';
import type { VehicleStatus } from '../../lib/domain/vehicle';
import type { BadgeProps } from '../../ui/Badge';

export const VEHICLE_BADGES: Record<VehicleStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'waiting', icon: Clock },
  approved: { label: 'Approved', tone: 'neutral', icon: Check },
  rejected: { label: 'Rejected', tone: 'problem', icon: CircleX },
  suspended: { label: 'Suspended', tone: 'problem', icon: CirclePause },
};
