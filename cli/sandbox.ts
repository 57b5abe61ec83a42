import { join } from 'node:path';
import type { Logger } from 'pino';
import { createSandboxClock } from '../sandbox/clock';
import { consolePage, serveModules } from '../sandbox/console-page';
import { addControls } from '../sandbox/control-scope';
import { openDoor } from '../sandbox/door';
import { openMemo } from '../sandbox/memo';
import type { Services } from '../sandbox/riders';
import { seedInsurer, type StoredKey } from '../sandbox/sample-insurer';
import { serverControls, type RunningServer } from '../sandbox/server-controls';
import { standInControls } from '../sandbox/stand-in-controls';
import { startStandIns, type StandIns } from '../sandbox/stand-ins';
import type { Config } from '../server/config';
import { lockDirectory } from '../server/db/directory-lock';
import { Refusal } from '../server/refusal';
import { assemble, type Server } from './assemble';
import { startInParts } from './teardown';

export interface SandboxOptions {
  port: number;
  dataDir: string;
  /** Without it, the database is embedded in `dataDir`. */
  databaseUrl?: string;
  minAppVersion?: string;
  log: Logger;
}

export interface Sandbox {
  url: string;
  standIns: StandIns;
  services: Services;
  server(): RunningServer;
  /** Stops the server and starts a new one. The port and the stand-ins stay up. */
  restartServer(): Promise<void>;
  stop(): Promise<void>;
}

/** The production server, with stand-ins for its outside services, behind one loopback port. */
export function startSandbox({
  port,
  dataDir,
  databaseUrl,
  minAppVersion,
  log,
}: SandboxOptions): Promise<Sandbox> {
  return startInParts(async (teardown) => {
    const door = await openDoor(port);
    teardown.add(() => door.close());
    const directory = join(dataDir, 'sandbox');
    teardown.add(await lockDirectory(directory));
    const clock = createSandboxClock(openMemo(join(directory, 'clock-offset-ms.json'), () => 0));
    const standIns = await startStandIns(directory, door.origin, log, () => clock.now());
    teardown.add(() => standIns.close());

    const storedKey = openMemo<StoredKey>(join(directory, 'insurer-key.json'), () => null);
    const config: Config = {
      ...standIns.config,
      minAppVersion,
      database: databaseUrl ? { url: databaseUrl } : { directory: join(dataDir, 'database') },
      photos: { directory: join(dataDir, 'photos') },
    };
    const services: Services = {
      origin: door.origin,
      inbox: (to) => Promise.resolve(standIns.mail.list(to)),
      confirmCardSetup: (intentId, secret) => standIns.airwallex.confirmCardSetup(intentId, secret),
    };

    let assembled: Server | undefined;
    let running: RunningServer | undefined;
    function server(): RunningServer {
      if (!running) throw new Refusal('unavailable');
      return running;
    }
    async function startServer(): Promise<void> {
      const { ctx, app } = (assembled = await assemble(config, clock, log));
      running = { ctx, insurerKey: await seedInsurer(ctx, storedKey) };
      door.server = (request, response) => app.routing(request, response);
    }
    async function stopServer(): Promise<void> {
      running = undefined;
      await door.detachServer();
      await assembled?.stop();
    }

    addControls(standIns.app, (controls) => {
      standInControls(controls, standIns, door);
      serverControls(controls, server, clock, services);
      consolePage(controls);
    });
    serveModules(standIns.app);
    await standIns.app.ready();
    door.standIns = (request, response) => standIns.app.routing(request, response);
    teardown.add(stopServer);
    await startServer();

    return {
      url: door.origin,
      standIns,
      services,
      server,
      restartServer: () => stopServer().then(startServer),
      stop: () => teardown.run(),
    };
  });
}
