import { profile } from '../../src/lib/contract/account';
import { profileChanges, profileInput } from '../../src/lib/contract/profile-input';
import type { Context } from '../context';
import { riderId } from '../http/access';
import type { Api } from '../http/routes';
import { found } from '../refusal';
import { readProfile, saveProfile } from './profile';

export function profileRoutes(api: Api, ctx: Context): void {
  api.get(
    '/profile',
    { schema: { summary: 'The rider’s profile, once there is one', response: { 200: profile } } },
    async (request) => found(await readProfile(ctx, ctx.db, riderId(request))),
  );

  api.put(
    '/profile',
    { schema: { summary: 'Save the profile', body: profileInput, response: { 200: profile } } },
    (request) => saveProfile(ctx, riderId(request), request.body),
  );

  api.patch(
    '/profile',
    {
      schema: {
        summary: 'Change some fields of the profile',
        body: profileChanges,
        response: { 200: profile },
      },
    },
    (request) => saveProfile(ctx, riderId(request), request.body),
  );
}
