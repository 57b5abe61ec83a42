import { Argument, Option, type Command } from 'commander';
import type { ReviewedVehicle } from '../src/lib/contract/review';
import { VEHICLE_STATUSES } from '../src/lib/domain/vehicle';
import { callInsurerApi, usageError } from './insurer-api';
import {
  listCommand,
  readPage,
  RIDER_HELP,
  wholeNumberOption,
  type ListOptions,
} from './insurer-arguments';
import { withPhotosSaved } from './insurer-files';
import { fieldLines, pageLines, report, savedLines } from './insurer-output';

const DECISIONS = { approve: 'approved', reject: 'rejected', suspend: 'suspended' } as const;

const FLAGS: Record<ReviewedVehicle['flags'][number], string> = {
  frame_held_by_another_rider: 'another rider holds this make and frame number',
  frame_was_suspended: 'a vehicle with this make and frame number was suspended',
  national_id_held_by_another_rider: 'another account has this national ID',
  national_id_matches_debt: 'this national ID matches an unpaid debt',
  identity_changed: 'the rider has changed their name, birth date or national ID',
};

interface DecideOptions {
  json?: boolean;
  revision?: number;
  hourlyRate?: string;
  dailyCap?: string;
  currency?: string;
  reason?: string;
}

function vehicleLines(vehicle: ReviewedVehicle & { files?: string[] }): string[] {
  const { holder, hourlyRate, dailyCap, currency } = vehicle;
  const kind = vehicle.type.replace('_', ' ');
  return [
    `${vehicle.id}  ${vehicle.status}, revision ${vehicle.revision}`,
    ...fieldLines(
      [
        [
          'Vehicle',
          `${vehicle.year} ${vehicle.make} ${vehicle.model} (${kind}, ${vehicle.engineCc} cc)`,
        ],
        ['Plate', vehicle.plate],
        ['Frame', vehicle.vin],
        ['Value', `${vehicle.declaredValue} ${vehicle.declaredValueCurrency}`],
        ['Holder', holder ? `${holder.fullName}, born ${holder.birthDate}` : 'no profile yet'],
        ['Rider', vehicle.userId],
        ['Licence', holder && `valid until ${holder.licenceExpiry}`],
        ['Photo', vehicle.registrationPhotoUrl],
        ['Rates', hourlyRate && `${hourlyRate} ${currency} an hour, at most ${dailyCap} a day`],
        ['Reason', vehicle.rejectionReason],
        ['Deleted', vehicle.deletedAt],
        ...vehicle.flags.map((flag): [string, string] => ['FLAG', FLAGS[flag]]),
      ],
      '  ',
    ),
    ...savedLines(vehicle),
  ];
}

const pathOf = (vehicleId: string): string => `/vehicles/${encodeURIComponent(vehicleId.trim())}`;

function list(options: ListOptions & { status?: string }): Promise<void> {
  const page = readPage<ReviewedVehicle>('/vehicles', options);
  const lines = pageLines(options.status ?? 'listed', (vehicle: ReviewedVehicle) => [
    ...vehicleLines(vehicle),
    '',
  ]);
  return report(options, page, lines);
}

async function show(vehicleId: string, directory?: string): Promise<ReviewedVehicle> {
  const vehicle = await callInsurerApi<ReviewedVehicle>('GET', pathOf(vehicleId));
  return withPhotosSaved(vehicle, directory, { registration: vehicle.registrationPhotoUrl });
}

async function decide(
  vehicleId: string,
  verb: keyof typeof DECISIONS,
  { revision, hourlyRate, dailyCap, currency, reason }: DecideOptions,
): Promise<ReviewedVehicle> {
  if (verb === 'approve' && !(hourlyRate && dailyCap && currency && revision !== undefined)) {
    throw usageError('To approve, give --revision, --hourly-rate, --daily-cap and --currency.');
  }
  if (verb !== 'approve' && !reason) throw usageError(`To ${verb}, give --reason.`);
  const decision = { status: DECISIONS[verb], revision, hourlyRate, dailyCap, currency, reason };
  return callInsurerApi('POST', `${pathOf(vehicleId)}/decision`, decision);
}

export function addVehicleCommands(insurer: Command): void {
  const status = (help: string): Option =>
    new Option('--status <status>', help).choices(VEHICLE_STATUSES);

  listCommand(insurer, 'queue', 'list the vehicles that await a decision, oldest first')
    .addOption(status('list others').default('pending'))
    .action(list);

  listCommand(insurer, 'vehicles', 'list vehicles, oldest first')
    .addOption(status('only these'))
    .option('--rider <rider>', RIDER_HELP)
    .option('--plate <plate>', 'with or without its spaces')
    .action(list);

  insurer
    .command('vehicle')
    .description('show a vehicle, also a deleted one')
    .argument('<vehicle-id>', 'as the queue shows it')
    .option('--photos <directory>', 'save its registration photo there')
    .action((vehicleId: string, options: { json?: boolean; photos?: string }) =>
      report(options, show(vehicleId, options.photos), vehicleLines),
    );

  insurer
    .command('decide')
    .description('approve, reject or suspend a vehicle')
    .argument('<vehicle-id>', 'as the queue shows it')
    .addArgument(new Argument('<decision>', 'what to do').choices(Object.keys(DECISIONS)))
    .option(
      '--revision <number>',
      'the one that you reviewed; needed to approve',
      wholeNumberOption,
    )
    .option('--hourly-rate <amount>', 'to approve, such as 5.00')
    .option('--daily-cap <amount>', 'to approve, such as 60.00')
    .option('--currency <code>', 'to approve, such as USD')
    .option('--reason <text>', 'to reject or suspend; the rider sees it')
    .action((vehicleId: string, verb: keyof typeof DECISIONS, options: DecideOptions) =>
      report(options, decide(vehicleId, verb, options), vehicleLines),
    );

  insurer
    .command('rates')
    .description('change a vehicle’s rates, and leave its status as it is')
    .argument('<vehicle-id>', 'as the queue shows it')
    .requiredOption('--hourly-rate <amount>', 'such as 5.00')
    .requiredOption('--daily-cap <amount>', 'such as 60.00')
    .requiredOption('--currency <code>', 'such as USD')
    .option('--revision <number>', 'refuse if it has changed since this one', wholeNumberOption)
    .action((vehicleId: string, { json, ...rates }: DecideOptions) =>
      report(
        { json },
        callInsurerApi<ReviewedVehicle>('POST', `${pathOf(vehicleId)}/rates`, rates),
        vehicleLines,
      ),
    );
}
