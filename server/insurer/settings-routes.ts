import {
  configuration,
  endpoint,
  endpointAddress,
  endpointInput,
} from '../../src/lib/contract/configuration';
import { configurationChanges } from '../../src/lib/contract/configuration-input';
import type { Context } from '../context';
import { route, type Api } from '../http/routes';
import { keyIdOf } from './access';
import { configureInsurer, readConfiguration } from './configuration';
import { readEndpoint, removeEndpoint, setEndpoint } from './webhook-endpoint';

export function settingsRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /insurer/config', {
    summary: 'The insurer’s configuration',
    scope: 'read',
    returns: configuration,
    handle: () => readConfiguration(ctx.db),
  });

  route(api, 'PATCH /insurer/config', {
    summary: 'Change settings or publish terms',
    scope: 'administer',
    body: configurationChanges,
    returns: configuration,
    handle: (request) => configureInsurer(ctx, request.body, keyIdOf(request)),
  });

  route(api, 'GET /insurer/webhook', {
    summary: 'Where webhooks are sent',
    scope: 'read',
    returns: endpointAddress,
    handle: async () => ({ url: (await readEndpoint(ctx))?.url ?? null }),
  });

  route(api, 'PUT /insurer/webhook', {
    summary: 'Set the webhook endpoint. Only this reply shows its secret',
    scope: 'administer',
    body: endpointInput,
    returns: endpoint,
    handle: (request) => setEndpoint(ctx, request.body, keyIdOf(request)),
  });

  route(api, 'DELETE /insurer/webhook', {
    summary: 'Stop sending webhooks',
    scope: 'administer',
    handle: (request) => removeEndpoint(ctx, keyIdOf(request)),
  });
}
