import type { Session } from '../../src/lib/contract/session';
import { debtText } from '../../src/lib/wording/debt';
import { homeNotices, lostCoverNotices } from '../../src/lib/wording/home';
import { signedOutNotices } from '../../src/lib/wording/off';
import { proofOf } from '../../src/lib/wording/proof';
import { remindersFor } from '../../src/lib/wording/reminders';
import { sheetNotice } from '../../src/lib/wording/sheet';
import { tripSummary, tripStatus } from '../../src/lib/wording/trip';
import { vehicleNotices } from '../../src/lib/wording/vehicle';
import { formatMoney } from '../../src/lib/domain/money';
import type { Phone } from './phone';

/** Words that a rider can read, and what they stand beside. */
export interface Said {
  where: 'sheet' | 'card' | 'notice' | 'debt' | 'receipt' | 'notification';
  text: string;
  vehicleId?: string;
  sessionId?: string;
}

const said = (where: Said['where'], { title, body, sessionId }, vehicleId?: string): Said => ({
  where,
  text: `${title}\n${body ?? ''}`,
  sessionId,
  vehicleId,
});

/** Everything that the app would draw about cover and money now, in any sheet that it could open. */
export function wordsOn(phone: Phone): Said[] {
  const [state, nowMs] = [phone.cover.getState(), phone.clock.now()];
  const { home } = state;
  if (!home || state.phase !== 'signed_in') {
    return signedOutNotices(state, nowMs).map((each) => said('notice', each));
  }
  const debt = debtText(home, new Date(nowMs).toISOString().slice(0, 10));
  return [
    ...home.vehicles.flatMap((vehicle) => {
      const sheet = sheetNotice(state, vehicle, nowMs);
      const shown = phone.switchOf(vehicle.id)!;
      const cards = vehicleNotices(state, vehicle, nowMs, shown);
      // While cover is on, the proof holds only times, which `checkTimes` reads.
      const proof = shown.state !== 'on' && proofOf(shown, cards).line;
      return [
        ...(proof ? [said('card', { title: proof }, vehicle.id)] : []),
        ...(sheet ? [said('sheet', sheet, vehicle.id)] : []),
        ...cards.map((each) => said('card', each, vehicle.id)),
      ];
    }),
    ...home.vehicles.flatMap(({ id }) =>
      lostCoverNotices(state, id).map((each) => said('notice', each)),
    ),
    ...homeNotices(state, nowMs).map((each) => said('notice', each)),
    ...(debt ? [said('debt', debt)] : []),
  ];
}

export function notificationsOn(phone: Phone) {
  return remindersFor(phone.cover.getState(), phone.clock.now()).map((reminder) => ({
    ...said('notification', reminder),
    atMs: reminder.atMs,
  }));
}

/** The receipt, with its figures put into the sentences that they stand for. */
export function receiptOn(phone: Phone, session: Session): Said {
  const status = tripStatus(session, phone.cover.getState(), phone.clock.now());
  const { explanation, receipt, remarks } = tripSummary(session, status);
  const cost = receipt?.netCost;
  const figures = (receipt?.payment ?? []).map(({ label, text }) => {
    const meaning = /^Paid (with|by)/.test(label)
      ? 'You paid'
      : label === 'Refunded' && 'We have refunded';
    return meaning && `${meaning} ${text}`;
  });
  const text = [explanation, cost && `The trip cost ${formatMoney(cost)}`, ...figures]
    .concat(remarks.map(({ title }) => title))
    .filter(Boolean)
    .join('\n');
  return { where: 'receipt', text, sessionId: session.id };
}
