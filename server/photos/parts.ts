import type { FastifyRequest } from 'fastify';
import { PHOTO_MAX_BYTES } from '../../src/lib/domain/photo';
import { invalidField, Refusal } from '../refusal';
import { spool, type UploadedPhoto } from './spool';

const LIMITS = {
  // One byte over, so that `spool` sees a photo pass the limit and refuses it there and then.
  fileSize: PHOTO_MAX_BYTES + 1,
  fieldSize: 4096,
  parts: 32,
};
const ECHOED_NAME_LENGTH = 60;

export interface UploadBody<Field extends string, Values = Record<string, unknown>> {
  values: Values;
  photos: Partial<Record<Field, UploadedPhoto>>;
}

const refusePart = (name: string, message: string): Refusal =>
  invalidField(name.slice(0, ECHOED_NAME_LENGTH), message);

async function collect<Field extends string>(
  request: FastifyRequest,
  textFields: string[],
  photoFields: readonly Field[],
): Promise<UploadBody<Field>> {
  const body: UploadBody<Field> = { values: {}, photos: {} };
  const seen = new Set<string>();
  for await (const part of request.parts({ limits: LIMITS })) {
    const name = String(part.fieldname);
    if (seen.has(name)) throw refusePart(name, 'Send this only once.');
    seen.add(name);

    const photoField = photoFields.find((field) => field === name);
    if (photoField) {
      if (part.type !== 'file') throw refusePart(name, 'Send this as a file.');
      const photo = await spool(request, name, part.file);
      // A browser sends an empty part for a file input that was left alone.
      if (photo.sizeBytes > 0) body.photos[photoField] = photo;
    } else {
      if (!textFields.includes(name)) throw refusePart(name, 'This call has no such field.');
      if (part.type !== 'field') throw refusePart(name, 'Send this as text.');
      if (part.valueTruncated) throw refusePart(name, 'This is too long.');
      body.values[name] = part.value;
    }
  }
  return body;
}

/** Reads a multipart body, in which each of the named parts may come once and no other may. */
export async function readParts<Field extends string>(
  request: FastifyRequest,
  textFields: string[],
  photoFields: readonly Field[],
): Promise<UploadBody<Field>> {
  if (!request.isMultipart()) throw new Refusal('unsupported_media_type');
  // The parser would wait for ever on a phone that hung up while it was being authenticated.
  if (request.raw.destroyed) throw new Refusal('bad_request');
  try {
    return await collect(request, textFields, photoFields);
  } catch (error) {
    // A browser reads no reply until it has sent everything, so the rest is taken and dropped.
    request.raw.unpipe().resume();
    if (error instanceof Refusal) throw error;
    const isOurDisk = error instanceof Error && 'syscall' in error && !request.raw.errored;
    if (!isOurDisk) throw new Refusal('bad_request');
    request.log.error({ err: error }, 'The temporary directory cannot hold an upload');
    throw new Refusal('unavailable');
  }
}
