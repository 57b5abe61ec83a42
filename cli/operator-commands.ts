import type { Command } from 'commander';
import type { Outcome } from './key-actions';
import type * as Actions from './operator-actions';

/** The actions load when one runs, so that --help does not load the server. */
function runs(
  command: Command,
  run: (actions: typeof Actions, command: Command) => Promise<Outcome>,
): void {
  command.option('--json', 'print JSON').action(async () => {
    const { data, lines } = await run(await import('./operator-actions'), command);
    console.log(command.opts().json ? JSON.stringify(data, null, 2) : lines.join('\n'));
  });
}

/** The commands that look after a deployment. They read the settings that `serve` does. */
export function addOperatorCommands(program: Command): void {
  runs(
    program
      .command('check')
      .description('try the database, bucket, mail, Firebase and Airwallex, and move no money')
      .option('--mail-to <address>', 'who gets the test message (default: MAIL_FROM)'),
    async (actions, command) => {
      const outcome = await actions.check(command.opts<{ mailTo?: string }>().mailTo);
      if (outcome.failed) process.exitCode = 1;
      return outcome;
    },
  );

  const jobs = program.command('jobs').description('see and retry background work, such as e-mail');
  runs(jobs.command('list').description('show what waits or has given up, and why'), (actions) =>
    actions.listJobs(),
  );
  runs(
    jobs.command('retry [queue]').description('try failed jobs again now, in one queue or in all'),
    (actions, { args }) => actions.retryJobs(args[0]),
  );

  runs(
    program
      .command('app-secret')
      .description('rotate APP_SECRET')
      .command('retire')
      .description('carry over all that still needs OTHER_APP_SECRET, so that it can be unset'),
    (actions) => actions.retireSecret(),
  );
}
