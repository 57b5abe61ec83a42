import type { Command } from 'commander';
import type {
  Coverage,
  InsuredSession,
  SessionTransition,
} from '../src/lib/contract/insured-session';
import { referenceOf } from '../src/lib/domain/session';
import { callInsurerApi } from './insurer-api';
import {
  BOUND_HELP,
  listCommand,
  readPage,
  resolveSessionId,
  RIDER_HELP,
  TRIP_HELP,
  withQuery,
  type ListOptions,
} from './insurer-arguments';
import { withPhotosSaved } from './insurer-files';
import { factsOf, fieldLines, pageLines, report, savedLines } from './insurer-output';

type Trip = InsuredSession & { transitions?: SessionTransition[]; files?: string[] };

export function tripLine(trip: InsuredSession): string {
  const bill = trip.chargeStatus && `${trip.amount} ${trip.currency} ${trip.chargeStatus}`;
  const parts = [referenceOf(trip.id), trip.startedAt, trip.state, trip.plate, bill];
  return parts.filter(Boolean).join('  ');
}

function tripLines(trip: Trip): string[] {
  const { currency, chargeStatus, lateOff, renewal } = trip;
  const ending = [trip.endReason, trip.insurerReason].filter(Boolean).join(': ');
  return [
    `${trip.id}  ${trip.state}${trip.confirmed ? '' : ', unconfirmed'}`,
    ...fieldLines(
      [
        ['Reference', referenceOf(trip.id)],
        ['Holder', trip.holderName],
        ['Rider', trip.userId],
        ['Vehicle', `${trip.make} ${trip.model}, ${trip.plate}, frame ${trip.vin}`],
        ['Started', trip.startedAt],
        trip.endedAt ? ['Ended', `${trip.endedAt} (${ending})`] : ['Auto-off', trip.autoOffAt],
        ['Renewal', renewal && `${renewal.id} from ${renewal.startsAt}`],
        ['Late off', lateOff && `${lateOff.offAt}, ${lateOff.status}`],
        ['Rates', `${trip.hourlyRate} ${currency} an hour, at most ${trip.dailyCap} a day`],
        [
          'Bill',
          chargeStatus && `${trip.amount} ${currency} for ${trip.billedHours} h, ${chargeStatus}`,
        ],
        ...trip.credits.map(({ amount, reason }): [string, string] => [
          'Credit',
          `${amount} ${currency}: ${reason}`,
        ]),
        ['Net paid', chargeStatus && `${trip.netPaid} ${currency}`],
      ],
      '  ',
    ),
    ...(trip.transitions ?? []).map(({ at, subject, event, detail }) =>
      `  ${at}  ${subject} ${event}  ${factsOf(detail)}`.trimEnd(),
    ),
    ...savedLines(trip),
  ];
}

async function show(typed: string, directory?: string): Promise<Trip> {
  const trip = await callInsurerApi<Trip>('GET', `/sessions/${await resolveSessionId(typed)}`);
  return withPhotosSaved(trip, directory, {
    front: trip.photoFrontUrl,
    rear: trip.photoRearUrl,
    registration: trip.registrationPhotoUrl,
  });
}

async function end(typed: string, reason: string): Promise<Trip> {
  return callInsurerApi('POST', `/sessions/${await resolveSessionId(typed)}/end`, { reason });
}

function coverageLines({ matches }: Coverage): string[] {
  if (matches.length === 0) return ['Not covered.'];
  return matches.map(
    ({ sessionId, confirmed }) =>
      `Covered, by session ${sessionId}${confirmed ? '' : ', which no phone has shown yet'}.`,
  );
}

export function addTripCommands(insurer: Command): void {
  listCommand(insurer, 'trips', 'list trips, newest first')
    .option('--rider <rider>', RIDER_HELP)
    .option('--vehicle-id <id>', 'of this vehicle')
    .option('--plate <plate>', 'with or without its spaces')
    .option('--reference <reference>', 'as on a receipt')
    .option('--state <state>', 'scheduled, active, ended or failed')
    .option('--charge-status <status>', 'pending, paid, declined or charged_back')
    .option('--late', 'only those whose off or abandon arrived late')
    .option('--from <time>', `started at or after ${BOUND_HELP}`)
    .option('--to <time>', 'started before this')
    .action((options: ListOptions) =>
      report(
        options,
        readPage<InsuredSession>('/sessions', options),
        pageLines('listed', (trip) => [tripLine(trip)]),
      ),
    );

  insurer
    .command('trip')
    .description('show a trip, with all that happened to it')
    .argument('<trip>', TRIP_HELP)
    .option('--photos <directory>', 'save its photos there')
    .action((trip: string, options: { json?: boolean; photos?: string }) =>
      report(options, show(trip, options.photos), tripLines),
    );

  insurer
    .command('end')
    .description('end cover now, with any renewal')
    .argument('<trip>', TRIP_HELP)
    .requiredOption('--reason <text>', 'the rider sees it')
    .action((trip: string, options: { json?: boolean; reason: string }) =>
      report(options, end(trip, options.reason), tripLines),
    );

  insurer
    .command('coverage')
    .description('say whether a plate was covered at a moment')
    .argument('<plate>', 'with or without its spaces')
    .option('--at <time>', 'with Z or an offset, such as 2027-06-01T14:30Z (default: now)')
    .action((plate: string, { json, at }: { json?: boolean; at?: string }) =>
      report(
        { json },
        callInsurerApi<Coverage>('GET', withQuery('/coverage', { plate, at })),
        coverageLines,
      ),
    );
}
