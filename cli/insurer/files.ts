import { mkdir, open, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { API_PREFIX } from '../../src/lib/contract/common';
import { EXIT, INSURER_API, InsurerCommandError, requestApi, usageError } from './api';
import { withFilters, type Filters } from './arguments';

export interface Saved {
  files: string[];
}

/** For its owner's eyes alone, since it is personal data. The file appears only once it is whole. */
async function download(path: string, file: string, accept?: string): Promise<Saved> {
  const unwritable = (): never => {
    throw usageError(`Could not write ${file}.`);
  };
  const partial = `${file}.${process.pid}.partial`;
  await mkdir(dirname(file), { recursive: true }).catch(unwritable);
  const handle = await open(partial, 'wx', 0o600).catch(unwritable);
  try {
    const { body } = await requestApi('GET', path, { accept });
    await pipeline(body ?? [], handle.createWriteStream()).catch(() => {
      throw new InsurerCommandError(`The download of ${file} broke off.`, EXIT.unreachable);
    });
    await rename(partial, file).catch(unwritable);
    return { files: [file] };
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
}

/** Saves the reply of a call under `INSURER_API`. `savedLines` prints the result. */
export async function saveReply(
  path: string,
  file: string,
  { filters = {}, accept }: { filters?: Filters; accept?: string } = {},
): Promise<Saved> {
  return download(await withFilters(INSURER_API + path, filters), file, accept);
}

/** `photo` is its URL or its id. */
export function downloadPhoto(photo: string, { out }: { out: string }): Promise<Saved> {
  const photoId = encodeURIComponent(photo.trim().replace(/^.*\//, ''));
  return download(`${API_PREFIX}/photos/${photoId}`, out);
}

/** Adds to `record` the files that its photos were saved to, if a directory was given. */
export async function withPhotosSaved<Subject extends { id: string }>(
  record: Subject,
  directory: string | undefined,
  urlsByView: Record<string, string | null>,
): Promise<Subject & { files?: string[] }> {
  if (directory === undefined) return record;
  const files: string[] = [];
  for (const [view, url] of Object.entries(urlsByView)) {
    const out = join(directory, basename(`${record.id}-${view}.jpg`));
    if (url) files.push(...(await downloadPhoto(url, { out })).files);
  }
  return { ...record, files };
}
