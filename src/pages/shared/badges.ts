import { Ban, Check, CirclePause, CircleX, Clock, ShieldCheck } from 'lucide-react';
import type { TripStatus } from '../../lib/display/status';
import type { VehicleStatus } from '../../lib/domain/vehicle';
import type { BadgeProps } from '../../ui/Badge';

export const VEHICLE_BADGES: Record<VehicleStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'waiting', icon: Clock },
  approved: { label: 'Approved', tone: 'neutral', icon: Check },
  rejected: { label: 'Rejected', tone: 'problem', icon: CircleX },
  suspended: { label: 'Suspended', tone: 'problem', icon: CirclePause },
};

export const TRIP_BADGES: Record<TripStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'covered', icon: ShieldCheck },
  ending: { label: 'Ending', tone: 'waiting', icon: Clock },
  checking: { label: 'Checking cover', tone: 'waiting', icon: Clock },
  failed: { label: 'Failed', tone: 'neutral', icon: Ban },
  pending: { label: 'Pending', tone: 'waiting', icon: Clock },
  paid: { label: 'Paid', tone: 'neutral', icon: Check },
  declined: { label: 'Declined', tone: 'problem', icon: CircleX },
  charged_back: { label: 'Charged back', tone: 'problem', icon: CircleX },
};
