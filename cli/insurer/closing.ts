import type { Command } from 'commander';
import type { TrackedDeletion } from '../../src/lib/contract/back-office';
import { RIDER_HELP } from './arguments';
import { prints } from './output';
import { callRider } from './riders';

/** `email` is left out when neither flag is given, so that repeating the command changes nothing. */
const close = (rider: string, { email }: { email?: boolean }): Promise<TrackedDeletion> =>
  callRider('POST', rider, '/deletion', { notify: email });

const closedLines = ({ processAfter, notify }: TrackedDeletion): string[] => [
  'The account is closed: it has no cover, and is signed out everywhere.',
  `Erasure begins at ${processAfter}. Until then, \`reopen\` withdraws it.`,
  notify ? 'The rider is told by e-mail.' : 'No e-mail is sent, not even a receipt.',
];

const reopenedLines = (): string[] => [
  'The account is open, and nothing will be erased. Cover that was ended stays ended.',
];

export function addClosingCommands(insurer: Command): void {
  insurer
    .command('close')
    .description('close an account, after a death or on request: end its cover and delete its data')
    .argument('<rider>', RIDER_HELP)
    .option(
      '--email',
      'tell the rider by e-mail (the default, unless the account is already closed with --no-email)',
    )
    .option('--no-email', 'send the rider no e-mail at all from now on, as after a death')
    .action(prints(close, closedLines));

  insurer
    .command('reopen')
    .description('undo `close`, or withdraw the rider’s own request for deletion')
    .argument('<rider>', RIDER_HELP)
    .action(prints((rider: string) => callRider('DELETE', rider, '/deletion'), reopenedLines));
}
