import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '../contract/program';

/** A TCP relay to a test's database. A connection that it mutes stays open at both ends. */
export async function startRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const muted = new Set<Socket>();
  let trigger: { text: string; onMuted(): void } | undefined;

  function forward(from: Socket, to: Socket): void {
    sockets.add(from.setNoDelay());
    from.on('error', () => undefined);
    from.on('close', () => muted.has(from) || to.destroy());
    from.on('data', (chunk) => {
      if (trigger && chunk.includes(trigger.text)) {
        trigger.onMuted();
        trigger = undefined;
        for (const socket of sockets) muted.add(socket);
      }
      if (!muted.has(from)) to.write(chunk);
    });
  }
  const server = createServer((client) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forward(client, upstream);
    forward(upstream, client);
  });
  const url = new URL(target);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;

  return {
    url: url.href,
    /** Mutes every connection that is open when `text` next passes, and resolves. Later ones work. */
    muteAt: (text: string) => new Promise<void>((onMuted) => (trigger = { text, onMuted })),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
