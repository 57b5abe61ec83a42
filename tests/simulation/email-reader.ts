import type { Session } from '../../src/lib/contract/session';
import { referenceOf } from '../../src/lib/domain/session';
import { booksOf } from './audit';
import { claimsIn, type ClaimKind } from './claims';
import type { Truth } from './screen-reader';
import type { Witness } from './witness';

const COVER_WORDS: ClaimKind[] = ['on', 'may_be_on', 'renewed', 'void'];
const MONEY_WORDS: ClaimKind[] = ['paid', 'owed', 'free'];

/** "Cover off: 5 January 2027 at 14:30 UTC", which has no seconds. */
function endStatedIn(text: string): number[] {
  const [, date, time] =
    /(?:Cover off:|by itself on|ended on|\) on) (\d+ \w+ \d+) at (\d\d:\d\d) UTC(?!,)/.exec(text) ??
    [];
  return date ? [Date.parse(`${date} ${time} UTC`)] : [];
}

function checkTrip(
  witness: Witness,
  session: Session,
  { books, sessions }: Truth,
  emails: string[],
): void {
  const { id, state, endedAt } = session;
  const trip = witness.trip(id);
  const { charges, refunded, net } = booksOf(books, id);
  const claims = emails.flatMap(claimsIn);
  const last = (...kinds: ClaimKind[]) => claims.findLast(({ kind }) => kinds.includes(kind));
  const require = (holds: unknown, promise: string) => witness.require(holds, `${id}: ${promise}`);

  for (const { kind, minor, sentence } of claims) {
    const truths: Partial<Record<ClaimKind, boolean>> = {
      on: trip.confirmed,
      renewed: trip.confirmed && !!trip.renewalOf,
      void: state === 'failed',
      by_insurer: trip.lineage.some(({ ends }) => ends.some(({ by }) => by === 'insurer')),
      paid: minor === charges[0],
      refunded: minor <= refunded,
    };
    require(truths[kind] ?? true, `an e-mail said “${sentence}”, untruly`);
  }

  // A cancelled renewal that another replaced needs no e-mail: the vehicle's cover is as it said.
  const lastOnCover = last(...COVER_WORDS);
  const isReplaced = sessions.some(
    (other) =>
      other.renewalOf &&
      other.renewalOf === session.renewalOf &&
      other.requestedAt > session.requestedAt,
  );
  if (state === 'failed' && lastOnCover && !isReplaced) {
    require(lastOnCover.kind === 'void', `“${lastOnCover.sentence}” was never taken back`);
  }
  if (charges.length > 0) {
    require(last('paid'), 'no receipt was sent');
    require((last('refunded')?.minor ?? 0) === refunded, 'the last e-mail has the wrong refund');
  }
  const lastOnMoney = last(...MONEY_WORDS);
  const isRight = { paid: true, owed: false, free: net === 0 }[lastOnMoney?.kind ?? 'paid'];
  require(isRight, `“${lastOnMoney?.sentence}” was the last word on its money`);

  const statedMs = emails.flatMap(endStatedIn).at(-1);
  if (statedMs !== undefined && endedAt && !trip.waived) {
    const isClose = Math.abs(Date.parse(endedAt) - statedMs) < 60_000;
    require(isClose, 'the last e-mail has the wrong end');
  }
}

/** Once all is settled: no e-mail said what was never so, and the last word on each trip stands. */
export function readEmails(
  witness: Witness,
  truth: Truth,
  oldestFirst: { subject: string; text: string }[],
  met: Set<ClaimKind>,
): void {
  const emails = oldestFirst.map(({ subject, text }) => `${subject}\n${text}`);
  for (const { kind } of emails.flatMap(claimsIn)) met.add(kind);
  for (const session of truth.sessions) {
    const reference = `Reference: ${referenceOf(session.id)}`;
    checkTrip(
      witness,
      session,
      truth,
      emails.filter((text) => text.includes(reference)),
    );
  }
}
