import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod/mini';
import { pageOf } from '../../src/lib/contract/common';
import { VEHICLE_STATUSES } from '../../src/lib/domain/vehicle';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { vehicles } from '../db/schema/vehicles';
import { idParams, type Api } from '../http/routes';
import { found } from '../refusal';
import { insurerOnly, keyIdOf, needs } from './access';
import { decide, decisionInput } from './decision';
import { readVehicle, readVehicles, reviewedVehicle } from './review';

const status = z.enum(VEHICLE_STATUSES, `Use one of ${VEHICLE_STATUSES.join(', ')}.`);

export function vehicleReviewRoutes(api: Api, ctx: Context): void {
  api.get(
    '/insurer/vehicles',
    {
      config: insurerOnly,
      schema: {
        summary: 'Vehicles with their holders and flags, oldest first',
        querystring: z.object({ status: z.optional(status), ...pageQuery }),
        response: { 200: pageOf(reviewedVehicle) },
      },
    },
    async ({ query }) => {
      const where = and(
        isNull(vehicles.deletedAt),
        query.status && eq(vehicles.status, query.status),
        afterCursor(vehicles, query.cursor, 'oldest'),
      );
      return toPage(await readVehicles(ctx, where, query.limit + 1), query.limit);
    },
  );

  api.get(
    '/insurer/vehicles/:id',
    {
      config: insurerOnly,
      schema: {
        summary: 'One vehicle, even if it was deleted',
        params: idParams,
        response: { 200: reviewedVehicle },
      },
    },
    async ({ params }) => found(await readVehicle(ctx, params.id)),
  );

  api.post(
    '/insurer/vehicles/:id/decision',
    {
      config: needs('underwrite'),
      schema: {
        summary: 'Approve a vehicle, change its rates, reject it or suspend it',
        params: idParams,
        body: decisionInput,
        response: { 200: reviewedVehicle },
      },
    },
    async (request) => {
      await decide(ctx, request.params.id, request.body, keyIdOf(request));
      return found(await readVehicle(ctx, request.params.id));
    },
  );
}
