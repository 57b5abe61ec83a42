import { and } from 'drizzle-orm';
import * as z from 'zod/mini';
import { pageOf } from '../../src/lib/contract/common';
import { vehicle } from '../../src/lib/contract/vehicle';
import { newVehicle, vehicleEdit } from '../../src/lib/contract/vehicle-input';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { vehicles } from '../db/schema/vehicles';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import { idParams, route, type Api } from '../http/routes';
import { readParts, type UploadBody } from '../photos/parts';
import { parseFields, readUpload, UPLOADS_PER_RIDER, uploadSchema } from '../photos/upload';
import { readPolicy } from '../policy/policy';
import { invalidField } from '../refusal';
import { addVehicle, changeVehicle, deleteVehicle } from './changes';
import { findVehicle, heldBy } from './find-vehicle';
import { toVehicle } from './vehicle-view';

const PHOTO_FIELDS = ['registrationPhoto'] as const;

const CHANGE_ROUTES = [
  ['edit', 'PATCH /vehicles/:id', 'Change a pending or rejected vehicle, which submits it again'],
  [
    'request',
    'POST /vehicles/:id/changes',
    'Request a change to an approved vehicle, which makes it pending. Safe to repeat',
  ],
] as const;

export function vehicleRoutes(api: Api, ctx: Context): void {
  const limitUploads = limitRate(ctx, UPLOADS_PER_RIDER);

  route(api, 'POST /vehicles', {
    summary: 'Submit a vehicle for approval. With an `id`, it is safe to repeat',
    onRequest: limitUploads,
    ...uploadSchema(newVehicle, PHOTO_FIELDS),
    returns: vehicle,
    statuses: [201],
    async handle(request) {
      const { fields, photos } = await readUpload(request, newVehicle, PHOTO_FIELDS);
      return addVehicle(ctx, riderId(request), fields, photos.registrationPhoto);
    },
  });

  route(api, 'GET /vehicles', {
    summary: 'The rider’s vehicles, oldest first',
    query: z.object(pageQuery),
    returns: pageOf(vehicle),
    async handle(request) {
      const { cursor, limit } = request.query;
      const policy = await readPolicy(ctx.db);
      const rows = await ctx.db
        .select()
        .from(vehicles)
        .where(and(heldBy(riderId(request)), afterCursor(vehicles, cursor, 'oldest')))
        .orderBy(vehicles.seq)
        .limit(limit + 1);
      const items = rows.map((row) => ({ ...toVehicle(row, policy), seq: row.seq }));
      return toPage(items, limit);
    },
  });

  route(api, 'GET /vehicles/:id', {
    summary: 'One vehicle',
    params: idParams,
    returns: vehicle,
    async handle(request) {
      const row = await findVehicle(ctx.db, riderId(request), request.params.id);
      return toVehicle(row, await readPolicy(ctx.db));
    },
  });

  const editSchema = uploadSchema(vehicleEdit, PHOTO_FIELDS, 'optional');
  for (const [by, call, summary] of CHANGE_ROUTES) {
    route(api, call, {
      summary,
      onRequest: limitUploads,
      params: idParams,
      body: editSchema.body,
      consumes: [...editSchema.consumes, 'application/json'],
      returns: vehicle,
      async handle(request) {
        const { values, photos }: UploadBody<'registrationPhoto', unknown> = request.isMultipart()
          ? await readParts(request, Object.keys(vehicleEdit.shape), PHOTO_FIELDS)
          : { values: request.body, photos: {} };
        const changes = parseFields(vehicleEdit, values);
        if (Object.keys(changes).length === 0 && !photos.registrationPhoto) {
          throw invalidField('body', 'Send at least one change.');
        }
        const own = { userId: riderId(request), id: request.params.id, by };
        return changeVehicle(ctx, own, changes, photos.registrationPhoto);
      },
    });
  }

  route(api, 'DELETE /vehicles/:id', {
    summary: 'Delete a vehicle that is not covered. Its sessions remain',
    params: idParams,
    handle: (request) => deleteVehicle(ctx, { userId: riderId(request), id: request.params.id }),
  });
}
