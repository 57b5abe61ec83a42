import { onboarding, ownAccount } from './account-legs';
import { renewing, switchingOff, switchingOn } from './cover-legs';
import { garage, records } from './garage-legs';
import { insurersDecisions } from './insurer-leg';

/** Between them, these visit every screen and each of its main states. */
export const TOUR = {
  onboarding,
  'vehicles and account': garage,
  'switching on': switchingOn,
  'switching off': switchingOff,
  'renewing, and the insurer': renewing,
  'history and documents': records,
  'a pause, tax, a chargeback and a change': insurersDecisions,
  'help and the account': ownAccount,
};
