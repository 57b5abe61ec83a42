import { constants, type Http2SecureServer, type ServerHttp2Session } from 'node:http2';
import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

/** Two 2 MiB photos arrive within this at 300 kbit/s. */
const REQUEST_TIMEOUT_MS = 120_000;
/** Longer than a load balancer's usual minute, so that it is the one to hang up. */
const KEEP_ALIVE_MS = 72_000;
/** With the drain before it and the jobs after, shutdown fits an orchestrator's usual 30 s. */
const REQUEST_GRACE_MS = 8000;
const IDLE_CHECK_MS = 100;
/** HTTP/2's own 64 kB would make a phone wait a round trip in the middle of each photo. */
const UPLOAD_WINDOW_BYTES = 512 * 1024;

/** With TLS the server speaks HTTP/2 too, which does not repeat a phone's token on every request. */
export function protocolOptions(tls: Config['tls']): object {
  const settings = { maxConcurrentStreams: 100, initialWindowSize: UPLOAD_WINDOW_BYTES };
  return tls ? { http2: true, https: { ...tls, allowHTTP1: true, settings } } : {};
}

/** Cuts off a request that never finishes arriving, and lets the others finish at shutdown. */
export function manageConnections(app: FastifyInstance, timeoutMs = REQUEST_TIMEOUT_MS): void {
  const { server } = app;
  server.requestTimeout = timeoutMs;
  server.keepAliveTimeout = KEEP_ALIVE_MS;

  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  const sessions = new Set<ServerHttp2Session>();
  (server as unknown as Http2SecureServer).on('session', (session) => {
    sessions.add(session.once('close', () => sessions.delete(session)));
    session.setLocalWindowSize(UPLOAD_WINDOW_BYTES);
    // Node applies `requestTimeout` to HTTP/1.1 alone.
    session.on('stream', (stream) => {
      const cutOff = setTimeout(() => {
        if (!stream.state.remoteClose) stream.close(constants.NGHTTP2_CANCEL);
      }, timeoutMs);
      stream.once('close', () => clearTimeout(cutOff));
    });
  });

  // Node closes only the connections that are idle to begin with, and would wait for the rest.
  app.addHook('preClose', (done) => {
    const closeIdle = setInterval(() => {
      server.closeIdleConnections();
      for (const session of sessions) session.close();
    }, IDLE_CHECK_MS).unref();
    const cutOff = setTimeout(() => {
      clearInterval(closeIdle);
      for (const socket of sockets) socket.destroy();
    }, REQUEST_GRACE_MS);
    cutOff.unref();
    done();
  });
}
