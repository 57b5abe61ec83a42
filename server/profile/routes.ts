import { profile } from '../../src/lib/contract/account';
import { profileChanges, profileInput } from '../../src/lib/contract/profile-input';
import type { Context } from '../context';
import { riderId } from '../http/access';
import { route, type Api } from '../http/routes';
import { found } from '../refusal';
import { readProfile, saveProfile } from './profile';

export function profileRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /profile', {
    summary: 'The rider’s profile, once there is one',
    returns: profile,
    handle: async (request) => found(await readProfile(ctx, ctx.db, riderId(request))),
  });

  route(api, 'PUT /profile', {
    summary: 'Save the profile',
    body: profileInput,
    returns: profile,
    handle: (request) => saveProfile(ctx, riderId(request), request.body),
  });

  route(api, 'PATCH /profile', {
    summary: 'Change some fields of the profile',
    body: profileChanges,
    returns: profile,
    handle: (request) => saveProfile(ctx, riderId(request), request.body),
  });
}
