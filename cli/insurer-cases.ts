import { Option, type Command } from 'commander';
import { CASE_KINDS, CASE_OUTCOMES, type InsurerCase } from '../src/lib/contract/case';
import { referenceOf } from '../src/lib/domain/session';
import { callInsurerApi } from './insurer-api';
import {
  listCommand,
  printsList,
  RIDER_HELP,
  TRIP_HELP,
  type ListOptions,
} from './insurer-arguments';
import { factsOf, fieldLines, report, type Field } from './insurer-output';

export function caseLine({ id, kind, status, openedAt, dueAt }: InsurerCase): string {
  const deadline = status === 'open' && dueAt ? `, due ${dueAt}` : '';
  return `${id}  ${kind}  ${status}, since ${openedAt}${deadline}`;
}

function caseLines(shown: InsurerCase): string[] {
  const evidence = Object.entries(shown.evidence).flatMap(([name, value]): Field[] =>
    Array.isArray(value)
      ? value.map((facts) => [name, factsOf(facts)])
      : [[name, value === null ? null : String(value)]],
  );
  const choices = Object.entries(CASE_OUTCOMES[shown.kind]).map(([outcome, effect]): Field => [
    'Outcome',
    `${outcome}: ${effect}`,
  ]);
  const resolution: Field[] = [
    ['Resolved', `${shown.outcome}, at ${shown.resolvedAt}`],
    ['Note', shown.note],
  ];
  return [
    caseLine(shown),
    ...fieldLines(
      [
        ['Rider', shown.userId],
        ['Trip', shown.sessionId && referenceOf(shown.sessionId)],
        ...evidence,
        ...(shown.status === 'open' ? choices : resolution),
      ],
      '  ',
    ),
  ];
}

const pathOf = (caseId: string): string => `/cases/${encodeURIComponent(caseId.trim())}`;

export function addCaseCommands(insurer: Command): void {
  listCommand(insurer, 'cases', 'list what needs a person, oldest first')
    .addOption(
      new Option('--status <status>', 'which').choices(['open', 'resolved', 'all']).default('open'),
    )
    .addOption(new Option('--kind <kind>', 'only these').choices(CASE_KINDS))
    .option('--rider <rider>', RIDER_HELP)
    .option('--trip <trip>', TRIP_HELP)
    .action((options: ListOptions & { status: string }) => {
      const status = options.status === 'all' ? undefined : options.status;
      const filters = { ...options, status };
      return printsList('/cases', caseLine, status)(filters);
    });

  insurer
    .command('case')
    .description('show a case, with its evidence and the outcomes that it can have')
    .argument('<case-id>', 'as the list shows it')
    .action((caseId: string, options: { json?: boolean }) =>
      report(options, callInsurerApi<InsurerCase>('GET', pathOf(caseId)), caseLines),
    );

  insurer
    .command('resolve')
    .description('resolve a case')
    .argument('<case-id>', 'as the list shows it')
    .argument('<outcome>', 'one of those that `case` shows')
    .requiredOption('--note <text>', 'why; it is kept with the case, and is in the rider’s export')
    .action((caseId: string, outcome: string, { json, note }: { json?: boolean; note: string }) => {
      const resolved = callInsurerApi<InsurerCase>('POST', `${pathOf(caseId)}/resolution`, {
        outcome,
        note,
      });
      return report({ json }, resolved, caseLines);
    });
}
