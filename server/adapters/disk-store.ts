import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from '../photos/store';

/** A new name survives a power cut only once its directory has been flushed. */
async function flushDirectory(path: string): Promise<void> {
  // Windows cannot flush a directory, and journals its names anyway.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createDiskStore(directory: string): PhotoStore {
  // Ids are random, so their first two characters spread the files over 256 folders.
  const pathOf = (id: string): string => join(directory, id.slice(0, 2), `${id}.jpg`);
  const partOf = (id: string): string => `${pathOf(id)}.part`;

  return {
    async put(id, jpeg) {
      const folder = dirname(pathOf(id));
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushDirectory(directory);
      await writeFile(partOf(id), jpeg, { mode: 0o600, flush: true });
      await rename(partOf(id), pathOf(id));
      await flushDirectory(folder);
    },
    get: (id) =>
      readFile(pathOf(id)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async remove(id) {
      await rm(partOf(id), { force: true });
      await rm(pathOf(id), { force: true });
    },
  };
}
