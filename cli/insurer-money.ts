import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import { API_PREFIX } from '../src/lib/contract/common';
import type { InsuredSession } from '../src/lib/contract/insured-session';
import type {
  LedgerEntry,
  PeriodTotals,
  Reconciliation,
  RiderDebt,
} from '../src/lib/contract/ledger';
import { referenceOf } from '../src/lib/domain/session';
import { callInsurerApi, EXIT, InsurerCommandError } from './insurer-api';
import {
  BOUND_HELP,
  listCommand,
  readPage,
  resolveSessionId,
  TRIP_HELP,
  withQuery,
  type ListOptions,
} from './insurer-arguments';
import { download } from './insurer-files';
import { fieldLines, pageLines, report, savedLines } from './insurer-output';

interface PeriodOptions {
  json?: boolean;
  from?: string;
  to?: string;
}

/** The server reads the period from Airwallex, a page at a time. Node's fetch waits no longer. */
const RECONCILE_TIMEOUT_MS = 300_000;

const referenceOrPurged = (sessionId: string | null): string =>
  sessionId ? referenceOf(sessionId) : 'no trip';

async function credit(
  trip: string,
  amount: string,
  { id = randomUUID(), reason }: { id?: string; reason: string },
): Promise<InsuredSession> {
  const path = `/sessions/${await resolveSessionId(trip)}/credits`;
  return callInsurerApi<InsuredSession>('POST', path, { id, amount, reason }).catch(
    (error: unknown) => {
      if (!(error instanceof InsurerCommandError) || error.exitCode !== EXIT.unreachable)
        throw error;
      const advice = `To try again without crediting twice, add --id ${id}`;
      throw new InsurerCommandError(`${error.message} ${advice}`, EXIT.unreachable);
    },
  );
}

function creditLines({ id, cost, currency, refund, refunded }: InsuredSession): string[] {
  const refunding = refund?.status === 'pending';
  return [
    `${referenceOf(id)} now costs ${cost} ${currency}.`,
    ...(refunding
      ? [`${refund.amount} is to be refunded in all; ${refunded ?? 'none'} has been so far.`]
      : []),
  ];
}

async function saveCsv(
  file: string,
  { from, to, trip }: PeriodOptions & { trip?: string },
): Promise<{ files: string[] }> {
  const sessionId = trip === undefined ? undefined : await resolveSessionId(trip);
  const path = withQuery(`${API_PREFIX}/insurer/ledger`, { from, to, sessionId });
  return { files: [await download(path, file, 'text/csv')] };
}

function entryLines({
  at,
  sessionId,
  kind,
  amount,
  currency,
  providerId,
  reason,
}: LedgerEntry): string[] {
  const cells = [
    at,
    referenceOrPurged(sessionId),
    kind.padEnd(19),
    `${amount} ${currency}`.padStart(14),
  ];
  return [[...cells, providerId, reason].filter(Boolean).join('  ')];
}

function totalsLines({ closed, totals }: PeriodTotals): string[] {
  const blocks = totals.flatMap((total) => {
    const width = Math.max(...Object.values(total).map((amount) => amount.length));
    const amounts: [string, string][] = [
      ['Billed', total.billed],
      ['Credited', total.credited],
      ['Paid', total.paid],
      ['Refunded', total.refunded],
      ['Charged back', total.chargedBack],
      ['Net paid', total.netPaid],
    ];
    const fields = amounts.map(([label, amount]): [string, string] => [
      label,
      amount.padStart(width),
    ]);
    return [total.currency, ...fieldLines(fields, '  ')];
  });
  return [
    ...(totals.length > 0 ? blocks : ['No entries.']),
    closed ? 'The period is closed: these figures are final.' : 'The period is still open.',
  ];
}

function debtLines({ sessionId, amount, currency, reason, email, userId }: RiderDebt): string[] {
  return [
    [
      referenceOf(sessionId),
      `${amount} ${currency}`,
      reason,
      email ?? `erased rider ${userId}`,
    ].join('  '),
  ];
}

function reconciliationLines({ compared, differences }: Reconciliation): string[] {
  return [
    ...differences.map(
      ({ sessionId, kind, providerId, ledger, airwallex, currency }) =>
        `${referenceOrPurged(sessionId)}  ${kind} ${providerId}: ${ledger} ${currency} in the ledger, ${airwallex} at Airwallex`,
    ),
    `${compared} compared, ${differences.length} different.`,
  ];
}

async function reconcile({ from, to }: PeriodOptions): Promise<Reconciliation> {
  const path = withQuery('/ledger/reconciliation', { from, to });
  const result = await callInsurerApi<Reconciliation>('GET', path, undefined, RECONCILE_TIMEOUT_MS);
  if (result.differences.length > 0) process.exitCode = EXIT.refused;
  return result;
}

export function addMoneyCommands(insurer: Command): void {
  const [FROM, TO] = [`the period’s start: ${BOUND_HELP}`, 'its end, which is left out'];

  insurer
    .command('credit')
    .description('lower what a trip costs: refunded if paid, written off if owed')
    .argument('<trip>', TRIP_HELP)
    .argument('<amount>', 'in the trip’s currency, such as 20.00')
    .requiredOption('--reason <text>', 'the rider sees it')
    .option('--id <uuid>', 'to repeat a credit whose reply was lost')
    .action((trip: string, amount: string, options: { json?: boolean; reason: string }) =>
      report(options, credit(trip, amount, options), creditLines),
    );

  listCommand(insurer, 'ledger', 'list ledger entries, oldest first')
    .option('--from <time>', FROM)
    .option('--to <time>', TO)
    .option('--trip <trip>', TRIP_HELP)
    .option('--csv <file>', 'save all of them to this file')
    .action(({ csv, ...options }: ListOptions & PeriodOptions & { csv?: string }) =>
      csv === undefined
        ? report(
            options,
            readPage<LedgerEntry>('/ledger', options),
            pageLines('listed', entryLines),
          )
        : report(options, saveCsv(csv, options), savedLines),
    );

  insurer
    .command('totals')
    .description('print a period’s totals, by currency')
    .option('--from <time>', FROM)
    .option('--to <time>', TO)
    .action(({ json, ...period }: PeriodOptions) =>
      report(
        { json },
        callInsurerApi<PeriodTotals>('GET', withQuery('/ledger/totals', period)),
        totalsLines,
      ),
    );

  listCommand(insurer, 'debtors', 'list every debt with its rider, oldest first').action(
    (options: ListOptions) =>
      report(options, readPage<RiderDebt>('/debts', options), pageLines('owed', debtLines)),
  );

  insurer
    .command('reconcile')
    .description('compare up to a month of the ledger with Airwallex; exits 1 if they differ')
    .requiredOption('--from <time>', FROM)
    .requiredOption('--to <time>', TO)
    .action((options: PeriodOptions) => report(options, reconcile(options), reconciliationLines));
}
