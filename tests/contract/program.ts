import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Room for a cold start on a busy machine. */
const START_TIMEOUT_MS = 90_000;

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer());
  const ports = await Promise.all(servers.map(listenOnLoopback));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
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
