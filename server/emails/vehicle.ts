import { eq } from 'drizzle-orm';
import { money } from '../../src/lib/domain/money';
import type { PolicyRow } from '../db/schema/policy';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import { amountText } from '../documents/page';
import { readHolds } from '../holds/holds';
import type { WriteEmail } from '../outbox/draft';
import type { VehicleEmailKind } from '../outbox/kinds';
import { whomToContact } from '../policy/policy';
import { RUNNING_COVER, vehicleName, whileLeaving } from './phrases';

const valueOf = ({ declaredValueMinor, declaredValueCurrency }: VehicleRow): string =>
  amountText(money(declaredValueMinor, declaredValueCurrency));

function ratesOf({ hourlyRateMinor, dailyCapMinor, currency }: VehicleRow): string {
  const price = (minor: number | null): string => amountText(money(minor ?? 0, currency));
  return `${price(hourlyRateMinor)} for each hour begun, and at most ${price(dailyCapMinor)} for each 24 hours begun`;
}

function whileVehicleIs(
  status: VehicleRow['status'],
  subject: string | ((vehicle: VehicleRow) => string),
  write: (vehicle: VehicleRow, facts: { policy: PolicyRow; isHeld: boolean }) => string[],
): WriteEmail {
  return async ({ db }, facts) => {
    const [vehicle] = await db.select().from(vehicles).where(eq(vehicles.id, facts.subjectId));
    if (vehicle?.status !== status || vehicle.deletedAt) return null;
    const isHeld = (await readHolds(db, facts.userId)).length > 0;
    const paragraphs = write(vehicle, { policy: facts.policy, isHeld });
    return {
      subject: typeof subject === 'string' ? subject : subject(vehicle),
      paragraphs: [...paragraphs, whileLeaving(facts)],
    };
  };
}

export const VEHICLE_EMAILS: Record<VehicleEmailKind, WriteEmail> = {
  approved: whileVehicleIs(
    'approved',
    'Your vehicle is approved',
    (vehicle, { isHeld, policy }) => [
      `Your ${vehicleName(vehicle)} is approved, with a declared value of ${valueOf(vehicle)}. Cover costs ${ratesOf(vehicle)}.`,
      isHeld
        ? `Your account is on hold, so you cannot switch cover on yet. Contact ${whomToContact(policy)}.`
        : 'It is insured only while you have cover switched on. Before you ride or drive, open the app, switch cover on and take the two photos.',
    ],
  ),

  rejected: whileVehicleIs(
    'rejected',
    ({ lastApproved }) =>
      lastApproved ? 'Your vehicle’s details need correcting' : 'Your vehicle was not approved',
    (vehicle, { policy }) => [
      vehicle.lastApproved
        ? `We cannot accept the details that we now have for your ${vehicleName(vehicle)}, so cover cannot be switched on for it until they are corrected and approved. Its trips stay as they are.`
        : `We could not approve your ${vehicleName(vehicle)}, so cover cannot be switched on for it.`,
      `The reason: ${vehicle.rejectionReason}`,
      `To put it right, open the vehicle in the app, edit it and submit it again. If anything is unclear, contact ${whomToContact(policy)}.`,
    ],
  ),

  suspended: whileVehicleIs('suspended', 'Your vehicle is suspended', (vehicle, { policy }) => [
    `We have suspended your ${vehicleName(vehicle)}, so cover cannot be switched on or renewed for it. ${RUNNING_COVER}`,
    `The reason: ${vehicle.rejectionReason}`,
    `To have it reviewed, contact ${whomToContact(policy)}.`,
  ]),

  repriced: whileVehicleIs('approved', 'Your vehicle has a new rate', (vehicle) => [
    `From your next trip, cover for your ${vehicleName(vehicle)} costs ${ratesOf(vehicle)}.`,
    'A trip or renewal that you have already confirmed keeps its price.',
    'You need do nothing now. The app shows the rate before you confirm, and you pay only for trips that you switch on.',
  ]),
};
