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

interface Holder {
  append(chunk: Buffer): unknown;
  read(sizeBytes: number): Promise<Buffer>;
}

/** What one request holds: its share of the memory, or else a file for each photo. */
interface Holdings {
  memory: Buffer;
  filled: number;
  files: FileHandle[];
}

/** Room for hundreds of the app's uploads. Slow phones can keep more open, and those go to disk. */
const MEMORY_BYTES = 48 * 2 ** 20;
/** Two photos and their fields fit. */
const SHARE_BYTES = 2.5 * PHOTO_MAX_BYTES;
let freeBytes = MEMORY_BYTES;
const holdings = new WeakMap<FastifyRequest, Holdings>();

function holdingsOf(request: FastifyRequest): Holdings {
  const existing = holdings.get(request);
  if (existing) return existing;
  // Node delivers no more of a body than its stated length.
  const length = Number(request.headers['content-length']);
  const memory = Buffer.allocUnsafeSlow(length <= Math.min(freeBytes, SHARE_BYTES) ? length : 0);
  freeBytes -= memory.length;
  const fresh = { memory, filled: 0, files: [] };
  holdings.set(request, fresh);
  return fresh;
}

function inMemory(held: Holdings): Holder {
  const start = held.filled;
  return {
    append: (chunk) => (held.filled += chunk.copy(held.memory, held.filled)),
    read: (sizeBytes) => Promise.resolve(held.memory.subarray(start, start + sizeBytes)),
  };
}

async function onDisk(files: FileHandle[]): Promise<Holder> {
  const path = join(tmpdir(), `upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  files.push(file);
  // A file without a name goes when it is closed, or with the process if that is killed.
  await unlink(path);
  return {
    append: (chunk) => file.appendFile(chunk),
    async read(sizeBytes) {
      const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(sizeBytes), 0, sizeBytes, 0);
      return buffer.subarray(0, bytesRead);
    },
  };
}

/** Takes in one part of an upload, and holds it until `releaseSpooled`. */
export async function spool(
  request: FastifyRequest,
  field: string,
  chunks: AsyncIterable<Buffer>,
): Promise<UploadedPhoto> {
  const held = holdingsOf(request);
  const holder = held.memory.length > 0 ? inMemory(held) : await onDisk(held.files);
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > PHOTO_MAX_BYTES) {
      const message = `A photo can be at most ${PHOTO_MAX_BYTES / 2 ** 20} MiB.`;
      throw new Refusal('too_large', [{ field, message }]);
    }
    hash.update(chunk);
    await holder.append(chunk);
  }
  return { field, sha256: hash.digest('hex'), sizeBytes, read: () => holder.read(sizeBytes) };
}

export async function releaseSpooled(request: FastifyRequest): Promise<void> {
  const { memory, files = [] } = holdings.get(request) ?? {};
  holdings.delete(request);
  freeBytes += memory?.length ?? 0;
  await Promise.all(files.map((file) => file.close()));
}
