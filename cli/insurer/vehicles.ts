import { Argument, Option, type Command } from 'commander';
import type { ReviewedVehicle } from '../../src/lib/contract/review';
import { differenceText, FLAG_TEXTS } from '../../src/lib/domain/review';
import { VEHICLE_STATUSES } from '../../src/lib/domain/vehicle';
import { callInsurerApi, InsurerCommandError, usageError } from './api';
import {
  listCommand,
  PLATE_HELP,
  readPage,
  resolveVehicleId,
  RIDER_HELP,
  VEHICLE_HELP,
  wholeNumberOption,
  type Filters,
} from './arguments';
import { withPhotosSaved } from './files';
import { block, each, pageLines, prints, ratesText, savedLines } from './output';

const DECISIONS = { approve: 'approved', reject: 'rejected', suspend: 'suspended' } as const;

const FRAME_HELD =
  'Another rider still holds this make and frame number, so both could be covered. `riders <frame number>` finds them. Ask them to delete their vehicle, or add --allow-shared-frame to approve even so.';

interface DecideOptions {
  revision?: number;
  hourlyRate?: string;
  dailyCap?: string;
  currency?: string;
  reason?: string;
  allowSharedFrame?: boolean;
}

function vehicleLines(vehicle: ReviewedVehicle & { files?: string[] }): string[] {
  const { holder } = vehicle;
  const earlier = vehicle.status === 'approved' ? null : vehicle.lastApproved;
  const kind = vehicle.type.replace('_', ' ');
  const heading = `${vehicle.id}  ${vehicle.status}, revision ${vehicle.revision}`;
  const warnings = vehicle.flags.map((flag) => FLAG_TEXTS[flag]);
  const lines = block(heading, [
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
    ['Rates', ratesText(vehicle)],
    ['Reason', vehicle.rejectionReason],
    ['Deleted', vehicle.deletedAt],
    ['Approved', earlier && `last on ${earlier.at}, for ${ratesText(earlier)}`],
    ...each('Changed', earlier?.differences.map(differenceText) ?? []),
    ...each('Warning', warnings),
  ]);
  return [...lines, ...savedLines(vehicle)];
}

const pathOf = async (typed: string): Promise<string> =>
  `/vehicles/${await resolveVehicleId(typed)}`;

const printsVehicles = prints(
  (filters: Filters) => readPage<ReviewedVehicle>('/vehicles', filters),
  (page, { status }) => pageLines(page, (vehicle) => [...vehicleLines(vehicle), ''], status),
);

async function show(typed: string, { photos }: { photos?: string }): Promise<ReviewedVehicle> {
  const vehicle = await callInsurerApi<ReviewedVehicle>('GET', await pathOf(typed));
  return withPhotosSaved(vehicle, photos, { registration: vehicle.registrationPhotoUrl });
}

function explainHeldFrame(error: unknown): never {
  if (!(error instanceof InsurerCommandError) || error.problem?.code !== 'frame_held') throw error;
  throw new InsurerCommandError(FRAME_HELD, error.exitCode, error.problem);
}

async function decide(
  typed: string,
  verb: keyof typeof DECISIONS,
  options: DecideOptions,
): Promise<ReviewedVehicle> {
  const { revision, hourlyRate, dailyCap, currency, reason } = options;
  if (verb === 'approve' && !(hourlyRate && dailyCap && currency && revision !== undefined)) {
    throw usageError('To approve, give --revision, --hourly-rate, --daily-cap and --currency.');
  }
  if (verb !== 'approve' && !reason) throw usageError(`To ${verb}, give --reason.`);
  const decision = { ...options, status: DECISIONS[verb] };
  return callInsurerApi<ReviewedVehicle>('POST', `${await pathOf(typed)}/decision`, decision).catch(
    explainHeldFrame,
  );
}

const reprice = async (typed: string, rates: DecideOptions): Promise<ReviewedVehicle> =>
  callInsurerApi('POST', `${await pathOf(typed)}/rates`, rates);

export function addVehicleCommands(insurer: Command): void {
  const status = (help: string): Option =>
    new Option('--status <status>', help).choices(VEHICLE_STATUSES);
  const vehicleCommand = (name: string, description: string): Command =>
    insurer.command(name).description(description).argument('<vehicle>', VEHICLE_HELP);

  listCommand(insurer, 'queue', 'list the vehicles that wait for a decision, oldest first')
    .addOption(status('list those with another status').default('pending'))
    .action(printsVehicles);

  listCommand(insurer, 'vehicles', 'list vehicles, oldest first')
    .addOption(status('only with this status'))
    .option('--rider <rider>', RIDER_HELP)
    .option('--plate <plate>', PLATE_HELP)
    .action(printsVehicles);

  vehicleCommand('vehicle', 'show a vehicle; for a deleted one, give its id')
    .option('--photos <directory>', 'save its registration photo in this folder')
    .action(prints(show, vehicleLines));

  vehicleCommand('decide', 'approve, reject or suspend a vehicle')
    .addArgument(new Argument('<decision>', 'what to do').choices(Object.keys(DECISIONS)))
    .option(
      '--revision <number>',
      'to approve: the revision that `queue` showed, so that no later edit is approved unread',
      wholeNumberOption,
    )
    .option('--hourly-rate <amount>', 'to approve: the price of an hour, such as 5.00')
    .option('--daily-cap <amount>', 'to approve: the most that 24 hours cost, such as 60.00')
    .option('--currency <code>', 'to approve: the currency of both, such as USD')
    .option('--allow-shared-frame', 'approve although another rider still holds this frame number')
    .option('--reason <text>', 'to reject or suspend: why; the rider reads this')
    .action(prints(decide, vehicleLines));

  vehicleCommand('rates', 'change a vehicle’s rates, and leave its status as it is')
    .requiredOption('--hourly-rate <amount>', 'the price of an hour, such as 5.00')
    .requiredOption('--daily-cap <amount>', 'the most that 24 hours cost, such as 60.00')
    .requiredOption('--currency <code>', 'the currency of both, such as USD')
    .option(
      '--revision <number>',
      'refuse if the vehicle has changed since this revision',
      wholeNumberOption,
    )
    .action(prints(reprice, vehicleLines));
}
