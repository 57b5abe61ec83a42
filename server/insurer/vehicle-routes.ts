import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod/mini';
import { pageOf } from '../../src/lib/contract/common';
import {
  decisionInput,
  ratesInput,
  reviewedVehicle,
  vehicleFilter,
} from '../../src/lib/contract/review';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { vehicles } from '../db/schema/vehicles';
import { idParams, route, type Api } from '../http/routes';
import { keyIdOf } from './access';
import { decide } from './decision';
import { readVehicle, readVehicles, withPlate } from './review';

export function vehicleReviewRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /insurer/vehicles', {
    summary: 'Vehicles with their holders and flags, oldest first',
    scope: 'read',
    query: z.object({ ...vehicleFilter.shape, ...pageQuery }),
    returns: pageOf(reviewedVehicle),
    async handle({ query }) {
      const where = and(
        isNull(vehicles.deletedAt),
        query.status && eq(vehicles.status, query.status),
        query.userId ? eq(vehicles.userId, query.userId) : undefined,
        query.plate ? await withPlate(ctx.db, query.plate) : undefined,
        afterCursor(vehicles, query.cursor, 'oldest'),
      );
      return toPage(await readVehicles(ctx, where, query.limit + 1), query.limit);
    },
  });

  route(api, 'GET /insurer/vehicles/:id', {
    summary: 'One vehicle, even if it was deleted',
    scope: 'read',
    params: idParams,
    returns: reviewedVehicle,
    handle: ({ params }) => readVehicle(ctx, params.id),
  });

  route(api, 'POST /insurer/vehicles/:id/decision', {
    summary: 'Approve a vehicle, change its rates, reject it or suspend it',
    scope: 'underwrite',
    params: idParams,
    body: decisionInput,
    returns: reviewedVehicle,
    async handle(request) {
      await decide(ctx, request.params.id, request.body, keyIdOf(request));
      return readVehicle(ctx, request.params.id);
    },
  });

  route(api, 'POST /insurer/vehicles/:id/rates', {
    summary: 'Change a vehicle’s rates, and never its status',
    scope: 'underwrite',
    params: idParams,
    body: ratesInput,
    returns: reviewedVehicle,
    async handle(request) {
      await decide(ctx, request.params.id, request.body, keyIdOf(request));
      return readVehicle(ctx, request.params.id);
    },
  });
}
