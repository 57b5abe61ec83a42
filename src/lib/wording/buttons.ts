import type { VehicleNotice } from './vehicle';

/** What a button does to cover. */
export type CoverDeed = 'switch_off' | 'keep' | 'cancel_activation' | 'cancel_renewal' | 'renew';

type Buttons = [label: string, deed: CoverDeed][];

const OFF: Buttons = [['Switch off to be sure', 'switch_off']];
const RENEW: Buttons = [['Keep cover on', 'renew']];

/** The buttons beside a switch that change cover. The simulation presses the same ones. */
export const COVER_BUTTONS: Partial<Record<VehicleNotice['kind'], Buttons>> = {
  past_deadline: OFF,
  clock_changed: OFF,
  unknown_state: OFF,
  interrupted: [['Cancel activation', 'cancel_activation']],
  keep_or_cancel: [
    ['Keep cover', 'keep'],
    ['Cancel activation', 'cancel_activation'],
  ],
  renewal_interrupted: [['Cancel renewal', 'cancel_activation']],
  renewal_booked: [['Cancel renewal', 'cancel_renewal']],
  renewal_offered: RENEW,
  renewal_failed: RENEW,
};
