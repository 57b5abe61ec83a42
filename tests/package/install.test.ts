import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { packagePath } from '../../server/package-root';
import { succeeded } from '../support/client';
import { runSandbox } from '../support/command';
import { connectToSandbox } from '../support/controls';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { activate, approvedVehicle, end } from '../support/trips';

async function npm(cwd: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)('npm', args, { cwd, maxBuffer: 2 ** 26 })).stdout;
}

const SOURCES: Record<string, (directory: string) => Promise<string>> = {
  async 'a tarball'(directory) {
    const printed = await npm(packagePath(), 'pack', '--json', '--pack-destination', directory);
    return join(directory, JSON.parse(printed)[0].filename);
  },
  // This installs the last commit, whatever the working tree holds.
  'a git URL': async () => `git+${pathToFileURL(packagePath())}`,
};

test.each(Object.keys(SOURCES))('installed from %s, the sandbox runs a trip', async (source) => {
  const directory = await temporaryDirectory();
  onTestFinished(() => removeDirectory(directory));
  const project = join(directory, 'project');
  await mkdir(project);
  await writeFile(join(project, 'package.json'), '{}');
  await npm(project, 'install', '--no-audit', '--no-fund', await SOURCES[source]!(directory));

  const run = await runSandbox(
    {},
    [join(project, 'node_modules/.bin/pay-per-use-vehicle')],
    project,
  );
  onTestFinished(async () => void (await run.stop()));

  const page = await (await fetch(run.url)).text();
  const files = [/\/assets\/[^"]+\.js/.exec(page)![0], '/sandbox/modules/card-form.js'];
  for (const path of files) expect((await fetch(run.url + path)).status, path).toBe(200);

  const sandbox = await connectToSandbox(run.url);
  const rider = await sandbox.rider();
  const { id } = await succeeded(activate(rider, await approvedVehicle(sandbox, rider)));
  await sandbox.advance(20 * 60);
  await succeeded(end(rider, id));
  await sandbox.advance(0);
  expect(await sandbox.payments()).toEqual([
    { kind: 'charge', sessionId: id, amount: '5.00', currency: 'USD' },
  ]);
});
