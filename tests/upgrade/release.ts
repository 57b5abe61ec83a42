import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startSandbox } from '../../cli/sandbox';
import { startInParts } from '../../cli/teardown';
import { createLog } from '../../server/log';
import { connectToSandbox } from '../support/controls';
import { createPostgresDatabase, emptyEmbedded, query } from '../support/database';
import { removeDirectory, temporaryDirectory } from '../support/temporary';

/** Starts today's sandbox on what a release's own sandbox stored, a minute after it was dumped. */
export function openRelease(folder: 'first-release' | 'second-release', moreSql = '') {
  const path = (name: string) => join(import.meta.dirname, folder, name);
  return startInParts(async (teardown) => {
    const dataDir = await temporaryDirectory();
    teardown.add(() => removeDirectory(dataDir));

    const { secrets, dumpedAt } = JSON.parse(await readFile(path('sandbox.json'), 'utf8'));
    const directory = join(dataDir, 'sandbox');
    await mkdir(directory);
    await cp(path('airwallex.jsonl'), join(directory, 'airwallex/books.jsonl'));
    await cp(path('firebase.jsonl'), join(directory, 'firebase/accounts.jsonl'));
    await writeFile(join(directory, 'secrets.json'), JSON.stringify(secrets));

    const dump = (await readFile(path('database.sql'), 'utf8')) + moreSql;
    const database = process.env.TEST_DATABASE_URL ? await createPostgresDatabase() : undefined;
    if (database) {
      teardown.add(() => database.drop());
      await query(database.url, dump);
    } else {
      const embedded = await emptyEmbedded(join(dataDir, 'database'));
      await embedded.exec(dump);
      await embedded.close();
    }

    const offsetMs = Date.parse(dumpedAt) + 60_000 - Date.now();
    await writeFile(join(directory, 'clock-offset-ms.json'), String(offsetMs));
    const log = createLog('silent');
    const sandbox = await startSandbox({ port: 0, dataDir, databaseUrl: database?.url, log });
    teardown.add(() => sandbox.stop());

    const world = await connectToSandbox(sandbox.url);
    await world.advance(0);
    return { ...world, ctx: sandbox.server().ctx, close: () => teardown.run() };
  });
}
