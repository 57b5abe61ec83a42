import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { problemFor } from '../src/lib/contract/problems';
import { withFaults, type Faults } from './faults';
import { LOCAL_ONLY, refuse } from './refuse';

/** The sandbox's one port. Whatever has nothing behind it yet answers 503. */
export interface Door {
  origin: string;
  faults: Faults;
  standIns?: RequestListener;
  server?: RequestListener;
  /** Takes the server away, and waits for the requests that it is still answering. */
  detachServer(): Promise<void>;
  close(): Promise<void>;
}

const STAND_IN_PATH =
  /^\/(sandbox|identitytoolkit\.googleapis\.com|securetoken\.googleapis\.com)([/?]|$)/;
/** A page that points its own host name at 127.0.0.1 still sends that name. */
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/i;
/** A stalled upload is not worth holding a restart for any longer. */
const DRAIN_TIMEOUT_MS = 5000;
/** Longer than clients keep an idle connection, so that none is closed under a new request. */
const KEEP_ALIVE_MS = 72_000;

const notReady: RequestListener = (request, response) =>
  refuse(request, response, problemFor('unavailable'));

export async function openDoor(port: number): Promise<Door> {
  const answering = new Set<ServerResponse>();
  const toServer = withFaults(
    () => door.faults,
    (request, response) => {
      const done = (): boolean => answering.delete(response);
      answering.add(response.once('finish', done).once('close', done));
      (door.server ?? notReady)(request, response);
    },
  );

  const listener = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    if (!LOOPBACK_HOST.test(request.headers.host ?? '')) refuse(request, response, LOCAL_ONLY);
    else if (STAND_IN_PATH.test(request.url ?? '')) (door.standIns ?? notReady)(request, response);
    else toServer(request, response);
  });
  await once(listener.listen(port, '127.0.0.1'), 'listening').catch(
    (cause: NodeJS.ErrnoException) => {
      if (cause.code !== 'EADDRINUSE') throw cause;
      throw new Error(`Port ${port} is in use. Stop what is on it, or set PORT.`, { cause });
    },
  );

  const door: Door = {
    origin: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    faults: {},
    async detachServer() {
      door.server = undefined;
      const deadline = Date.now() + DRAIN_TIMEOUT_MS;
      while (answering.size > 0 && Date.now() < deadline) await sleep(10);
      answering.clear();
    },
    async close() {
      const closed = once(listener.close(), 'close');
      listener.closeAllConnections();
      await closed;
    },
  };
  return door;
}
