const UNSHOWN_COVER = [
  'allows new cover',
  'switches off',
  'switches on, and dies before it can show that',
];

export interface Errand {
  /** What the rider's second phone and the insurer do first. */
  after?: string[];
  tab: 'Home' | 'Vehicles' | 'History' | 'Account';
  /** The controls to tap, in order. One that is not on offer is passed over. */
  taps: (RegExp | 'finish the form')[];
}

/** Paths that chance alone would seldom follow to their end. */
export const ERRANDS = {
  'request a change': {
    after: ['switches off'],
    tab: 'Vehicles',
    taps: [/Approved$/, /^Request a change$/, 'finish the form', /^Send the change$/],
  },
  'go to a switch': { tab: 'Vehicles', taps: [/Approved/, /^Go to its switch$/] },
  'keep cover': { after: UNSHOWN_COVER, tab: 'Home', taps: [/^Keep cover$/] },
  'cancel an activation': { after: UNSHOWN_COVER, tab: 'Home', taps: [/^Cancel activation$/] },
  'switch off after a warning': {
    after: ['allows new cover', 'switches on, and shows it', 'stops new cover'],
    tab: 'Home',
    taps: [/^Cover for/, /^Switch off$/],
  },
  'read of money that went back': {
    after: ['switches off', 'gives money back'],
    tab: 'History',
    taps: [/credited|refunded|charged back/],
  },
  'read Help signed out': { tab: 'Account', taps: [/^Sign out$/, /^Sign out anyway$/, /^Help$/] },
} satisfies Record<string, Errand>;
