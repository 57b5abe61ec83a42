import type { Command } from 'commander';
import { EXIT } from './insurer-api';
import { addCaseCommands } from './insurer-cases';
import { addConfigureCommand } from './insurer-configure';
import { addMoneyCommands } from './insurer-money';
import { addRecordCommands } from './insurer-records';
import { addRiderCommands } from './insurer-riders';
import { addTripCommands } from './insurer-trips';
import { addVehicleCommands } from './insurer-vehicles';

const HELP = `
Environment:
  SERVER_URL   the server's address (default: the sandbox on this computer)
  INSURER_KEY  one of the insurer's keys

Exit codes: 0 done, ${EXIT.refused} refused, ${EXIT.usage} wrong usage, ${EXIT.unreachable} server unreachable or failing`;

/** These speak HTTP alone, so they start without loading the server. */
export function addInsurerCommands(program: Command): void {
  const insurer = program
    .command('insurer')
    .description('do the back office’s work, through a running server')
    .addHelpText('afterAll', HELP)
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT.usage));

  addVehicleCommands(insurer);
  addTripCommands(insurer);
  addRiderCommands(insurer);
  addCaseCommands(insurer);
  addMoneyCommands(insurer);
  addRecordCommands(insurer);
  addConfigureCommand(insurer);

  for (const command of insurer.commands) command.option('--json', 'print the reply as JSON');
}
