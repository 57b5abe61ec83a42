import type { Session } from '../../src/lib/contract/session';
import type { Payment } from '../support/controls';
import { booksOf } from './audit';
import { claimsIn, type Claim, type ClaimKind } from './claims';
import type { Phone } from './phone';
import { notificationsOn, receiptOn, wordsOn, type Said } from './screen';
import { minorOf } from './trip';
import { checkTimes } from './time-reader';
import type { Witness } from './witness';

/** How things really stand: by the server's sessions and the payment stand-in's books. */
export interface Truth {
  sessions: Session[];
  books: Payment[];
}

const isOpen = ({ state }: Session): boolean => state === 'active' || state === 'scheduled';
const stillOwed = (session: Session): number => (session.debtReason ? minorOf(session.cost!) : 0);

function holds({ kind, minor }: Claim, said: Said, { sessions, books }: Truth): boolean {
  const session = sessions.find(({ id }) => id === said.sessionId);
  const vehicleId = said.vehicleId ?? session?.vehicleId;
  const open = sessions.filter((each) => each.vehicleId === vehicleId && isOpen(each));
  const running = open.find(({ state }) => state === 'active');
  const { charges, refunded } = booksOf(books, said.sessionId ?? '');
  // Not the books' figure: with no webhook, the server learns of an outside refund within the hour.
  const cost = Math.min(
    minorOf(session?.cost ?? session?.amount ?? '0'),
    session?.paid ? minorOf(session.netPaid!) : Infinity,
  );
  const debts = sessions.filter(stillOwed);
  const truths: Record<ClaimKind, unknown> = {
    on: running && (!session || session === running),
    may_be_on: true,
    off: !running,
    renewed: running?.renewal || (said.where === 'receipt' && session?.renewal),
    not_renewed: !running?.renewal,
    void: !session || session.state === 'failed',
    started: session && session.state !== 'failed',
    ended: session?.state === 'ended',
    by_auto_off: session?.endReason === 'auto_off',
    by_insurer: session?.insurerReason,
    in_review: session?.review?.status === 'open',
    accepted: session?.review?.status === 'accepted',
    refused: session?.review?.status === 'refused',
    free: cost === 0 && (said.where === 'receipt' || !session || !isOpen(session)),
    cost: minor === cost,
    paid: minor === charges[0],
    refunded: minor <= refunded,
    owed: [...new Set(debts.map(({ currency }) => currency))].some(
      (currency) =>
        minor ===
        debts.reduce((sum, each) => sum + (each.currency === currency ? stillOwed(each) : 0), 0),
    ),
  };
  return Boolean(truths[kind]);
}

/** Holds what the phones say to this rule: true when said, or corrected once the phone can know. */
export class ScreenReader {
  /** The sessions that each phone has called void or free, and has not taken that back. */
  private readonly calledFree = new Map<Phone, Set<string>>();

  constructor(
    private readonly witness: Witness,
    private readonly met: Set<ClaimKind>,
  ) {}

  private claimsOf(said: Said): Claim[] {
    const claims = claimsIn(said.text);
    for (const { kind } of claims) this.met.add(kind);
    return claims;
  }

  /** At every redraw, with or without a signal: no words may contradict the switch beside them. */
  read(phone: Phone): void {
    const calledFree = this.calledFree.get(phone) ?? new Set();
    this.calledFree.set(phone, calledFree);
    for (const said of wordsOn(phone)) {
      const { vehicleId, sessionId = '' } = said;
      // No database is restored here, so every trip has its record.
      this.witness.require(!/no record/.test(said.text), `${sessionId} was said to have no record`);
      const shown = vehicleId && phone.switchOf(vehicleId);
      for (const { kind, sentence } of this.claimsOf(said)) {
        if (kind === 'void' || kind === 'free') calledFree.add(sessionId);
        if (kind === 'started') calledFree.delete(sessionId);
        if (!shown || (kind !== 'on' && kind !== 'off')) continue;
        const agrees = (kind === 'on') === (shown.state === 'on');
        this.witness.require(agrees, `“${sentence}” stood beside a switch that was ${shown.state}`);
      }
    }
    // Once it is scheduled, nothing can correct a notification while the app stays closed.
    for (const notification of notificationsOn(phone)) {
      for (const { sentence } of this.claimsOf(notification)) {
        this.witness.require(false, `A notification could not know “${sentence}”`);
      }
    }
  }

  /** A rider who signs out, or whose disk is full, cannot be told more by that phone. */
  loseTouch(phone: Phone): void {
    this.calledFree.get(phone)?.clear();
  }

  /** For a phone that has caught up, and so can know everything. */
  checkAgainst(truth: Truth, phone: Phone): void {
    const { witness } = this;
    const receipts = truth.sessions.slice(0, 6).map((session) => receiptOn(phone, session));
    for (const said of [...wordsOn(phone), ...receipts]) {
      for (const claim of this.claimsOf(said)) {
        const about = `${said.where} about ${said.sessionId}`;
        witness.require(holds(claim, said, truth), `A ${about} said “${claim.sentence}”, untruly`);
      }
    }
    for (const id of this.calledFree.get(phone) ?? []) {
      const session = truth.sessions.find((each) => each.id === id);
      const isFree = !session || session.state === 'failed' || witness.trip(id).waived;
      witness.require(isFree, `${id} was called free, and that was never taken back`);
    }

    const words = wordsOn(phone)
      .map(({ text }) => text)
      .join('\n');
    for (const reason of witness.holds) {
      witness.require(
        words.includes(reason),
        `A phone did not say that there is a hold: ${reason}`,
      );
    }

    checkTimes(witness, phone, truth.sessions);
    const notifications = notificationsOn(phone);
    for (const { sessionId, text } of notifications) {
      const session = truth.sessions.find(({ id }) => id === sessionId);
      const isDue = session && isOpen(session) && !(session.renewal && /run out/.test(text));
      witness.require(isDue, `“${text}” was still scheduled for ${sessionId}`);
    }
    for (const { id, autoOffAt } of truth.sessions.filter(
      (each) => isOpen(each) && !each.renewal,
    )) {
      const isWarned = notifications.some(
        ({ sessionId, text, atMs }) =>
          sessionId === id && /about to run out/.test(text) && atMs! < Date.parse(autoOffAt!),
      );
      witness.require(isWarned, `${id} would run out with no warning`);
    }
  }
}
