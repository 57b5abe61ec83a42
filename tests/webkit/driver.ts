import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { vi } from 'vitest';
import { freePorts } from '../contract/program';
import { send } from '../support/client';

const START_TIMEOUT_MS = 60_000;

export interface WebKit {
  /** One command of the W3C WebDriver protocol, under this browser's session. */
  command(method: string, path: string, body?: object): Promise<unknown>;
  /** Runs a function in the page. It sees nothing of this process but its arguments. */
  evaluate<Args extends unknown[], Result>(
    run: (...args: Args) => Result,
    ...args: Args
  ): Promise<Awaited<Result>>;
  close(): Promise<void>;
}

/**
 * Debian's WebKitGTK on a display of its own, with `home` for whatever it stores. Without
 * GStreamer's GL plugin, or with compositing off, it freezes every canvas stream on its first frame.
 */
export async function startWebKit(home: string): Promise<WebKit> {
  const [port] = await freePorts(1);
  const driver = spawn(
    'xvfb-run',
    ['-a', 'dbus-run-session', 'WebKitWebDriver', `--port=${port}`],
    {
      // A group of its own, so that the display and the browser end with it.
      detached: true,
      stdio: 'ignore',
      env: { PATH: process.env.PATH, HOME: home, LANG: 'en_US.UTF-8', TZ: 'UTC' },
    },
  );
  await once(driver, 'spawn');
  const exited = once(driver, 'exit');
  async function stop() {
    process.kill(-driver.pid!, 'SIGTERM');
    await exited;
  }

  async function call(method: string, path: string, body?: object) {
    const reply = await send(method, `http://127.0.0.1:${port}${path}`, body);
    if (reply.status !== 200) throw new Error(`${path}: ${JSON.stringify(reply.body.value)}`);
    return reply.body.value;
  }

  const { sessionId } = await vi
    .waitFor(() => call('GET', '/status'), START_TIMEOUT_MS)
    .then(() => call('POST', '/session', { capabilities: {} }))
    .catch(async (error) => {
      await stop();
      throw error;
    });
  const command: WebKit['command'] = (method, path, body) =>
    call(method, `/session/${sessionId}${path}`, body);
  return {
    command,
    evaluate: (run, ...args) =>
      command('POST', '/execute/sync', { script: `return (${run})(...arguments)`, args }) as never,
    close: () => command('DELETE', '').then(stop, stop),
  };
}
