import type { Home } from '../contract/home';
import { problemText } from '../display/words';
import type { ActivationBlocker } from '../domain/activation';
import type { NoticeText } from './notice-text';

/** Each ends the sentence "You cannot switch on again, because". */
const CAUSES: Record<ActivationBlocker, string> = {
  vehicle_pending: 'this vehicle is awaiting approval',
  vehicle_rejected: 'the insurer has rejected this vehicle',
  vehicle_suspended: 'the insurer has suspended this vehicle',
  on_hold: 'your account is on hold',
  cover_paused: 'the insurer has paused new cover',
  payment_declined: 'an earlier trip is unpaid',
  card_required: 'you have no valid card',
  licence_expired: 'your licence has expired',
  profile_incomplete: 'your profile is not complete',
  deletion_requested: 'you have asked to delete your account',
  app_outdated: 'this app needs an update',
  already_covered: 'other cover is running',
};

export function noRestartWarning(blocker: ActivationBlocker): string {
  return `As things stand you cannot switch on again, because ${CAUSES[blocker]}.`;
}

/** Why cover cannot be switched on or renewed. `more` says what that means for running cover. */
export function blockerNotice(
  kind: ActivationBlocker,
  home: Home | null,
  more?: string,
): NoticeText<ActivationBlocker> {
  const isWait = ['vehicle_pending', 'deletion_requested', 'cover_paused'].includes(kind);
  const pause = kind === 'cover_paused' && home?.insurer.pause;
  const body = pause ? `${more ?? ''} The insurer’s reason: ${pause.reason}`.trim() : more;
  return { kind, tone: isWait ? 'waiting' : 'problem', title: problemText(kind), body };
}
