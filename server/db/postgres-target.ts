import { Socket } from 'node:net';
import pg from 'pg';

/** A request that cannot get a connection by then is told to try again, rather than left hanging. */
const CONNECT_TIMEOUT_MS = 10_000;
/** A pool closes a connection that has no work before its silence can count against it. */
const IDLE_TIMEOUT_MS = 10_000;
/**
 * Either end gives up on the other after this long. A failover or a firewall can leave a connection
 * open and mute, which TCP takes many minutes to notice, and behind a proxy never does.
 */
export const SILENCE_TIMEOUT_MS = 15_000;

function impatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_TIMEOUT_MS, () => {
    const error = new Error('The database stopped answering');
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

/** It holds no startup parameter, since a pooler refuses those that it does not know. */
export function targetAt(url: string): pg.ClientConfig & { idleTimeoutMillis: number } {
  return {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    stream: impatientSocket,
  };
}

/** Runs `use` on a connection of its own. */
export async function withClient<Result>(
  target: pg.ClientConfig,
  use: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  // A break also fails the query under way, which reports it.
  const client = new pg.Client(target).on('error', () => undefined);
  await client.connect();
  return use(client).finally(() => client.end());
}

async function backendOf(client: pg.Client): Promise<unknown> {
  return (await client.query<{ pid: number }>('select pg_backend_pid() as pid')).rows[0]?.pid;
}

/**
 * Prepared queries and the migration lock belong to one backend. A pooler that lends backends by
 * the transaction either moves a client from one to the next, or gives two clients the same.
 */
export function keepsItsBackend(url: string): Promise<boolean> {
  return withClient(targetAt(url), (client) =>
    withClient(targetAt(url), async (other) => {
      const own = await backendOf(client);
      return own === (await backendOf(client)) && own !== (await backendOf(other));
    }),
  );
}

export const SESSION_POOLING =
  'Use session pooling (in PgBouncer, pool_mode = session), or connect to PostgreSQL directly.';
