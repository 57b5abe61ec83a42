import type { Command } from 'commander';
import { EXIT } from './api';
import { addCaseCommands } from './cases';
import { addClosingCommands } from './closing';
import { addConfigureCommand } from './configure';
import { addCoverageCommand } from './coverage';
import { addMoneyCommands } from './money';
import { addRecordCommands } from './records';
import { addRiderCommands } from './riders';
import { addTripCommands } from './trips';
import { addVehicleCommands } from './vehicles';

const HELP = `
Times are typed and printed in the insurer's time zone, as in "2027-06-08 23:30".
With --json, a command prints the API's reply, whose times are in UTC.

Environment:
  SERVER_URL   the server's address (default: the sandbox on this computer)
  INSURER_KEY  your key to the insurer's API

Exit codes: 0 done, ${EXIT.refused} refused, ${EXIT.usage} typed wrongly, ${EXIT.unreachable} the server is unreachable or failing`;

/** These speak HTTP alone, so they start without loading the server. */
export function addInsurerCommands(program: Command): void {
  const insurer = program
    .command('insurer')
    .description('for the insurer’s staff: review vehicles, help riders and check the money')
    .addHelpText('afterAll', HELP)
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT.usage));

  addVehicleCommands(insurer.commandsGroup('Vehicles:'));
  addTripCommands(insurer.commandsGroup('Trips:'));
  addCoverageCommand(insurer);
  addRiderCommands(insurer.commandsGroup('Riders:'));
  addClosingCommands(insurer);
  addCaseCommands(insurer.commandsGroup('Cases:'));
  addMoneyCommands(insurer.commandsGroup('Money:'));
  addRecordCommands(insurer.commandsGroup('Records and settings:'));
  addConfigureCommand(insurer);

  for (const command of insurer.commands) {
    command.option('--json', 'print the reply as JSON');
    for (const option of command.options) if (option.mandatory) option.description += ' (required)';
  }
}
