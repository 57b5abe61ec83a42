import { onboarding, ownAccount } from './account-legs';
import { renewing, switchingOff, switchingOn } from './cover-legs';
import { garage, records } from './garage-legs';

/** Between them, these visit every screen and each of its main states. */
export const TOUR = {
  onboarding,
  'vehicles and account': garage,
  'switching on': switchingOn,
  'switching off': switchingOff,
  'renewing, and the insurer': renewing,
  'history and documents': records,
  'help and the account': ownAccount,
};
