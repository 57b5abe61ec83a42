import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once, type EventEmitter } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Room for a cold start on a busy machine. */
const START_TIMEOUT_MS = 90_000;

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

const isListening = (listener: EventEmitter): Promise<boolean> =>
  once(listener, 'listening').then(
    () => true,
    () => false,
  );

/**
 * A program can take seconds to listen on its port, which meanwhile looks free to other test files.
 * So this process holds the UDP port of the same number until it ends, and they pass that one over.
 */
async function claim(port: number): Promise<boolean> {
  const mark = createSocket('udp4').bind(port, '127.0.0.1').unref();
  if (await isListening(mark)) return true;
  mark.close();
  return false;
}

/** Below the range that outgoing connections are given, one of which could take a port meanwhile. */
export async function freePorts(count: number): Promise<number[]> {
  const ports: number[] = [];
  while (ports.length < count) {
    const port = randomInt(11_000, 32_000);
    if (!(await claim(port))) continue;
    const server = createServer().listen(port, '127.0.0.1');
    if (!(await isListening(server))) continue;
    await once(server.close(), 'close');
    ports.push(port);
  }
  return ports;
}

/** Starts the program that an environment variable names. Resolves to a function that ends it. */
export async function startProgram(options: {
  variable: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  isReady(): Promise<boolean>;
}): Promise<() => Promise<void>> {
  const { variable, args, cwd, env } = options;
  const path = process.env[variable];
  if (!path) throw new Error(`Set ${variable} to the program's path.`);
  const child = spawn(path, args, { cwd, env: { PATH: process.env.PATH, HOME: cwd, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await options.isReady().catch(() => false))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`${variable} did not start:\n${output.slice(-2000)}`);
    }
    await sleep(200);
  }
  return stop;
}
