import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import type { FieldIssue } from '../../src/lib/domain/field-issue';
import { PHOTO_MAX_BYTES, PHOTO_MIN_LONG_SIDE_PX } from '../../src/lib/domain/photo';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { RateRule } from '../http/rate-limit';
import type { Api } from '../http/routes';
import { Refusal } from '../refusal';
import { readParts } from './parts';
import { releaseSpooled, type UploadedPhoto } from './spool';

const MULTIPART = 'multipart/form-data';

/** For `limitRate`. Room for a collector entering every vehicle, and for each to be retried. */
export const UPLOADS_PER_RIDER: RateRule = { name: 'uploads', max: 600, windowMs: 10 * MINUTE_MS };

/** Call before adding routes. Those made with `uploadSchema` free their files as they finish. */
export async function acceptUploads(api: Api): Promise<void> {
  await api.register(multipart);
  api.addHook('onRoute', (route) => {
    const { consumes } = (route.schema ?? {}) as { consumes?: string[] };
    if (!consumes?.includes(MULTIPART)) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      try {
        return await handler.call(this, request, reply);
      } finally {
        await releaseSpooled(request);
      }
    };
  });
}

/** Spread into a route's schema. It describes the body, and leaves checking it to the handler. */
export function uploadSchema(
  fields: z.ZodMiniObject,
  photoFields: readonly string[],
  photosAre: 'required' | 'optional' = 'required',
): { consumes: string[]; body: z.ZodMiniUnknown } {
  const { properties, required = [] } = z.toJSONSchema(fields, { io: 'input' });
  const description = `A JPEG of at most ${PHOTO_MAX_BYTES / 2 ** 20} MiB. A trip’s photo needs at least ${PHOTO_MIN_LONG_SIDE_PX} px on its long side`;
  const file = { type: 'string', format: 'binary', description };
  const body = z.unknown().register(z.globalRegistry, {
    type: 'object',
    properties: { ...properties, ...Object.fromEntries(photoFields.map((name) => [name, file])) },
    required: photosAre === 'required' ? [...required, ...photoFields] : required,
  });
  return { consumes: [MULTIPART], body };
}

/** Refuses with every problem at once: those of the fields, then any `others`. */
export function parseFields<Schema extends z.ZodMiniObject>(
  schema: Schema,
  values: unknown,
  others: FieldIssue[] = [],
): z.output<Schema> {
  const result = z.safeParse(schema, values);
  if (result.success && others.length === 0) return result.data;
  const issues = (result.error?.issues ?? []).map(({ path, message }) => ({
    field: path.join('.') || 'body',
    message,
  }));
  throw new Refusal('invalid_input', [...issues, ...others]);
}

/** Reads a multipart body that must hold every one of `photoFields`. */
export async function readUpload<Schema extends z.ZodMiniObject, Field extends string>(
  request: FastifyRequest,
  schema: Schema,
  photoFields: readonly Field[],
): Promise<{ fields: z.output<Schema>; photos: Record<Field, UploadedPhoto> }> {
  const { values, photos } = await readParts(request, Object.keys(schema.shape), photoFields);
  const missing = photoFields
    .filter((field) => !photos[field])
    .map((field) => ({ field, message: 'Add this photo.' }));
  return {
    fields: parseFields(schema, values, missing),
    photos: photos as Record<Field, UploadedPhoto>,
  };
}
