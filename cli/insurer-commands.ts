import { Argument, Option, type Command } from 'commander';
import type { ReviewedVehicle } from '../server/insurer/review';
import type { Page } from '../src/lib/contract/common';
import { VEHICLE_STATUSES, type VehicleStatus } from '../src/lib/domain/vehicle';
import { callInsurerApi, EXIT, usageError } from './insurer-api';
import { wholeNumberOption } from './insurer-arguments';
import { addConfigureCommand } from './insurer-configure';
import { report, vehicleLines } from './insurer-output';

const HELP = `
Environment:
  SERVER_URL   the server's address (default: the sandbox on this computer)
  INSURER_KEY  one of the insurer's keys

Exit codes: 0 done, ${EXIT.refused} refused, ${EXIT.usage} wrong usage, ${EXIT.unreachable} server unreachable or failing`;

const DECISIONS = { approve: 'approved', reject: 'rejected', suspend: 'suspended' } as const;

interface QueueOptions {
  json?: boolean;
  status: VehicleStatus;
  cursor?: string;
}

interface DecideOptions {
  json?: boolean;
  revision: number;
  hourlyRate?: string;
  dailyCap?: string;
  currency?: string;
  reason?: string;
}

function queue(options: QueueOptions): Promise<void> {
  const { status, cursor } = options;
  const query = new URLSearchParams({ status, ...(cursor && { cursor }) });
  const page = callInsurerApi<Page<ReviewedVehicle>>('GET', `/vehicles?${query}`);
  return report(options, page, ({ items, nextCursor }) => [
    ...items.flatMap((vehicle) => [...vehicleLines(vehicle), '']),
    nextCursor ? `For more, add --cursor ${nextCursor}` : `${items.length} ${status}.`,
  ]);
}

async function decide(
  vehicleId: string,
  verb: keyof typeof DECISIONS,
  { revision, hourlyRate, dailyCap, currency, reason }: DecideOptions,
): Promise<ReviewedVehicle> {
  if (verb === 'approve' && !(hourlyRate && dailyCap && currency)) {
    throw usageError('To approve, give --hourly-rate, --daily-cap and --currency.');
  }
  if (verb !== 'approve' && !reason) throw usageError(`To ${verb}, give --reason.`);
  const decision = { status: DECISIONS[verb], revision, hourlyRate, dailyCap, currency, reason };
  return callInsurerApi('POST', `/vehicles/${encodeURIComponent(vehicleId)}/decision`, decision);
}

function coverage(plate: string, options: { json?: boolean; at?: string }): Promise<void> {
  const query = new URLSearchParams({ plate, ...(options.at !== undefined && { at: options.at }) });
  const answer = callInsurerApi<{ sessionId: string | null }>('GET', `/coverage?${query}`);
  return report(options, answer, ({ sessionId }) => [
    sessionId ? `Covered, by session ${sessionId}.` : 'Not covered.',
  ]);
}

/** These speak HTTP alone, so they start without loading the server. */
export function addInsurerCommands(program: Command): void {
  const insurer = program
    .command('insurer')
    .description('review vehicles and change the configuration, through a running server')
    .addHelpText('afterAll', HELP)
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT.usage));

  insurer
    .command('queue')
    .description('list the vehicles that await a decision, oldest first')
    .addOption(
      new Option('--status <status>', 'list others').choices(VEHICLE_STATUSES).default('pending'),
    )
    .option('--cursor <cursor>', 'continue from the page before')
    .action(queue);

  insurer
    .command('decide')
    .description('approve a vehicle or change its rates, reject it, or suspend it')
    .argument('<vehicle-id>', 'as the queue shows it')
    .addArgument(new Argument('<decision>', 'what to do').choices(Object.keys(DECISIONS)))
    .requiredOption('--revision <number>', 'the revision that you reviewed', wholeNumberOption)
    .option('--hourly-rate <amount>', 'to approve, such as 5.00')
    .option('--daily-cap <amount>', 'to approve, such as 60.00')
    .option('--currency <code>', 'to approve, such as USD')
    .option('--reason <text>', 'to reject or suspend; the rider sees it')
    .action((vehicleId: string, verb: keyof typeof DECISIONS, options: DecideOptions) =>
      report(options, decide(vehicleId, verb, options), vehicleLines),
    );

  addConfigureCommand(insurer);

  insurer
    .command('coverage')
    .description('say whether a plate was covered at a moment')
    .argument('<plate>', 'with or without its spaces')
    .option('--at <moment>', 'ISO 8601 with Z or an offset (default: now)')
    .action(coverage);

  for (const command of insurer.commands) command.option('--json', 'print the reply as JSON');
}
