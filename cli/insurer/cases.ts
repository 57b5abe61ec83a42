import { Option, type Command } from 'commander';
import {
  CASE_KINDS,
  CASE_OUTCOMES,
  type Evidence,
  type InsurerCase,
} from '../../src/lib/contract/case';
import type { Page } from '../../src/lib/contract/common';
import { referenceOf } from '../../src/lib/domain/session';
import { callInsurerApi } from './api';
import { listCommand, readPage, RIDER_HELP, TRIP_HELP, type Filters } from './arguments';
import { each, block, pageLines, prints, type Field } from './output';

export function caseLine({ id, kind, status, openedAt, dueAt }: InsurerCase): string {
  const deadline = status === 'open' && dueAt ? `, due ${dueAt}` : '';
  return `${id}  ${kind}  ${status}, since ${openedAt}${deadline}`;
}

/** Evidence is shown in this order. Any other fact follows, under the API's name for it. */
const LABELS = new Map(
  Object.entries({
    cause: 'Why you decide',
    startedAt: 'Started',
    endedAt: 'Ended',
    endReason: 'Ended by',
    offAt: 'Off, by the phone',
    receivedAt: 'Off reached us',
    abandonedAt: 'Cancelled by a phone',
    afterRestore: 'Caused by a restore',
    request: 'Rejected request',
    code: 'Airwallex’s reason',
    amount: 'Amount',
    amountIfAccepted: 'Amount if accepted',
    currency: 'Currency',
    renewals: 'Renewal',
    doubts: 'Doubt',
    reason: 'Bank’s reason',
    stage: 'Dispute’s stage',
    status: 'Dispute’s status',
    booked: 'In the trip’s currency',
    disputeId: 'Dispute at Airwallex',
    intentId: 'Payment at Airwallex',
  }),
);

const WORDS = new Map<unknown, string>([
  [true, 'yes'],
  [false, 'no'],
  ['past_allowance', 'it would save the rider more than is left of their allowance'],
  ['over_30_days', 'it arrived more than 30 days after the trip began'],
  ['undoes_outcome', 'it would undo the outcome of an earlier case'],
]);

type Facts = Record<string, string | number | boolean | null>;

/** A renewal that accepting a late off would bill again. */
function renewalText({ sessionId, amount, amountIfAccepted, currency }: Facts): string {
  return `${referenceOf(String(sessionId))}, ${amount} ${currency} now, ${amountIfAccepted} if accepted`;
}

/** A trip in any other list, such as that of a `doubts` case. */
function tripText({ sessionId, ...facts }: Facts): string {
  return [referenceOf(String(sessionId)), ...Object.values(facts)].join(', ');
}

function evidenceFields(evidence: Evidence): Field[] {
  const names = new Set([...LABELS.keys(), ...Object.keys(evidence)]);
  return [...names].flatMap((name): Field[] => {
    const [label, value] = [LABELS.get(name) ?? name, evidence[name]];
    if (value === undefined || value === null) return [];
    const itemText = name === 'renewals' ? renewalText : tripText;
    if (Array.isArray(value)) return each(label, value.map(itemText));
    return [[label, WORDS.get(value) ?? String(value)]];
  });
}

function caseLines(shown: InsurerCase): string[] {
  const choices = Object.entries(CASE_OUTCOMES[shown.kind]).map(([outcome, effect]): Field => [
    'Outcome',
    `${outcome}: ${effect}`,
  ]);
  const resolution: Field[] = [
    ['Resolved', `${shown.outcome}, at ${shown.resolvedAt}`],
    ['Note', shown.note],
  ];
  return block(caseLine(shown), [
    ['Rider', shown.userId],
    ['Trip', shown.sessionId && referenceOf(shown.sessionId)],
    ...evidenceFields(shown.evidence),
    ...(shown.status === 'open' ? choices : resolution),
  ]);
}

const pathOf = (caseId: string): string => `/cases/${encodeURIComponent(caseId.trim())}`;

const statusIn = ({ status }: Filters): string | undefined =>
  status === 'all' ? undefined : status;

const list = (filters: Filters): Promise<Page<InsurerCase>> =>
  readPage('/cases', { ...filters, status: statusIn(filters) });

const show = (caseId: string): Promise<InsurerCase> => callInsurerApi('GET', pathOf(caseId));

const resolve = (
  caseId: string,
  outcome: string,
  { note }: { note: string },
): Promise<InsurerCase> =>
  callInsurerApi('POST', `${pathOf(caseId)}/resolution`, { outcome, note });

export function addCaseCommands(insurer: Command): void {
  listCommand(insurer, 'cases', 'list the questions that wait for staff to decide, oldest first')
    .addOption(
      new Option('--status <status>', 'only with this status')
        .choices(['open', 'resolved', 'all'])
        .default('open'),
    )
    .addOption(new Option('--kind <kind>', 'only of this kind').choices(CASE_KINDS))
    .option('--rider <rider>', RIDER_HELP)
    .option('--trip <trip>', TRIP_HELP)
    .action(prints(list, (page, filters) => pageLines(page, caseLine, statusIn(filters))));

  insurer
    .command('case')
    .description('show a case, with its evidence and the outcomes that it can have')
    .argument('<case-id>', 'the id that `cases` shows')
    .action(prints(show, caseLines));

  insurer
    .command('resolve')
    .description('decide a case, by giving it one of its outcomes')
    .argument('<case-id>', 'the id that `cases` shows')
    .argument('<outcome>', 'one of those that `case` shows')
    .requiredOption('--note <text>', 'why; it is kept with the case, and is in the rider’s export')
    .action(prints(resolve, caseLines));
}
