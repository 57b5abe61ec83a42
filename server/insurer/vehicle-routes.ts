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
import { idParams, type Api } from '../http/routes';
import { found } from '../refusal';
import { insurerOnly, keyIdOf, needs } from './access';
import { decide, reprice } from './decision';
import { readVehicle, readVehicles, withPlate } from './review';

export function vehicleReviewRoutes(api: Api, ctx: Context): void {
  api.get(
    '/insurer/vehicles',
    {
      config: insurerOnly,
      schema: {
        summary: 'Vehicles with their holders and flags, oldest first',
        querystring: z.object({ ...vehicleFilter.shape, ...pageQuery }),
        response: { 200: pageOf(reviewedVehicle) },
      },
    },
    async ({ query }) => {
      const where = and(
        isNull(vehicles.deletedAt),
        query.status && eq(vehicles.status, query.status),
        query.userId ? eq(vehicles.userId, query.userId) : undefined,
        query.plate ? await withPlate(ctx.db, query.plate) : undefined,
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

  api.post(
    '/insurer/vehicles/:id/rates',
    {
      config: needs('underwrite'),
      schema: {
        summary: 'Change a vehicle’s rates, and never its status',
        params: idParams,
        body: ratesInput,
        response: { 200: reviewedVehicle },
      },
    },
    async (request) => {
      await reprice(ctx, request.params.id, request.body, keyIdOf(request));
      return found(await readVehicle(ctx, request.params.id));
    },
  );
}
