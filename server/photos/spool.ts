import { createHash, randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import { PHOTO_MAX_BYTES } from '../../src/lib/domain/photo';
import { Refusal } from '../refusal';

export interface UploadedPhoto {
  field: string;
  /** Of the bytes as they were sent, in hex. */
  sha256: string;
  sizeBytes: number;
  /** Works until the route's handler has finished. */
  read(): Promise<Buffer>;
}

const openFiles = new WeakMap<FastifyRequest, FileHandle[]>();

/** Holds a part on disk rather than in memory, since slow phones keep many uploads open at once. */
export async function spool(
  request: FastifyRequest,
  field: string,
  chunks: AsyncIterable<Buffer>,
): Promise<UploadedPhoto> {
  const path = join(tmpdir(), `upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  openFiles.set(request, [...(openFiles.get(request) ?? []), file]);
  // A file without a name goes when it is closed, or with the process if that is killed.
  await unlink(path);

  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > PHOTO_MAX_BYTES) {
      const message = `A photo can be at most ${PHOTO_MAX_BYTES / 2 ** 20} MiB.`;
      throw new Refusal('too_large', [{ field, message }]);
    }
    hash.update(chunk);
    await file.appendFile(chunk);
  }
  return {
    field,
    sha256: hash.digest('hex'),
    sizeBytes,
    async read() {
      const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(sizeBytes), 0, sizeBytes, 0);
      return buffer.subarray(0, bytesRead);
    },
  };
}

export async function releaseSpooled(request: FastifyRequest): Promise<void> {
  await Promise.all((openFiles.get(request) ?? []).map((file) => file.close()));
}
