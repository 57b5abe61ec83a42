import type { Command } from 'commander';
import { API_PREFIX } from '../src/lib/contract/common';
import type { RiderRecord, RiderSummary } from '../src/lib/contract/rider-record';
import { referenceOf } from '../src/lib/domain/session';
import { callInsurerApi, type Method } from './insurer-api';
import {
  listCommand,
  readPage,
  resolveRiderId,
  RIDER_HELP,
  type ListOptions,
} from './insurer-arguments';
import { caseLine } from './insurer-cases';
import { download } from './insurer-files';
import { fieldLines, pageLines, report, savedLines, type Field } from './insurer-output';
import { tripLine } from './insurer-trips';

interface Options {
  json?: boolean;
}

function riderLine({ id, email, fullName, phone, hold }: RiderSummary): string {
  const parts = [id, email ?? 'erased', fullName, phone, hold && 'ON HOLD'];
  return parts.filter(Boolean).join('  ');
}

const each = (label: string, values: string[]): Field[] => values.map((value) => [label, value]);

function recordLines(rider: RiderRecord): string[] {
  const { holder, hold, deletionRequest: deletion } = rider;
  const vehicles = rider.vehicles.map(
    ({ id, make, model, plate, status }) => `${id}  ${make} ${model}, ${plate}, ${status}`,
  );
  const debts = rider.debts.map(
    ({ sessionId, amount, currency, reason }) =>
      `${referenceOf(sessionId)}  ${amount} ${currency}, ${reason}`,
  );
  const doubts = rider.doubts.map(
    ({ sessionId, at, kind, counted }) =>
      `${referenceOf(sessionId)}  ${at}  ${kind}${counted ? '' : ', reviewed'}`,
  );
  return [
    riderLine(rider),
    ...fieldLines(
      [
        ['Born', holder && holder.birthDate],
        ['National ID', holder && holder.nationalId],
        ...each('Same ID as', rider.sharesNationalIdWith),
        ['Licence', holder && `${holder.licenceNumber}, valid until ${holder.licenceExpiry}`],
        ['Hold', hold && `since ${hold.placedAt} (${hold.cause}): ${hold.reason}`],
        ['Deletion', deletion && `${deletion.status}, requested ${deletion.requestedAt}`],
        ...each('Vehicle', vehicles),
        ...each('Cover', rider.activeSessions.map(tripLine)),
        ...each('Debt', debts),
        ...each('Doubt', doubts),
        ...each('Case', rider.openCases.map(caseLine)),
      ],
      '  ',
    ),
  ];
}

const callRider = async <Reply>(
  method: Method,
  rider: string,
  path: string,
  body?: object,
): Promise<Reply> => callInsurerApi(method, `/riders/${await resolveRiderId(rider)}${path}`, body);

const done =
  (words: string) =>
  (rider: RiderSummary): string[] => [riderLine(rider), words];

async function saveExport(rider: string, file: string): Promise<{ files: string[] }> {
  const path = `${API_PREFIX}/insurer/riders/${await resolveRiderId(rider)}/export`;
  return { files: [await download(path, file)] };
}

export function addRiderCommands(insurer: Command): void {
  const riderCommand = (name: string, description: string): Command =>
    insurer.command(name).description(description).argument('<rider>', RIDER_HELP);

  listCommand(insurer, 'riders', 'find riders')
    .argument('[words...]', 'an e-mail address, name, phone, plate or trip’s reference')
    .action((words: string[], options: ListOptions) =>
      report(
        options,
        readPage<RiderSummary>('/riders', { ...options, q: words.join(' ') }),
        pageLines('found', (rider) => [riderLine(rider)]),
      ),
    );

  riderCommand('rider', 'show a rider, with vehicles, cover, debts, doubts and cases').action(
    (rider: string, options: Options) =>
      report(options, callRider<RiderRecord>('GET', rider, ''), recordLines),
  );

  riderCommand('hold', 'bar a rider from switching on and renewing')
    .requiredOption('--reason <text>', 'the rider sees it')
    .action((rider: string, { json, reason }: Options & { reason: string }) =>
      report(
        { json },
        callRider<RiderSummary>('PUT', rider, '/hold', { reason }),
        done('On hold. Cover that is running goes on.'),
      ),
    );

  riderCommand('release', 'lift a hold').action((rider: string, options: Options) =>
    report(options, callRider<RiderSummary>('DELETE', rider, '/hold'), done('Not on hold.')),
  );

  riderCommand('sign-out', 'sign a rider out on every phone').action(
    (rider: string, options: Options) =>
      report(
        options,
        callRider<RiderSummary>('POST', rider, '/sign-out', {}),
        done('Signed out everywhere.'),
      ),
  );

  riderCommand('change-email', 'move an account to another address, and sign it out')
    .argument('<new-address>', 'where sign-in codes go from now on')
    .action((rider: string, email: string, options: Options) =>
      report(
        options,
        callRider<RiderSummary>('PUT', rider, '/email', { email }),
        done('The account has this address.'),
      ),
    );

  riderCommand('export', 'save all that is held on a rider, for an access request')
    .requiredOption('--out <file>', 'the JSON file to write')
    .action((rider: string, options: Options & { out: string }) =>
      report(options, saveExport(rider, options.out), savedLines),
    );
}
