import type { Command } from 'commander';
import { timelineOf } from '../../server/insurer/evidence-timeline';
import type { InsuredSession, SessionRecord } from '../../src/lib/contract/insured-session';
import { figuresOf, OUTCOME_LABELS } from '../../src/lib/domain/trip-figures';
import { taxName } from '../../src/lib/domain/receipt';
import { referenceOf } from '../../src/lib/domain/session';
import { callInsurerApi } from './api';
import {
  listCommand,
  PLATE_HELP,
  printsList,
  resolveSessionId,
  RIDER_HELP,
  TRIP_HELP,
  withPeriod,
} from './arguments';
import { saveReply, withPhotosSaved, type Saved } from './files';
import { block, cells, each, prints, ratesText, savedLines } from './output';

type SavedRecord = SessionRecord & { files?: string[] };

/** In the word that the rider's receipt uses. Null while the trip has not ended. */
function paymentOf(trip: InsuredSession): string | null {
  return trip.chargeStatus && OUTCOME_LABELS[figuresOf(trip).outcome].toLowerCase();
}

export function tripLine(trip: InsuredSession): string {
  const payment = paymentOf(trip);
  const bill = payment && `billed ${trip.amount} ${trip.currency}, ${payment}`;
  return cells(referenceOf(trip.id), trip.startedAt, trip.state, trip.plate, bill);
}

export function renewalText({ renewal }: InsuredSession): string | null {
  return renewal && `${referenceOf(renewal.id)}, booked from ${renewal.startsAt}`;
}

export const vehicleText = ({ make, model, plate, vin }: InsuredSession): string =>
  `${make} ${model}, ${plate}, frame ${vin}`;

function tripLines(trip: InsuredSession & Partial<SessionRecord>): string[] {
  const { currency, lateOff, netPaid, tax, transitions = [] } = trip;
  const declines = transitions.filter(({ event }) => event === 'declined');
  const payment = paymentOf(trip);
  const credits = trip.credits.map(({ amount, reason }) => `${amount} ${currency}: ${reason}`);
  const ending = [trip.endReason, trip.insurerReason].filter(Boolean).join(': ');
  return block(`${trip.id}  ${trip.state}${trip.confirmed ? '' : ', unconfirmed'}`, [
    ['Reference', referenceOf(trip.id)],
    ['Holder', trip.holderName],
    ['Rider', trip.userId],
    ['Vehicle', vehicleText(trip)],
    [
      'Sum insured',
      trip.declaredValue ? `${trip.declaredValue} ${trip.declaredValueCurrency}` : 'unknown',
    ],
    ['Started', trip.startedAt],
    trip.endedAt ? ['Ended', `${trip.endedAt} (${ending})`] : ['Auto-off', trip.autoOffAt],
    ['Renewal', renewalText(trip)],
    ['Review', trip.review && `late ${trip.review.of}, ${trip.review.status}`],
    ['Late off', lateOff && `${lateOff.offAt}, ${lateOff.status}`],
    ['Rates', ratesText(trip)],
    ['Bill', payment && `${trip.amount} ${currency} for ${trip.billedHours} h, ${payment}`],
    ...each('Credit', credits),
    ['Tax', tax && `${tax.amount} ${currency} of ${taxName(tax)}, included`],
    ['Net paid', netPaid && `${netPaid} ${currency}`],
    ['Airwallex id', trip.chargeId],
    ['Decline codes', declines.map(({ detail }) => detail.code).join(', ') || null],
  ]);
}

/** In the evidence page's words. `prints` puts the times into the insurer's zone. */
function recordLines(trip: SavedRecord): string[] {
  const timeline = timelineOf(trip, [], (instant) => instant).map(({ at, text, phoneAt, reason }) =>
    cells(
      at,
      text,
      phoneAt && `Off by the phone’s clock: ${phoneAt}.`,
      reason && `Reason: ${reason}`,
    ),
  );
  return [
    ...tripLines(trip),
    'Timeline',
    ...timeline.map((line) => `  ${line}`),
    ...savedLines(trip),
  ];
}

const pathOf = async (typed: string): Promise<string> =>
  `/sessions/${await resolveSessionId(typed)}`;

async function show(typed: string, { photos }: { photos?: string }): Promise<SavedRecord> {
  const trip = await callInsurerApi<SessionRecord>('GET', await pathOf(typed));
  return withPhotosSaved(trip, photos, {
    front: trip.photoFrontUrl,
    rear: trip.photoRearUrl,
    registration: trip.registrationPhotoUrl,
  });
}

async function saveEvidence(typed: string, { out }: { out: string }): Promise<Saved> {
  return saveReply(`${await pathOf(typed)}/evidence`, out);
}

async function end(typed: string, { reason }: { reason: string }): Promise<InsuredSession> {
  return callInsurerApi('POST', `${await pathOf(typed)}/end`, { reason });
}

export function addTripCommands(insurer: Command): void {
  withPeriod(listCommand(insurer, 'trips', 'list trips by when they started, newest first'))
    .option('--rider <rider>', RIDER_HELP)
    .option('--vehicle-id <id>', 'only this vehicle’s trips')
    .option('--plate <plate>', PLATE_HELP)
    .option('--reference <reference>', 'the reference on a receipt')
    .option(
      '--state <state>',
      'scheduled (a booked renewal), active, ended, or failed (never covered and never charged)',
    )
    .option('--charge-status <status>', 'pending, paid, declined or charged_back')
    .option('--late', 'only trips whose switch-off or cancellation reached us over 15 minutes late')
    .action(printsList('/sessions', tripLine));

  insurer
    .command('trip')
    .description('show a trip, with everything that happened to it')
    .argument('<trip>', TRIP_HELP)
    .option('--photos <directory>', 'save its photos in this folder')
    .action(prints(show, recordLines));

  insurer
    .command('evidence')
    .description('save one page on a trip, to print or hand on for a claim or a chargeback')
    .argument('<trip>', TRIP_HELP)
    .requiredOption('--out <file>', 'the HTML file to write; the photos are inside it')
    .action(prints(saveEvidence, savedLines));

  insurer
    .command('end')
    .description('end a trip’s cover now, and cancel its renewal if it has one')
    .argument('<trip>', TRIP_HELP)
    .requiredOption('--reason <text>', 'why; the rider reads this')
    .action(prints(end, tripLines));
}
