import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { startInParts, type Teardown } from '../../cli/teardown';
import { onboardRider, type Services } from '../../sandbox/riders';
import type { StandIns } from '../../sandbox/stand-ins';
import type { Config } from '../../server/config';
import { asRider, controlsAt, freshEmail, type Controls } from './controls';
import { createPostgresDatabase } from './database';
import { callerOf } from './entries/channel';
import { removeDirectory, temporaryDirectory } from './temporary';

type Airwallex = StandIns['airwallex'];

export interface ServerProcess {
  /** Its own address, past the load balancer. */
  url: string;
  /** SIGKILL. Resolves once the load balancer has dropped it, which waits for `untilNoticed`. */
  kill(untilNoticed?: () => Promise<void>): Promise<void>;
}

/** `url` is the stand-ins' process, which also shares requests and webhooks among the servers. */
export interface Cluster extends Controls {
  databaseUrl: string;
  /** The servers that are running. There is one to begin with. */
  servers: ServerProcess[];
  /** Warnings and errors from every process. */
  logs: string[];
  startServer(): Promise<ServerProcess>;
  /** Calls one of the payment stand-in's controls. */
  airwallex<Name extends keyof Airwallex>(
    control: Name,
    ...args: Parameters<Airwallex[Name]>
  ): Promise<Awaited<ReturnType<Airwallex[Name]>>>;
  close(): Promise<void>;
}

export interface ClusterOptions {
  /** The PostgreSQL server to make a database on. TEST_DATABASE_URL, unless given. */
  postgresUrl?: string;
  /** Changes every server's configuration, say to put a proxy in front of a stand-in. */
  configure?(config: Config): Config | Promise<Config>;
}

interface Child {
  call: ReturnType<typeof callerOf>;
  kill(): Promise<void>;
}

function forkEntry(name: string, logs: string[], teardown: Teardown): Child {
  const child = fork(join(import.meta.dirname, 'entries', name), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  createInterface(child.stdout!).on('line', (line) => {
    logs.push(line);
    if (process.env.TEST_LOG) console.error(line);
  });
  const exited = once(child, 'exit');
  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
  }
  teardown.add(kill);
  return { call: callerOf(child), kill };
}

/** The stand-ins in one process, and servers that can be killed in others, on PostgreSQL. */
export function startCluster(options: ClusterOptions = {}): Promise<Cluster> {
  return startInParts(async (teardown) => {
    const directory = await temporaryDirectory();
    teardown.add(() => removeDirectory(directory));
    const database = await createPostgresDatabase(options.postgresUrl);
    teardown.add(() => database.drop());

    const logs: string[] = [];
    const standIns = forkEntry('stand-ins.ts', logs, teardown);
    const standard: Config = {
      ...(await standIns.call<StandIns['config']>('start', directory)),
      database: { url: database.url },
      photos: { directory: join(directory, 'photos') },
    };
    const config = (await options.configure?.(standard)) ?? standard;
    const url = standard.publicUrl;

    const live = new Map<ServerProcess, Child>();
    const route = (): Promise<void> =>
      standIns.call(
        'route',
        Array.from(live.keys(), (server) => server.url),
      );
    const callLive = <T>(method: string, ...args: unknown[]): Promise<T[]> =>
      Promise.all([...live.values()].map(({ call }) => call<T>(method, ...args)));
    let offsetMs = 0;

    async function startServer(): Promise<ServerProcess> {
      const child = forkEntry('server.ts', logs, teardown);
      const server = {
        url: await child.call<string>('start', config, offsetMs),
        async kill(untilNoticed?: () => Promise<void>) {
          live.delete(server);
          await child.kill();
          await untilNoticed?.();
          await route();
        },
      };
      live.set(server, child);
      await route();
      return server;
    }
    await startServer();

    const controls = controlsAt(url, (await callLive<string>('seed'))[0]!);
    const services: Services = {
      origin: url,
      inbox: (to) => controls.mail(to),
      confirmCardSetup: (...args) => standIns.call('airwallex', 'confirmCardSetup', ...args),
    };
    return {
      ...controls,
      databaseUrl: database.url,
      logs,
      get servers() {
        return [...live.keys()];
      },
      startServer,
      rider: async (email = freshEmail()) =>
        asRider(url, email, await onboardRider(services, email)),
      async advance(seconds) {
        offsetMs += seconds * 1000;
        await callLive('advance', seconds * 1000);
        await callLive('runDue');
        return new Date(Date.now() + offsetMs).toISOString();
      },
      airwallex: (control, ...args) => standIns.call('airwallex', control, ...args),
      close: () => teardown.run(),
    };
  });
}
