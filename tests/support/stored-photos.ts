import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { photos } from '../../server/db/schema/photos';
import type { World } from './world';

/** Every photo's row and every file in the store, so that a test can show that none was added. */
export async function storedPhotos(world: World): Promise<{ rows: string[]; files: string[] }> {
  const rows = await world.ctx.db.select().from(photos);
  const paths = await readdir(join(world.dataDir, 'photos'), { recursive: true }).catch(() => []);
  const files = paths.filter((path) => path.includes('.')).map((path) => basename(path, '.jpg'));
  return { rows: rows.map(({ id }) => id).sort(), files: files.sort() };
}
