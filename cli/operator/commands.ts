import { Option, type Command } from 'commander';
import { SCOPES } from '../../src/lib/contract/back-office';

export interface Outcome {
  data: object;
  lines: string[];
  /** Makes the command exit with 1. */
  failed?: boolean;
}

// The actions load when one runs, so that --help does not load the server.
const keyActions = () => import('./keys');
const actions = () => import('./actions');
const reviewCodeActions = () => import('./review-code');

function runs(command: Command, run: (command: Command) => Promise<Outcome>): void {
  command.option('--json', 'print JSON').action(async () => {
    const { data, lines, failed } = await run(command);
    if (failed) process.exitCode = 1;
    console.log(command.opts().json ? JSON.stringify(data, null, 2) : lines.join('\n'));
  });
}

function addKeyCommands(program: Command): void {
  const keys = program
    .command('keys')
    .description(
      'manage the keys to the insurer’s API, in the production database at DATABASE_URL',
    );
  const scope = new Option(
    '--scope <scope...>',
    'what the key may do: finance reads only about money; read reads about riders too; underwrite also decides on vehicles; support also ends cover, refunds, decides cases and manages riders’ accounts; administer also changes settings (default: underwrite and administer)',
  ).choices(SCOPES);
  runs(
    keys
      .command('create <name>')
      .description('make a key for the person or system of this name, and show it once')
      .addOption(scope),
    async (command) => (await keyActions()).createKey(command.args[0] ?? '', command.opts()),
  );
  runs(keys.command('list').description('list keys, without their secrets'), async () =>
    (await keyActions()).listKeys(),
  );
  runs(
    keys
      .command('revoke <id>')
      .description('stop a key from working, at once; `keys list` shows the ids'),
    async ({ args }) => (await keyActions()).revokeKey(args[0] ?? ''),
  );

  runs(
    program
      .command('data-keys')
      .description('replace the key that encrypts personal data; docs/operating.md has the steps')
      .command('reseal')
      .description(
        'encrypt the stored data again, with the first key in DATA_KEYS (also needs APP_SECRET and DATABASE_URL)',
      ),
    async () => (await keyActions()).reseal(),
  );
}

function addReviewCodeCommands(program: Command): void {
  const reviewCode = program
    .command('review-code')
    .description('manage the reusable sign-in code that app store reviewers use');
  runs(
    reviewCode
      .command('create <email>')
      .description(
        'make a code for the account with this address, and show it once; any earlier code stops working',
      ),
    async ({ args }) => (await reviewCodeActions()).create(args[0] ?? ''),
  );
  runs(reviewCode.command('status').description('show which account has the code'), async () =>
    (await reviewCodeActions()).status(),
  );
  runs(
    reviewCode.command('revoke').description('stop the code working, and sign its account out'),
    async () => (await reviewCodeActions()).revoke(),
  );
}

/** The commands that look after a deployment. They read the settings that `serve` does. */
export function addOperatorCommands(program: Command): void {
  addKeyCommands(program);
  addReviewCodeCommands(program);

  runs(
    program
      .command('check')
      .description('try the database, bucket, mail, Firebase and Airwallex, and move no money')
      .option('--mail-to <address>', 'who gets the test message (default: MAIL_FROM)'),
    async (command) => (await actions()).check(command.opts()),
  );

  runs(
    program
      .command('restore')
      .description('after a restore: mend what can be mended, and report what a person must redo')
      .option(
        '--lost-since <time>',
        'the time of the backup, such as 2027-01-31T02:00Z. If you restored the bucket too, give it before any server starts',
      )
      .option(
        '--remove-photos <count>',
        'remove the photos that the database has no record of; give the count that the report showed',
      ),
    async (command) => (await import('./restore')).restore(command.opts()),
  );

  const jobs = program.command('jobs').description('see and retry background work, such as e-mail');
  runs(
    jobs
      .command('list')
      .description('show the work that is waiting or has given up, with its last error'),
    async () => (await actions()).listJobs(),
  );
  runs(
    jobs.command('retry [queue]').description('try failed jobs again now, in one queue or in all'),
    async ({ args }) => (await actions()).retryJobs(args[0]),
  );

  runs(
    program
      .command('app-secret')
      .description('replace APP_SECRET; docs/operating.md has the steps')
      .command('retire')
      .description(
        'update the stored data that still depends on OTHER_APP_SECRET, so that you can unset it',
      ),
    async () => (await actions()).retireSecret(),
  );
}
