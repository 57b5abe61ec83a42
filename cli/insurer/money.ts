import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import type { Page } from '../../src/lib/contract/common';
import type { InsuredSession } from '../../src/lib/contract/insured-session';
import type {
  LedgerEntry,
  PeriodTotals,
  Premium,
  Reconciliation,
  RiderDebt,
} from '../../src/lib/contract/ledger';
import { referenceOf } from '../../src/lib/domain/session';
import { callInsurerApi, EXIT, InsurerCommandError } from './api';
import {
  filledOption,
  listCommand,
  printsList,
  readFiltered,
  readPage,
  resolveSessionId,
  TRIP_HELP,
  withPeriod,
  type Filters,
} from './arguments';
import { saveReply, type Saved } from './files';
import { block, cells, pageLines, prints, savedLines, type Field } from './output';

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

function entryLine(entry: LedgerEntry): string {
  const { at, sessionId, kind, tax, providerId, reason } = entry;
  const amount = `${entry.amount} ${entry.currency}`.padStart(14);
  return cells(
    at,
    referenceOrPurged(sessionId),
    kind.padEnd(19),
    amount,
    tax && `with ${tax} tax`,
    providerId,
    reason,
  );
}

function premiumLine(premium: Premium): string {
  const { at, sessionId, type, gross, tax, net, currency } = premium;
  return cells(
    at,
    referenceOrPurged(sessionId),
    type.padEnd(10),
    `${gross} ${currency}`.padStart(14),
    (premium.taxName !== null || gross !== net) && `with ${tax} tax`,
    premium.plate,
    premium.holderName,
  );
}

/** The server finds a trip by its reference itself, since a finance key cannot look trips up. */
function addListing<Item>(command: Command, path: string, toLine: (item: Item) => string): void {
  function read({
    csv,
    trip,
    ...options
  }: Filters & { csv?: string }): Promise<Page<Item> | Saved> {
    const filters = { ...options, reference: trip };
    return csv === undefined
      ? readPage(path, filters)
      : saveReply(path, csv, { filters, accept: 'text/csv' });
  }
  withPeriod(command)
    .option('--trip <trip>', TRIP_HELP, filledOption)
    .option('--csv <file>', 'save the whole list to this file, for a spreadsheet')
    .action(
      prints(read, (result) =>
        'files' in result ? savedLines(result) : pageLines(result, toLine),
      ),
    );
}

const readTotals = (period: Filters): Promise<PeriodTotals> =>
  readFiltered('/ledger/totals', period);

function totalsLines({ closed, totals }: PeriodTotals): string[] {
  const blocks = totals.flatMap((total) => {
    const width = Math.max(...Object.values(total).map((amount) => amount?.length ?? 0));
    const amounts: Field[] = [
      ['Billed', total.billed],
      ['Credited', total.credited],
      ['Premium', total.grossPremium],
      ['Tax in it', total.tax],
      ['Without tax', total.tax && total.netPremium],
      ['Paid', total.paid],
      ['Refunded', total.refunded],
      ['Charged back', total.chargedBack],
      ['Net paid', total.netPaid],
    ];
    const fields = amounts.map(([label, amount]): Field => [
      label,
      amount && amount.padStart(width),
    ]);
    return block(total.currency, fields);
  });
  return [
    ...(totals.length > 0 ? blocks : ['No entries.']),
    closed ? 'The period is closed: these figures are final.' : 'The period is still open.',
  ];
}

function debtLine(debt: RiderDebt): string {
  return cells(
    referenceOf(debt.sessionId),
    `${debt.amount} ${debt.currency}`,
    `${debt.ageDays} ${debt.ageDays === 1 ? 'day' : 'days'} old`,
    debt.reason,
    debt.email ?? `erased rider ${debt.userId}`,
  );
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

async function reconcile(period: Filters): Promise<Reconciliation> {
  const result = await readFiltered<Reconciliation>(
    '/ledger/reconciliation',
    period,
    RECONCILE_TIMEOUT_MS,
  );
  if (result.differences.length > 0) process.exitCode = EXIT.refused;
  return result;
}

export function addMoneyCommands(insurer: Command): void {
  insurer
    .command('credit')
    .description('take an amount off a trip’s cost, and refund it if it was paid')
    .argument('<trip>', TRIP_HELP)
    .argument('<amount>', 'in the trip’s currency, such as 20.00')
    .requiredOption('--reason <text>', 'why; the rider reads this')
    .option('--id <uuid>', 'only to try again after no reply; the error gives the id')
    .action(prints(credit, creditLines));

  addListing(
    listCommand(insurer, 'ledger', 'list every bill, credit and payment, oldest first'),
    '/ledger',
    entryLine,
  );
  addListing(
    listCommand(
      insurer,
      'premiums',
      'list every premium billed or given back (the bordereau), oldest first',
    ),
    '/premiums',
    premiumLine,
  );

  withPeriod(insurer.command('totals'))
    .description('add up what was billed and paid in a period, in each currency')
    .action(prints(readTotals, totalsLines));

  listCommand(insurer, 'debtors', 'list unpaid trips with their riders, oldest first').action(
    printsList('/debts', debtLine, 'owed'),
  );

  withPeriod(insurer.command('reconcile'), { required: true })
    .description('compare up to a month of the ledger with Airwallex; exits 1 if they differ')
    .action(prints(reconcile, reconciliationLines));
}
