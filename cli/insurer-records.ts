import { Option, type Command } from 'commander';
import { DELETION_STATUSES } from '../src/lib/contract/account';
import type { AuditEntry, TrackedDeletion } from '../src/lib/contract/back-office';
import type { InsurerEvent } from '../src/lib/contract/event';
import { callInsurerApi, usageError } from './insurer-api';
import { listCommand, readPage, type ListOptions } from './insurer-arguments';
import { downloadPhoto } from './insurer-files';
import { factsOf, pageLines, report, savedLines } from './insurer-output';

interface WebhookOptions {
  json?: boolean;
  url?: string;
  secret?: string;
  remove?: boolean;
}

interface Webhook {
  url?: string | null;
  secret?: string;
}

async function webhook({ url, secret, remove }: WebhookOptions): Promise<Webhook> {
  if (url !== undefined) return callInsurerApi('PUT', '/webhook', { url, secret });
  if (secret !== undefined) throw usageError('Give --url along with --secret.');
  return callInsurerApi(remove ? 'DELETE' : 'GET', '/webhook');
}

const webhookLines = ({ url, secret }: Webhook): string[] => [
  url ? `Webhooks go to ${url}` : 'No webhooks are sent.',
  ...(secret ? [`Secret  ${secret}`, 'Store the secret now. It cannot be shown again.'] : []),
];

async function savePhoto(photo: string, file: string): Promise<{ files: string[] }> {
  return { files: [await downloadPhoto(photo, file)] };
}

function list<Item>(path: string, toParts: (item: Item) => (string | null | undefined)[]) {
  const lines = pageLines('listed', (item: Item) => [toParts(item).filter(Boolean).join('  ')]);
  return (options: ListOptions) => report(options, readPage<Item>(path, options), lines);
}

export function addRecordCommands(insurer: Command): void {
  listCommand(
    insurer,
    'events',
    'list what webhooks carry, oldest first, each with its cursor',
  ).action(
    list<InsurerEvent>('/events', (event) => [
      event.cursor,
      event.timestamp,
      event.type,
      event.subjectId,
    ]),
  );

  listCommand(insurer, 'audit', 'list what keys have changed and read, newest first')
    .option('--subject-id <id>', 'of a vehicle, session, rider, case, photo or key')
    .option('--key-id <id>', 'as `keys list` shows it')
    .action(
      list<AuditEntry>('/audit', ({ at, keyId, action, subjectId, detail }) => [
        at,
        `key ${keyId}`,
        action,
        subjectId,
        factsOf(detail),
      ]),
    );

  listCommand(insurer, 'deletions', 'list deletion requests, newest first')
    .addOption(new Option('--status <status>', 'only these').choices(DELETION_STATUSES))
    .action(
      list<TrackedDeletion>('/deletion-requests', (request) => [
        request.requestedAt,
        `rider ${request.userId}`,
        request.status,
        request.recordsKept ? 'records kept' : null,
      ]),
    );

  insurer
    .command('photo')
    .description('save one photo')
    .argument('<photo>', 'its URL or id')
    .requiredOption('--out <file>', 'the JPEG file to write')
    .action((photo: string, options: { json?: boolean; out: string }) =>
      report(options, savePhoto(photo, options.out), savedLines),
    );

  insurer
    .command('webhook')
    .description('set where webhooks go, or with no options show it')
    .option('--url <url>', 'an https address')
    .option('--secret <secret>', 'a signing secret of your own (default: a new one)')
    .addOption(new Option('--remove', 'stop sending them').conflicts(['url', 'secret']))
    .action((options: WebhookOptions) => report(options, webhook(options), webhookLines));
}
