import type { Command } from 'commander';
import type { Page } from '../../src/lib/contract/common';
import type { RiderRecord, RiderSummary } from '../../src/lib/contract/rider-record';
import { referenceOf } from '../../src/lib/domain/session';
import { callInsurerApi, type Method } from './api';
import { listCommand, readPage, resolveRiderId, RIDER_HELP, type Filters } from './arguments';
import { caseLine } from './cases';
import { saveReply, type Saved } from './files';
import { block, cells, each, pageLines, prints, savedLines, type Field } from './output';
import { renewalText, tripLine } from './trips';

function riderLine({ id, email, fullName, phone, hold }: RiderSummary): string {
  return cells(id, email ?? 'erased', fullName, phone, hold && 'ON HOLD');
}

const holdFields = ({ holds }: RiderSummary): Field[] =>
  holds.map(({ id, placedAt, cause, reason }) => [
    'Hold',
    `${id}  since ${placedAt} (${cause}): ${reason}`,
  ]);

const coverFields = ({ activeSessions }: RiderRecord): Field[] =>
  activeSessions.flatMap((trip): Field[] => [
    ['Cover', tripLine(trip)],
    ['Renewal', renewalText(trip)],
  ]);

function recordLines(rider: RiderRecord): string[] {
  const { holder, deletionRequest: deletion } = rider;
  const vehicles = rider.vehicles.map(
    ({ id, make, model, plate, status }) => `${id}  ${make} ${model}, ${plate}, ${status}`,
  );
  const debts = rider.debts.map(
    ({ sessionId, amount, currency, reason }) =>
      `${referenceOf(sessionId)}  ${amount} ${currency}, ${reason}`,
  );
  const doubts = rider.doubts.map(
    ({ sessionId, at, kind, worthDays, counted }) =>
      `${referenceOf(sessionId)}  ${at}  ${kind}, worth ${worthDays} daily caps${counted ? '' : ', not counted against the allowance'}`,
  );
  return block(riderLine(rider), [
    ['Born', holder && holder.birthDate],
    ['National ID', holder && holder.nationalId],
    ...each('Same ID as', rider.sharesNationalIdWith),
    ['Licence', holder && `${holder.licenceNumber}, valid until ${holder.licenceExpiry}`],
    ...holdFields(rider),
    [
      'Deletion',
      deletion &&
        `${deletion.status}, requested ${deletion.requestedAt}${deletion.notify ? '' : ', no e-mail is sent'}`,
    ],
    ...each('Vehicle', vehicles),
    ...coverFields(rider),
    ...each('Debt', debts),
    ...each('Doubt', doubts),
    ...each('Case', rider.openCases.map(caseLine)),
  ]);
}

export const callRider = async <Reply>(
  method: Method,
  rider: string,
  path: string,
  body?: object,
): Promise<Reply> => callInsurerApi(method, `/riders/${await resolveRiderId(rider)}${path}`, body);

const show = (rider: string): Promise<RiderRecord> => callRider('GET', rider, '');

const done =
  (words: string) =>
  (rider: RiderSummary): string[] => [riderLine(rider), words];

async function hold(rider: string, { reason }: { reason: string }): Promise<RiderRecord> {
  const { id } = await callRider<RiderSummary>('PUT', rider, '/hold', { reason });
  return show(id);
}

function heldLines(rider: RiderRecord): string[] {
  const cover = coverFields(rider);
  const goesOn = 'A hold stops neither running cover nor a booked renewal. `end` stops both:';
  return [
    riderLine(rider),
    ...block('On hold.', holdFields(rider)),
    ...(cover.length > 0 ? block(goesOn, cover) : []),
  ];
}

function releasedLines(rider: RiderSummary): string[] {
  const standing = rider.holds.length > 0 ? 'Still on hold:' : 'Not on hold.';
  return [riderLine(rider), ...block(standing, holdFields(rider))];
}

const find = (words: string[], filters: Filters): Promise<Page<RiderSummary>> =>
  readPage('/riders', { ...filters, q: words.join(' ') });

const release = (rider: string, holdId?: string): Promise<RiderSummary> =>
  callRider('DELETE', rider, holdId ? `/holds/${encodeURIComponent(holdId.trim())}` : '/hold');

const signOut = (rider: string): Promise<RiderSummary> => callRider('POST', rider, '/sign-out', {});

const changeEmail = (rider: string, email: string): Promise<RiderSummary> =>
  callRider('PUT', rider, '/email', { email });

const saveExport = async (rider: string, { out }: { out: string }): Promise<Saved> =>
  saveReply(`/riders/${await resolveRiderId(rider)}/export`, out);

export function addRiderCommands(insurer: Command): void {
  const riderCommand = (name: string, description: string): Command =>
    insurer.command(name).description(description).argument('<rider>', RIDER_HELP);

  listCommand(insurer, 'riders', 'find riders')
    .argument(
      '[words...]',
      'an e-mail address, name, phone, plate, frame number or trip’s reference',
    )
    .action(prints(find, (page) => pageLines(page, riderLine, 'found')));

  riderCommand('rider', 'show a rider, with their vehicles, cover, debts and cases').action(
    prints(show, recordLines),
  );

  riderCommand('hold', 'stop a rider from switching cover on or renewing it')
    .requiredOption('--reason <text>', 'why; the rider reads this')
    .action(prints(hold, heldLines));

  riderCommand('release', 'lift a hold; a rider who has none left can switch on again')
    .argument('[hold-id]', 'which one, as `rider` shows it; needed if there are several')
    .action(prints(release, releasedLines));

  riderCommand('sign-out', 'sign a rider out on every phone').action(
    prints(signOut, done('Signed out everywhere.')),
  );

  riderCommand('change-email', 'move an account to another e-mail address, and sign it out')
    .argument('<new-address>', 'where sign-in codes go from now on')
    .action(prints(changeEmail, done('The account has this address.')));

  riderCommand('export', 'save all the data that we hold on a rider, when they ask for it')
    .requiredOption('--out <file>', 'the JSON file to write')
    .action(prints(saveExport, savedLines));
}
