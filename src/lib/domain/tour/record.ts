import type { Rates } from '../billing';
import { withoutDoubtOfWithholding, type Allowance, type Doubt } from './allowance';
import type { TourSession } from './tour';

/**
 * What the rules need to know of a rider: the whole tour that a message is about, and their other
 * open sessions, since any of those may have run out and used some of the allowance.
 */
export interface CoverRecord extends Allowance {
  sessions: TourSession[];
}

export type Outcome = 'bill' | 'waive' | 'accept' | 'refuse';

export type Message =
  /** Nothing has come, but a handover or a deadline may have passed. */
  | { kind: 'deadline' }
  /** The database was restored, so any open session may have been switched off since. */
  | { kind: 'time_lost' }
  | { kind: 'seen'; sessionId: string }
  | { kind: 'off'; sessionId: string; deviceEndedAtMs: number | null }
  | { kind: 'abandon'; sessionId: string }
  | { kind: 'renewal'; sessionId: string; renewal: { id: string; rates: Rates } }
  | { kind: 'insurer_end'; sessionId: string; reason: string }
  | { kind: 'outcome'; sessionId: string; outcome: Outcome };

export interface SessionChange {
  kind: 'session';
  /** `outcome` also when a case closes because it no longer needs the insurer. */
  cause: Message['kind'];
  before: TourSession;
  after: TourSession;
}

export type RenewalRefusal = 'already_renewed' | 'cover_not_running' | 'renewal_too_early';

/** To be stored in the order given. */
export type CoverChange =
  | SessionChange
  | { kind: 'renewal_booked'; session: TourSession }
  | { kind: 'renewal_refused'; code: RenewalRefusal }
  | { kind: 'doubt_raised'; doubt: Doubt }
  | { kind: 'doubt_withdrawn'; sessionId: string }
  | { kind: 'allowance_restarted' }
  /** Until the session's `unconfirmed_cover` case is closed. */
  | { kind: 'hold_placed'; sessionId: string };

/** The sessions as a message would leave them, and whatever else it changes. */
export interface Effect {
  sessions: TourSession[];
  also?: CoverChange[];
}

export function applyChange(record: CoverRecord, change: CoverChange): CoverRecord {
  const { sessions, doubts } = record;
  switch (change.kind) {
    case 'session': {
      const { after } = change;
      return { ...record, sessions: sessions.map((each) => (each.id === after.id ? after : each)) };
    }
    case 'renewal_booked':
      return { ...record, sessions: [...sessions, change.session] };
    case 'doubt_raised':
      return { ...record, doubts: [...doubts, change.doubt] };
    case 'doubt_withdrawn':
      return { ...record, doubts: withoutDoubtOfWithholding(doubts, change.sessionId) };
    case 'allowance_restarted':
      return { ...record, doubts: doubts.map((doubt) => ({ ...doubt, counted: false })) };
    case 'renewal_refused':
    case 'hold_placed':
      return record;
  }
}
