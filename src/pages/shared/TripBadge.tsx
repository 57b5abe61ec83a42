import { Ban, Check, CircleX, Clock, ShieldCheck, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import type { TripStatus } from '../../lib/wording/trip';
import { Badge, type BadgeProps } from '../../ui/Badge';

const WAITING = { tone: 'waiting', icon: Clock } as const;

const LOOKS: Record<TripStatus, Omit<BadgeProps, 'label'>> = {
  active: { tone: 'covered', icon: ShieldCheck },
  scheduled: WAITING,
  ending: WAITING,
  cancelling: WAITING,
  checking: WAITING,
  unconfirmed: WAITING,
  pending: WAITING,
  refunding: WAITING,
  failed: { tone: 'neutral', icon: Ban },
  cancelled: { tone: 'neutral', icon: Ban },
  paid: { tone: 'neutral', icon: Check },
  free: { tone: 'neutral', icon: Check },
  refunded: { tone: 'neutral', icon: Undo2 },
  charged_back: { tone: 'problem', icon: Undo2 },
  declined: { tone: 'problem', icon: CircleX },
  unpaid: { tone: 'problem', icon: CircleX },
};

export function TripBadge({ kind, label }: { kind: TripStatus; label: string }): ReactNode {
  return <Badge label={label} {...LOOKS[kind]} />;
}
