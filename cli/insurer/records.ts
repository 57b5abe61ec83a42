import { Option, type Command } from 'commander';
import { DELETION_STATUSES } from '../../src/lib/contract/account';
import type { AuditEntry, TrackedDeletion } from '../../src/lib/contract/back-office';
import type { InsurerEvent } from '../../src/lib/contract/event';
import { callInsurerApi, usageError } from './api';
import { listCommand, printsList } from './arguments';
import { downloadPhoto } from './files';
import { cells, prints, savedLines } from './output';

interface WebhookOptions {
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

function auditLine({ at, keyId, action, subjectId, detail }: AuditEntry): string {
  const facts = Object.entries(detail).map(([name, value]) => `${name}=${value}`);
  return cells(at, keyId ? `key ${keyId}` : 'no key', action, subjectId, facts.join(' '));
}

export function addRecordCommands(insurer: Command): void {
  listCommand(insurer, 'events', 'list the events that webhooks report, oldest first').action(
    printsList('/events', ({ cursor, timestamp, type, subjectId }: InsurerEvent) =>
      cells(cursor, timestamp, type, subjectId),
    ),
  );

  listCommand(insurer, 'audit', 'list what each key has changed or read, newest first')
    .option('--subject-id <id>', 'only about this vehicle, trip, rider, case, photo or key')
    .option('--key-id <id>', 'only by this key; `keys list` shows the ids')
    .action(printsList('/audit', auditLine));

  listCommand(insurer, 'deletions', 'list riders’ requests to delete their data, newest first')
    .addOption(new Option('--status <status>', 'only with this status').choices(DELETION_STATUSES))
    .action(
      printsList('/deletion-requests', (request: TrackedDeletion) =>
        cells(
          request.requestedAt,
          `rider ${request.userId}`,
          request.status,
          request.recordsKept && 'records kept',
        ),
      ),
    );

  insurer
    .command('photo')
    .description('save one photo to a file')
    .argument('<photo>', 'the photo’s URL or id')
    .requiredOption('--out <file>', 'the JPEG file to write')
    .action(prints(downloadPhoto, savedLines));

  insurer
    .command('webhook')
    .description('show or set the address that is told of each event')
    .option('--url <url>', 'an https address')
    .option('--secret <secret>', 'a signing secret of your own (default: a new one)')
    .addOption(new Option('--remove', 'stop sending webhooks').conflicts(['url', 'secret']))
    .action(prints(webhook, webhookLines));
}
