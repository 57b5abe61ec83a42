#!/usr/bin/env node
import { Command } from 'commander';
import { packagePath, packageVersion } from '../server/package-root';
import { describeError } from './describe-error';
import { addInsurerCommands } from './insurer/commands';
import { addOperatorCommands } from './operator/commands';

// Each action imports what it needs when it runs, so that --help does not load the server.
const program = new Command('pay-per-use-vehicle')
  .description('Switchable vehicle insurance: the rider’s app and its server.')
  .version(packageVersion)
  .showHelpAfterError('Add --help for usage.');

program
  .command('sandbox')
  .description(
    'run the app and the API on this computer, with imitations of Firebase, Airwallex and e-mail',
  )
  .addHelpText(
    'after',
    `
Environment:
  PORT             the port on 127.0.0.1 (default: 8100)
  DATA_DIR         where everything is kept (default: ./.data)
  DATABASE_URL     a PostgreSQL database to use in place of the embedded one
  LOG_LEVEL        debug, info, warn, error or silent (default: warn)
  MIN_APP_VERSION  the oldest app that may switch cover on`,
  )
  .action(async () => (await import('./run-sandbox')).runSandbox());

program
  .command('serve')
  .description('run the production server: the API, the web app and the background work')
  .addHelpText(
    'after',
    `\nIt is configured by environment variables, and names any that are missing.\nThey are listed in ${packagePath('docs/deploying.md')}`,
  )
  .action(async () => {
    const settings = (await import('./production-settings')).readProductionSettings(process.env);
    await (await import('./serve')).serve(settings);
  });

addOperatorCommands(program);
addInsurerCommands(program);

await program.parseAsync().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
