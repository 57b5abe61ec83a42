import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { photoIdIn, type PhotoStore } from '../photos/store';

/** A new name survives a power cut only once its directory has been flushed. */
async function flushDirectory(path: string): Promise<void> {
  // Windows cannot flush a directory, and journals its names anyway.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function createDiskStore(directory: string): PhotoStore {
  // Ids are random, so their first two characters spread the files over 256 folders.
  const pathOf = (id: string): string => join(directory, id.slice(0, 2), `${id}.jpg`);
  const partOf = (id: string): string => `${pathOf(id)}.part`;
  const heartbeat = join(directory, 'heartbeat');

  return {
    async put(id, jpeg) {
      const folder = dirname(pathOf(id));
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushDirectory(directory);
      await writeFile(partOf(id), jpeg, { mode: 0o600, flush: true });
      await rename(partOf(id), pathOf(id));
      await flushDirectory(folder);
    },
    get: (id) => readFile(pathOf(id)).catch(nullIfMissing),
    async remove(id) {
      await rm(partOf(id), { force: true });
      await rm(pathOf(id), { force: true });
    },
    async *list() {
      const entries = await readdir(directory, { withFileTypes: true }).catch(nullIfMissing);
      for (const folder of entries?.filter((entry) => entry.isDirectory()) ?? []) {
        const ids = (await readdir(join(directory, folder.name))).flatMap(
          (name) => photoIdIn(name) ?? [],
        );
        yield Promise.all(
          ids.map(async (id) => ({ id, storedAt: (await stat(pathOf(id))).mtime })),
        );
      }
    },
    async writeHeartbeat(text) {
      const draft = `${heartbeat}-${randomUUID()}`;
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(draft, text, { mode: 0o600 });
      await rename(draft, heartbeat);
    },
    readHeartbeat: () => readFile(heartbeat, 'utf8').catch(nullIfMissing),
  };
}
