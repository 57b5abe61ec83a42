import { formatMoney, money } from '../../src/lib/domain/money';
import type { HoldRow } from '../db/schema/holds';
import type { NoticeRow } from '../db/schema/notices';
import type { PolicyRow } from '../db/schema/policy';
import type { VehicleRow } from '../db/schema/vehicles';
import { letter, type Letter } from '../mail/wording';
import { whomToContact } from '../policy/policy';

/** How things stand when the letter is sent. */
interface Facts {
  policy: PolicyRow;
  terms: { version: string; covered: string[]; notCovered: string[] } | null;
  vehicle: VehicleRow | null;
  hold: HoldRow | null;
  leaving: boolean;
}
type Compose = (facts: Facts) => Letter | null;

const RUNNING_COVER = 'This does not end cover that is running, and you can always switch it off.';
const WHILE_LEAVING =
  'You have asked us to delete your data. While that request stands, you cannot switch cover on or change a vehicle.';

const nameOf = ({ make, model, plate }: VehicleRow): string => `${make} ${model} (${plate})`;

function ratesOf({ hourlyRateMinor, dailyCapMinor, currency }: VehicleRow): string {
  const price = (minor: number | null): string => formatMoney(money(minor ?? 0, currency), 'en-GB');
  return `${price(hourlyRateMinor)} for each hour begun, and at most ${price(dailyCapMinor)} for each 24 hours begun`;
}

const listOf = (heading: string, points: string[]): string[] =>
  points.length > 0 ? [[heading, ...points.map((point) => `- ${point}`)].join('\n')] : [];

/** What a letter says to do next may be refused to a rider who is waiting to be erased. */
const notice = ({ policy, leaving }: Facts, subject: string, paragraphs: string[]): Letter =>
  letter(policy, subject, leaving ? [...paragraphs, WHILE_LEAVING] : paragraphs);

function whileVehicleIs(
  status: VehicleRow['status'],
  subject: string,
  write: (vehicle: VehicleRow, facts: Facts) => string[],
): Compose {
  return (facts) =>
    facts.vehicle?.status === status && !facts.vehicle.deletedAt
      ? notice(facts, subject, write(facts.vehicle, facts))
      : null;
}

/** Each is null once it has stopped being true. */
export const NOTICE_LETTERS: Record<NoticeRow['kind'], Compose> = {
  approved: whileVehicleIs('approved', 'Your vehicle is approved', (vehicle, { hold, policy }) => [
    `Your ${nameOf(vehicle)} is approved. Cover costs ${ratesOf(vehicle)}.`,
    hold
      ? `Your account is on hold, so you cannot switch cover on yet. Contact ${whomToContact(policy)}.`
      : 'It is insured only while you have cover switched on. Before you ride or drive, open the app, switch cover on and take the two photos.',
  ]),

  rejected: whileVehicleIs('rejected', 'Your vehicle was not approved', (vehicle, { policy }) => [
    `We could not approve your ${nameOf(vehicle)}, so cover cannot be switched on for it.`,
    `The reason: ${vehicle.rejectionReason}`,
    `To put it right, open the vehicle in the app, edit it and submit it again. If anything is unclear, contact ${whomToContact(policy)}.`,
  ]),

  suspended: whileVehicleIs('suspended', 'Your vehicle is suspended', (vehicle, { policy }) => [
    `We have suspended your ${nameOf(vehicle)}, so cover cannot be switched on or renewed for it. ${RUNNING_COVER}`,
    `The reason: ${vehicle.rejectionReason}`,
    `To have it reviewed, contact ${whomToContact(policy)}.`,
  ]),

  repriced: whileVehicleIs('approved', 'Your vehicle has a new rate', (vehicle) => [
    `From your next trip, cover for your ${nameOf(vehicle)} costs ${ratesOf(vehicle)}.`,
    'A trip or renewal that you have already confirmed keeps its price.',
    'You need do nothing now. The app shows the rate before you confirm, and you pay only for trips that you switch on.',
  ]),

  held: (facts) =>
    facts.hold &&
    notice(facts, 'Your account is on hold', [
      `Your account is on hold, so you cannot switch cover on or renew it. ${RUNNING_COVER}`,
      `The reason: ${facts.hold.reason}`,
      `To have the hold lifted, contact ${whomToContact(facts.policy)}.`,
    ]),

  released: (facts) =>
    facts.hold
      ? null
      : notice(facts, 'The hold on your account is lifted', [
          'We have lifted the hold on your account.',
          'This does not switch cover on. Before you ride or drive, open the app and switch it on.',
        ]),

  terms: ({ policy, terms }) =>
    terms &&
    letter(policy, 'We have new terms', [
      `Version ${terms.version} of our terms applies from your next trip. A trip or renewal that you have already confirmed keeps its terms.`,
      ...listOf('Covered:', terms.covered),
      ...listOf('Not covered:', terms.notCovered),
      'Read them in full in the app, under Help in Account, before you next switch cover on. Confirming a trip accepts them.',
    ]),
};
