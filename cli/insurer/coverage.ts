import type { Command } from 'commander';
import type { Coverage, InsuredSession } from '../../src/lib/contract/insured-session';
import { referenceOf } from '../../src/lib/domain/session';
import { MINUTE_MS } from '../../src/lib/domain/time';
import { PLATE_HELP, readFiltered, readPage, vehiclesWithPlate, type Filters } from './arguments';
import { block, prints } from './output';
import { isStillToCome, readTime } from './time';
import { renewalText, vehicleText } from './trips';

interface CoverageAnswer extends Coverage {
  /** The trips that cover the plate. */
  trips: InsuredSession[];
  /** Whether any vehicle has this plate, or any trip was made with it. */
  plateKnown: boolean;
  inFuture: boolean;
  /** A trip that began less than a minute after a time that was not covered. */
  beganJustAfter: InsuredSession | null;
}

/** E-mails and receipts give a start to the minute, so that time falls just before the cover. */
async function tripJustAfter(plate: string, from: string): Promise<InsuredSession | null> {
  const to = new Date(Date.parse(from) + MINUTE_MS).toISOString();
  const { items } = await readPage<InsuredSession>('/sessions', { plate, from, to });
  return items.findLast(({ state }) => state === 'active' || state === 'ended') ?? null;
}

async function lookUp(plate: string, { at }: Filters): Promise<CoverageAnswer> {
  const coverage = await readFiltered<Coverage>('/coverage', { plate, at });
  const trips = (
    await Promise.all(
      // From the list, which leaves out the holder's identity documents.
      coverage.matches.map(({ sessionId }) =>
        readPage<InsuredSession>('/sessions', { reference: sessionId }),
      ),
    )
  ).flatMap(({ items }) => items);
  const plateKnown =
    coverage.covered ||
    (await vehiclesWithPlate(plate)).length > 0 ||
    (await readPage('/sessions', { plate, limit: 1 })).items.length > 0;
  const uncovered = coverage.covered || at === undefined ? null : await readTime('--at', at);
  const inFuture = uncovered !== null && (await isStillToCome(uncovered));
  const beganJustAfter = uncovered === null ? null : await tripJustAfter(plate, uncovered);
  return { ...coverage, trips, plateKnown, inFuture, beganJustAfter };
}

function coverageLines({ trips, plateKnown, inFuture, beganJustAfter }: CoverageAnswer): string[] {
  if (inFuture) return ['Not covered. That time has not come yet, so check its date.'];
  if (!plateKnown)
    return ['Not covered. No vehicle or trip has this plate, so check its spelling.'];
  if (beganJustAfter) {
    const { id, startedAt } = beganJustAfter;
    return [
      `Not covered at that very second, but trip ${referenceOf(id)} began within a minute, at ${startedAt}.`,
    ];
  }
  if (trips.length === 0) return ['Not covered. We know this plate, but its cover was not on.'];
  return trips.flatMap((trip) => {
    const doubt = trip.confirmed ? '' : ', which no phone has shown yet';
    return block(`Covered, by trip ${referenceOf(trip.id)}${doubt}.`, [
      ['Holder', trip.holderName],
      ['Vehicle', vehicleText(trip)],
      ['From', trip.startedAt],
      ['Until', trip.endedAt ?? `${trip.autoOffAt} at the latest`],
      ['Renewal', renewalText(trip)],
      ['Trip id', trip.id],
    ]);
  });
}

export function addCoverageCommand(insurer: Command): void {
  insurer
    .command('coverage')
    .description('say whether a plate was covered at a given time')
    .argument('<plate>', PLATE_HELP)
    .option(
      '--at <time>',
      'such as "2027-06-08 23:30", with seconds if you know them (default: now)',
    )
    .action(prints(lookUp, coverageLines));
}
