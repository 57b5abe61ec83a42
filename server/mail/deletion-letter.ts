import type { PolicyRow } from '../db/schema/policy';
import type { DeletionRequestRow } from '../db/schema/privacy';
import { formatMoment, letter, type Letter } from './wording';

export function deletionLetter(request: DeletionRequestRow, policy: PolicyRow): Letter {
  return letter(policy, 'We have your request to delete your data', [
    `We received your request on ${formatMoment(request.requestedAt, policy)} and signed you out on every device. Cover can no longer be switched on.`,
    `Erasure begins on ${formatMoment(request.processAfter, policy)}. Until it is done you can sign in to see its status. After that, this address can start afresh.`,
    'If you had cover, the law requires us to keep those trips, their charges and any debt, with the identity, vehicle and photos that evidence them. Everything else is erased.',
    'If you did not ask for this, contact us now: someone else may be able to read your e-mail.',
  ]);
}
