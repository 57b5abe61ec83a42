import { startSandbox } from '../../cli/sandbox';
import { startInParts } from '../../cli/teardown';
import { signInByCode } from '../../sandbox/riders';
import type { StandIns } from '../../sandbox/stand-ins';
import type { Context } from '../../server/context';
import { createLog } from '../../server/log';
import { asRider, connectToSandbox, freshEmail, type Controls, type Rider } from './controls';
import { createTestDatabase } from './database';
import { removeDirectory, temporaryDirectory } from './temporary';

export interface World extends Controls {
  /** The running server's. A restart replaces it. */
  readonly ctx: Context;
  dataDir: string;
  /** Every line that the server has logged. */
  logs: string[];
  airwallex: StandIns['airwallex'];
  /** Signs in with an e-mailed code. A new address gets no profile and no card. */
  signIn(email?: string): Promise<Rider>;
  restartServer(): Promise<void>;
  close(): Promise<void>;
}

/** The real sandbox, in this process. With TEST_LOG=1 it prints its warnings and errors. */
export function startWorld(): Promise<World> {
  return startInParts(async (teardown) => {
    const dataDir = await temporaryDirectory();
    teardown.add(() => removeDirectory(dataDir));
    const database = await createTestDatabase(dataDir);
    teardown.add(() => database.drop());

    const logs: string[] = [];
    const log = createLog('info', {
      write(line) {
        logs.push(line);
        if (process.env.TEST_LOG && JSON.parse(line).level >= 40) process.stderr.write(line);
      },
    });
    const sandbox = await startSandbox({ port: 0, dataDir, databaseUrl: database.url, log });
    teardown.add(() => sandbox.stop());

    return {
      ...(await connectToSandbox(sandbox.url)),
      get ctx() {
        return sandbox.server().ctx;
      },
      dataDir,
      logs,
      airwallex: sandbox.standIns.airwallex,
      signIn: async (email = freshEmail()) =>
        asRider(sandbox.url, email, await signInByCode(sandbox.services, email)),
      restartServer: () => sandbox.restartServer(),
      close: () => teardown.run(),
    };
  });
}
