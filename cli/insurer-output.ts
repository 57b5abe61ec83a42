import type { Configuration } from '../server/insurer/configuration';
import type { ReviewedVehicle } from '../server/insurer/review';
import { InsurerCommandError } from './insurer-api';

// Control codes can drive a terminal, and direction marks can reorder what a reviewer reads.
const UNSAFE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Writes each unsafe character as its JSON escape, so a line of JSON keeps its meaning. */
function forTerminal(line: string): string {
  return line.replace(UNSAFE, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function write(stream: NodeJS.WriteStream, lines: string[]): void {
  stream.write(`${lines.map(forTerminal).join('\n')}\n`);
}

/** Prints a command's result, or its failure along with the exit code for it. */
export async function report<Result>(
  { json }: { json?: boolean },
  outcome: Promise<Result>,
  toLines: (result: Result) => string[],
): Promise<void> {
  const jsonLines = (value: unknown): string[] => JSON.stringify(value, null, 2).split('\n');
  try {
    write(process.stdout, (json ? jsonLines : toLines)(await outcome));
  } catch (error) {
    if (!(error instanceof InsurerCommandError)) throw error;
    const { message, problem, exitCode } = error;
    write(process.stderr, json ? jsonLines(problem ?? { detail: message }) : [`error: ${message}`]);
    process.exitCode = exitCode;
  }
}

const FLAGS: Record<ReviewedVehicle['flags'][number], string> = {
  frame_held_by_another_rider: 'another rider holds this make and frame number',
  frame_was_suspended: 'a vehicle with this make and frame number was suspended',
  national_id_matches_debt: 'this national ID matches an unpaid debt',
};

function fieldLines(fields: [label: string, value: string | null][], indent = ''): string[] {
  const width = Math.max(...fields.map(([label]) => label.length)) + 2;
  return fields.flatMap(([label, value]) => (value ? [indent + label.padEnd(width) + value] : []));
}

export function vehicleLines(vehicle: ReviewedVehicle): string[] {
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
        ['Licence', holder && `valid until ${holder.licenceExpiry}`],
        ['Photo', vehicle.registrationPhotoUrl],
        ['Rates', hourlyRate && `${hourlyRate} ${currency} an hour, at most ${dailyCap} a day`],
        ['Reason', vehicle.rejectionReason],
        ...vehicle.flags.map((flag): [string, string] => ['FLAG', FLAGS[flag]]),
      ],
      '  ',
    ),
  ];
}

export function configurationLines(config: Configuration): string[] {
  const { terms, retentionDays } = config;
  return fieldLines([
    ['Name', config.name],
    ['Claims phone', config.claimsPhone ?? 'not set'],
    ['Time zone', config.timeZone],
    ['Threshold', `${config.threshold} ${config.currency}`],
    ['Terms', terms ? `version ${terms.version}` : 'not published, so nothing can be approved'],
    ['Covered', terms && terms.covered.join('; ')],
    ['Not covered', terms && terms.notCovered.join('; ')],
    ['Deletion wait', `${config.deletionWaitDays} days`],
    ['Retention', retentionDays === null ? 'for ever' : `${retentionDays} days`],
  ]);
}
