import { isLicenceValid } from './profile';
import type { CalendarDate } from './time';
import type { VehicleStatus } from './vehicle';

export interface ActivationFacts {
  vehicleStatus: VehicleStatus;
  /** Null until the profile is complete. */
  licenceExpiry: CalendarDate | null;
  today: CalendarDate;
  hasValidDefaultCard: boolean;
  owesMoney: boolean;
  deletionRequested: boolean;
  onHold: boolean;
  /** The insurer's pause applies to this start or renewal. */
  paused?: boolean;
  /** Judged by the app. The server refuses an old app before it reads the upload. */
  appOutdated?: boolean;
  alreadyCovered: boolean;
}

export type ActivationBlocker =
  | 'deletion_requested'
  | 'already_covered'
  | 'app_outdated'
  | 'on_hold'
  | 'cover_paused'
  | `vehicle_${Exclude<VehicleStatus, 'approved'>}`
  | 'profile_incomplete'
  | 'licence_expired'
  | 'payment_declined'
  | 'card_required';

/** The first reason why cover cannot be switched on, or null when it can. */
export function activationBlocker(facts: ActivationFacts): ActivationBlocker | null {
  if (facts.deletionRequested) return 'deletion_requested';
  if (facts.alreadyCovered) return 'already_covered';
  if (facts.appOutdated) return 'app_outdated';
  if (facts.onHold) return 'on_hold';
  if (facts.vehicleStatus !== 'approved') return `vehicle_${facts.vehicleStatus}`;
  if (facts.paused) return 'cover_paused';
  if (facts.licenceExpiry === null) return 'profile_incomplete';
  if (!isLicenceValid(facts.licenceExpiry, facts.today)) return 'licence_expired';
  if (facts.owesMoney) return 'payment_declined';
  if (!facts.hasValidDefaultCard) return 'card_required';
  return null;
}
