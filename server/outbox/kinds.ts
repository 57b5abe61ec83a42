/** The subject is the session. */
export type CoverEmailKind =
  | 'started'
  | 'may_be_on'
  | 'voided'
  | 'second_day'
  | 'third_day'
  | 'auto_off_warning'
  | 'ran_out'
  | 'ended_by_insurer'
  | 'end_corrected'
  | CoverCaseEmailKind;

/** The subject is the session that the insurer is deciding about. */
export type CoverCaseEmailKind =
  | 'not_billed'
  | 'waived'
  | 'off_in_review'
  | 'off_accepted'
  | 'off_refused'
  | 'abandon_in_review'
  | 'abandon_refused';

/** The subject is the vehicle. */
export type VehicleEmailKind = 'approved' | 'rejected' | 'suspended' | 'repriced';

/** The subject is the rider. */
export type HoldEmailKind = 'held' | 'released';

/** The subject is the deletion request. */
export type DeletionEmailKind =
  'deletion_requested' | 'deletion_restarted' | 'deletion_done' | 'deletion_withdrawn';

/** Waiting jobs store these names, so renaming one takes a migration. */
export type EmailKind =
  | CoverEmailKind
  | VehicleEmailKind
  | HoldEmailKind
  | DeletionEmailKind
  | 'trip_money' // The subject is the session.
  | 'card_expiring' // The card.
  | 'licence_expiring' // The rider.
  | 'address_changed' // The change of address.
  | 'new_terms'; // The version of the terms.

/** All that an e-mail's job holds. Ids only: a job outlives its rider's erasure. */
export interface QueuedEmail {
  kind: EmailKind;
  userId: string;
  subjectId: string;
}
